import { StyleSheet, View } from 'react-native';

import { TIMER_TONES } from '../../config/timerTones';
import { useLiveValue } from '../../hooks/useLiveValue';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TimerCard from './TimerCard';
import TimerLabel from './TimerLabel';
import { LEVEL_ICONS } from './timerStatus';
import TimeSinceText from './TimeSinceText';

const TREATMENTS = {
  shock: {
    timeField: 'lastShockAt',
    countField: 'shockCount',
    countLabel: 'Shocks',
  },
  epi: { timeField: 'lastEpiAt', countField: 'epiCount', countLabel: 'Doses' },
};

const CountText = ({ field, ...textProps }) => {
  const count = useLiveValue(({ code }) => code[field]);
  return (
    <AppText variant="timer" {...textProps}>
      {count}
    </AppText>
  );
};

/** The time since the last shock or dose and their count, above the button in `children`. */
const TreatmentCard = ({
  type,
  timerLabel,
  color,
  level = 'normal',
  sizes,
  children,
}) => {
  const { timeField, countField, countLabel } = TREATMENTS[type];
  const tone = TIMER_TONES[level];
  const size = sizes.timerFontSize;
  return (
    <TimerCard
      testID={`${type}-card`}
      tone={tone}
      sizes={sizes}
      style={[
        !sizes.isStacked && styles.halfWidth,
        { paddingBottom: sizes.cardSidePadding },
      ]}
    >
      <Row gap={0}>
        <View accessible style={styles.timer}>
          <TimerLabel
            text={timerLabel}
            icon={LEVEL_ICONS[level]}
            color={tone.label}
            size={sizes.labelFontSize}
          />
          <TimeSinceText
            testID={`time-since-${type}`}
            field={timeField}
            size={size}
            color={tone.text}
          />
        </View>
        <View accessible style={styles.count}>
          <TimerLabel
            text={countLabel}
            color={tone.label}
            size={sizes.labelFontSize}
          />
          <CountText
            testID={`${type}-count`}
            field={countField}
            size={size}
            color={color}
          />
        </View>
      </Row>
      {children}
    </TimerCard>
  );
};

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
  timer: { flex: 1 },
  count: { alignItems: 'flex-end' },
});

export default TreatmentCard;
