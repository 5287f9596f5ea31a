import { useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHEET_SHADOW } from '../../config/theme';
import { useCurrentDialog } from '../../context/DialogContext';
import { useLiveLayout } from '../../hooks/useLiveLayout';

const ANIMATION_MS = 180;
const INPUT_DELAY_MS = 300;
const BACKDROP_OPACITY = 0.45;

/** Positions a sheet: below the CPR timer, above the keyboard, over its backdrop. */
const SheetModal = ({ label, onRequestClose, children }) => {
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide, sizes } = useLiveLayout();
  const { hasBackdrop } = useCurrentDialog();
  // The second half of the double tap that opened the sheet must not select in it.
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
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the sheet's own bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + sizes.sheetTop }]}
      >
        <View
          testID="dialog"
          role="dialog"
          aria-label={label}
          aria-modal={hasBackdrop}
          onAccessibilityEscape={onRequestClose}
          pointerEvents={isInteractive ? 'auto' : 'none'}
          style={[
            styles.sheet,
            isWide && !hasBackdrop && styles.besideControls,
            { backgroundColor: colors.surface },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHEET_SHADOW,
  },
  besideControls: { alignSelf: 'flex-end', maxWidth: 380 },
});

export default SheetModal;
