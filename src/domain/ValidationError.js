/**
 * A refused input or command. `message` is shown to the user. `reason`
 * identifies a refusal for which a screen offers a remedy.
 */
export class ValidationError extends Error {
  constructor(message, reason = null) {
    super(message);
    this.name = 'ValidationError';
    this.reason = reason;
  }
}

/** Returns `{ value }`, or `{ error }` if `getValue` throws a ValidationError. */
export const catchValidationError = getValue => {
  try {
    return { value: getValue() };
  } catch (error) {
    if (error instanceof ValidationError) {
      return { error };
    }
    throw error;
  }
};
