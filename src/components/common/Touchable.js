import { useContext, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../config/theme';
import { PressFilterContext } from '../../context/PressFilterContext';
import { useFillStyle } from '../../hooks/useFillStyle';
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
  const fillStyle = useFillStyle(background, border);
  const { acceptPress } = useContext(PressFilterContext);
  const controlId = useId();

  const handlePress = event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (acceptPress({ controlId, timeMs: Date.now(), x, y, repeatWindowMs })) {
      onPress();
    }
  };

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.touchable,
        fillStyle,
        border && styles.bordered,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  bordered: { borderWidth: 1 },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
