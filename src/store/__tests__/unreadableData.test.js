import { buildEntries, buildRecord } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import { addItem } from '../../domain/commands/listCommands';
import { logEpinephrine } from '../../domain/commands/liveCommands';
import { deleteCode, startCode } from '../thunks/codeThunks';
import { loadLogs } from '../thunks/logThunks';
import { setSetting, updateLists } from '../thunks/preferenceThunks';

const WRONG_SHAPES = [
  '{',
  '',
  'null',
  '7',
  '"text"',
  '{}',
  '[null]',
  '[{"id":1}]',
];
const ACTIVE_RECORD = buildRecord([[0, 'epi']]);
const SAVED_RECORD = buildRecord([[0, 'end', { outcome: 'rosc' }]]);
const ENTRIES = buildEntries({ records: [ACTIVE_RECORD, SAVED_RECORD] });

describe.each(WRONG_SHAPES)('the stored value %j', value => {
  test.each(['code', 'events'])(
    'under the active %s key is reported',
    async prefix => {
      const { getState } = await launchStore({
        ...ENTRIES,
        [`${prefix}:${ACTIVE_RECORD.code.id}`]: value,
      });

      expect(getState().activeCode).toMatchObject({
        record: null,
        isUnreadable: true,
      });
    },
  );

  test('under the active events key is not overwritten by a new code', async () => {
    const key = `events:${ACTIVE_RECORD.code.id}`;
    const { dispatch, getActiveRecord, storage } = await launchStore({
      ...ENTRIES,
      [key]: value,
    });

    await dispatch(startCode({}));

    expect(getActiveRecord().code.status).toBe('active');
    expect(storage.values.get(key)).toBe(value);
  });

  test.each([
    ['settings', setSetting('vibrate', false)],
    ['lists', updateLists(addItem, { kind: 'rhythm', name: 'Paced' })],
  ])('under the %s key is not overwritten by an edit', async (key, thunk) => {
    const { dispatch, storage } = await launchStore({ [key]: value });

    await dispatch(thunk);

    expect(storage.values.get(key)).toBe(value);
  });

  test('under a saved code key is reported beside the readable codes', async () => {
    const { getState } = await launchStore({
      ...ENTRIES,
      'code:damaged': value,
    });

    expect(getState().logs).toMatchObject({
      codes: [SAVED_RECORD.code],
      unreadableCodeIds: ['damaged'],
    });
  });
});

test('a key whose read fails does not hide the other codes in its batch', async () => {
  const { getState } = await launchStore(
    { ...ENTRIES, 'code:damaged': '{}' },
    { unreadableKeys: ['code:damaged'] },
  );

  expect(getState().logs).toMatchObject({
    codes: [SAVED_RECORD.code],
    unreadableCodeIds: ['damaged'],
  });
});

test('a deleted code whose removal is still queued does not return with a reload', async () => {
  const { dispatch, getState } = await launchStore(ENTRIES, {
    mode: 'failing',
  });

  await dispatch(deleteCode(SAVED_RECORD.code.id));
  await dispatch(loadLogs());

  expect(getState().logs.codes).toEqual([]);
});

describe('data with a newer schemaVersion', () => {
  const record = buildRecord([], { codeFields: { newerField: 'kept' } });
  const entries = {
    ...buildEntries({ records: [record] }),
    schemaVersion: '2',
  };

  test('keeps its version after a write', async () => {
    const { runActiveCommand, storage } = await launchStore(entries);

    await runActiveCommand(logEpinephrine);

    expect(storage.values.get('schemaVersion')).toBe('2');
  });

  test('keeps its unknown fields after a write', async () => {
    const store = await launchStore(entries);

    await store.runActiveCommand(logEpinephrine);

    const { getActiveRecord } = await store.relaunchStore();
    expect(getActiveRecord().code).toMatchObject({
      epiCount: 1,
      newerField: 'kept',
    });
  });
});
