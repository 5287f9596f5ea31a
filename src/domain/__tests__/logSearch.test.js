import { buildRecord } from '../../../test/builders';
import { filterCodes } from '../logSearch';

const buildCode = (label, time, codeFields) =>
  buildRecord([], {
    startMs: Date.parse(time),
    codeFields: { label, ...codeFields },
  }).code;

const CODES = [
  buildCode('Resus bay 2', '2027-01-08T14:02Z', { outcome: 'rosc' }),
  buildCode('Resus bay 1', '2027-01-02T09:00Z', { outcome: 'terminated' }),
  buildCode('Médic 14', '2026-12-18T21:47Z', { isPractice: true }),
  buildCode('Night', '2026-12-01T02:00Z', { utcOffsetMin: -300 }),
];

const searchLabels = (query, outcome = null) =>
  filterCodes(CODES, { query, outcome }).map(code => code.label);

test.each([
  ' BAY  2',
  '8 jan',
  'Jan 8th, 2027',
  '8 January',
  '8-Jan',
  '2027-01-08',
  '08/01/2027',
  '1/8/27',
  '8.1.2027',
  '8/1',
])('finds only the code of 8 January for %j', query => {
  expect(searchLabels(query)).toEqual(['Resus bay 2']);
});

test('ignores accents', () => {
  expect(searchLabels('medic')).toEqual(['Médic 14']);
});

test('finds practice codes by that word', () => {
  expect(searchLabels('practice')).toEqual(['Médic 14']);
});

test('matches the date in the recorded UTC offset', () => {
  expect(searchLabels('30 nov')).toEqual(['Night']);
});

test('combines the query with the outcome', () => {
  expect(searchLabels('resus', 'terminated')).toEqual(['Resus bay 1']);
});
