import { SECOND_MS } from '../constants/time';

export const toIsoString = timeMs => new Date(timeMs).toISOString();

/** Returns the UTC offset of the device's time zone at `timeMs`, east positive. */
export const getUtcOffsetMin = timeMs =>
  // Subtraction, because negation yields -0 in UTC.
  0 - new Date(timeMs).getTimezoneOffset();

/** Returns the duration, clamped at 0 because the device clock can move backward. */
export const getDurationMs = (startMs, endMs) => Math.max(0, endMs - startMs);

export const truncateToSecond = timeMs =>
  Math.floor(timeMs / SECOND_MS) * SECOND_MS;
