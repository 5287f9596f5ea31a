import { LONG_PAUSE_MS } from '../constants/limits';
import { memoizeIncrementally } from '../utils/memoizeIncrementally';
import { getDurationMs } from '../utils/time';
import { isAfterClockChange, isUserEvent } from './events';

/** The phase that each transition event starts. A code begins in `waiting`. */
export const PHASE_BY_EVENT_TYPE = {
  cpr_start: 'running',
  cpr_pause: 'paused',
  rosc: 'rosc',
  rearrest: 'running',
  outcome: 'ended',
};

export const isTransitionEvent = event => event.type in PHASE_BY_EVENT_TYPE;

export const isLongPause = pause => pause.durationMs > LONG_PAUSE_MS;

export const createReplayState = () => ({
  phase: 'waiting',
  phaseStartMs: null,
  phaseEventId: null,
  // Closed periods, each { startMs, endMs, durationMs, eventId }.
  cprSegments: [],
  pauses: [],
  roscPeriods: [],
  cprMs: 0,
  pauseMs: 0,
  // The current cycle had cycleProgressMs of CPR time at cycleAnchorMs.
  cycleProgressMs: 0,
  cycleAnchorMs: null,
  // The latest cycle boundary, until an event acknowledges it.
  unacknowledgedCycleMs: null,
  cycleCount: 0,
  shockCount: 0,
  epiCount: 0,
  lastShockAt: null,
  lastEpiAt: null,
  lastEventAt: null,
  // The greatest `at` of any user event.
  lastActivityAt: '',
  hasClockChanged: false,
});

const closePhase = (state, nextPhase, atMs) => {
  const durationMs = getDurationMs(state.phaseStartMs, atMs);
  const period = {
    startMs: state.phaseStartMs,
    endMs: state.phaseStartMs + durationMs,
    durationMs,
    eventId: state.phaseEventId,
  };
  if (state.phase === 'running') {
    state.cprSegments.push(period);
    state.cprMs += durationMs;
    state.cycleProgressMs += getDurationMs(state.cycleAnchorMs, atMs);
  } else if (state.phase === 'paused' && nextPhase === 'running') {
    state.pauses.push(period);
    state.pauseMs += durationMs;
  } else if (state.phase === 'rosc') {
    state.roscPeriods.push(period);
  }
};

const changePhase = (state, event) => {
  const atMs = Date.parse(event.at);
  const nextPhase = PHASE_BY_EVENT_TYPE[event.type];
  closePhase(state, nextPhase, atMs);
  state.phase = nextPhase;
  state.phaseStartMs = atMs;
  state.phaseEventId = event.id;
  state.cycleAnchorMs = atMs;
  state.unacknowledgedCycleMs = null;
};

const startCycle = (state, event) => {
  state.cycleProgressMs = 0;
  state.cycleAnchorMs = Date.parse(event.at);
  const raisesAlert = event.type === 'cpr_cycle' && !event.isBackdated;
  state.unacknowledgedCycleMs = raisesAlert ? state.cycleAnchorMs : null;
};

const countEvent = (state, event) => {
  switch (event.type) {
    case 'cpr_cycle':
      state.cycleCount += 1;
      break;
    case 'shock':
      state.shockCount += 1;
      state.lastShockAt = event.at;
      state.unacknowledgedCycleMs = null;
      break;
    case 'epi':
      state.epiCount += 1;
      state.lastEpiAt = event.at;
      break;
    case 'rhythm':
      state.unacknowledgedCycleMs = null;
      break;
  }
};

/** Mutates `state` to include `event`. */
export const replayEvent = (state, event) => {
  if (event.voided) {
    return;
  }
  if (isUserEvent(event) && event.at > state.lastActivityAt) {
    state.lastActivityAt = event.at;
  }
  state.hasClockChanged ||= isAfterClockChange(event, state.lastEventAt);
  state.lastEventAt = event.at;
  countEvent(state, event);
  if (isTransitionEvent(event)) {
    changePhase(state, event);
  }
  if (event.restartsCycle || event.type === 'cpr_cycle') {
    startCycle(state, event);
  }
};

const copyReplayState = state => ({
  ...state,
  cprSegments: state.cprSegments.slice(),
  pauses: state.pauses.slice(),
  roscPeriods: state.roscPeriods.slice(),
});

/**
 * Returns the read-only state after `events`. A clock tick replays no event, and
 * a tap only the one that it appends.
 */
export const replayEvents = memoizeIncrementally(
  createReplayState(),
  (previousState, addedEvents) => {
    const state = copyReplayState(previousState);
    addedEvents.forEach(event => replayEvent(state, event));
    return state;
  },
);
