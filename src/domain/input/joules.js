import {
  MAX_JOULES,
  MAX_SHOCK_ENERGY_COUNT,
  MIN_JOULES,
} from '../../constants/limits';
import { ValidationError } from '../ValidationError';
import { normalizeNumericText } from './text';

export const COMMON_JOULES = [120, 150, 200, 300, 360];

// At most two decimals: in "1,200" the comma could be a thousands separator.
const JOULES_PATTERN = /^(\d+(?:[.,]\d{0,2})?) ?(?:j|joules?)?\.?$/;

export const parseJoules = text => {
  const match = JOULES_PATTERN.exec(normalizeNumericText(text));
  if (match === null) {
    throw new ValidationError('Enter the joules as a number, such as 200.');
  }
  const joules = Number(match[1].replace(',', '.'));
  if (joules < MIN_JOULES || joules > MAX_JOULES) {
    throw new ValidationError(`Enter ${MIN_JOULES} to ${MAX_JOULES} joules.`);
  }
  return joules;
};

export const formatJoules = joules => `${joules} J`;

/** Returns the number in a shock's `detail` as text; empty when it has no energy. */
export const stripJoulesUnit = detail => detail.replace(/ J$/, '');

const LIST_SEPARATOR = /,? |[;/>→–-]/;
const DECIMAL_COMMA_PATTERN = /^\d+,\d$/;
const AMBIGUOUS_COMMA_PATTERN = /^\d+,\d\d$/;

const splitAtCommas = token => {
  if (AMBIGUOUS_COMMA_PATTERN.test(token)) {
    throw new ValidationError(
      `“${token}” could be one energy or two. Add a space after the comma, or use a decimal point.`,
    );
  }
  return DECIMAL_COMMA_PATTERN.test(token) ? [token] : token.split(',');
};

/** Parses a sequence of energies, such as "200, 300, 360". Blank text is an empty one. */
export const parseJoulesList = text => {
  const energies = normalizeNumericText(text)
    .replace(/joules?|j/g, ' ')
    .split(LIST_SEPARATOR)
    .flatMap(splitAtCommas)
    .filter(token => token !== '')
    .map(parseJoules);
  if (energies.length > MAX_SHOCK_ENERGY_COUNT) {
    throw new ValidationError(
      `Enter at most ${MAX_SHOCK_ENERGY_COUNT} energies.`,
    );
  }
  return energies;
};
