import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { findLastUserEvent } from '../../domain/events';
import { listLogEntries } from '../../domain/logEntries';
import { getTimeSinceMs } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { useRecord } from '../../hooks/useRecord';
import { useRunAction } from '../../hooks/useRunAction';
import { selectClock24h } from '../../store/selectors';
import { resumeStoredCode } from '../../store/thunks/codeThunks';
import { formatCount } from '../../utils/formatText';
import {
  formatDuration,
  formatRelativeDate,
  formatShortClockTime,
  formatTimeAgo,
} from '../../utils/formatTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import TitledText from '../common/TitledText';
import DiscardSheet from '../lifecycle/DiscardSheet';
import EndCodeSheet from '../lifecycle/EndCodeSheet';

const describeStart = (
  { startedAt, utcOffsetMin },
  isStale,
  clock24h,
  nowMs,
) => {
  const time = formatShortClockTime(startedAt, utcOffsetMin, clock24h);
  return isStale
    ? `Started ${formatRelativeDate(startedAt, utcOffsetMin, nowMs)}, ${time}. Its timers have stopped.`
    : `Started ${time}, running for ${formatDuration(getTimeSinceMs(startedAt, nowMs))}.`;
};

const describeEvents = (events, nowMs) => {
  const lastEvent = findLastUserEvent(events);
  if (lastEvent === null) {
    return 'No events were logged.';
  }
  const count = formatCount(listLogEntries(events).length, 'event');
  return `${count} saved, the last entry ${formatTimeAgo(getTimeSinceMs(lastEvent.at, nowMs))}.`;
};

const RecoveryBanner = ({ codeId, isStale }) => {
  const { code, events } = useRecord(codeId);
  const openDialog = useOpenDialog();
  const runAction = useRunAction();
  const clock24h = useSelector(selectClock24h);
  const description = useClockValue(
    nowMs =>
      `${describeStart(code, isStale, clock24h, nowMs)}\n${describeEvents(events, nowMs)}`,
  );

  return (
    <Card
      background="warningContainer"
      border="warning"
      isPadded
      style={styles.card}
    >
      <Row>
        <Icon name="backup-restore" size={26} color="text" />
        <TitledText
          title={isStale ? 'A code was left open' : 'Unfinished code found'}
          titleProps={{ role: 'heading', variant: 'heading', size: 18 }}
        />
      </Row>
      <AppText size={15}>{description}</AppText>
      {isStale && (
        <Button
          label="End at last event"
          onPress={() =>
            openDialog(<EndCodeSheet codeId={codeId} isAtLastEvent />)
          }
          style={styles.button}
        />
      )}
      <Button
        label="Resume recovered code"
        variant={isStale ? 'outlined' : 'primary'}
        onPress={() => runAction(resumeStoredCode(codeId), 'medium')}
        style={styles.button}
      />
      <Button
        label="Discard"
        variant="destructiveText"
        onPress={() => openDialog(<DiscardSheet codeId={codeId} />)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: SPACING.xs },
  button: { minHeight: 52, marginTop: SPACING.xs },
});

export default RecoveryBanner;
