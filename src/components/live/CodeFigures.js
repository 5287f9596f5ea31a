import { useSelector } from 'react-redux';

import { getTimeSinceMs } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveCode } from '../../store/selectors';
import { formatTimer } from '../../utils/formatTime';
import AppText from '../common/AppText';

// Each figure selects one `field` of the active code, so a tap or a clock tick
// renders only that text.

const useCodeField = field =>
  useSelector(state => selectActiveCode(state)?.[field]);

export const TimeSinceFigure = ({ field, ...textProps }) => {
  const at = useCodeField(field);
  const elapsedMs = useClockValue(nowMs => getTimeSinceMs(at, nowMs));
  return (
    <AppText variant="timer" numberOfLines={1} {...textProps}>
      {formatTimer(elapsedMs)}
    </AppText>
  );
};

export const CountFigure = ({ field, ...textProps }) => {
  const count = useCodeField(field);
  return (
    <AppText variant="timer" {...textProps}>
      {count}
    </AppText>
  );
};
