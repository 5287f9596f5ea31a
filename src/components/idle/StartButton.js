import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const StartButton = ({ disabled, onPress }) => {
  const { isWide } = useWindowLayout();
  const scale = isWide ? 1.6 : 1;
  const color = disabled ? 'secondaryText' : 'onPrimary';
  const hint = disabled
    ? 'Resume or discard the code above first'
    : 'The clock starts when you tap';
  return (
    <Touchable
      aria-label="Start code"
      accessibilityHint={hint}
      disabled={disabled}
      background={disabled ? 'disabledContainer' : 'primary'}
      onPress={onPress}
      style={[styles.button, !disabled && styles.enabled]}
    >
      <Icon
        name="heart-flash"
        size={(disabled ? 64 : 88) * scale}
        color={color}
      />
      <AppText
        variant="timer"
        size={32 * scale}
        weight="bold"
        color={color}
        style={styles.title}
      >
        Start code
      </AppText>
      <AppText size={isWide ? 20 : 16} color={color} style={styles.hint}>
        {hint}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 1,
  },
  enabled: { flexGrow: 1 },
  title: { marginVertical: SPACING.xs },
  hint: { textAlign: 'center' },
});

export default StartButton;
