import { formatOptional, formatPercent, joinParts } from '../utils/formatText';
import { formatDuration, formatSeconds } from '../utils/formatTime';
import { groupEventsByName } from './eventGroups';
import { computeMetrics } from './metrics';

const createFigure = (id, label, value, formatValue = formatDuration) => ({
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

const listFigures = metrics => [
  createFigure('first-cpr', 'First CPR', metrics.firstCprMs),
  createFigure('first-shock', 'First shock', metrics.firstShockMs),
  createFigure('first-epi', 'First epi', metrics.firstEpiMs),
  createFigure(
    'cpr-fraction',
    'CPR fraction',
    metrics.cprFractionPercent,
    formatPercent,
  ),
  createFigure('cpr-stop', 'Last CPR stop', metrics.lastCprStopMs),
  createFigure('cpr-time', 'CPR time', metrics.cprMs),
  createFigure(
    'longest-pause',
    'Longest pause',
    metrics.longestPauseMs,
    formatSeconds,
  ),
  createFigure(
    'long-pauses',
    'Pauses > 10 s',
    metrics.longPauseCount,
    count => `${count} of ${metrics.pauseCount}`,
  ),
  createFigure('first-rhythm', 'First rhythm', metrics.firstRhythm, String),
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
 * and the exports: single `figures`, and `series` that list several values.
 */
export const formatKeyTimes = record => {
  const metrics = computeMetrics(record);
  return {
    figures: listFigures(metrics),
    series: listSeries(metrics, record.events),
  };
};
