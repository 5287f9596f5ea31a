import {
  applyCommandAt,
  buildRecord,
  buildTime,
  listOffsetsSec,
} from '../../../../test/builders';
import {
  correctEndTime,
  correctOutcome,
  correctStartTime,
  setCodeLabel,
} from '../codeCorrections';

const STEPS = [
  [10, 'cpr_start'],
  [100, 'cpr_pause'],
  [110, 'cpr_start'],
  [200, 'shock'],
];
const SAVED_RECORD = buildRecord([...STEPS, [300, 'end', { outcome: 'rosc' }]]);

const correctRecord = (record, command, params, options) =>
  applyCommandAt(record, 310, command, params, options);

test('correctStartTime refuses a time after the first event', () => {
  expect(() =>
    correctRecord(SAVED_RECORD, correctStartTime, buildTime(11)),
  ).toThrow('The start cannot be after “CPR started” at 14:02:10.');
});

describe('correctEndTime', () => {
  test('voids the cycles after an earlier end', () => {
    expect(
      listOffsetsSec(
        correctRecord(SAVED_RECORD, correctEndTime, buildTime(250)),
        'cpr_cycle',
      ),
    ).toEqual([140]);
  });

  test('adds the cycles before a later end', () => {
    const record = applyCommandAt(
      SAVED_RECORD,
      900,
      correctEndTime,
      buildTime(400),
    );

    expect(listOffsetsSec(record, 'cpr_cycle')).toEqual([140, 260, 380]);
  });

  test('refuses a time before the last event', () => {
    expect(() =>
      correctRecord(SAVED_RECORD, correctEndTime, buildTime(199)),
    ).toThrow('The end cannot be before “Shock” at 14:05:20.');
  });
});

test('correctOutcome changes the code and its outcome event together', () => {
  const { code, events } = correctRecord(SAVED_RECORD, correctOutcome, {
    outcome: 'transferred',
  });

  expect([code.outcome, events.at(-1).detail]).toEqual([
    'transferred',
    'Transferred',
  ]);
});

test('setCodeLabel keeps the earlier label and the time of the edit', () => {
  const { code } = correctRecord(SAVED_RECORD, setCodeLabel, {
    label: ' Bay  2 ',
    isPractice: false,
  });

  expect(code).toMatchObject({
    label: 'Bay 2',
    editedAt: '2027-01-08T14:07:10.000Z',
    revisions: [{ label: '' }],
  });
});

test('correctEndTime accepts the displayed second of the last event', () => {
  const record = buildRecord([
    [100.6, 'rosc'],
    [300, 'end', { outcome: 'rosc' }],
  ]);

  const { code } = correctRecord(record, correctEndTime, buildTime(100));

  expect(code.endedAt).toBe('2027-01-08T14:03:40.600Z');
});
