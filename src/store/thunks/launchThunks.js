import {
  parseStoredListItems,
  parseStoredSettings,
  SCHEMA_VERSION,
} from '../../domain/storedFormat';
import { selectActiveRecord } from '../selectors';
import { activeCodeRead } from '../slices/activeCodeSlice';
import { listsRead } from '../slices/listsSlice';
import { settingsRead } from '../slices/settingsSlice';
import { launchCompleted } from '../slices/storageSlice';
import {
  ACTIVE_CODE_ID_KEY,
  LISTS_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
} from '../storageKeys';
import { readRecord, readValue } from '../storageReader';

const loadValue =
  (key, parseText, createAction) =>
  async (dispatch, _getState, { services }) => {
    const result = await readValue(services.keyValueStorage, key, parseText);
    dispatch(createAction(result));
  };

export const loadSettings = () =>
  loadValue(SETTINGS_KEY, parseStoredSettings, settingsRead);

export const loadLists = () =>
  loadValue(LISTS_KEY, parseStoredListItems, listsRead);

const readActiveRecord = async storage => {
  const codeId = await readValue(storage, ACTIVE_CODE_ID_KEY, String);
  const { value: record, isUnreadable } = codeId.value
    ? await readRecord(storage, codeId.value)
    : { ...codeId, value: null };
  const isActive = record?.code.status === 'active';
  return { value: isActive ? record : null, isUnreadable };
};

export const loadActiveCode =
  () =>
  async (dispatch, getState, { services, enqueueCommand }) => {
    const result = await readActiveRecord(services.keyValueStorage);
    await enqueueCommand(() => {
      // During a retry the user can start a code, or delete this one in Logs.
      const { deletedCodeIds } = getState().logs;
      const isDeleted = deletedCodeIds.includes(result.value?.code.id);
      if (selectActiveRecord(getState()) === null && !isDeleted) {
        dispatch(activeCodeRead(result));
      }
    });
  };

/** Reads what the Code tab needs. No read here depends on the number of logs. */
export const loadLaunchState =
  () =>
  async (dispatch, _getState, { services }) => {
    const [version] = await Promise.all([
      readValue(services.keyValueStorage, SCHEMA_VERSION_KEY, JSON.parse),
      dispatch(loadSettings()),
      dispatch(loadLists()),
      dispatch(loadActiveCode()),
    ]);
    const storedVersion = version.value ?? SCHEMA_VERSION;
    dispatch(launchCompleted(version.isUnreadable ? null : storedVersion));
  };
