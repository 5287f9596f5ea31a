import {
  applyCommandAt,
  buildFullRecord,
  buildRecord,
  buildTime,
  findEventId,
  getTimeMs,
  listOffsetsSec,
} from '../../../test/builders';
import { addEarlierEvent } from '../commands/eventCorrections';
import { logDueCycles, logEvent, undoEvent } from '../commands/liveCommands';

const RUNNING_RECORD = buildRecord([[0, 'cpr_start']]);

const logCyclesAt = (record, offset, settings) =>
  applyCommandAt(record, offset, logDueCycles, null, { settings });

const listCycles = record => listOffsetsSec(record, 'cpr_cycle');

test('stamps missed cycles at their true boundaries', () => {
  expect(listCycles(logCyclesAt(RUNNING_RECORD, '06:30'))).toEqual([
    120, 240, 360,
  ]);
});

test('returns the same record when no cycle is due', () => {
  const record = logCyclesAt(RUNNING_RECORD, '06:30');

  expect(logCyclesAt(record, '06:31')).toBe(record);
});

test('does not count a pause toward a cycle', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [60, 'cpr_pause'],
    [100, 'cpr_start'],
  ]);

  expect(listCycles(logCyclesAt(record, 200))).toEqual([160]);
});

test('logs a due cycle before an event at the same instant', () => {
  const { events } = applyCommandAt(RUNNING_RECORD, 120, logEvent, {
    type: 'epi',
  });

  expect(events.map(event => event.type)).toEqual([
    'cpr_start',
    'cpr_cycle',
    'epi',
  ]);
});

test('begins a new cycle at a restart', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [50, 'cpr_restart'],
  ]);

  expect(listCycles(logCyclesAt(record, 200))).toEqual([170]);
});

test.each([
  [false, [120]],
  [true, [170]],
])(
  'with restartCycleOnRhythmOrShock %s, a shock at 50 s gives cycles %j',
  (isEnabled, expectedCycles) => {
    const settings = { restartCycleOnRhythmOrShock: isEnabled };
    const record = buildRecord(
      [
        [0, 'cpr_start'],
        [50, 'shock'],
      ],
      { settings },
    );

    expect(listCycles(logCyclesAt(record, 200))).toEqual(expectedCycles);
  },
);

test('regenerates the cycle that an undone pause had delayed', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [117, 'cpr_pause'],
  ]);

  const result = applyCommandAt(record, 123, undoEvent, {
    eventId: findEventId(record, 'cpr_pause'),
  });

  expect(listCycles(result)).toEqual([120]);
});

describe('an interval changed during a code', () => {
  test('keeps logged cycles and applies to the current one', () => {
    const settings = { cprIntervalSec: 180 };
    const record = logCyclesAt(RUNNING_RECORD, 130, settings);

    expect(listCycles(logCyclesAt(record, 500, settings))).toEqual([
      120, 300, 480,
    ]);
  });

  test('adds one cycle at once when the new interval has passed several times', () => {
    const record = buildRecord([[0, 'cpr_start']], {
      settings: { cprIntervalSec: 300 },
    });

    expect(
      listCycles(logCyclesAt(record, 250, { cprIntervalSec: 60 })),
    ).toEqual([250]);
  });

  test('stamps that cycle no earlier than the event that follows a stale pause', () => {
    const settings = { cprIntervalSec: 60 };
    const staleRecord = logCyclesAt(
      buildRecord([
        [0, 'cpr_start'],
        [100, 'cpr_pause'],
      ]),
      9000,
      settings,
    );

    const record = applyCommandAt(
      staleRecord,
      9020,
      addEarlierEvent,
      { draft: { type: 'epi' }, time: buildTime(9010) },
      { settings },
    );

    expect(listCycles(record)).toEqual([9010]);
  });

  test('adds that cycle during a pause too', () => {
    const record = buildRecord([
      [0, 'cpr_start'],
      [100, 'cpr_pause'],
    ]);

    expect(
      listCycles(logCyclesAt(record, 105, { cprIntervalSec: 60 })),
    ).toEqual([105]);
  });
});

test('logs no cycle from two hours after the last user event', () => {
  const record = logCyclesAt(RUNNING_RECORD, 30 * 24 * 3600);

  expect(listCycles(record).at(-1)).toBe(7080);
});

test('logs no cycle beyond the event limit', () => {
  const record = applyCommandAt(buildFullRecord(2998), 0, logEvent, {
    type: 'cpr_start',
  });

  expect(listCycles(logCyclesAt(record, 600))).toEqual([120]);
});

test('gives each missed cycle the UTC offset of its own time', () => {
  const getUtcOffsetMin = timeMs => (timeMs < getTimeMs(300) ? -240 : -300);

  const { events } = buildRecord(
    [
      [0, 'cpr_start'],
      [400, logDueCycles],
    ],
    { getUtcOffsetMin },
  );

  expect(events.map(event => event.utcOffsetMin)).toEqual([
    -240, -240, -240, -300,
  ]);
});
