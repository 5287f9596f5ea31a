import { Fragment, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  CurrentDialogContext,
  OpenDialogContext,
} from '../../context/DialogContext';

/** Shows one dialog at a time above `children`, in the same native view hierarchy. */
const DialogHost = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const nextKeyRef = useRef(0);

  const openDialog = useCallback((element, options) => {
    const key = nextKeyRef.current;
    nextKeyRef.current += 1;
    // A slow save must not close a dialog that was opened in the meantime.
    const closeDialog = () =>
      setDialog(current => (current?.key === key ? null : current));
    const nextDialog = {
      key,
      element,
      closeDialog,
      hasBackdrop: true,
      ...options,
    };
    if (nextDialog.hasBackdrop) {
      Keyboard.dismiss();
      setDialog(nextDialog);
    } else {
      // A prompt that follows a slow save must not replace a sheet opened since.
      setDialog(current => (current?.hasBackdrop ? current : nextDialog));
    }
  }, []);

  return (
    <OpenDialogContext value={openDialog}>
      <CurrentDialogContext value={dialog}>
        <View
          // Without this, a change of aria-hidden reparents the native screens.
          collapsable={false}
          aria-hidden={dialog?.hasBackdrop ?? false}
          style={styles.content}
        >
          {children}
        </View>
        {dialog && <Fragment key={dialog.key}>{dialog.element}</Fragment>}
      </CurrentDialogContext>
    </OpenDialogContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default DialogHost;
