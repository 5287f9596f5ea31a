import { useContext } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { WindowSizeContext } from '../../context/WindowSizeContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectActiveRecord } from '../../store/selectors';
import RunningCodeBar from '../alerts/RunningCodeBar';

// A title, one field and a row of buttons.
const MIN_SHEET_HEIGHT = 240;

/**
 * The area that a sheet may fill: below the CPR timer and above the keyboard. If
 * that is too short, the sheet covers the timer and a bar shows the timers instead.
 */
const SheetViewport = ({ children }) => {
  const insets = useSafeAreaInsets();
  const { height } = useContext(WindowSizeContext);
  const { sizes } = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const timerBottom = insets.top + sizes.sheetTop;
  const maxTop = height - keyboardHeight - insets.bottom - MIN_SHEET_HEIGHT;
  const coversTimer = maxTop < timerBottom;
  const record = useSelector(state =>
    coversTimer ? selectActiveRecord(state) : null,
  );
  const paddingTop = coversTimer ? Math.max(insets.top, maxTop) : timerBottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the sheet's own bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.viewport, { paddingTop }]}
    >
      {record && (
        <View style={[styles.timers, { top: insets.top }]}>
          <MaxTextScaleContext value={1}>
            <RunningCodeBar record={record} onPress={Keyboard.dismiss} />
          </MaxTextScaleContext>
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  timers: { position: 'absolute', left: 0, right: 0 },
});

export default SheetViewport;
