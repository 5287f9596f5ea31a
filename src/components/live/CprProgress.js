import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatOptional, formatPercent } from '../../utils/formatText';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

/** The cycle's `progress` (0 to 1, or null for no bar), the cycle count and the CPR fraction. */
const CprProgress = ({
  progress,
  cycleCount,
  fractionPercent,
  tone,
  sizes,
}) => (
  <Row style={[styles.row, { marginTop: sizes.cardPadding / 2 }]}>
    {progress !== null && (
      <ProgressBar
        label="CPR cycle progress"
        progress={progress}
        color={tone.accent}
        trackColor={tone.track}
        style={styles.bar}
      />
    )}
    <AppText variant="label" color={tone.label} style={styles.counts}>
      <AppText testID="cpr-cycle-count" variant="label" color={tone.label}>
        {cycleCount}
      </AppText>
      {` ${cycleCount === 1 ? 'cycle' : 'cycles'} · CCF ${formatOptional(fractionPercent, formatPercent)}`}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  bar: { flex: 1 },
  counts: { minWidth: 140, paddingLeft: SPACING.xs, textAlign: 'right' },
});

export default memo(CprProgress);
