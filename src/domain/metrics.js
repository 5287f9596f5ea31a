import { getDurationMs } from '../utils/time';
import { hasClockChanged } from './clockChange';
import { getLogEndMs } from './code';
import { filterEventsByType } from './events';
import { isLongPause, replayEvents } from './replay';

const getOpenPhaseMs = (state, phase, endMs) =>
  state.phase === phase ? getDurationMs(state.phaseStartMs, endMs) : 0;

const getCprMs = (state, endMs) =>
  state.cprMs + getOpenPhaseMs(state, 'running', endMs);

/**
 * Returns CPR time ÷ (CPR time + pauses) as a whole percentage, or null without
 * CPR time. A segment or pause that is still open counts up to `endMs`.
 */
export const getCprFractionPercent = (events, endMs) => {
  const state = replayEvents(events);
  const cprMs = getCprMs(state, endMs);
  const pauseMs = state.pauseMs + getOpenPhaseMs(state, 'paused', endMs);
  return cprMs === 0 ? null : Math.round((100 * cprMs) / (cprMs + pauseMs));
};

/** Returns the duration of the pause that `event` began, or null until CPR resumes. */
export const findPauseMs = (events, event) =>
  event.type === 'cpr_pause'
    ? (replayEvents(events).pauses.findLast(pause => pause.eventId === event.id)
        ?.durationMs ?? null)
    : null;

const listOffsets = (events, type) =>
  filterEventsByType(events, type).map(event => Math.max(0, event.offsetMs));

const listEpiIntervals = events => {
  const doses = filterEventsByType(events, 'epi');
  return doses
    .slice(1)
    .map((dose, index) => getDurationMs(doses[index].offsetMs, dose.offsetMs));
};

/**
 * Returns the metrics of a record. Times are offsets from the start.
 * A value that cannot be computed is null.
 */
export const computeMetrics = ({ code, events }) => {
  const endMs = getLogEndMs(code);
  const state = replayEvents(events);
  const startMs = Date.parse(code.startedAt);
  const isCprRunning = state.phase === 'running';
  const hasCpr = isCprRunning || state.cprSegments.length > 0;
  const firstCprStartMs = state.cprSegments[0]?.startMs ?? state.phaseStartMs;
  const pauseDurations = state.pauses.map(pause => pause.durationMs);
  const isCprTimeKnown = hasCpr && !hasClockChanged(events);
  const lastCprEndMs = isCprRunning ? endMs : state.cprSegments.at(-1)?.endMs;
  const rhythms = filterEventsByType(events, 'rhythm');

  return {
    firstCprMs: hasCpr ? getDurationMs(startMs, firstCprStartMs) : null,
    firstShockMs: listOffsets(events, 'shock')[0] ?? null,
    firstEpiMs: listOffsets(events, 'epi')[0] ?? null,
    firstRhythm: rhythms[0]?.label ?? null,
    latestRhythm: rhythms.at(-1)?.label ?? null,
    cprMs: isCprTimeKnown ? getCprMs(state, endMs) : null,
    cprFractionPercent: isCprTimeKnown
      ? getCprFractionPercent(events, lastCprEndMs)
      : null,
    lastCprStopMs:
      hasCpr && !isCprRunning ? getDurationMs(startMs, lastCprEndMs) : null,
    pauseCount: hasCpr ? pauseDurations.length : null,
    longPauseCount: hasCpr ? state.pauses.filter(isLongPause).length : null,
    longestPauseMs:
      pauseDurations.length > 0 ? Math.max(...pauseDurations) : null,
    epiIntervalsMs: listEpiIntervals(events),
    roscOffsetsMs: listOffsets(events, 'rosc'),
    rearrestOffsetsMs: listOffsets(events, 'rearrest'),
  };
};
