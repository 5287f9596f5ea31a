import { weakMapMemoize } from '@reduxjs/toolkit';

import { createDateMatcher, getStartDateFields } from './dateQuery';
import { normalizeNumericText } from './input/text';

const toSearchKey = text =>
  normalizeNumericText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');

const getLabelKey = code =>
  toSearchKey(code.isPractice ? `practice ${code.label}` : code.label);

const getSearchIndex = weakMapMemoize(codes => ({
  labelKeys: codes.map(getLabelKey),
  startDates: codes.map(getStartDateFields),
}));

/** Returns the codes with `outcome` (null for any) whose label or date matches `query`. */
export const filterCodes = (codes, { query, outcome }) => {
  const tokens = toSearchKey(query).split(/[ ,]+/).filter(Boolean);
  const hasOutcome = code => outcome === null || code.outcome === outcome;
  if (tokens.length === 0) {
    return codes.filter(hasOutcome);
  }

  const { labelKeys, startDates } = getSearchIndex(codes);
  const matchesLabel = labelKey =>
    tokens.every(token => labelKey.includes(token));
  const matchesDate = createDateMatcher(tokens);
  return codes.filter(
    (code, index) =>
      hasOutcome(code) &&
      (matchesLabel(labelKeys[index]) || matchesDate(startDates[index])),
  );
};
