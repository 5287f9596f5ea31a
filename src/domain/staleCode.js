import { HOUR_MS } from '../constants/time';
import { getOriginalStartedAt } from './code';
import { replayEvents } from './replay';

const INACTIVITY_TIMEOUT_MS = 2 * HOUR_MS;

/** Returns the time from which `code`, in replay `state`, is stale. */
export const getStaleTimeMs = (code, state) => {
  const startedAt = getOriginalStartedAt(code);
  const lastActivityAt =
    state.lastActivityAt > startedAt ? state.lastActivityAt : startedAt;
  return Date.parse(lastActivityAt) + INACTIVITY_TIMEOUT_MS;
};

export const isCodeStale = ({ code, events }, nowMs) =>
  nowMs >= getStaleTimeMs(code, replayEvents(events));
