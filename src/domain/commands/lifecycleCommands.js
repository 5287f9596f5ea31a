import { OUTCOME_LABELS } from '../../constants/outcomes';
import { MINUTE_MS } from '../../constants/time';
import { toIsoString } from '../../utils/time';
import { getStartTime, reviseCode } from '../code';
import { deriveCode } from '../deriveCode';
import {
  createEvent,
  findLastEventByType,
  findLastUserEvent,
  getEventTime,
  insertEventByTime,
  voidEvent,
} from '../events';
import { replayEvents } from '../replay';
import { getStaleTimeMs, isCodeStale } from '../staleCode';
import { ValidationError } from '../ValidationError';
import { addUserEvents, commitEventChange } from './eventChanges';

const REOPEN_WINDOW_MS = 30 * MINUTE_MS;

export const createRecord = ({ isCprInProgress }, context) => {
  const startedAt = toIsoString(context.nowMs);
  const code = {
    id: context.createId(),
    status: 'active',
    startedAt,
    endedAt: null,
    outcome: null,
    label: '',
    updatedAt: startedAt,
    utcOffsetMin: context.getUtcOffsetMin(context.nowMs),
    editedAt: null,
    revisions: [],
    isPractice: false,
    initialCprIntervalSec: context.settings.cprIntervalSec,
    cprIntervalChanges: [],
    lastEnteredEventId: null,
    silentModeWarning: 'pending',
  };
  const emptyRecord = { code, events: [] };
  const record = isCprInProgress
    ? addUserEvents(emptyRecord, [{ type: 'cpr_start' }], context)
    : emptyRecord;
  return { ...record, code: deriveCode(record.code, record.events) };
};

const saveWithOutcome = (record, outcome, time, context) => {
  if (record.code.status !== 'active') {
    return record;
  }
  const draft = { type: 'outcome', detail: OUTCOME_LABELS[outcome], ...time };
  const event = createEvent(record.code, draft, context);
  const code = { ...record.code, status: 'saved', endedAt: event.at, outcome };
  const events = insertEventByTime(record.events, event, context.nowMs);
  return commitEventChange({ ...record, code }, events, event, context);
};

export const endCode = (record, { outcome }, context) => {
  if (record.code.status === 'active' && isCodeStale(record, context.nowMs)) {
    throw new ValidationError(
      'This code was left open. Close this sheet to end it at its last event or resume it.',
    );
  }
  return saveWithOutcome(record, outcome, {}, context);
};

/** Ends an abandoned code at its last user event and voids the later cycles. */
export const endCodeAtLastEvent = (record, { outcome }, context) => {
  const lastEvent = findLastUserEvent(record.events);
  const time = {
    ...(lastEvent ? getEventTime(lastEvent) : getStartTime(record.code)),
    isBackdated: true,
  };
  return saveWithOutcome(record, outcome, time, context);
};

/** Running CPR is closed where the code became stale, so the gap is not CPR time. */
const listResumeDrafts = ({ code, events }) => {
  const state = replayEvents(events);
  if (state.phase !== 'running') {
    return [{ type: 'cpr_restart', label: 'Code resumed' }];
  }
  return [
    {
      type: 'cpr_pause',
      detail: 'No entry for 2 hours',
      atMs: Math.max(
        getStaleTimeMs(code, state),
        Date.parse(state.lastEventAt),
      ),
    },
    { type: 'cpr_start', label: 'CPR resumed', restartsCycle: true },
  ];
};

/** Continues a recovered or unfinished code. A stale one starts a new cycle. */
export const resumeCode = (record, _params, context) => {
  if (!isCodeStale(record, context.nowMs)) {
    // A new object is committed, which makes an unfinished code the active one.
    return { ...record };
  }
  const newEvents = listResumeDrafts(record).map(draft =>
    createEvent(record.code, draft, context),
  );
  return { code: record.code, events: [...record.events, ...newEvents] };
};

/** The window counts from the tap on End, whatever the corrected end time. */
export const canReopenCode = ({ events }, nowMs) => {
  const outcomeEvent = findLastEventByType(events, 'outcome');
  return (
    outcomeEvent !== null &&
    Math.abs(nowMs - Date.parse(outcomeEvent.createdAt)) < REOPEN_WINDOW_MS
  );
};

/** Returns the type of event that keeps the time since End out of CPR time. */
const findGapEventType = (outcome, phase) => {
  if (outcome === 'rosc' && phase !== 'rosc') {
    return 'rosc';
  }
  return phase === 'running' ? 'cpr_pause' : null;
};

export const reopenCode = (record, _params, context) => {
  if (!canReopenCode(record, context.nowMs)) {
    throw new ValidationError(
      'A code can be reopened for 30 minutes after it ends.',
    );
  }
  const outcomeEvent = findLastEventByType(record.events, 'outcome');
  const events = voidEvent(record.events, outcomeEvent);
  const changes = { status: 'active', endedAt: null, outcome: null };
  const code = reviseCode(record.code, changes, context.nowMs);

  const { phase } = replayEvents(events);
  const type = findGapEventType(record.code.outcome, phase);
  if (type === null) {
    return { code, events };
  }
  const draft = {
    type,
    detail: 'Code ended, then reopened',
    ...getEventTime(outcomeEvent),
  };
  return addUserEvents({ code, events }, [draft], context);
};
