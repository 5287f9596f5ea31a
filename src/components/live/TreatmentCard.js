import { StyleSheet, View } from 'react-native';

import { TIMER_TONES } from '../../config/timerTones';
import { formatTimer } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TimerCard from './TimerCard';
import TimerLabel from './TimerLabel';
import { LEVEL_ICONS } from './timerStatus';

/** The time since the last shock or dose and their count, above the button in `children`. */
const TreatmentCard = ({
  type,
  timerLabel,
  elapsedMs,
  countLabel,
  count,
  color,
  level = 'normal',
  sizes,
  children,
}) => {
  const tone = TIMER_TONES[level];
  return (
    <TimerCard
      testID={`${type}-card`}
      tone={tone}
      sizes={sizes}
      style={styles.card}
    >
      <Row gap={0}>
        <View accessible style={styles.timer}>
          <TimerLabel
            text={timerLabel}
            icon={LEVEL_ICONS[level]}
            color={tone.label}
          />
          <AppText
            testID={`time-since-${type}`}
            variant="timer"
            size={sizes.timerFontSize}
            color={tone.text}
            numberOfLines={1}
          >
            {formatTimer(elapsedMs)}
          </AppText>
        </View>
        <View accessible style={styles.count}>
          <TimerLabel text={countLabel} color={tone.label} />
          <AppText
            testID={`${type}-count`}
            variant="timer"
            size={sizes.timerFontSize}
            color={color}
          >
            {count}
          </AppText>
        </View>
      </Row>
      {children}
    </TimerCard>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, paddingBottom: 8 },
  timer: { flex: 1 },
  count: { alignItems: 'flex-end' },
});

export default TreatmentCard;
