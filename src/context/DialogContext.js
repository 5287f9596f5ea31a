import { createContext, useContext } from 'react';

export const OpenDialogContext = createContext(null);
export const CurrentDialogContext = createContext(null);

/**
 * Returns `openDialog(element, { hasBackdrop, eventId })`, which replaces any
 * open dialog. `eventId` names the event whose row controls the dialog takes over.
 */
export const useOpenDialog = () => useContext(OpenDialogContext);

/** Returns the open dialog's `{ hasBackdrop, eventId, closeDialog }`, or null. */
export const useCurrentDialog = () => useContext(CurrentDialogContext);
