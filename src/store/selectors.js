import { createSelector } from '@reduxjs/toolkit';

import { listItemsOfKind } from '../domain/lists';
import { replayEvents } from '../domain/replay';

export const selectSettings = state => state.settings.value;

export const selectClock24h = state => selectSettings(state).clock24h;

export const selectListItems = state => state.lists.value;

export const selectItemsOfKind = createSelector(
  [selectListItems, (_state, kind) => kind],
  listItemsOfKind,
);

export const selectVisibleItems = createSelector([selectItemsOfKind], items =>
  items.filter(item => !item.hidden),
);

export const selectActiveRecord = state => state.activeCode.record;

export const selectActiveCode = state => selectActiveRecord(state)?.code;

export const selectIsInRosc = state => {
  const record = selectActiveRecord(state);
  return record !== null && replayEvents(record.events).phase === 'rosc';
};

export const selectActiveCodeId = state => selectActiveCode(state)?.id ?? null;

export const selectSavedCodes = state => state.logs.codes;

export const selectSavedCode = createSelector(
  [selectSavedCodes, (_state, codeId) => codeId],
  (codes, codeId) => codes.find(code => code.id === codeId) ?? null,
);

const selectSavedRecord = createSelector(
  [selectSavedCode, (state, codeId) => state.logs.eventsByCodeId[codeId]],
  (code, events) => (code && events ? { code, events } : null),
);

/** Returns the active or opened record with `codeId`, or null. */
export const selectRecord = (state, codeId) =>
  selectActiveCodeId(state) === codeId
    ? selectActiveRecord(state)
    : selectSavedRecord(state, codeId);

export const selectUnsavedIds = state => state.storage.unsavedIds;

export const selectIsUnsaved = (state, id) =>
  selectUnsavedIds(state).includes(id);

/** ROSC silences the metronome and leaves its switch on, for a re-arrest. */
export const selectIsMetronomeRunning = state =>
  state.activeCode.isMetronomeOn && !selectIsInRosc(state);

export const selectIsMetronomeMuted = state =>
  state.device.soundState.isSilentMode &&
  selectActiveCode(state)?.silentModeWarning !== 'overridden';

export const selectAreAlertsAllowed = state =>
  state.device.notificationPermission === 'granted';
