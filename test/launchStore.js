import { createAppStore } from '../src/store/createAppStore';
import { selectActiveCodeId, selectActiveRecord } from '../src/store/selectors';
import { runCommand } from '../src/store/thunks/codeThunks';
import { loadLaunchState } from '../src/store/thunks/launchThunks';
import { loadLogs } from '../src/store/thunks/logThunks';
import { createFakeFileServices } from './fakes/fakeFiles';
import { createFakeStorage } from './fakes/fakeStorage';

/** Launches the real store, without screens, on a storage that holds `entries`. */
export const launchStore = async (entries, storageOverrides) => {
  const storage = Object.assign(createFakeStorage(entries), storageOverrides);
  const { dispatch, getState } = createAppStore({
    ...createFakeFileServices(),
    keyValueStorage: storage,
  });
  await dispatch(loadLaunchState());
  await dispatch(loadLogs());

  return {
    storage,
    dispatch,
    getState,
    getActiveRecord: () => selectActiveRecord(getState()),
    runActiveCommand: (command, params) =>
      dispatch(runCommand(selectActiveCodeId(getState()), command, params)),
    relaunchStore: () => launchStore(storage.getEntries()),
  };
};
