import { formatClockTime } from '../../utils/formatTime';
import { toIsoString } from '../../utils/time';
import { CLOSING_EVENT_TYPES, findNextTransition } from '../cprOrder';
import { checkTextCapacity } from '../eventLimit';
import {
  findEventById,
  getEventTime,
  getTypeChanges,
  moveEventToTime,
  replaceEvent,
  reviseEvent,
} from '../events';
import { parseEventDetail } from '../input/eventDetail';
import { parseName } from '../input/text';
import { ValidationError } from '../ValidationError';
import { checkNotInFuture, correctStartTime } from './codeCorrections';
import {
  addUserEvents,
  commitEventChange,
  resolveEventType,
  voidUserEvent,
} from './eventChanges';

export const BEFORE_START_REASON = 'beforeStart';

/**
 * Returns a record whose time range contains `time` (`{ atMs, utcOffsetMin }`),
 * or refuses. With `movesStart`, an earlier time becomes the start.
 */
const ensureTimeInRange = (record, { time, movesStart }, context) => {
  const { startedAt, endedAt } = record.code;
  const at = toIsoString(time.atMs);
  const formatBound = bound =>
    formatClockTime(bound, time.utcOffsetMin, context.settings.clock24h);

  checkNotInFuture(time.atMs, context.nowMs);
  if (endedAt !== null && at > endedAt) {
    throw new ValidationError(
      `That is after the code ended at ${formatBound(endedAt)}.`,
    );
  }
  if (at >= startedAt) {
    return record;
  }
  if (!movesStart) {
    throw new ValidationError(
      `That is before the code started at ${formatBound(startedAt)}.`,
      BEFORE_START_REASON,
    );
  }
  return correctStartTime(record, time, context);
};

/** CPR that resumed after a missed ROSC was the re-arrest. */
const addRoscBeforeResume = (
  record,
  roscDraft,
  resumeEvent,
  closingTime,
  context,
) => {
  const time = closingTime ?? getEventTime(resumeEvent);
  const events = moveEventToTime(
    record,
    resumeEvent,
    getTypeChanges('rearrest'),
    time,
    context,
  );
  return addUserEvents({ ...record, events }, [roscDraft], context);
};

/**
 * Adds `draft` at a past `time`. With `closingTime` it also adds the event that
 * ends the period, because half of a missed pause is an impossible CPR order.
 */
export const addEarlierEvent = (record, params, context) => {
  const { draft, time, closingTime = null } = params;
  const drafts = [{ ...draft, ...time, isBackdated: true }];
  const nextRecord = ensureTimeInRange(record, params, context);
  if (closingTime !== null) {
    if (closingTime.atMs <= time.atMs) {
      throw new ValidationError('The second time must be after the first.');
    }
    ensureTimeInRange(nextRecord, { time: closingTime }, context);
    const type = CLOSING_EVENT_TYPES[draft.type];
    drafts.push({ type, ...closingTime, isBackdated: true });
  }

  const nextEvent = findNextTransition(
    nextRecord.events,
    toIsoString(time.atMs),
  );
  return draft.type === 'rosc' && nextEvent?.type === 'cpr_start'
    ? addRoscBeforeResume(
        nextRecord,
        drafts[0],
        nextEvent,
        closingTime,
        context,
      )
    : addUserEvents(nextRecord, drafts, context);
};

/** Changes any of the `time`, `label` and `detail` of an event. */
export const correctEvent = (record, params, context) => {
  const event = findEventById(record.events, params.eventId);
  const label = parseName(params.label ?? event.label);
  const detail = parseEventDetail(event.type, params.detail ?? event.detail);
  const at = params.time ? toIsoString(params.time.atMs) : event.at;
  if (at === event.at && label === event.label && detail === event.detail) {
    return record;
  }
  checkTextCapacity(record.events);

  const changes = { type: resolveEventType(event.type, label), label, detail };
  if (at === event.at) {
    const revisedEvent = reviseEvent(event, changes, context.nowMs);
    return { ...record, events: replaceEvent(record.events, revisedEvent) };
  }

  const nextRecord = ensureTimeInRange(record, params, context);
  const events = moveEventToTime(
    nextRecord,
    event,
    changes,
    params.time,
    context,
  );
  return commitEventChange(nextRecord, events, event, context);
};

export const removeEvent = (record, { eventId }, context) => {
  const event = findEventById(record.events, eventId);
  return event.voided ? record : voidUserEvent(record, event, context);
};
