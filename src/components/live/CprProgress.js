import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { getCprFractionPercent } from '../../domain/metrics';
import { getCprTimer } from '../../domain/timers';
import { useLiveValue } from '../../hooks/useLiveValue';
import { formatOptional, formatPercent } from '../../utils/formatText';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

const getProgressValues = (record, nowMs) => {
  const { phase, cycleCount, remainingMs, intervalMs } = getCprTimer(
    record,
    nowMs,
  );
  return {
    progress: phase === 'rosc' ? null : 1 - remainingMs / intervalMs,
    cycleCount,
    fractionPercent: getCprFractionPercent(record.events, nowMs),
  };
};

const CprProgress = ({ tone, sizes }) => {
  const { progress, cycleCount, fractionPercent } =
    useLiveValue(getProgressValues);
  return (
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
      <AppText
        variant="label"
        size={sizes.labelFontSize}
        color={tone.label}
        style={styles.counts}
      >
        <AppText
          testID="cpr-cycle-count"
          variant="label"
          size={sizes.labelFontSize}
          color={tone.label}
        >
          {cycleCount}
        </AppText>
        {` ${cycleCount === 1 ? 'cycle' : 'cycles'} · CCF ${formatOptional(fractionPercent, formatPercent)}`}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  bar: { flex: 1 },
  counts: { minWidth: 140, paddingLeft: SPACING.xs, textAlign: 'right' },
});

export default CprProgress;
