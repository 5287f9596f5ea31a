import { parseStoredCode } from '../../domain/storedFormat';
import { splitIntoBatches } from '../../utils/async';
import { selectActiveCodeId, selectRecord } from '../selectors';
import {
  logEventsRead,
  logsRead,
  logsReadFailed,
  logsRequested,
} from '../slices/logsSlice';
import { getCodeKey } from '../storageKeys';
import { readCodeIds, readRecord, readValues } from '../storageReader';

// Small enough to parse within a frame, so that a tap is handled between batches.
const CODE_BATCH_SIZE = 100;

/** Loads every stored code, without its events. */
export const loadLogs =
  () =>
  async (dispatch, getState, { services: { keyValueStorage } }) => {
    dispatch(logsRequested());
    const codeIds = await readCodeIds(keyValueStorage);
    if (codeIds.isUnreadable) {
      dispatch(logsReadFailed());
      return;
    }

    const codes = [];
    const unreadableCodeIds = [];
    for (const batch of splitIntoBatches(codeIds.value, CODE_BATCH_SIZE)) {
      const keys = batch.map(getCodeKey);
      const results = await readValues(keyValueStorage, keys, parseStoredCode);
      results.forEach(({ value: code }, index) => {
        if (code?.id === batch[index]) {
          codes.push(code);
        } else {
          unreadableCodeIds.push(batch[index]);
        }
      });
    }
    const activeCodeId = selectActiveCodeId(getState());
    dispatch(logsRead({ codes, unreadableCodeIds, activeCodeId }));
  };

/** Loads the events of a log. Resolves to false if they cannot be read. */
export const loadLogEvents =
  codeId =>
  async (dispatch, getState, { services }) => {
    const isLoaded = () => selectRecord(getState(), codeId) !== null;
    if (!isLoaded()) {
      const { value } = await readRecord(services.keyValueStorage, codeId);
      if (value !== null && !isLoaded()) {
        dispatch(logEventsRead(value));
      }
    }
    return isLoaded();
  };
