import { StyleSheet } from 'react-native';

import { RADIUS } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button with its icon above its label. */
const StackedButton = ({
  icon,
  label,
  color,
  iconColor = color,
  iconSize = 22,
  fontSize = 12,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={iconSize} color={iconColor} />
    <AppText variant="control" size={fontSize} color={color} numberOfLines={1}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});

export default StackedButton;
