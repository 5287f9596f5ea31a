import { v4 as createId } from 'uuid';

import { logDueCycles } from '../../domain/commands/liveCommands';
import { catchValidationError } from '../../domain/ValidationError';
import { selectActiveCodeId } from '../selectors';
import { listsChanged } from '../slices/listsSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { LISTS_KEY, SETTINGS_KEY } from '../storageKeys';
import { runCommand } from './codeThunks';
import { storeEntries } from './persistence';

/**
 * Stores and shows the next value of the slice named `key`. Resolves to
 * `{ value }` or `{ error }`. An unreadable stored value is never overwritten:
 * the change then applies in memory only.
 */
const updateStoredValue =
  (key, createAction, getNextValue) =>
  (dispatch, getState, { enqueueCommand }) =>
    enqueueCommand(async () => {
      const { value, isUnreadable } = getState()[key];
      const result = catchValidationError(() => getNextValue(value));
      if (result.error) {
        return result;
      }
      if (!isUnreadable) {
        await dispatch(storeEntries({ [key]: JSON.stringify(result.value) }));
      }
      dispatch(createAction(result.value));
      return result;
    });

/** Merges the object that `getChanges` returns for the current settings. */
export const updateSettings = getChanges => async (dispatch, getState) => {
  const result = await dispatch(
    updateStoredValue(SETTINGS_KEY, settingsChanged, settings => ({
      ...settings,
      ...getChanges(settings),
    })),
  );
  // Applies a changed CPR interval to the active code at once.
  const activeCodeId = selectActiveCodeId(getState());
  if (activeCodeId !== null) {
    await dispatch(runCommand(activeCodeId, logDueCycles));
  }
  return result;
};

export const setSetting = (name, value) =>
  updateSettings(() => ({ [name]: value }));

/** Applies a list command: `(items, params, context) => items`. */
export const updateLists = (command, params) =>
  updateStoredValue(LISTS_KEY, listsChanged, items =>
    command(items, params, { createId }),
  );
