import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { TIMER_TONES } from '../../config/timerTones';
import { getCprFractionPercent } from '../../domain/metrics';
import { getCprTimer } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveRecord } from '../../store/selectors';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Row from '../common/Row';
import CprButtons from './CprButtons';
import CprProgress from './CprProgress';
import TimerCard from './TimerCard';
import TimerLabel from './TimerLabel';
import { describeCprStatus, LEVEL_ICONS } from './timerStatus';

const CprCardView = memo(function CprCardView({ timer, sizes }) {
  const isRosc = timer.phase === 'rosc';
  const tone = TIMER_TONES[isRosc ? 'rosc' : timer.level];
  const progress = 1 - timer.remainingMs / timer.intervalMs;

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
      <CprProgress
        progress={isRosc ? null : progress}
        cycleCount={timer.cycleCount}
        fractionPercent={timer.fractionPercent}
        tone={tone}
        sizes={sizes}
      />
    </TimerCard>
  );
});

const CprCard = ({ sizes }) => {
  const record = useSelector(selectActiveRecord);
  const timer = useClockValue(nowMs => ({
    ...getCprTimer(record, nowMs),
    fractionPercent: getCprFractionPercent(record.events, nowMs),
  }));
  return <CprCardView timer={timer} sizes={sizes} />;
};

const styles = StyleSheet.create({
  main: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  timer: { flex: 1 },
  time: { letterSpacing: -1 },
});

export default CprCard;
