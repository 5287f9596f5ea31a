import { getTimeSinceMs } from '../../domain/timers';
import { useActiveCodeField } from '../../hooks/useActiveCodeField';
import { useClockValue } from '../../hooks/useClockValue';
import { formatTimer } from '../../utils/formatTime';
import AppText from '../common/AppText';

// Each figure selects one `field` of the active code, so a tap or a clock tick
// renders only that text.

export const TimeSinceFigure = ({ field, ...textProps }) => {
  const at = useActiveCodeField(field);
  const elapsedMs = useClockValue(nowMs => getTimeSinceMs(at, nowMs));
  return (
    <AppText variant="timer" numberOfLines={1} {...textProps}>
      {formatTimer(elapsedMs)}
    </AppText>
  );
};

export const CountFigure = ({ field, ...textProps }) => {
  const count = useActiveCodeField(field);
  return (
    <AppText variant="timer" {...textProps}>
      {count}
    </AppText>
  );
};
