/** The message for each failed status of an export. */
export const EXPORT_FAILURE_MESSAGES = {
  writeFailed: 'Could not write the file. Free some storage and try again.',
  sharingUnavailable: 'Sharing not available on this device.',
};
