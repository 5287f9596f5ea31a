import { OUTCOME_LABELS } from '../../constants/outcomes';
import { formatClockTime } from '../../utils/formatTime';
import { toIsoString } from '../../utils/time';
import { reviseCode } from '../code';
import { regenerateCycles } from '../cycleEvents';
import {
  findEndIndex,
  findLastEventByType,
  findLastUserEvent,
  moveEvent,
  replaceEvent,
  reviseEvent,
} from '../events';
import { parseLine } from '../input/text';
import { ValidationError } from '../ValidationError';

const describeEvent = (event, { clock24h }) =>
  `“${event.label}” at ${formatClockTime(event.at, event.utcOffsetMin, clock24h)}`;

export const checkNotInFuture = (atMs, nowMs) => {
  if (atMs > nowMs) {
    throw new ValidationError('That time is in the future.');
  }
};

export const correctStartTime = (record, { atMs }, context) => {
  const startedAt = toIsoString(atMs);
  if (startedAt === record.code.startedAt) {
    return record;
  }
  checkNotInFuture(atMs, context.nowMs);
  const firstEvent = record.events.find(event => !event.voided);
  if (firstEvent !== undefined && startedAt > firstEvent.at) {
    throw new ValidationError(
      `The start cannot be after ${describeEvent(firstEvent, context.settings)}.`,
    );
  }
  return {
    code: reviseCode(record.code, { startedAt }, context.nowMs),
    events: record.events.map(event => ({
      ...event,
      offsetMs: Date.parse(event.at) - atMs,
    })),
  };
};

const checkEndTime = ({ code, events }, endedAt, settings) => {
  const lastEvent = findLastUserEvent(events.slice(0, findEndIndex(events)));
  if (lastEvent !== null && endedAt < lastEvent.at) {
    throw new ValidationError(
      `The end cannot be before ${describeEvent(lastEvent, settings)}.`,
    );
  }
  if (endedAt < code.startedAt) {
    throw new ValidationError('The end cannot be before the start.');
  }
};

export const correctEndTime = (record, { atMs, utcOffsetMin }, context) => {
  const endedAt = toIsoString(atMs);
  if (endedAt === record.code.endedAt) {
    return record;
  }
  checkNotInFuture(atMs, context.nowMs);
  checkEndTime(record, endedAt, context.settings);
  const offsetMs = atMs - Date.parse(record.code.startedAt);
  const outcomeEvent = reviseEvent(
    findLastEventByType(record.events, 'outcome'),
    { at: endedAt, offsetMs, utcOffsetMin },
    context.nowMs,
  );
  const nextRecord = {
    code: reviseCode(record.code, { endedAt }, context.nowMs),
    events: moveEvent(record.events, outcomeEvent, context.nowMs),
  };
  return regenerateCycles(nextRecord, record.events, context);
};

export const correctOutcome = (record, { outcome }, context) => {
  if (outcome === record.code.outcome) {
    return record;
  }
  const outcomeEvent = reviseEvent(
    findLastEventByType(record.events, 'outcome'),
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
