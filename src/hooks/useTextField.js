import { useState } from 'react';

import { catchValidationError } from '../domain/ValidationError';

/** Holds a field's text and the error that the domain's `parseText` gives for it. */
export const useTextField = (initialText, parseText) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  return {
    text,
    error,
    isDirty: text !== initialText,
    setError,
    changeText: nextText => {
      setText(nextText);
      setError(null);
    },
    validateText: () => {
      const result = catchValidationError(() => parseText(text));
      setError(result.error ?? null);
      return result;
    },
  };
};

/** Shows the error of every invalid field. Returns the parsed values, or null. */
export const validateFields = fields => {
  const results = fields.map(field => field.validateText());
  return results.some(result => result.error)
    ? null
    : results.map(result => result.value);
};
