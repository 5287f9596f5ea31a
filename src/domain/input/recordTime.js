import { SECOND_MS } from '../../constants/time';
import { findEndIndex } from '../events';
import { resolveClockTime } from './clockTime';

const truncateToSecond = timeMs => Math.floor(timeMs / SECOND_MS) * SECOND_MS;

/**
 * Resolves a clock time typed for `record` to `{ atMs, utcOffsetMin }`.
 * `initialTime` is the value being edited. `isStart` is true for the start time.
 */
export const resolveRecordTime = (
  text,
  { record: { code, events }, initialTime, isStart, nowMs, clock24h },
) => {
  const startMs = Date.parse(code.startedAt);
  const endMs = code.endedAt === null ? nowMs : Date.parse(code.endedAt);
  const timestamps = [
    initialTime,
    code,
    ...events.slice(0, findEndIndex(events) + 1),
  ];
  const { atMs, utcOffsetMin } = resolveClockTime(text, {
    startMs: truncateToSecond(startMs),
    endMs,
    referenceMs: initialTime.atMs,
    utcOffsetsMin: [...new Set(timestamps.map(item => item.utcOffsetMin))],
    clock24h,
  });
  if (atMs === truncateToSecond(initialTime.atMs)) {
    return initialTime;
  }
  if (isStart) {
    return { atMs, utcOffsetMin };
  }
  // Typed times have whole seconds. With the milliseconds of the start, the
  // elapsed time equals the difference between the two clock times.
  const alignedMs = atMs + (startMs - truncateToSecond(startMs));
  return {
    atMs: atMs <= endMs ? Math.min(alignedMs, endMs) : alignedMs,
    utcOffsetMin,
  };
};
