import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import Chip from './Chip';

/** A wrapping row with one chip per label. `isStretched` fills the row's width. */
const ChipGroup = ({
  labels,
  selectedLabel,
  isStretched = false,
  accessibleNamePrefix = '',
  onSelect,
  ...chipProps
}) => (
  <View style={styles.group}>
    {labels.map((label, index) => (
      <Chip
        key={index}
        label={label}
        accessibleName={accessibleNamePrefix + label}
        isSelected={label === selectedLabel}
        onPress={() => onSelect(label, index)}
        style={isStretched && styles.stretched}
        {...chipProps}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});

export default ChipGroup;
