import { StyleSheet } from 'react-native';

import { RADIUS } from '../../config/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'secondaryText',
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

export default IconButton;
