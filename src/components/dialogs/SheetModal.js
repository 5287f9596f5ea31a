import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';

import { RADIUS, SHEET_SHADOW } from '../../config/theme';
import { useCurrentDialog } from '../../context/DialogContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import SheetViewport from './SheetViewport';

const ANIMATION_MS = 180;
const INPUT_DELAY_MS = 300;
const BACKDROP_OPACITY = 0.45;

/** The surface of a sheet, with its backdrop and its response to Android Back. */
const SheetModal = ({ label, onRequestClose, children }) => {
  const { colors, dark, isMotionReduced } = useTheme();
  const { isWide } = useWindowLayout();
  const { hasBackdrop } = useCurrentDialog();
  // An overlay absorbs the second half of the double tap that opened the sheet.
  const [isInteractive, setIsInteractive] = useState(!hasBackdrop);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // The modal replaces a duration of 0 with its default.
  const animationMs = isMotionReduced ? 1 : ANIMATION_MS;

  return (
    <Modal
      isVisible
      // Opening a native modal while another closes can freeze iOS.
      coverScreen={false}
      useNativeDriver
      animationInTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropOpacity={BACKDROP_OPACITY}
      hasBackdrop={hasBackdrop}
      customBackdrop={
        <Pressable
          testID="dialog-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={isInteractive ? onRequestClose : undefined}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      onBackButtonPress={onRequestClose}
      style={styles.modal}
    >
      <SheetViewport>
        <View
          testID="dialog"
          role="dialog"
          aria-label={label}
          aria-modal={hasBackdrop}
          onAccessibilityEscape={onRequestClose}
          collapsable={false}
          style={[
            styles.sheet,
            isWide && !hasBackdrop && styles.besideControls,
            dark && !hasBackdrop && styles.outlined,
            {
              backgroundColor: colors.surface,
              borderColor: colors.headerOutline,
            },
          ]}
        >
          {children}
          {!isInteractive && (
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </SheetViewport>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHEET_SHADOW,
  },
  // In the dark theme a shadow does not separate the sheet from the cards behind it.
  outlined: { borderWidth: 1, borderBottomWidth: 0 },
  besideControls: { alignSelf: 'flex-end', width: '46.5%', minWidth: 356 },
});

export default SheetModal;
