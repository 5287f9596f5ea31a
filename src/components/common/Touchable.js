import { useContext, useId } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../config/theme';
import { PressFilterContext } from '../../context/PressFilterContext';
import { REPEAT_WINDOW_MS } from '../../utils/pressFilter';

/**
 * The base of every control. `background` and `border` are theme tokens. A second
 * press within `repeatWindowMs`, with no other press between, is ignored.
 */
const Touchable = ({
  background = 'transparent',
  border,
  repeatWindowMs = REPEAT_WINDOW_MS,
  onPress,
  style,
  children,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const { acceptPress } = useContext(PressFilterContext);
  const controlId = useId();

  const handlePress = event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (acceptPress({ controlId, timeMs: Date.now(), x, y, repeatWindowMs })) {
      onPress();
    }
  };

  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={handlePress}
      style={[
        styles.touchable,
        { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  bordered: { borderWidth: 1 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
