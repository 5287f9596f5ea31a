import { MAX_CODE_TEXT_LENGTH, MAX_EVENT_COUNT } from '../constants/limits';
import { memoizeIncrementally } from '../utils/memoizeIncrementally';
import { ValidationError } from './ValidationError';

const getTextLength = ({ label, detail, revisions }) =>
  label.length +
  detail.length +
  (revisions.length > 0 ? JSON.stringify(revisions).length : 0);

const sumTextLength = memoizeIncrementally(0, (textLength, addedEvents) =>
  addedEvents.reduce((sum, event) => sum + getTextLength(event), textLength),
);

const TEXT_LIMIT_MESSAGE = 'This code is full: it cannot hold more text.';
const COUNT_LIMIT_MESSAGE = `This code is full: it holds ${MAX_EVENT_COUNT} events.`;

const hasTextCapacity = events => sumTextLength(events) < MAX_CODE_TEXT_LENGTH;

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
