import { SECOND_MS } from '../../constants/time';
import {
  formatClockTime,
  formatInOffset,
  formatUtcOffset,
} from '../../utils/formatTime';
import { hasClockChanged } from '../clockChange';
import { getLogDurationMs, getOutcomeLabel } from '../code';
import { computeMetrics } from '../metrics';
import { serializeCsv } from './csv';

const COLUMN_NAMES = [
  'date',
  'start time',
  'utc offset',
  'label',
  'outcome',
  'practice',
  'shocks',
  'epinephrine doses',
  'cpr cycles',
  'duration (s)',
  'first cpr (s)',
  'first shock (s)',
  'first epinephrine (s)',
  'first rhythm',
  'cpr time (s)',
  'cpr fraction (%)',
  'cpr last stopped (s)',
  'pauses',
  'pauses over 10 s',
  'longest pause (s)',
  'shortest epinephrine interval (s)',
  'longest epinephrine interval (s)',
  'first rosc (s)',
  'first re-arrest (s)',
  'remarks',
];

/** A value that cannot be computed becomes an empty cell. */
const toSeconds = durationMs =>
  Number.isFinite(durationMs) ? Math.floor(durationMs / SECOND_MS) : null;

const getCodeCells = (code, clock24h) => ({
  date: formatInOffset(code.startedAt, code.utcOffsetMin, 'YYYY-MM-DD'),
  'start time': formatClockTime(code.startedAt, code.utcOffsetMin, clock24h),
  'utc offset': formatUtcOffset(code.utcOffsetMin),
  label: code.label,
  outcome: getOutcomeLabel(code),
  practice: code.isPractice ? 'yes' : 'no',
  shocks: code.shockCount,
  'epinephrine doses': code.epiCount,
  'cpr cycles': code.cprCycles,
  'duration (s)': toSeconds(getLogDurationMs(code)),
});

const getMetricCells = record => {
  const metrics = computeMetrics(record);
  const { epiIntervalsMs } = metrics;
  return {
    'first cpr (s)': toSeconds(metrics.firstCprMs),
    'first shock (s)': toSeconds(metrics.firstShockMs),
    'first epinephrine (s)': toSeconds(metrics.firstEpiMs),
    'first rhythm': metrics.firstRhythm,
    'cpr time (s)': toSeconds(metrics.cprMs),
    'cpr fraction (%)': metrics.cprFractionPercent,
    'cpr last stopped (s)': toSeconds(metrics.lastCprStopMs),
    pauses: metrics.pauseCount,
    'pauses over 10 s': metrics.longPauseCount,
    'longest pause (s)': toSeconds(metrics.longestPauseMs),
    'shortest epinephrine interval (s)': toSeconds(Math.min(...epiIntervalsMs)),
    'longest epinephrine interval (s)': toSeconds(Math.max(...epiIntervalsMs)),
    'first rosc (s)': toSeconds(metrics.roscOffsetsMs[0]),
    'first re-arrest (s)': toSeconds(metrics.rearrestOffsetsMs[0]),
    remarks: hasClockChanged(record.events) ? 'clock changed' : '',
  };
};

/** Returns the cells of one code by column name. `events` is null if unreadable. */
export const buildCodeListRow = (record, clock24h) => ({
  ...getCodeCells(record.code, clock24h),
  ...(record.events === null
    ? { remarks: 'events could not be read' }
    : getMetricCells(record)),
});

export const buildCodeListCsv = (rows, unreadableCodeIds) => {
  const unreadableRows = unreadableCodeIds.map(codeId => ({
    remarks: `record ${codeId} could not be read`,
  }));
  return serializeCsv({
    fields: COLUMN_NAMES,
    data: rows.concat(unreadableRows),
  });
};
