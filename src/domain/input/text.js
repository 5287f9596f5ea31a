import {
  MAX_DETAIL_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
} from '../../constants/limits';
import { ValidationError } from '../ValidationError';

const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u2060]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Returns `text` as one trimmed NFC line with single spaces. */
const normalizeLine = text => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Returns the form in which two names are compared. */
export const getNameKey = name =>
  normalizeLine(name.replace(INVISIBLE_CHARACTERS, '')).toLowerCase();

/** Returns numeric input in lower case, with ASCII digits and punctuation. */
export const normalizeNumericText = text =>
  getNameKey(text.normalize('NFKC')).replace(ARABIC_INDIC_DIGITS, digit =>
    // Both digit ranges start at a multiple of 16.
    String(digit.charCodeAt(0) % 16),
  );

const checkLength = (text, maxLength) => {
  if (text.length > maxLength) {
    throw new ValidationError(
      `Use ${maxLength} characters or fewer. This has ${text.length}.`,
    );
  }
  return text;
};

/** Parses an optional single-line value. */
export const parseLine = (text, maxLength = MAX_LABEL_LENGTH) =>
  checkLength(normalizeLine(text), maxLength);

export const parseDoseText = text => parseLine(text, MAX_NAME_LENGTH);

/** Parses a required single-line value. */
export const parseName = (text, maxLength = MAX_LABEL_LENGTH) => {
  if (getNameKey(text) === '') {
    throw new ValidationError('Enter a name.');
  }
  return parseLine(text, maxLength);
};

/** Parses optional free text, which keeps its line breaks. */
export const parseDetail = text => checkLength(text.trim(), MAX_DETAIL_LENGTH);

export const parseNote = text => {
  if (text.trim() === '') {
    throw new ValidationError('Enter a note.');
  }
  return parseDetail(text);
};
