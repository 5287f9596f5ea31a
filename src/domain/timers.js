import { LONG_PAUSE_MS, MAX_EVENT_COUNT } from '../constants/limits';
import { SECOND_MS } from '../constants/time';
import { getDurationMs, truncateToSecond } from '../utils/time';
import { getCurrentCprIntervalSec, listCycleTimes } from './cycleSchedule';
import { replayEvents } from './replay';
import { isCodeStale } from './staleCode';

const CYCLE_WARNING_MS = 15_000;
const CYCLE_ALARM_MS = 10_000;

// Timer values are whole seconds, so they are equal between two clock ticks
// within one second and cause no render.
const getElapsedWholeMs = (startMs, nowMs) =>
  truncateToSecond(getDurationMs(startMs, nowMs));

/** Returns the time since the ISO time `at`, or null when `at` is null. */
export const getTimeSinceMs = (at, nowMs) =>
  at === null ? null : getElapsedWholeMs(Date.parse(at), nowMs);

export const hasDueCycle = ({ code, events }, nowMs) =>
  events.length < MAX_EVENT_COUNT &&
  listCycleTimes(code, replayEvents(events), nowMs).length > 0;

/** Includes boundaries that have passed and are not logged yet. */
const getCycleProgress = (code, state, nowMs) => {
  const dueCycleTimes = listCycleTimes(code, state, nowMs);
  const dueCycleMs = dueCycleTimes.at(-1);
  const closedMs = dueCycleMs === undefined ? state.cycleProgressMs : 0;
  const runningMs =
    state.phase === 'running'
      ? getDurationMs(dueCycleMs ?? state.cycleAnchorMs, nowMs)
      : 0;
  return {
    cycleCount: state.cycleCount + dueCycleTimes.length,
    progressMs: closedMs + runningMs,
    boundaryMs: dueCycleMs ?? state.unacknowledgedCycleMs,
  };
};

const getCprLevel = ({ phase, phaseElapsedMs, remainingMs, alarmAtMs }) => {
  if (alarmAtMs !== null) {
    return 'alarm';
  }
  const isCycleEnding = phase === 'running' && remainingMs <= CYCLE_WARNING_MS;
  const isLongPause = phase === 'paused' && phaseElapsedMs >= LONG_PAUSE_MS;
  return isCycleEnding || isLongPause ? 'warning' : 'normal';
};

/**
 * Returns the CPR timer. `level` is normal, warning or alarm. `alarmAtMs` is the
 * deadline that raised the current alarm, or null.
 */
export const getCprTimer = ({ code, events }, nowMs) => {
  const state = replayEvents(events);
  const intervalMs = getCurrentCprIntervalSec(code) * SECOND_MS;
  const { cycleCount, progressMs, boundaryMs } = getCycleProgress(
    code,
    state,
    nowMs,
  );
  const isAlarm =
    boundaryMs !== null &&
    nowMs >= boundaryMs &&
    nowMs < boundaryMs + CYCLE_ALARM_MS;
  const timer = {
    phase: state.phase,
    phaseElapsedMs: getElapsedWholeMs(state.phaseStartMs ?? nowMs, nowMs),
    cycleCount,
    intervalMs,
    remainingMs: Math.max(0, intervalMs - getElapsedWholeMs(0, progressMs)),
    alarmAtMs: isAlarm ? boundaryMs : null,
  };
  return { ...timer, level: getCprLevel(timer) };
};

/**
 * Returns when epinephrine is due, or null before the first dose and during
 * ROSC. A dose that became due during ROSC is due at the re-arrest.
 */
export const getEpiDeadlineMs = ({ events }, epiIntervalSec) => {
  const { lastEpiAt, phase, roscPeriods } = replayEvents(events);
  if (lastEpiAt === null || phase === 'rosc') {
    return null;
  }
  return Math.max(
    Date.parse(lastEpiAt) + epiIntervalSec * SECOND_MS,
    roscPeriods.at(-1)?.endMs ?? 0,
  );
};

/** Returns the epinephrine timer, with `level` and `alarmAtMs` as in `getCprTimer`. */
export const getEpiTimer = (record, epiIntervalSec, nowMs) => {
  const deadlineMs = getEpiDeadlineMs(record, epiIntervalSec);
  const isAlarm =
    deadlineMs !== null && nowMs >= deadlineMs && !isCodeStale(record, nowMs);
  return {
    elapsedMs: getTimeSinceMs(record.code.lastEpiAt, nowMs),
    alarmAtMs: isAlarm ? deadlineMs : null,
    level: isAlarm ? 'alarm' : 'normal',
  };
};
