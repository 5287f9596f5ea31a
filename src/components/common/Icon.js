import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a theme token. */
const Icon = ({ name, size = 20, color = 'primary' }) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};

export default memo(Icon);
