import { StyleSheet, View } from 'react-native';

import { TIMER_TONES } from '../../config/timerTones';
import { getCprTimer } from '../../domain/timers';
import { useLiveValue } from '../../hooks/useLiveValue';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Row from '../common/Row';
import CprButtons from './CprButtons';
import CprProgress from './CprProgress';
import TimerCard from './TimerCard';
import TimerLabel from './TimerLabel';
import { describeCprStatus, LEVEL_ICONS } from './timerStatus';

const TONE_ICONS = { ...LEVEL_ICONS, rosc: 'heart-pulse' };

const useCprTimerValue = getValue =>
  useLiveValue((record, nowMs) => getValue(getCprTimer(record, nowMs)));

const CprStatus = labelProps => {
  const text = useCprTimerValue(describeCprStatus);
  return <TimerLabel text={text} {...labelProps} />;
};

const CprTime = textProps => {
  const timeMs = useCprTimerValue(timer =>
    timer.phase === 'rosc' ? timer.phaseElapsedMs : timer.remainingMs,
  );
  return (
    <AppText
      testID="cpr-remaining-time"
      variant="timer"
      numberOfLines={1}
      style={styles.time}
      {...textProps}
    >
      {formatDuration(timeMs)}
    </AppText>
  );
};

const CprCard = ({ sizes }) => {
  const toneName = useCprTimerValue(timer =>
    timer.phase === 'rosc' ? 'rosc' : timer.level,
  );
  const tone = TIMER_TONES[toneName];

  return (
    <TimerCard testID="cpr-card" tone={tone} sizes={sizes}>
      <Row gap={6} style={styles.main}>
        <View
          accessible
          style={[styles.timer, sizes.isStacked && styles.stackedTimer]}
        >
          <CprStatus
            icon={TONE_ICONS[toneName]}
            color={tone.label}
            size={sizes.labelFontSize}
          />
          <CprTime size={sizes.cprFontSize} color={tone.text} />
        </View>
        <CprButtons tone={tone} sizes={sizes} />
      </Row>
      <CprProgress tone={tone} sizes={sizes} />
    </TimerCard>
  );
};

const styles = StyleSheet.create({
  main: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  timer: { flex: 1 },
  stackedTimer: { minWidth: '100%' },
  time: { letterSpacing: -1 },
});

export default CprCard;
