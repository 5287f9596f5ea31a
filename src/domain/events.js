import { DEFAULT_EVENT_LABELS } from '../constants/eventTypes';
import { formatClockTime } from '../utils/formatTime';
import { toIsoString } from '../utils/time';

/** Creates an event of `code`. A `draft` without `atMs` happens now. */
export const createEvent = (code, draft, context) => {
  const atMs = draft.atMs ?? context.nowMs;
  return {
    id: context.createId(),
    codeId: code.id,
    at: toIsoString(atMs),
    offsetMs: atMs - Date.parse(code.startedAt),
    type: draft.type,
    label: draft.label ?? DEFAULT_EVENT_LABELS[draft.type],
    detail: draft.detail ?? '',
    editedAt: null,
    voided: false,
    createdAt: toIsoString(context.nowMs),
    utcOffsetMin: draft.utcOffsetMin ?? context.getUtcOffsetMin(atMs),
    restartsCycle:
      draft.restartsCycle ||
      draft.type === 'cpr_restart' ||
      draft.type === 'rearrest',
    isBackdated: draft.isBackdated ?? false,
    revisions: [],
  };
};

/** Applies `changes` and keeps the earlier values in `revisions`. */
export const reviseEvent = (event, changes, nowMs) => {
  const { at, utcOffsetMin, label, detail } = event;
  const editedAt = toIsoString(nowMs);
  return {
    ...event,
    ...changes,
    editedAt,
    revisions: [
      ...event.revisions,
      { replacedAt: editedAt, at, utcOffsetMin, label, detail },
    ],
  };
};

/** Returns the changes that turn a CPR start into a re-arrest, or the reverse. */
export const getTypeChanges = type => ({
  type,
  label: DEFAULT_EVENT_LABELS[type],
  restartsCycle: type === 'rearrest',
});

export const formatEventClockTime = (event, clock24h) =>
  formatClockTime(event.at, event.utcOffsetMin, clock24h);

export const getEventTime = ({ at, utcOffsetMin }) => ({
  atMs: Date.parse(at),
  utcOffsetMin,
});

export const isUserEvent = event => event.type !== 'cpr_cycle';

/** True if `event` is stamped before the start or before its predecessor, at `previousAt`. */
export const isAfterClockChange = (event, previousAt) =>
  event.offsetMs < 0 || (previousAt !== null && event.at < previousAt);

export const isMissingEnergy = event =>
  event.type === 'shock' && event.detail === '';

export const findEventById = (events, eventId) =>
  events.findLast(event => event.id === eventId) ?? null;

/** Returns the events of `type` that are not voided. */
export const filterEventsByType = (events, type) =>
  events.filter(event => event.type === type && !event.voided);

/** Returns the last event of `type` that is not voided, or null. */
export const findLastEventByType = (events, type) =>
  events.findLast(event => event.type === type && !event.voided) ?? null;

export const findLastUserEvent = events =>
  events.findLast(event => isUserEvent(event) && !event.voided) ?? null;

/** Returns the index of the outcome event, or `events.length` without one. */
export const findEndIndex = events => {
  const outcomeEvent = findLastEventByType(events, 'outcome');
  return outcomeEvent === null ? events.length : events.indexOf(outcomeEvent);
};

/**
 * Inserts `event` by time, before the outcome event. An event stamped after
 * `nowMs` predates a backward clock change, so it keeps its earlier index.
 */
export const insertEventByTime = (events, event, nowMs) => {
  const now = toIsoString(nowMs);
  let insertionIndex = findEndIndex(events);
  for (let index = insertionIndex - 1; index >= 0; index -= 1) {
    const { at, voided } = events[index];
    if (voided) {
      continue;
    }
    if (at <= event.at || at > now) {
      break;
    }
    insertionIndex = index;
  }
  return events
    .slice(0, insertionIndex)
    .concat(event, events.slice(insertionIndex));
};

export const replaceEvent = (events, replacement) =>
  events.map(event => (event.id === replacement.id ? replacement : event));

/** Returns the events of a record after `event` is revised to `time`, with `changes`. */
export const moveEventToTime = (
  { code, events },
  event,
  changes,
  time,
  { nowMs },
) => {
  const timeChanges = {
    at: toIsoString(time.atMs),
    offsetMs: time.atMs - Date.parse(code.startedAt),
    utcOffsetMin: time.utcOffsetMin,
  };
  return insertEventByTime(
    events.filter(({ id }) => id !== event.id),
    reviseEvent(event, { ...changes, ...timeChanges }, nowMs),
    nowMs,
  );
};

export const voidEvent = (events, event) =>
  replaceEvent(events, { ...event, voided: true });
