import { SCHEMA_VERSION } from '../../domain/storedFormat';
import { activeCodeChanged, codeActivated, codeSaved } from '../actions';
import { selectActiveCodeId, selectRecord } from '../selectors';
import { serializeRecord } from '../serializeRecord';
import { writeDeferred } from '../slices/storageSlice';
import { ACTIVE_CODE_ID_KEY, SCHEMA_VERSION_KEY } from '../storageKeys';

/** Writes `entries` with the format version, unless that is newer or unreadable. */
export const storeEntries =
  entries =>
  (_dispatch, getState, { writeQueue }) =>
    writeQueue.writeEntries(
      getState().storage.schemaVersion === SCHEMA_VERSION
        ? { ...entries, [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) }
        : entries,
    );

const listChangedIds = (previousRecord, { code, events }) => {
  const previousEvents = new Set(previousRecord?.events);
  const changedEvents = events.filter(event => !previousEvents.has(event));
  return [code.id, ...changedEvents.map(event => event.id)];
};

/** Writes `record` in one transaction, then shows it. */
export const commitRecord =
  record =>
  async (dispatch, getState, { writeQueue }) => {
    const { code } = record;
    const isActive = code.status === 'active';
    const wasActive = selectActiveCodeId(getState()) === code.id;

    const entries = serializeRecord(record);
    if (isActive !== wasActive) {
      // A batch cannot both set and remove, so End writes an empty id.
      entries[ACTIVE_CODE_ID_KEY] = isActive ? code.id : '';
    }
    await dispatch(storeEntries(entries));

    if (writeQueue.hasPendingValues()) {
      const previousRecord = selectRecord(getState(), code.id);
      dispatch(writeDeferred(listChangedIds(previousRecord, record)));
    }
    if (isActive) {
      dispatch(wasActive ? activeCodeChanged(record) : codeActivated(record));
    } else {
      dispatch(codeSaved(record));
    }
  };
