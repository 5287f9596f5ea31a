import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `progress` is 0 to 1. `color` and `trackColor` are theme tokens. */
const ProgressBar = ({
  label,
  progress,
  color = 'primary',
  trackColor = 'divider',
  style,
}) => {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(100 * progress)}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { backgroundColor: colors[trackColor] }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${100 * progress}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});

export default ProgressBar;
