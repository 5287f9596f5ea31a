import { LIST_KINDS } from '../../constants/defaultLists';
import {
  checkCprOrder,
  findDependentChange,
  relabelCprStarts,
} from '../cprOrder';
import { regenerateCycles } from '../cycleEvents';
import { checkEventCapacity } from '../eventLimit';
import {
  createEvent,
  getTypeChanges,
  insertEventByTime,
  replaceEvent,
  reviseEvent,
  voidEvent,
} from '../events';
import { parseEventDetail } from '../input/eventDetail';
import { getNameKey, parseName } from '../input/text';
import { isTransitionEvent } from '../replay';

const EPINEPHRINE_PATTERN =
  /^(epi|epinephrine|adrenaline?)\.? ?($|\d|\(|i[vo]\b)/;
const INFUSION_PATTERN = /infusion|drip|gtt|\/ ?(min|h)/;

const isEpinephrineDose = nameKey =>
  EPINEPHRINE_PATTERN.test(nameKey) && !INFUSION_PATTERN.test(nameKey);

/** A medication named epinephrine counts as a dose and resets its timer. */
export const resolveEventType = (type, label) =>
  type === 'medication' && isEpinephrineDose(getNameKey(label)) ? 'epi' : type;

/** Validates the text of a user's `draft` and creates its event. */
export const createUserEvent = ({ code, events }, draft, context) => {
  checkEventCapacity(events);
  const label = LIST_KINDS.includes(draft.type)
    ? parseName(draft.label)
    : draft.label;
  const type = resolveEventType(draft.type, label);
  const detail = parseEventDetail(type, draft.detail ?? '');
  return createEvent(code, { ...draft, type, label, detail }, context);
};

/**
 * Returns `record` with `events`, in which `changedEvent` was added, moved or
 * voided. If that affects CPR time, checks the order and regenerates the cycles.
 */
export const commitEventChange = (record, events, changedEvent, context) => {
  if (!isTransitionEvent(changedEvent) && !changedEvent.restartsCycle) {
    return { code: record.code, events };
  }
  const labelledEvents = relabelCprStarts(events);
  checkCprOrder(events, context.settings.clock24h);
  // An event that happens now changes no past CPR time.
  const isCurrent =
    changedEvent === events.at(-1) &&
    Date.parse(changedEvent.at) === context.nowMs;
  const nextRecord = { code: record.code, events: labelledEvents };
  return isCurrent
    ? nextRecord
    : regenerateCycles(nextRecord, record.events, context);
};

/** Inserts the events of one entry by time. Undo targets the first. */
export const addUserEvents = (record, drafts, context) => {
  const newEvents = [];
  let { events } = record;
  for (const draft of drafts) {
    const event = createUserEvent({ ...record, events }, draft, context);
    newEvents.push(event);
    events = insertEventByTime(events, event, context.nowMs);
  }
  const code = { ...record.code, lastEnteredEventId: newEvents[0].id };
  return commitEventChange({ ...record, code }, events, newEvents[0], context);
};

/** Voids `event`, and applies the change that depends on it, if any. */
export const voidUserEvent = (record, event, context) => {
  const change = findDependentChange(record.events, event);
  let events = voidEvent(record.events, event);
  if (change?.nextType) {
    const changes = getTypeChanges(change.nextType);
    events = replaceEvent(
      events,
      reviseEvent(change.event, changes, context.nowMs),
    );
  } else if (change) {
    events = voidEvent(events, change.event);
  }
  return commitEventChange(record, events, event, context);
};
