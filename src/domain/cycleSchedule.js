import { SECOND_MS } from '../constants/time';
import { getStaleTimeMs } from './staleCode';

export const getCurrentCprIntervalSec = code =>
  code.cprIntervalChanges.at(-1)?.intervalSec ?? code.initialCprIntervalSec;

/**
 * Returns the end of a running cycle that had `progressMs` at `anchorMs`. An
 * interval change applies from its own time, so it never ends a cycle earlier.
 */
const getCycleEndMs = (code, anchorMs, progressMs) => {
  const cycleStartMs = anchorMs - progressMs;
  let endMs = cycleStartMs + code.initialCprIntervalSec * SECOND_MS;
  for (const { at, intervalSec } of code.cprIntervalChanges) {
    const changeMs = Date.parse(at);
    if (changeMs <= anchorMs || changeMs < endMs) {
      endMs = Math.max(cycleStartMs + intervalSec * SECOND_MS, changeMs);
    }
  }
  return endMs;
};

/** After a stale period a boundary can precede the last event. */
const clampToLastEvent = (timeMs, state) =>
  Math.max(timeMs, Date.parse(state.lastEventAt));

/** A paused cycle ends only when the interval is shortened below its progress. */
const listPausedCycleTimes = (code, state, untilMs) =>
  code.cprIntervalChanges
    .filter(change => change.intervalSec * SECOND_MS <= state.cycleProgressMs)
    .map(change => Date.parse(change.at))
    .filter(changeMs => changeMs >= state.cycleAnchorMs)
    .map(changeMs => clampToLastEvent(changeMs, state))
    .filter(endMs => endMs <= untilMs)
    .slice(0, 1);

const listRunningCycleTimes = (code, state, untilMs) => {
  const cycleTimes = [];
  let endMs = clampToLastEvent(
    getCycleEndMs(code, state.cycleAnchorMs, state.cycleProgressMs),
    state,
  );
  while (endMs <= untilMs) {
    cycleTimes.push(endMs);
    endMs = getCycleEndMs(code, endMs, 0);
  }
  return cycleTimes;
};

/**
 * Returns the cycle boundaries that follow replay `state`, up to `untilMs`
 * inclusive and before the code becomes stale.
 */
export const listCycleTimes = (code, state, untilMs) => {
  const limitMs = Math.min(untilMs, getStaleTimeMs(code, state) - 1);
  switch (state.phase) {
    case 'running':
      return listRunningCycleTimes(code, state, limitMs);
    case 'paused':
      return listPausedCycleTimes(code, state, limitMs);
    default:
      return [];
  }
};
