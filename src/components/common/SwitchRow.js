import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import TitledText from './TitledText';
import Touchable from './Touchable';

/** A row that is one switch, so that all of it is the touch target. */
const SwitchRow = ({ title, description, isOn, onChange, style }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      repeatWindowMs={0}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      <TitledText title={title} description={description} />
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.switchTrack },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onHeader }]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});

export default SwitchRow;
