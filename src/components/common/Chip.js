import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  outlined: { background: 'surface', border: 'outline', color: 'text' },
  tonal: { background: 'primaryContainer', color: 'primary' },
  selected: {
    background: 'primaryContainer',
    border: 'primary',
    color: 'primary',
  },
};

const Chip = ({
  label,
  accessibleName = label,
  variant = 'outlined',
  isSelected = false,
  trailingIcon,
  labelProps,
  style,
  ...touchableProps
}) => {
  const { background, border, color } =
    VARIANTS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      background={background}
      border={border}
      aria-label={accessibleName}
      accessibilityState={{ selected: isSelected }}
      style={[styles.chip, style]}
      {...touchableProps}
    >
      <AppText
        variant="control"
        color={color}
        style={styles.label}
        {...labelProps}
      >
        {label}
      </AppText>
      {trailingIcon !== undefined && (
        <Icon name={trailingIcon} size={18} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Chip;
