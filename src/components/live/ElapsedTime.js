import { getTimeSinceMs } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';

const ElapsedTime = ({ startedAt, size }) => {
  const elapsedMs = useClockValue(nowMs => getTimeSinceMs(startedAt, nowMs));
  return (
    <AppText
      testID="elapsed-time"
      variant="timer"
      size={size}
      color="onHeader"
      numberOfLines={1}
    >
      {formatDuration(elapsedMs)}
    </AppText>
  );
};

export default ElapsedTime;
