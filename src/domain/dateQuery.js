import { MINUTE_MS } from '../constants/time';

// Not dayjs: formatting thousands of dates with it takes longer than a frame.
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_NAMES =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

// The orders in which numbers are typed. 8/1 matches 8 January and August 1.
const FIELD_ORDERS = [
  ['year', 'month', 'day'],
  ['month', 'year'],
  ['day', 'month', 'year'],
  ['day', 'month', 'shortYear'],
  ['month', 'day', 'year'],
  ['month', 'day', 'shortYear'],
];

/** Returns the start date of `code` in its recorded UTC offset. */
export const getStartDateFields = code => {
  const date = new Date(
    Date.parse(code.startedAt) + code.utcOffsetMin * MINUTE_MS,
  );
  const year = date.getUTCFullYear();
  return {
    year,
    shortYear: year % 100,
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
};

const isNumeric = text => /^\d/.test(text);

const createSequenceMatcher = numbers => date =>
  FIELD_ORDERS.some(fields =>
    numbers.every((number, index) => date[fields[index]] === number),
  );

const createNumberMatcher = number => date =>
  date.day === number || date.year === number;

const createNameMatcher = prefix => date =>
  MONTH_NAMES[date.month - 1].startsWith(prefix) ||
  WEEKDAY_NAMES[date.weekday].startsWith(prefix);

const createTokenMatchers = token => {
  const parts = token
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[^\d./-]+/g) ?? [token];
  if (parts.length > 1 && parts.every(isNumeric)) {
    return [createSequenceMatcher(parts.map(Number))];
  }
  return parts.map(part =>
    isNumeric(part)
      ? createNumberMatcher(Number(part))
      : createNameMatcher(part),
  );
};

/** Returns a predicate that is true for date fields which match all lower-case `tokens`. */
export const createDateMatcher = tokens => {
  const matchers = tokens.flatMap(createTokenMatchers);
  return date => matchers.every(matchesDate => matchesDate(date));
};
