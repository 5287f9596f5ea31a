import {
  applyCommandAt,
  buildFullRecord,
  buildRecord,
  buildTime,
  findEventId,
  getTimeMs,
} from '../../../../test/builders';
import { findLastEnteredEvent } from '../../undo';
import { addEarlierEvent } from '../eventCorrections';
import { endCode } from '../lifecycleCommands';
import {
  addShockEnergy,
  logDueCycles,
  logEpinephrine,
  logEvent,
  logNote,
  logShock,
  undoEvent,
} from '../liveCommands';

const undoLastEntry = (record, offset) =>
  applyCommandAt(record, offset, undoEvent, {
    eventId: record.code.lastEnteredEventId,
  });

describe('undoEvent', () => {
  const record = buildRecord([
    ['01:00', 'epi'],
    ['04:00', 'epi'],
  ]);

  test('restores the count and time of the previous dose', () => {
    expect(undoLastEntry(record, '04:09').code).toMatchObject({
      epiCount: 1,
      lastEpiAt: '2027-01-08T14:03:00.000Z',
    });
  });

  test('keeps the voided event stored', () => {
    expect(
      undoLastEntry(record, '04:09').events.map(event => event.voided),
    ).toEqual([false, true]);
  });

  test('restores a start that the entry moved', () => {
    const params = {
      draft: { type: 'epi' },
      time: buildTime(-600),
      movesStart: true,
    };

    const { code } = undoLastEntry(
      buildRecord([[30, addEarlierEvent, params]]),
      32,
    );

    expect(code.startedAt).toBe('2027-01-08T14:02:00.000Z');
  });

  test('does nothing after 10 seconds', () => {
    expect(undoLastEntry(record, '04:10')).toBe(record);
  });

  test('does not pass the control to an earlier event', () => {
    const result = undoLastEntry(
      buildRecord([
        [1, 'shock'],
        [2, 'epi'],
      ]),
      3,
    );

    expect(findLastEnteredEvent(result)).toBeNull();
  });

  test('keeps its target when a cycle is logged', () => {
    const result = buildRecord([
      [0, 'cpr_start'],
      [118, 'epi'],
      [121, logDueCycles],
    ]);

    expect(findLastEnteredEvent(result).type).toBe('epi');
  });
});

test('logShock follows the configured energies and repeats the last', () => {
  const steps = [1, 2, 3].map(offset => [offset, logShock]);

  const { events } = buildRecord(steps, {
    settings: { shockEnergies: [200, 360] },
  });

  expect(events.map(event => event.detail)).toEqual([
    '200 J',
    '360 J',
    '360 J',
  ]);
});

test('logEpinephrine records the configured dose', () => {
  const { events } = buildRecord([[1, logEpinephrine]], {
    settings: { epiDoseText: '1 mg' },
  });

  expect(events[0].detail).toBe('1 mg');
});

test('addShockEnergy keeps the time of the tap and adds no revision', () => {
  const record = buildRecord([[5, 'shock']]);
  const params = { eventId: findEventId(record, 'shock'), joulesText: '200,5' };

  const { events } = applyCommandAt(record, 9, addShockEnergy, params);

  expect(events[0]).toMatchObject({
    offsetMs: 5000,
    detail: '200.5 J',
    editedAt: null,
    revisions: [],
  });
});

test.each([
  'Epinephrine',
  ' adrenaline ',
  'EPI',
  'Epi 1mg',
  'Epinephrine 1:10,000',
  'Adrenaline IV',
])('a medication named %j counts as a dose', label => {
  expect(buildRecord([[1, 'medication', { label }]]).code.epiCount).toBe(1);
});

test.each(['Epinephrine infusion', 'Epi 0.1 mcg/kg/min', 'Epidural'])(
  'a medication named %j does not count as a dose',
  label => {
    expect(buildRecord([[1, 'medication', { label }]]).code.epiCount).toBe(0);
  },
);

test('a note opened before a cycle is inserted before it', () => {
  const { events } = buildRecord([
    [0, 'cpr_start'],
    [130, logNote, { detail: 'Typed slowly', atMs: getTimeMs(110) }],
  ]);

  expect(events.map(event => event.type)).toEqual([
    'cpr_start',
    'note',
    'cpr_cycle',
  ]);
});

test('a note added after the code leaves endedAt unchanged', () => {
  const { code } = buildRecord([
    [60, 'end', { outcome: 'other' }],
    [600, logNote, { detail: 'Debrief' }],
  ]);

  expect(code.endedAt).toBe('2027-01-08T14:03:00.000Z');
});

describe('after the clock moves backward', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [250, 'shock'],
    [-600, 'cpr_pause'],
  ]);

  test('an event is still appended', () => {
    expect(record.events.at(-1).type).toBe('cpr_pause');
  });

  test('an undo lowers no cycle count', () => {
    expect(undoLastEntry(record, -598).code.cprCycles).toBe(2);
  });
});

describe('at the event limit', () => {
  const record = applyCommandAt(buildFullRecord(2999), 1, logEpinephrine);

  test('an event is refused', () => {
    expect(() => applyCommandAt(record, 2, logShock)).toThrow(
      'This code is full: it holds 3000 events.',
    );
  });

  test('undo works', () => {
    expect(undoLastEntry(record, 2).code.epiCount).toBe(0);
  });

  test('the code can end', () => {
    expect(
      applyCommandAt(record, 2, endCode, { outcome: 'rosc' }).code.status,
    ).toBe('saved');
  });
});

test('refuses text before the stored events could exceed what Android can read', () => {
  const record = buildFullRecord(500, '漢'.repeat(500));

  expect(() =>
    applyCommandAt(record, 1, logEvent, { type: 'note', detail: 'More' }),
  ).toThrow('it cannot hold more text');
});
