import { OUTCOME_LABELS } from '../../constants/outcomes';
import { toIsoString, truncateToSecond } from '../../utils/time';
import { reviseCode } from '../code';
import { regenerateCycles } from '../cycleEvents';
import {
  findEndIndex,
  findLastEventByType,
  findLastUserEvent,
  formatEventClockTime,
  getEventTime,
  moveEventToTime,
  replaceEvent,
  reviseEvent,
} from '../events';
import { parseLine } from '../input/text';
import { ValidationError } from '../ValidationError';

const describeEvent = (event, { clock24h }) =>
  `“${event.label}” at ${formatEventClockTime(event, clock24h)}`;

const getOutcomeEvent = ({ events }) => {
  const event = findLastEventByType(events, 'outcome');
  if (event === null) {
    throw new ValidationError('This code has not ended.');
  }
  return event;
};

export const checkNotInFuture = (atMs, nowMs) => {
  if (atMs > nowMs) {
    throw new ValidationError('That time is in the future.');
  }
};

/** A time in the same displayed second as `event` means the time of that event. */
const snapToEvent = (time, event) =>
  event &&
  truncateToSecond(Date.parse(event.at)) === truncateToSecond(time.atMs)
    ? getEventTime(event)
    : time;

export const correctStartTime = (record, time, context) => {
  if (toIsoString(time.atMs) === record.code.startedAt) {
    return record;
  }
  checkNotInFuture(time.atMs, context.nowMs);
  const firstEvent = record.events.find(event => !event.voided);
  const atMs = Math.min(time.atMs, snapToEvent(time, firstEvent).atMs);
  const startedAt = toIsoString(atMs);
  if (firstEvent !== undefined && startedAt > firstEvent.at) {
    throw new ValidationError(
      `The start cannot be after ${describeEvent(firstEvent, context.settings)}.`,
    );
  }
  const changes = { startedAt, utcOffsetMin: time.utcOffsetMin };
  return {
    code: reviseCode(record.code, changes, context.nowMs),
    events: record.events.map(event => ({
      ...event,
      offsetMs: Date.parse(event.at) - atMs,
    })),
  };
};

export const correctEndTime = (record, time, context) => {
  const { code, events } = record;
  if (toIsoString(time.atMs) === code.endedAt) {
    return record;
  }
  checkNotInFuture(time.atMs, context.nowMs);
  const lastEvent = findLastUserEvent(events.slice(0, findEndIndex(events)));
  const endTime = snapToEvent(time, lastEvent);
  const endedAt = toIsoString(endTime.atMs);
  if (lastEvent !== null && endedAt < lastEvent.at) {
    throw new ValidationError(
      `The end cannot be before ${describeEvent(lastEvent, context.settings)}.`,
    );
  }
  if (endedAt < code.startedAt) {
    throw new ValidationError('The end cannot be before the start.');
  }
  const nextRecord = {
    code: reviseCode(code, { endedAt }, context.nowMs),
    events: moveEventToTime(
      record,
      getOutcomeEvent(record),
      {},
      endTime,
      context,
    ),
  };
  return regenerateCycles(nextRecord, events, context);
};

export const correctOutcome = (record, { outcome }, context) => {
  if (outcome === record.code.outcome) {
    return record;
  }
  const outcomeEvent = reviseEvent(
    getOutcomeEvent(record),
    { detail: OUTCOME_LABELS[outcome] },
    context.nowMs,
  );
  return {
    code: reviseCode(record.code, { outcome }, context.nowMs),
    events: replaceEvent(record.events, outcomeEvent),
  };
};

export const setCodeLabel = (record, params, context) => {
  const label = parseLine(params.label);
  const code = { ...record.code, isPractice: params.isPractice };
  return {
    code:
      label === code.label ? code : reviseCode(code, { label }, context.nowMs),
    events: record.events,
  };
};
