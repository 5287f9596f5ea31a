import {
  applyCommandAt,
  buildRecord,
  buildTime,
  findEventId,
} from '../../../../test/builders';
import { parseCsv } from '../../../../test/parseCsv';
import {
  buildLateArrivalRecord,
  LONG_CODE_STEPS,
  REFERENCE_STEPS,
} from '../../../../test/scenarios';
import { setCodeLabel } from '../../commands/codeCorrections';
import { correctEvent, removeEvent } from '../../commands/eventCorrections';
import { endCode } from '../../commands/lifecycleCommands';
import { logNote } from '../../commands/liveCommands';
import { buildCodeCsv } from '../codeCsv';
import { buildCodeHtml } from '../codeHtml';
import { buildCodeText } from '../codeText';
import { getCodeFileName } from '../fileName';

const END_STEP = [300, 'end', { outcome: 'rosc' }];

const correctFirstEvent = (step, changes) => {
  const record = buildRecord([step, END_STEP]);
  return applyCommandAt(record, 400, correctEvent, {
    eventId: record.events[0].id,
    ...changes,
  });
};

describe.each([
  ['CSV', buildCodeCsv],
  ['TXT', buildCodeText],
  ['PDF', buildCodeHtml],
])('the %s export', (_name, buildContent) => {
  test('omits a removed event', () => {
    const record = buildRecord([
      [10, 'medication', { label: 'Atropine' }],
      END_STEP,
    ]);

    const result = applyCommandAt(record, 400, removeEvent, {
      eventId: findEventId(record, 'medication'),
    });

    expect(buildContent(result, true)).not.toContain('Atropine');
  });

  test.each([
    ['entered later, 10:51', buildLateArrivalRecord()],
    ['start time corrected, was 10:51:38', buildLateArrivalRecord()],
    [
      'time corrected, was 14:02:10',
      correctFirstEvent([10, 'epi'], { time: buildTime(5) }),
    ],
    ['clock changed', buildRecord([[-60, 'epi'], END_STEP])],
    [
      'practice code',
      buildRecord([END_STEP], { codeFields: { isPractice: true } }),
    ],
    [
      'added after the code, sat 9 jan 2027 14:02',
      buildRecord([END_STEP, [86_400, logNote, { detail: 'Debrief' }]]),
    ],
  ])('has the flag %j', (expectedFlag, record) => {
    expect(buildContent(record, true).toLowerCase()).toContain(expectedFlag);
  });

  test('omits the earlier text of a note', () => {
    const record = correctFirstEvent([10, 'note', { detail: 'Mrs Okafor' }], {
      detail: 'Patient',
    });

    expect(buildContent(record, true)).not.toContain('Okafor');
  });

  test('omits the earlier label of the code', () => {
    const record = buildRecord([
      END_STEP,
      [400, setCodeLabel, { label: 'Mrs Okafor' }],
      [500, setCodeLabel, { label: 'Bay 2' }],
    ]);

    expect(buildContent(record, true)).not.toContain('Okafor');
  });

  test('has no 24-hour time when that setting is off', () => {
    const content = buildContent(
      correctFirstEvent([10, 'epi'], { time: buildTime(5), detail: '1 mg' }),
      false,
    );

    expect(content).toContain('2:02:05 PM');
    expect(content).not.toMatch(/14:\d\d/);
  });

  test.each([
    ['no events', buildRecord([[0, 'end', { outcome: 'other' }]])],
    ['no end', buildRecord(REFERENCE_STEPS.slice(0, 9))],
    ['no CPR', buildRecord([[10, 'shock'], END_STEP])],
    [
      'an end before its start',
      buildRecord([
        [10, 'cpr_start'],
        [-900, 'end', { outcome: 'other' }],
      ]),
    ],
  ])('has no invalid value for a code with %s', (_description, record) => {
    expect(buildContent(record, true)).not.toMatch(
      /NaN|null|undefined|Infinity|Invalid|-\d+:\d\d/,
    );
  });
});

describe('buildCodeCsv', () => {
  const listCells = (record, column) =>
    parseCsv(buildCodeCsv(record, true)).map(row => row[column]);

  test('shows a negative offset as 00:00', () => {
    expect(listCells(buildRecord([[-60, 'epi']]), 'elapsed')).toEqual([
      '00:00',
    ]);
  });

  test('flags an event stamped before its predecessor', () => {
    expect(
      listCells(
        buildRecord([
          [90, 'shock'],
          [30, 'epi'],
          [40, 'epi'],
        ]),
        'detail',
      ),
    ).toEqual(['', '[clock changed]', '']);
  });

  test('continues mm:ss past an hour', () => {
    expect(listCells(buildRecord([['75:03', 'epi']]), 'elapsed')).toEqual([
      '75:03',
    ]);
  });

  test('keeps each event in the UTC offset in which it was recorded', () => {
    const record = buildRecord([[10, 'epi']], { utcOffsetMin: 60 });

    const result = applyCommandAt(
      record,
      20,
      endCode,
      { outcome: 'rosc' },
      { utcOffsetMin: 0 },
    );

    expect(listCells(result, 'clock time')).toEqual(['15:02:10', '14:02:20']);
  });
});

test('buildCodeText heads a code across midnight with both dates and the UTC offset', () => {
  const record = buildRecord(REFERENCE_STEPS, {
    startMs: Date.parse('2027-01-09T04:55Z'),
    utcOffsetMin: -300,
  });

  expect(buildCodeText(record, true).split('\n').slice(0, 10)).toEqual([
    'Pulsemark code log',
    'Start: Fri 8 Jan 2027 23:55:00 UTC-05:00',
    'End: Sat 9 Jan 2027 00:06:20 UTC-05:00',
    'Duration: 11:20',
    'Outcome: ROSC',
    'Shocks: 3',
    'Epinephrine doses: 2',
    'CPR cycles: 4',
    '',
    'Key times (as logged)',
  ]);
});

describe('buildCodeHtml', () => {
  test('prints the original value of a corrected dose', () => {
    const record = correctFirstEvent(
      [10, 'medication', { label: 'Amiodarone', detail: '150 mg' }],
      { detail: '300 mg' },
    );

    expect(buildCodeHtml(record, true)).toContain('dose corrected, was 150 mg');
  });

  test('says that the original dose belonged to another drug name', () => {
    const record = correctFirstEvent(
      [10, 'medication', { label: 'Amiodarone', detail: '300 mg' }],
      { label: 'Atropine', detail: '1 mg' },
    );

    expect(buildCodeHtml(record, true)).toContain(
      'drug name corrected; dose corrected, was 300 mg',
    );
  });

  test('prints each event of a long code once', () => {
    const record = buildRecord(LONG_CODE_STEPS);

    expect(buildCodeHtml(record, true).match(/<td dir="auto">/g)).toHaveLength(
      record.events.length,
    );
  });
});

test('getCodeFileName uses the recorded local start time', () => {
  const { code } = buildRecord([], {
    startMs: Date.parse('2027-01-09T04:55Z'),
    utcOffsetMin: -300,
  });

  expect(getCodeFileName(code, 'txt')).toBe('code_20270108_2355.txt');
});
