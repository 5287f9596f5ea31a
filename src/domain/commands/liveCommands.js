import { getStartTime } from '../code';
import { findEventById, replaceEvent } from '../events';
import { formatJoules, parseJoules } from '../input/joules';
import { getConfiguredJoules } from '../settings';
import { getUndoRemainingSec } from '../undo';
import { ValidationError } from '../ValidationError';
import { correctStartTime } from './codeCorrections';
import { addUserEvents, createUserEvent, voidUserEvent } from './eventChanges';
import { resumeCode } from './lifecycleCommands';

/** Changes nothing itself: `applyCommand` logs the cycles that are due. */
export const logDueCycles = record => record;

/** Logs `draft`. Its `atMs` is set when typing followed the tap that named it. */
export const logEvent = (record, draft, context) => {
  if (record.code.status !== 'active') {
    throw new ValidationError('This code has ended.');
  }
  const restartsCycle =
    context.settings.restartCycleOnRhythmOrShock &&
    (draft.type === 'rhythm' || draft.type === 'shock');
  // A sheet that stayed open can log to a code that has become stale.
  const resumedRecord = resumeCode(record, null, context);
  return addUserEvents(resumedRecord, [{ ...draft, restartsCycle }], context);
};

export const logShock = (record, _params, context) => {
  const joules = getConfiguredJoules(context.settings, record.code.shockCount);
  const detail = joules === null ? '' : formatJoules(joules);
  return logEvent(record, { type: 'shock', detail }, context);
};

export const logEpinephrine = (record, _params, context) =>
  logEvent(
    record,
    { type: 'epi', detail: context.settings.epiDoseText },
    context,
  );

/** Logs a note. On a saved code it follows the outcome event. */
export const logNote = (record, { detail, atMs }, context) => {
  const draft = { type: 'note', detail, atMs };
  if (record.code.status === 'active') {
    return logEvent(record, draft, context);
  }
  const event = createUserEvent(record, draft, context);
  return { code: record.code, events: [...record.events, event] };
};

/** Completes a shock that has no energy. This is not a correction: no revision. */
export const addShockEnergy = (record, { eventId, joulesText }) => {
  const detail = formatJoules(parseJoules(joulesText));
  const event = findEventById(record.events, eventId);
  if (event.voided || event.detail !== '') {
    return record;
  }
  const events = replaceEvent(record.events, { ...event, detail });
  return { code: record.code, events };
};

export const undoEvent = (record, { eventId }, context) => {
  const event = findEventById(record.events, eventId);
  if (event.voided || getUndoRemainingSec(event, context.nowMs) === 0) {
    return record;
  }
  const nextRecord = voidUserEvent(record, event, context);
  const revision = record.code.revisions.at(-1);
  if (revision?.replacedAt !== event.createdAt || event.offsetMs !== 0) {
    return nextRecord;
  }
  // The same entry moved the start.
  return correctStartTime(nextRecord, getStartTime(revision), context);
};

/** Stores that the warning was `shown` or `overridden`, so that it survives a restart. */
export const setSilentModeWarning = (record, { silentModeWarning }) => ({
  ...record,
  code: { ...record.code, silentModeWarning },
});
