import { v4 as createId } from 'uuid';

import { applyCommand } from '../../domain/commands/applyCommand';
import {
  createRecord,
  resumeCode,
} from '../../domain/commands/lifecycleCommands';
import { logEvent } from '../../domain/commands/liveCommands';
import {
  catchValidationError,
  ValidationError,
} from '../../domain/ValidationError';
import { getUtcOffsetMin } from '../../utils/time';
import { codeDeleted } from '../actions';
import { selectActiveCodeId, selectRecord, selectSettings } from '../selectors';
import { recoveredCodeResumed } from '../slices/activeCodeSlice';
import { ACTIVE_CODE_ID_KEY, getCodeKey, getEventsKey } from '../storageKeys';
import { TOMBSTONE } from '../writeQueue';
import { removeCodeExports } from './exportCleanupThunks';
import { commitRecord } from './persistence';

const createCommandContext = (state, nowMs) => ({
  nowMs,
  getUtcOffsetMin,
  settings: selectSettings(state),
  createId,
});

const checkSingleActiveCode = (state, { code }) => {
  const activeCodeId = selectActiveCodeId(state) ?? code.id;
  if (code.status === 'active' && activeCodeId !== code.id) {
    throw new ValidationError('Another code is running. End it first.');
  }
};

/**
 * Reads the clock now, and commits the result of `getNextRecord` after all
 * earlier commands. Resolves to `{ value: record }` or `{ error }`.
 */
const updateRecord =
  getNextRecord =>
  (dispatch, getState, { enqueueCommand }) => {
    const nowMs = Date.now();
    return enqueueCommand(async () => {
      const state = getState();
      const result = catchValidationError(() => {
        const record = getNextRecord(state, createCommandContext(state, nowMs));
        checkSingleActiveCode(state, record);
        return record;
      });
      const record = result.value;
      if (record && record !== selectRecord(state, record.code.id)) {
        await dispatch(commitRecord(record));
      }
      return result;
    });
  };

export const startCode = params =>
  updateRecord((_state, context) => createRecord(params, context));

/** Applies a domain `command` to the active or opened code with `codeId`. */
export const runCommand = (codeId, command, params) =>
  updateRecord((state, context) => {
    const record = selectRecord(state, codeId);
    if (record === null) {
      throw new ValidationError('This code has been deleted.');
    }
    return applyCommand(record, command, params, context);
  });

export const logActiveCodeEvent = draft => (dispatch, getState) =>
  dispatch(runCommand(selectActiveCodeId(getState()), logEvent, draft));

/** Opens a recovered, stale or unfinished code on the live screen. */
export const resumeStoredCode = codeId => async dispatch => {
  const result = await dispatch(runCommand(codeId, resumeCode));
  if (!result.error) {
    dispatch(recoveredCodeResumed());
  }
  return result;
};

/** Permanently deletes an active or saved code, its events and its exports. */
export const deleteCode =
  codeId =>
  (dispatch, getState, { enqueueCommand, writeQueue }) =>
    enqueueCommand(async () => {
      const entries = {
        [getCodeKey(codeId)]: TOMBSTONE,
        [getEventsKey(codeId)]: TOMBSTONE,
      };
      if (selectActiveCodeId(getState()) === codeId) {
        entries[ACTIVE_CODE_ID_KEY] = TOMBSTONE;
      }
      await writeQueue.writeEntries(entries);
      dispatch(codeDeleted(codeId));
      dispatch(removeCodeExports(codeId));
      return { value: codeId };
    });
