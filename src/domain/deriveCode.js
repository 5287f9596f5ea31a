import { toIsoString } from '../utils/time';
import { replayEvents } from './replay';

/** Recomputes the fields of `code` that cache what `events` imply. */
export const deriveCode = (code, events) => {
  const state = replayEvents(events);
  const cprRunning = state.phase === 'running';
  return {
    ...code,
    cprCycles: state.cycleCount,
    shockCount: state.shockCount,
    epiCount: state.epiCount,
    cprRunning,
    cprSegmentStartedAt: cprRunning ? toIsoString(state.phaseStartMs) : null,
    cprAccumulatedMs: state.cprMs,
    lastShockAt: state.lastShockAt,
    lastEpiAt: state.lastEpiAt,
  };
};
