import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { ValidationError } from '../ValidationError';
import { normalizeNumericText } from './text';

const SUFFIX_PATTERN = / ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?|hours|s)$/;
const SEPARATED_PATTERN =
  /^(\d{1,2}) ?[:.,h -] ?(\d{2})(?: ?[:.,m -] ?(\d{2}))?$/;
const COMPACT_PATTERN = /^(\d{1,2})(\d{2})(\d{2})?$/;
const HOUR_PATTERN = /^(\d{1,2})$/;

const parseTimeFields = text => {
  const normalizedText = normalizeNumericText(text);
  const meridiem = SUFFIX_PATTERN.exec(normalizedText)?.[1];
  const digits = normalizedText.replace(SUFFIX_PATTERN, '');
  const match =
    SEPARATED_PATTERN.exec(digits) ??
    COMPACT_PATTERN.exec(digits) ??
    (meridiem ? HOUR_PATTERN.exec(digits) : null);
  if (match === null) {
    throw new ValidationError('Enter a clock time, such as 14:32 or 2:32 pm.');
  }
  const [, hour, minute = '0', second = '0'] = match;
  return {
    hour: Number(hour),
    minute: Number(minute),
    second: Number(second),
    hasLeadingZero: hour.startsWith('0'),
    meridiem,
  };
};

const listPossibleHours = ({ hour, meridiem, hasLeadingZero }, clock24h) => {
  const is24HourValue = hour === 0 || hour > 12;
  if (meridiem === undefined) {
    const isLiteral =
      is24HourValue || (clock24h && (hasLeadingZero || hour > 9));
    return isLiteral ? [hour] : [hour % 12, (hour % 12) + 12];
  }
  const convertedHour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (is24HourValue && convertedHour !== hour) {
    throw new ValidationError(`Hour ${hour} does not match “${meridiem}m”.`);
  }
  return [convertedHour];
};

/** Returns each time of day, in ms after midnight, that `text` can mean. */
const parseTimesOfDay = (text, clock24h) => {
  const fields = parseTimeFields(text);
  if (fields.hour > 23 || fields.minute > 59 || fields.second > 59) {
    throw new ValidationError(
      'Hours go up to 23, and minutes and seconds up to 59.',
    );
  }
  return listPossibleHours(fields, clock24h).map(
    hour =>
      hour * HOUR_MS + fields.minute * MINUTE_MS + fields.second * SECOND_MS,
  );
};

const listNearbyInstants = (timeOfDayMs, utcOffsetMin, referenceMs) => {
  const utcTimeOfDayMs = timeOfDayMs - utcOffsetMin * MINUTE_MS;
  const dayIndex = Math.round((referenceMs - utcTimeOfDayMs) / DAY_MS);
  return [dayIndex - 1, dayIndex, dayIndex + 1].map(index => ({
    atMs: index * DAY_MS + utcTimeOfDayMs,
    utcOffsetMin,
    timeOfDayMs,
  }));
};

/**
 * Resolves a typed clock time to `{ atMs, utcOffsetMin }`. The text has no
 * date, so the result is the candidate nearest to the range `startMs` to
 * `endMs`, then nearest to `referenceMs`. It can lie outside the range.
 * `utcOffsetsMin` lists every UTC offset in which the code was recorded.
 */
export const resolveClockTime = (
  text,
  { startMs, endMs, referenceMs, utcOffsetsMin, clock24h },
) => {
  const getRangeDistance = ({ atMs }) =>
    Math.max(0, startMs - atMs, atMs - endMs);
  const getReferenceDistance = ({ atMs }) => Math.abs(atMs - referenceMs);

  const [nearest, ...alternatives] = parseTimesOfDay(text, clock24h)
    .flatMap(timeOfDayMs =>
      utcOffsetsMin.flatMap(utcOffsetMin =>
        listNearbyInstants(timeOfDayMs, utcOffsetMin, referenceMs),
      ),
    )
    .sort(
      (left, right) =>
        getRangeDistance(left) - getRangeDistance(right) ||
        getReferenceDistance(left) - getReferenceDistance(right),
    );

  const isAmbiguous = alternatives.some(
    candidate =>
      getRangeDistance(candidate) === 0 &&
      candidate.timeOfDayMs !== nearest.timeOfDayMs,
  );
  if (isAmbiguous) {
    throw new ValidationError('Add am or pm: both fall within this code.');
  }
  return { atMs: nearest.atMs, utcOffsetMin: nearest.utcOffsetMin };
};
