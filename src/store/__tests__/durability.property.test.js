import fc from 'fast-check';

import { START_MS } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import {
  PROPERTY_OPTIONS,
  PROPERTY_TIMEOUT_MS,
} from '../../../test/propertyOptions';
import {
  COMMAND_FACTORIES,
  operationsArbitrary,
} from '../../../test/randomOperations';
import { isCodeStale } from '../../domain/staleCode';
import { selectRecord } from '../selectors';
import { serializeRecord } from '../serializeRecord';
import { deleteCode, runCommand, startCode } from '../thunks/codeThunks';
import { loadLogEvents } from '../thunks/logThunks';
import { setSetting } from '../thunks/preferenceThunks';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

// The screens offer these commands only for an existing event or a saved code.
const EVENT_COMMAND_NAMES = ['undoEvent', 'removeEvent', 'correctEvent'];
const SAVED_CODE_COMMAND_NAMES = ['correctEndTime', 'correctOutcome'];

const advanceTimers = async durationMs => {
  await new Promise(setImmediate);
  jest.advanceTimersByTime(durationMs);
  await new Promise(setImmediate);
};

const dispatchAndWait = async ({ store }, thunk) => {
  const result = store.dispatch(thunk);
  // A setting makes two writes, and each can wait 250 ms on stalled storage.
  await advanceTimers(250);
  await advanceTimers(250);
  return result;
};

const listRecords = ({ getState, getActiveRecord }) =>
  [
    getActiveRecord(),
    ...getState().logs.codes.map(code => selectRecord(getState(), code.id)),
  ].filter(Boolean);

const countUserEvents = ({ events }) =>
  events.filter(event => event.type !== 'cpr_cycle').length;

/** A live entry first resumes a stale code, which logs a pause and a start, or a restart. */
const countResumeEvents = record => {
  if (record.code.status !== 'active' || !isCodeStale(record, Date.now())) {
    return 0;
  }
  return record.code.cprRunning ? 2 : 1;
};

const runRandomCommand = async (model, record, operation) => {
  const { name, eventIndex } = operation;
  const event = record.events
    .filter(({ type }) => !['cpr_cycle', 'outcome', 'note'].includes(type))
    .at(-1 - eventIndex);
  if (
    (EVENT_COMMAND_NAMES.includes(name) && !event) ||
    (SAVED_CODE_COMMAND_NAMES.includes(name) && record.code.status !== 'saved')
  ) {
    return;
  }

  const expectedAddedCount =
    1 + (name === 'addEarlierEvent' ? 0 : countResumeEvents(record));
  const thunk = runCommand(
    record.code.id,
    ...COMMAND_FACTORIES[name](operation, event?.id),
  );
  const { value: nextRecord } = await dispatchAndWait(model, thunk);

  if (nextRecord && ['logEvent', 'logNote', 'addEarlierEvent'].includes(name)) {
    expect(countUserEvents(nextRecord)).toBe(
      countUserEvents(record) + expectedAddedCount,
    );
  }
};

const OPERATIONS = {
  startCode: model =>
    dispatchAndWait(model, startCode({ isCprInProgress: true })),
  setCprInterval: (model, { cprIntervalSec }) =>
    dispatchAndWait(model, setSetting('cprIntervalSec', cprIntervalSec)),
  stepClock: (model, { clockStepMs }) => {
    model.hasClockMovedBackward ||= clockStepMs < 0;
    jest.setSystemTime(Date.now() + clockStepMs);
  },
  setStorageMode: async ({ store }, { storageMode }) => {
    store.storage.completeStalledWrites();
    store.storage.mode = storageMode;
    await advanceTimers(2000);
  },
  deleteCode: async model => {
    const codeId = listRecords(model.store)[0]?.code.id;
    if (codeId) {
      await dispatchAndWait(model, deleteCode(codeId));
      model.confirmedIdsByCodeId.delete(codeId);
      model.queuedDeletionIds.push(codeId);
    }
  },
  relaunch: async model => {
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    // A deletion that storage refused until the force-quit cannot have taken effect.
    model.queuedDeletionIds = [];
    model.store = await model.store.relaunchStore();
    const { dispatch, getState } = model.store;
    await Promise.all(
      getState().logs.codes.map(code => dispatch(loadLogEvents(code.id))),
    );
  },
};

const checkRecord = (model, { code, events }) => {
  const visibleEvents = events.filter(event => !event.voided);
  const listTimes = type =>
    visibleEvents.filter(event => event.type === type).map(event => event.at);

  expect([code.shockCount, code.epiCount, code.cprCycles]).toEqual(
    ['shock', 'epi', 'cpr_cycle'].map(type => listTimes(type).length),
  );
  expect(new Set(events.map(event => event.id)).size).toBe(events.length);
  expect(serializeRecord({ code, events })[`events:${code.id}`]).toBe(
    JSON.stringify(events),
  );
  if (!model.hasClockMovedBackward) {
    const times = visibleEvents.map(event => event.at);
    expect(times.join()).toBe([...times].sort().join());
    expect(new Set(listTimes('cpr_cycle')).size).toBe(code.cprCycles);
  }
};

const checkInvariants = model => {
  const records = listRecords(model.store);
  const shownIds = new Set(
    records.flatMap(({ code, events }) =>
      [code, ...events].map(({ id }) => id),
    ),
  );
  const confirmedIds = [...model.confirmedIdsByCodeId.values()].flatMap(ids => [
    ...ids,
  ]);

  records.forEach(record => checkRecord(model, record));
  expect(confirmedIds.filter(id => !shownIds.has(id))).toEqual([]);
  expect(
    [...model.deletedIds, ...model.queuedDeletionIds].filter(id =>
      shownIds.has(id),
    ),
  ).toEqual([]);
};

const recordConfirmations = model => {
  const { unsavedIds } = model.store.getState().storage;
  for (const { code, events } of listRecords(model.store)) {
    const savedIds = events
      .map(event => event.id)
      .filter(id => !unsavedIds.includes(id));
    model.confirmedIdsByCodeId.set(
      code.id,
      new Set([
        ...(model.confirmedIdsByCodeId.get(code.id) ?? []),
        ...savedIds,
      ]),
    );
  }
  if (model.store.storage.mode === 'ok') {
    model.deletedIds.push(...model.queuedDeletionIds.splice(0));
  }
};

const runOperations = async operations => {
  jest.clearAllTimers();
  jest.setSystemTime(START_MS);
  const model = {
    store: await launchStore(),
    confirmedIdsByCodeId: new Map(),
    queuedDeletionIds: [],
    deletedIds: [],
    hasClockMovedBackward: false,
  };

  for (const operation of [
    { name: 'startCode' },
    ...operations,
    { name: 'relaunch' },
  ]) {
    const [record] = listRecords(model.store);
    if (operation.name in OPERATIONS) {
      await OPERATIONS[operation.name](model, operation);
    } else if (record) {
      await runRandomCommand(model, record, operation);
    }
    checkInvariants(model);
    recordConfirmations(model);
  }
};

test('random commands, clock steps, failed writes and restarts preserve the confirmed record', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, runOperations),
    PROPERTY_OPTIONS,
  ));
