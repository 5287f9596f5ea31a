import { applyCommandAt, buildRecord } from '../../../../test/builders';
import { logEpinephrine } from '../../commands/liveCommands';
import { resolveRecordTime } from '../recordTime';

const resolveToIso = (
  text,
  {
    start = '2027-01-08T14:02Z',
    now = '2027-01-08T14:45Z',
    clock24h = true,
    utcOffsetMin = 0,
    getUtcOffsetMin = () => utcOffsetMin,
    record,
  } = {},
) => {
  const nowMs = Date.parse(now);
  const { atMs } = resolveRecordTime(text, {
    record:
      record ?? buildRecord([], { startMs: Date.parse(start), utcOffsetMin }),
    initialTime: { atMs: nowMs, utcOffsetMin },
    isStart: false,
    getUtcOffsetMin,
    nowMs,
    clock24h,
  });
  return new Date(atMs).toISOString();
};

describe.each([true, false])('with clock24h %s', clock24h => {
  test.each([
    '14:32',
    '1432',
    '14.32',
    '14,32',
    '14 32',
    '14h32',
    '1432 hrs',
    ' 2:32 pm',
    '2:32PM',
    '2.32 p.m.',
    '232p',
    '2:32',
    '14:32 pm',
    '14:32:00',
  ])('resolves %j to 14:32', text => {
    expect(resolveToIso(text, { clock24h })).toBe('2027-01-08T14:32:00.000Z');
  });
});

test.each(['14.32.10', '143210', '2:32:10 pm'])(
  'resolves the seconds of %j',
  text => {
    expect(resolveToIso(text)).toBe('2027-01-08T14:32:10.000Z');
  },
);

test.each([
  ['', 'Enter a clock time'],
  ['14:3', 'Enter a clock time'],
  ['14', 'Enter a clock time'],
  ['25:00', 'Hours go up to 23'],
  ['14:60', 'minutes and seconds up to 59'],
  ['14:32 am', 'Hour 14 does not match “am”.'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => resolveToIso(text)).toThrow(expectedMessage);
});

test.each([
  ['23:58', '2027-01-08T23:58:00.000Z'],
  ['00:03', '2027-01-09T00:03:00.000Z'],
  ['12:03 am', '2027-01-09T00:03:00.000Z'],
  ['23:40', '2027-01-08T23:40:00.000Z'],
])('resolves %j in a code across midnight', (text, expectedTime) => {
  expect(
    resolveToIso(text, {
      start: '2027-01-08T23:50Z',
      now: '2027-01-09T00:10Z',
    }),
  ).toBe(expectedTime);
});

test('asks for am or pm when both lie within the code', () => {
  expect(() =>
    resolveToIso('2:32', { start: '2027-01-08T01:00Z', clock24h: false }),
  ).toThrow('Add am or pm');
});

test.each([
  ['01:55', '2027-03-14T06:55:00.000Z'],
  ['03:05', '2027-03-14T07:05:00.000Z'],
])(
  'resolves %j on its own side of a daylight saving change',
  (text, expectedTime) => {
    const startMs = Date.parse('2027-03-14T06:50Z');
    const startedRecord = buildRecord([], { startMs, utcOffsetMin: -300 });
    const record = applyCommandAt(
      startedRecord,
      '12:00',
      logEpinephrine,
      null,
      { startMs, utcOffsetMin: -240 },
    );

    expect(
      resolveToIso(text, {
        record,
        now: '2027-03-14T07:10Z',
        utcOffsetMin: -240,
      }),
    ).toBe(expectedTime);
  },
);

test('resolves the second of the start to the start itself, not before it', () => {
  expect(resolveToIso('14:02:00', { start: '2027-01-08T14:02:00.700Z' })).toBe(
    '2027-01-08T14:02:00.700Z',
  );
});

test('does not resolve the current second to the future', () => {
  const range = {
    start: '2027-01-08T14:02:00.700Z',
    now: '2027-01-08T14:05:00.200Z',
  };

  expect(resolveToIso('14:05', range)).toBe('2027-01-08T14:05:00.200Z');
});

test('resolves a time before a daylight saving change that preceded the start', () => {
  const getUtcOffsetMin = timeMs =>
    timeMs < Date.parse('2027-03-14T07:00Z') ? -300 : -240;
  const options = {
    start: '2027-03-14T07:02Z',
    now: '2027-03-14T07:03Z',
    utcOffsetMin: -240,
    getUtcOffsetMin,
  };

  expect(resolveToIso('01:58', options)).toBe('2027-03-14T06:58:00.000Z');
});
