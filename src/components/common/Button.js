import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  tonal: { background: 'primaryContainer', color: 'primary' },
  outlined: { background: 'surface', border: 'outline', color: 'primary' },
  text: { color: 'primary' },
  destructive: { background: 'destructive', color: 'onPrimary' },
  destructiveText: { color: 'destructive' },
  header: { border: 'headerOutline', color: 'onHeader' },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { background, border, color } = VARIANTS[variant];
  const iconSize = isSmall ? 18 : 20;

  return (
    <Touchable
      background={background}
      border={border}
      aria-busy={isBusy}
      aria-label={label}
      style={[
        styles.button,
        isSmall && styles.small,
        isBusy && styles.busy,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size={iconSize} color={colors[color]} />
      )}
      {!isBusy && icon !== undefined && (
        <Icon name={icon} size={iconSize} color={color} />
      )}
      <AppText
        variant={isSmall ? 'control' : 'title'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  small: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  busy: { gap: SPACING.sm, opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
