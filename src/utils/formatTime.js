import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';

dayjs.extend(utc);

const padTwoDigits = value => String(value).padStart(2, '0');

const formatBase60 = value =>
  `${padTwoDigits(Math.floor(value / 60))}:${padTwoDigits(value % 60)}`;

/** Formats as mm:ss, truncated, clamped at 00:00 and continuing past an hour. */
export const formatDuration = durationMs =>
  formatBase60(Math.max(0, Math.floor(durationMs / SECOND_MS)));

/** Formats a configured interval as m:ss. */
export const formatInterval = intervalSec =>
  `${Math.floor(intervalSec / 60)}:${padTwoDigits(intervalSec % 60)}`;

export const formatSeconds = durationMs =>
  `${Math.floor(durationMs / SECOND_MS)} s`;

export const formatUtcOffset = utcOffsetMin =>
  `UTC${utcOffsetMin < 0 ? '-' : '+'}${formatBase60(Math.abs(utcOffsetMin))}`;

/** Formats `time` (ISO string or epoch ms) in a fixed UTC offset with a dayjs `pattern`. */
export const formatInOffset = (time, utcOffsetMin, pattern) =>
  dayjs
    .utc(new Date(time).getTime() + utcOffsetMin * MINUTE_MS)
    .format(pattern);

export const formatClockTime = (time, utcOffsetMin, clock24h) =>
  formatInOffset(time, utcOffsetMin, clock24h ? 'HH:mm:ss' : 'h:mm:ss A');

export const formatShortClockTime = (time, utcOffsetMin, clock24h) =>
  formatInOffset(time, utcOffsetMin, clock24h ? 'HH:mm' : 'h:mm A');

export const formatDate = (time, utcOffsetMin) =>
  formatInOffset(time, utcOffsetMin, 'ddd D MMM YYYY');

export const formatDateTime = (time, utcOffsetMin, clock24h) =>
  `${formatDate(time, utcOffsetMin)}, ${formatShortClockTime(time, utcOffsetMin, clock24h)}`;

/** Formats the time since an event, which is null before the first one. */
export const formatTimer = elapsedMs =>
  elapsedMs === null ? '--:--' : formatDuration(elapsedMs);

export const formatTimeAgo = ageMs => {
  if (ageMs < MINUTE_MS) {
    return 'under a minute ago';
  }
  if (ageMs < 2 * HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} hours ago`
    : `${Math.floor(ageMs / DAY_MS)} days ago`;
};

/** Returns "today", "yesterday" or the date, in a fixed UTC offset. */
export const formatRelativeDate = (time, utcOffsetMin, nowMs) => {
  const date = formatDate(time, utcOffsetMin);
  if (date === formatDate(nowMs, utcOffsetMin)) {
    return 'today';
  }
  return date === formatDate(nowMs - DAY_MS, utcOffsetMin) ? 'yesterday' : date;
};
