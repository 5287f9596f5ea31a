import { joinParts } from '../../utils/formatText';
import { listCodeFlags } from '../code';
import { serializeCsv } from './csv';
import { formatFlags, listEventRows } from './eventRows';

const COLUMN_NAMES = ['elapsed', 'clock time', 'type', 'label', 'detail'];

export const buildCodeCsv = ({ code, events }, clock24h) => {
  const rows = listEventRows(events, clock24h);
  // Every row is an event, so the flags of the code go on its closing row.
  const closingRow =
    rows.find(({ event }) => event.type === 'outcome') ?? rows.at(-1);
  const codeFlags = listCodeFlags(code, clock24h);

  return serializeCsv([
    COLUMN_NAMES,
    ...rows.map(row => {
      const { type, label, detail } = row.event;
      const flags =
        row === closingRow ? [...row.flags, ...codeFlags] : row.flags;
      const flaggedDetail = joinParts([detail, formatFlags(flags)], ' ');
      return [row.elapsed, row.clockTime, type, label, flaggedDetail];
    }),
  ]);
};
