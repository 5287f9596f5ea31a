import { weakMapMemoize } from '@reduxjs/toolkit';

import { MAX_CODE_TEXT_LENGTH, MAX_EVENT_COUNT } from '../constants/limits';
import { ValidationError } from './ValidationError';

const sumTextLength = events => {
  let textLength = 0;
  for (const { label, detail, revisions } of events) {
    textLength += label.length + detail.length;
    if (revisions.length > 0) {
      textLength += JSON.stringify(revisions).length;
    }
  }
  return textLength;
};

const TEXT_LIMIT_MESSAGE = 'This code is full: it cannot hold more text.';
const COUNT_LIMIT_MESSAGE = `This code is full: it holds ${MAX_EVENT_COUNT} events.`;

const hasTextCapacity = weakMapMemoize(
  events => sumTextLength(events) < MAX_CODE_TEXT_LENGTH,
);

/** Returns the message that says why no event can be added, or null. */
export const findLimitMessage = events => {
  if (events.length >= MAX_EVENT_COUNT) {
    return COUNT_LIMIT_MESSAGE;
  }
  return hasTextCapacity(events) ? null : TEXT_LIMIT_MESSAGE;
};

export const checkEventCapacity = events => {
  const message = findLimitMessage(events);
  if (message !== null) {
    throw new ValidationError(message);
  }
};

export const checkTextCapacity = events => {
  if (!hasTextCapacity(events)) {
    throw new ValidationError(TEXT_LIMIT_MESSAGE);
  }
};
