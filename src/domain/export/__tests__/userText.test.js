import { buildRecord } from '../../../../test/builders';
import { parseCsv } from '../../../../test/parseCsv';
import { buildCodeCsv } from '../codeCsv';
import { buildCodeHtml } from '../codeHtml';
import { buildCodeListCsv, buildCodeListRow } from '../codeListCsv';
import { buildCodeText } from '../codeText';

const PLAIN_TEXTS = [
  '<script>alert(1)</script>',
  'said "stop", twice',
  '🫀 pulse',
  'النبض موجود',
];

const buildNoteRecord = detail => buildRecord([[10, 'note', { detail }]]);

const readCsvNote = detail =>
  parseCsv(buildCodeCsv(buildNoteRecord(detail), true))[0].detail;

const readListLabel = label => {
  const row = buildCodeListRow(
    buildRecord([], { codeFields: { label } }),
    true,
  );
  return parseCsv(buildCodeListCsv([row], []))[0].label;
};

describe.each([
  ['a note in the code CSV', readCsvNote],
  ['a label in the list CSV', readListLabel],
])('%s', (_description, roundTripText) => {
  test.each([...PLAIN_TEXTS, 'line one\r\nline two'])(
    'round-trips as %j',
    text => {
      expect(roundTripText(text)).toBe(text);
    },
  );

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'is not a formula for %j',
    text => {
      expect(roundTripText(text)).toBe(`'${text}`);
    },
  );
});

describe('a note in the TXT', () => {
  const readLastLine = detail =>
    buildCodeText(buildNoteRecord(detail), true).trimEnd().split('\n').at(-1);

  test.each([...PLAIN_TEXTS, '=1+1'])('is unchanged for %j', text => {
    expect(readLastLine(text)).toBe(`00:10  14:02:10  Note: ${text}`);
  });

  test('stays on one line', () => {
    expect(readLastLine('one\r\ntwo\u2028three')).toBe(
      '00:10  14:02:10  Note: one / two / three',
    );
  });
});

test('the HTML escapes markup in every field that a user can type', () => {
  const text = '<script>';
  const steps = ['rhythm', 'medication', 'intervention', 'note'].map(type => [
    10,
    type,
    { label: text, detail: text },
  ]);

  const html = buildCodeHtml(
    buildRecord(steps, { codeFields: { label: text } }),
    true,
  );

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script');
});
