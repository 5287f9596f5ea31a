import { createAction } from '@reduxjs/toolkit';

// Actions that more than one slice handles.

/** A started, reopened or resumed record becomes the active code. */
export const codeActivated = createAction('code/activated');
export const activeCodeChanged = createAction('code/changed');
/** A code ended, or a saved log was edited. */
export const codeSaved = createAction('code/saved');
export const codeDeleted = createAction('code/deleted');
