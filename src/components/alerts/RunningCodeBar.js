import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { TIMER_TONES } from '../../config/timerTones';
import { isCodeStale } from '../../domain/staleCode';
import { getCprTimer, getEpiTimer, getTimeSinceMs } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { selectSettings } from '../../store/selectors';
import { formatDuration, formatTimer } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { describeCprStatus, LEVEL_ICONS } from '../live/timerStatus';

const TONES = {
  ...TIMER_TONES,
  normal: { background: 'runningBar', text: 'onHeader' },
};

const UNFINISHED_STATUS = {
  level: 'normal',
  title: 'Unfinished code',
  timers: 'Resume or discard',
};

const getStatus = (record, epiIntervalSec, nowMs) => {
  const cpr = getCprTimer(record, nowMs);
  const epi = getEpiTimer(record, epiIntervalSec, nowMs);
  const cprText =
    cpr.phase === 'rosc'
      ? `ROSC ${formatDuration(cpr.phaseElapsedMs)}`
      : `CPR ${formatDuration(cpr.remainingMs)}`;
  const timers = `${cprText} · Epi ${formatTimer(epi.elapsedMs)}`;

  if (epi.level === 'alarm' && cpr.level !== 'alarm') {
    return { level: 'alarm', title: 'Epi due', timers };
  }
  const elapsedMs = getTimeSinceMs(record.code.startedAt, nowMs);
  const title =
    cpr.level === 'normal'
      ? `Code running ${formatDuration(elapsedMs)}`
      : describeCprStatus(cpr);
  return { level: cpr.level, title, timers };
};

const RunningCodeBar = ({ record, onPress }) => {
  const { epiIntervalSec } = useSelector(selectSettings);
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const { level, title, timers } = useClockValue(nowMs =>
    isRecovered || isCodeStale(record, nowMs)
      ? UNFINISHED_STATUS
      : getStatus(record, epiIntervalSec, nowMs),
  );
  const { background, text } = TONES[level];

  return (
    <Touchable
      testID="running-code-bar"
      accessibilityHint="Returns to the code"
      background={background}
      onPress={onPress}
      style={styles.bar}
    >
      {level !== 'normal' && (
        <Icon name={LEVEL_ICONS[level]} size={16} color={text} />
      )}
      <AppText variant="control" color={text} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color={text}>
        {timers}
      </AppText>
      <Icon name="chevron-right" color={text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});

export default RunningCodeBar;
