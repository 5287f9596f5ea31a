import { DEFAULT_EVENT_LABELS } from '../constants/eventTypes';
import { formatEventClockTime } from './events';
import { isTransitionEvent, PHASE_BY_EVENT_TYPE } from './replay';
import { ValidationError } from './ValidationError';

const ALLOWED_PHASES_BY_EVENT_TYPE = {
  cpr_start: ['waiting', 'paused'],
  cpr_pause: ['running'],
  rosc: ['waiting', 'running', 'paused'],
  rearrest: ['rosc'],
  outcome: ['waiting', 'running', 'paused', 'rosc'],
};

const PHASE_DESCRIPTIONS = {
  waiting: 'before CPR has started',
  running: 'while CPR is already running',
  paused: 'while CPR is already paused',
  rosc: 'during ROSC',
};

/** The event type that ends the period which each type begins. */
export const CLOSING_EVENT_TYPES = {
  cpr_start: 'cpr_pause',
  cpr_pause: 'cpr_start',
  rosc: 'rearrest',
  rearrest: 'rosc',
};

const listTransitions = events =>
  events.filter(event => !event.voided && isTransitionEvent(event));

const findOrderViolation = transitions => {
  let phase = 'waiting';
  for (const event of transitions) {
    if (!ALLOWED_PHASES_BY_EVENT_TYPE[event.type].includes(phase)) {
      return { event, phase };
    }
    phase = PHASE_BY_EVENT_TYPE[event.type];
  }
  return null;
};

export const checkCprOrder = (events, clock24h) => {
  const violation = findOrderViolation(listTransitions(events));
  if (violation === null) {
    return;
  }
  const { event, phase } = violation;
  const time = formatEventClockTime(event, clock24h);
  const description =
    event.type === 'rearrest'
      ? 'without a ROSC before it'
      : PHASE_DESCRIPTIONS[phase];
  throw new ValidationError(
    `“${event.label}” at ${time} would come ${description}.`,
  );
};

export const findNextTransition = (events, at) =>
  listTransitions(events).find(event => event.at > at) ?? null;

/**
 * Returns what else must change to keep the CPR order possible without `event`:
 * `{ event, nextType }`, where a null `nextType` voids it. Returns null if nothing.
 */
export const findDependentChange = (events, event) => {
  const transitions = listTransitions(events);
  const index = transitions.findIndex(({ id }) => id === event.id);
  const nextEvent = transitions[index + 1];
  const isDependent =
    index !== -1 &&
    nextEvent?.type === CLOSING_EVENT_TYPES[event.type] &&
    findOrderViolation(transitions.filter(({ id }) => id !== event.id)) !==
      null;
  if (!isDependent) {
    return null;
  }
  // A re-arrest also started CPR, which remains true without its ROSC.
  const wasCprRunning =
    PHASE_BY_EVENT_TYPE[transitions[index - 1]?.type] === 'running';
  const nextType =
    nextEvent.type === 'rearrest' && !wasCprRunning ? 'cpr_start' : null;
  return { event: nextEvent, nextType };
};

/** Labels the first `cpr_start` as the start and each later one as a resume. */
export const relabelCprStarts = events => {
  let startCount = 0;
  return events.map(event => {
    if (event.type !== 'cpr_start' || event.voided) {
      return event;
    }
    startCount += 1;
    const label =
      startCount === 1 ? DEFAULT_EVENT_LABELS.cpr_start : 'CPR resumed';
    return event.label === label ? event : { ...event, label };
  });
};
