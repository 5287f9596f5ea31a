import { MINUTE_MS } from '../../constants/time';
import { formatDuration, formatSeconds } from '../../utils/formatTime';

export const LEVEL_ICONS = {
  warning: 'timer-alert-outline',
  alarm: 'bell-ring',
};

/** Returns the words that go with the colour of a timer from `getCprTimer`. */
export const describeCprStatus = ({
  level,
  phase,
  phaseElapsedMs,
  cycleCount,
}) => {
  if (level === 'alarm') {
    return `Cycle ${cycleCount} complete`;
  }
  if (phase === 'rosc') {
    return 'Since ROSC';
  }
  if (phase === 'paused') {
    return phaseElapsedMs < MINUTE_MS
      ? `CPR paused ${formatSeconds(phaseElapsedMs)}`
      : `Paused ${formatDuration(phaseElapsedMs)}`;
  }
  return level === 'warning' ? 'Cycle ending' : 'CPR cycle';
};
