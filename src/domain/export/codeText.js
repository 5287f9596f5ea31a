import { capitalizeText, joinParts } from '../../utils/formatText';
import { listCodeFlags } from '../code';
import { formatKeyTimes } from '../keyTimes';
import { listHeaderFields } from './codeHeader';
import { formatFlags, listEventRows } from './eventRows';

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g;

const formatFieldLine = ({ label, value }) => `${label}: ${value}`;

const formatEventLine = ({ event, elapsed, clockTime, flags }) => {
  const description = joinParts([event.label, event.detail], ': ');
  return joinParts([elapsed, clockTime, description, formatFlags(flags)], '  ');
};

const listKeyTimeLines = record => {
  const { stats, series } = formatKeyTimes(record);
  return [...stats, ...series].map(formatFieldLine);
};

export const buildCodeText = (record, clock24h) =>
  [
    'Pulsemark code log',
    ...listCodeFlags(record.code, clock24h).map(capitalizeText),
    ...listHeaderFields(record, clock24h).map(formatFieldLine),
    '',
    'Key times (as logged)',
    ...listKeyTimeLines(record),
    '',
    'Events',
    ...listEventRows(record.events, clock24h).map(formatEventLine),
  ]
    .map(line => `${line.replace(LINE_BREAKS, ' / ')}\n`)
    .join('');
