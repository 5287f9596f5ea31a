import { useOpenDialog } from '../../context/DialogContext';
import JoulesSheet from './JoulesSheet';

/** The prompt has no backdrop, so CPR can be resumed while it is open. */
export const useOpenJoulesSheet = () => {
  const openDialog = useOpenDialog();
  return event =>
    openDialog(<JoulesSheet event={event} />, {
      hasBackdrop: false,
      eventId: event.id,
    });
};
