import { getTimeSinceMs } from '../../domain/timers';
import { useLiveValue } from '../../hooks/useLiveValue';
import { formatTimer } from '../../utils/formatTime';
import AppText from '../common/AppText';

/** Shows the time since the timestamp in `field` of the active code. */
const TimeSinceText = ({ field, ...textProps }) => {
  const elapsedMs = useLiveValue(({ code }, nowMs) =>
    getTimeSinceMs(code[field], nowMs),
  );
  return (
    <AppText variant="timer" numberOfLines={1} {...textProps}>
      {formatTimer(elapsedMs)}
    </AppText>
  );
};

export default TimeSinceText;
