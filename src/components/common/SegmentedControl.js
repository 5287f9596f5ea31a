import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

const MAX_TEXT_SCALE = 1.15;

/** `labelsByValue` maps each selectable value to its label. */
const SegmentedControl = ({
  label,
  labelsByValue,
  value,
  background,
  isStretched = false,
  onChange,
}) => (
  <MaxTextScaleContext value={MAX_TEXT_SCALE}>
    <Card
      role="radiogroup"
      aria-label={label}
      background={background}
      style={styles.group}
    >
      {Object.entries(labelsByValue).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            background={isSelected ? 'primary' : 'transparent'}
            onPress={() => onChange(segmentValue)}
            style={[styles.segment, isStretched && styles.stretched]}
          >
            <AppText
              variant="control"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
            >
              {segmentLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  </MaxTextScaleContext>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.control + 2 },
  // In Yoga, a growing child also stretches a content-sized parent.
  stretched: { flexGrow: 1 },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

export default SegmentedControl;
