import { formatOptional } from '../../utils/formatText';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatUtcOffset,
} from '../../utils/formatTime';
import { getLogDurationMs, getOutcomeLabel } from '../code';
import { findLastEventByType } from '../events';

const formatTimestamp = (time, utcOffsetMin, clock24h) =>
  [
    formatDate(time, utcOffsetMin),
    formatClockTime(time, utcOffsetMin, clock24h),
    formatUtcOffset(utcOffsetMin),
  ].join(' ');

/** Returns the `{ label, value }` fields that head an exported record. */
export const listHeaderFields = ({ code, events }, clock24h) => [
  ...(code.label === '' ? [] : [{ label: 'Label', value: code.label }]),
  {
    label: 'Start',
    value: formatTimestamp(code.startedAt, code.utcOffsetMin, clock24h),
  },
  {
    label: 'End',
    value: formatOptional(findLastEventByType(events, 'outcome'), event =>
      formatTimestamp(event.at, event.utcOffsetMin, clock24h),
    ),
  },
  { label: 'Duration', value: formatDuration(getLogDurationMs(code)) },
  { label: 'Outcome', value: getOutcomeLabel(code) },
  { label: 'Shocks', value: String(code.shockCount) },
  { label: 'Epinephrine doses', value: String(code.epiCount) },
  { label: 'CPR cycles', value: String(code.cprCycles) },
];
