import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
// papaparse's own pattern misses a cell that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Serializes `table` (rows, or `{ fields, data }`) as RFC 4180 CSV without formulas. */
export const serializeCsv = table =>
  BYTE_ORDER_MARK +
  Papa.unparse(table, {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
  }) +
  LINE_ENDING;
