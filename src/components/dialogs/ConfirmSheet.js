import { useCurrentDialog } from '../../context/DialogContext';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import Sheet from './Sheet';
import { createConfirmButton } from './SheetButtons';
import SheetMessage from './SheetMessage';

/** Confirms the destructive `thunk`. `message` names what is lost. */
const ConfirmSheet = ({ title, message, confirmLabel, thunk }) => {
  const { closeDialog } = useCurrentDialog();
  const { submitAction, error } = useSheetSubmit();
  const buttons = [
    { label: 'Cancel', variant: 'outlined', onPress: closeDialog },
    {
      ...createConfirmButton(confirmLabel, () => submitAction(thunk, 'medium')),
      variant: 'destructive',
    },
  ];

  return (
    <Sheet title={title} buttons={buttons} error={error}>
      <SheetMessage>{message}</SheetMessage>
    </Sheet>
  );
};

export default ConfirmSheet;
