import { parse } from 'csv-parse/sync';

/** Parses with a library other than the one that wrote it. Returns rows by column name. */
export const parseCsv = content => parse(content, { bom: true, columns: true });
