import { weakMapMemoize } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../constants/time';
import { normalizeNumericText } from './input/text';

// Not dayjs: formatting thousands of dates with it takes longer than a frame.
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_NAMES =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

/** Returns a Date whose UTC fields are the recorded local time of the start. */
const getLocalStartDate = code =>
  new Date(Date.parse(code.startedAt) + code.utcOffsetMin * MINUTE_MS);

const toSearchKey = text =>
  normalizeNumericText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');

const getLabelKey = code =>
  toSearchKey(code.isPractice ? `practice ${code.label}` : code.label);

/** Lists each spelling of the start date. 8/1 matches 8 January and August 1. */
const getDateKey = code => {
  const date = getLocalStartDate(code);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1;
  const day = date.getUTCDate();
  return [
    '',
    WEEKDAY_NAMES[date.getUTCDay()],
    MONTH_NAMES[month - 1],
    day,
    year,
    `${year}/${month}/${day}/`,
    `${month}/${year}/`,
    `${day}/${month}/${year}/`,
    `${day}/${month}/${year % 100}/`,
    `${month}/${day}/${year}/`,
    `${month}/${day}/${year % 100}/`,
  ].join(' ');
};

const getSearchIndex = weakMapMemoize(codes => ({
  labelKeys: codes.map(getLabelKey),
  dateKeys: codes.map(getDateKey),
}));

const containsAll = (key, terms) => terms.every(term => key.includes(term));

/** A number must match a whole number of the date key; a word matches a prefix. */
const toDateTerms = token => {
  const parts = token
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[^\d./-]+/g) ?? [token];
  if (parts.length > 1 && parts.every(part => /^\d/.test(part))) {
    return [` ${parts.map(Number).join('/')}/`];
  }
  return parts.map(part =>
    /^\d/.test(part) ? ` ${Number(part)} ` : ` ${part}`,
  );
};

/** Returns the codes with `outcome` (null for any) whose label or date matches `query`. */
export const filterCodes = (codes, { query, outcome }) => {
  const tokens = toSearchKey(query).split(/[ ,]+/).filter(Boolean);
  const hasOutcome = code => outcome === null || code.outcome === outcome;
  if (tokens.length === 0) {
    return codes.filter(hasOutcome);
  }
  const { labelKeys, dateKeys } = getSearchIndex(codes);
  const dateTerms = tokens.flatMap(toDateTerms);
  return codes.filter(
    (code, index) =>
      hasOutcome(code) &&
      (containsAll(labelKeys[index], tokens) ||
        containsAll(dateKeys[index], dateTerms)),
  );
};

export const isSameStartMonth = (leftCode, rightCode) => {
  const [left, right] = [leftCode, rightCode].map(getLocalStartDate);
  return (
    left.getUTCFullYear() === right.getUTCFullYear() &&
    left.getUTCMonth() === right.getUTCMonth()
  );
};
