import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { TIMER_TONES } from '../../config/timerTones';
import { getCprFractionPercent } from '../../domain/metrics';
import { getCprTimer } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { formatOptional, formatPercent } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import CprButtons from './CprButtons';
import TimerCard from './TimerCard';
import TimerLabel from './TimerLabel';
import { describeCprStatus, LEVEL_ICONS } from './timerStatus';

const CprCard = ({ record, sizes }) => {
  const timer = useClockValue(nowMs => ({
    ...getCprTimer(record, nowMs),
    fractionPercent: getCprFractionPercent(record.events, nowMs),
  }));
  const isRosc = timer.phase === 'rosc';
  const tone = TIMER_TONES[isRosc ? 'rosc' : timer.level];
  const progress = 1 - timer.remainingMs / timer.intervalMs;
  const fractionText = formatOptional(timer.fractionPercent, formatPercent);

  return (
    <TimerCard testID="cpr-card" tone={tone} sizes={sizes}>
      <Row gap={6} style={styles.main}>
        <View
          accessible
          style={[styles.timer, { minWidth: sizes.cprTimerMinWidth }]}
        >
          <TimerLabel
            text={describeCprStatus(timer)}
            icon={isRosc ? 'heart-pulse' : LEVEL_ICONS[timer.level]}
            color={tone.label}
          />
          <AppText
            testID="cpr-remaining-time"
            variant="timer"
            size={sizes.cprFontSize}
            color={tone.text}
            numberOfLines={1}
            style={styles.time}
          >
            {formatDuration(isRosc ? timer.phaseElapsedMs : timer.remainingMs)}
          </AppText>
        </View>
        <CprButtons phase={timer.phase} tone={tone} sizes={sizes} />
      </Row>
      <Row style={[styles.footer, { marginTop: sizes.cardPadding / 2 }]}>
        {!isRosc && (
          <ProgressBar
            label="CPR cycle progress"
            progress={progress}
            color={tone.accent}
            trackColor={tone.track}
            style={styles.progress}
          />
        )}
        <AppText variant="label" color={tone.label} style={styles.counts}>
          <AppText testID="cpr-cycle-count" variant="label" color={tone.label}>
            {timer.cycleCount}
          </AppText>
          {` ${timer.cycleCount === 1 ? 'cycle' : 'cycles'} · CCF ${fractionText}`}
        </AppText>
      </Row>
    </TimerCard>
  );
};

const styles = StyleSheet.create({
  main: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  timer: { flex: 1 },
  time: { letterSpacing: -1 },
  footer: { justifyContent: 'flex-end' },
  progress: { flex: 1 },
  counts: { minWidth: 140, paddingLeft: SPACING.xs, textAlign: 'right' },
});

export default CprCard;
