import { formatOptional, formatPercent, joinParts } from '../utils/formatText';
import { formatDuration, formatSeconds } from '../utils/formatTime';
import { groupEventsByName } from './eventGroups';
import { computeMetrics } from './metrics';

const createStat = (id, label, value, formatValue = formatDuration) => ({
  id,
  label,
  value: formatOptional(value, formatValue),
});

const createSeries = (id, label, values, formatValue = formatDuration) => ({
  id,
  label,
  value: formatOptional(
    values.length === 0 ? null : values.map(formatValue).join(', '),
  ),
});

const formatDose = event =>
  joinParts([event.detail, formatDuration(event.offsetMs)], ' at ');

const listStats = metrics => [
  createStat('first-cpr', 'First CPR', metrics.firstCprMs),
  createStat('first-shock', 'First shock', metrics.firstShockMs),
  createStat('first-epi', 'First epi', metrics.firstEpiMs),
  createStat(
    'cpr-fraction',
    'CPR fraction',
    metrics.cprFractionPercent,
    formatPercent,
  ),
  createStat('cpr-stop', 'Last CPR stop', metrics.lastCprStopMs),
  createStat('cpr-time', 'CPR time', metrics.cprMs),
  createStat(
    'longest-pause',
    'Longest pause',
    metrics.longestPauseMs,
    formatSeconds,
  ),
  createStat(
    'long-pauses',
    'Pauses > 10 s',
    metrics.longPauseCount,
    count => `${count} of ${metrics.pauseCount}`,
  ),
  createStat('first-rhythm', 'First rhythm', metrics.firstRhythm, String),
];

const listSeries = (metrics, events) => [
  createSeries(
    'epi-intervals',
    'Epinephrine intervals',
    metrics.epiIntervalsMs,
  ),
  ...['epi', 'medication']
    .flatMap(type => groupEventsByName(events, type))
    .map((group, index) =>
      createSeries(`doses-${index}`, group.name, group.events, formatDose),
    ),
  createSeries('rosc', 'ROSC at', metrics.roscOffsetsMs),
  createSeries('rearrest', 'Re-arrest at', metrics.rearrestOffsetsMs),
];

/**
 * Returns the key times of a log as `{ id, label, value }` text, for the screen
 * and the exports: single `stats`, and `series` that list several values.
 */
export const formatKeyTimes = record => {
  const metrics = computeMetrics(record);
  return {
    stats: listStats(metrics),
    series: listSeries(metrics, record.events),
  };
};
