import { HOUR_MS } from '../../constants/time';
import { truncateToSecond } from '../../utils/time';
import { findEndIndex } from '../events';
import { resolveClockTime } from './clockTime';

/** Includes the offset before a daylight saving change shortly before the start. */
const listUtcOffsets = ({ code, events }, getUtcOffsetMin) => {
  const startMs = Date.parse(code.startedAt);
  const isSameZone = getUtcOffsetMin(startMs) === code.utcOffsetMin;
  return [
    ...[code, ...events.slice(0, findEndIndex(events) + 1)].map(
      ({ utcOffsetMin }) => utcOffsetMin,
    ),
    ...(isSameZone ? [getUtcOffsetMin(startMs - HOUR_MS)] : []),
  ];
};

/**
 * Resolves a clock time typed for `record` to `{ atMs, utcOffsetMin }`.
 * `initialTime` is the value being edited. `isStart` is true for the start time.
 */
export const resolveRecordTime = (
  text,
  { record, initialTime, isStart, nowMs, clock24h, getUtcOffsetMin },
) => {
  const { code } = record;
  const startMs = Date.parse(code.startedAt);
  const endMs = code.endedAt === null ? nowMs : Date.parse(code.endedAt);

  const { atMs, utcOffsetMin } = resolveClockTime(text, {
    startMs: truncateToSecond(startMs),
    endMs,
    referenceMs: initialTime.atMs,
    utcOffsetsMin: [
      ...new Set([
        initialTime.utcOffsetMin,
        ...listUtcOffsets(record, getUtcOffsetMin),
      ]),
    ],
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
