import { buildEntries, buildRecord, getTimeMs } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import { REFERENCE_STEPS } from '../../../test/scenarios';
import { endCode, reopenCode } from '../../domain/commands/lifecycleCommands';
import { logEvent } from '../../domain/commands/liveCommands';
import { selectRecord } from '../selectors';
import { deleteCode, runCommand, startCode } from '../thunks/codeThunks';
import { loadLogEvents } from '../thunks/logThunks';

/** Returns everything that the user can open. */
const readVisibleData = async ({ dispatch, getState, getActiveRecord }) => {
  const { codes, unreadableCodeIds } = getState().logs;
  await Promise.all(codes.map(code => dispatch(loadLogEvents(code.id))));
  return {
    activeRecord: getActiveRecord(),
    isActiveCodeUnreadable: getState().activeCode.isUnreadable,
    savedRecords: codes.map(code => selectRecord(getState(), code.id)),
    unreadableCodeIds,
  };
};

/**
 * Runs `runAction` and relaunches from the disk as it was before and after each of
 * its storage calls. The action must be one call: all of it is stored, or none.
 */
const expectAtomicAction = async (store, runAction) => {
  const diskSnapshots = [];
  store.storage.onWrite = () => diskSnapshots.push(store.storage.getEntries());
  const dataBefore = await readVisibleData(store);

  await runAction();

  const dataAfter = await readVisibleData(store);
  const relaunchedData = await Promise.all(
    diskSnapshots.map(entries => launchStore(entries).then(readVisibleData)),
  );
  expect(relaunchedData).toEqual([dataBefore, dataAfter]);
};

test('the reference code survives an interruption at every storage call, End included', async () => {
  expect.assertions(REFERENCE_STEPS.length + 1);
  const store = await launchStore();
  await expectAtomicAction(store, () => store.dispatch(startCode({})));

  for (const [offset, type, fields] of REFERENCE_STEPS) {
    jest.setSystemTime(getTimeMs(offset));
    await expectAtomicAction(store, () =>
      store.runActiveCommand(type === 'end' ? endCode : logEvent, {
        type,
        ...fields,
      }),
    );
  }
});

test.each([
  ['Dismiss', REFERENCE_STEPS.slice(0, -1), deleteCode],
  ['Delete', REFERENCE_STEPS, deleteCode],
  ['Reopen', REFERENCE_STEPS, codeId => runCommand(codeId, reopenCode)],
])(
  '%s survives an interruption at every storage call',
  async (_name, steps, createThunk) => {
    const record = buildRecord(steps);
    jest.setSystemTime(getTimeMs('12:00'));
    const store = await launchStore(buildEntries({ records: [record] }));

    await expectAtomicAction(store, () =>
      store.dispatch(createThunk(record.code.id)),
    );
  },
);

test('a launch writes nothing, so interrupting one of its reads loses nothing', async () => {
  const { storage } = await launchStore(
    buildEntries({ records: [buildRecord([[0, 'cpr_start']])] }),
  );

  expect(storage.writeCount).toBe(0);
});
