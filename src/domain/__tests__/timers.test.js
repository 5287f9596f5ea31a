import {
  applyCommandAt,
  buildRecord,
  findEventId,
  getTimeMs,
} from '../../../test/builders';
import { undoEvent } from '../commands/liveCommands';
import { getCprTimer, getEpiTimer } from '../timers';

describe('getCprTimer', () => {
  test.each([
    [0.999, 120_000, 'normal'],
    [104.999, 16_000, 'normal'],
    [105, 15_000, 'warning'],
    [119.999, 1000, 'warning'],
    [120, 120_000, 'alarm'],
    [129.999, 111_000, 'alarm'],
    [130, 110_000, 'normal'],
  ])(
    'after %d s of CPR has remainingMs %d and level %s',
    (offset, remainingMs, level) => {
      const record = buildRecord([[0, 'cpr_start']]);

      expect(getCprTimer(record, getTimeMs(offset))).toMatchObject({
        remainingMs,
        level,
      });
    },
  );

  test.each([
    ['cpr_pause', 'normal'],
    ['rhythm', 'normal'],
    ['shock', 'normal'],
    ['epi', 'alarm'],
  ])(
    'after a %s event during the alarm has level %s',
    (type, expectedLevel) => {
      const record = buildRecord([
        [0, 'cpr_start'],
        [122, type, { label: 'VF' }],
      ]);

      expect(getCprTimer(record, getTimeMs(123)).level).toBe(expectedLevel);
    },
  );

  test.each([
    [39.999, 'normal'],
    [40, 'warning'],
  ])('at %d s, paused since 30 s, has level %s', (offset, expectedLevel) => {
    const record = buildRecord([
      [0, 'cpr_start'],
      [30, 'cpr_pause'],
    ]);

    expect(getCprTimer(record, getTimeMs(offset)).level).toBe(expectedLevel);
  });

  test('raises no alarm for a cycle that an undo regenerated', () => {
    const pausedRecord = buildRecord([
      [0, 'cpr_start'],
      [117, 'cpr_pause'],
    ]);
    const eventId = findEventId(pausedRecord, 'cpr_pause');

    const record = applyCommandAt(pausedRecord, 123, undoEvent, { eventId });

    expect(getCprTimer(record, getTimeMs(123)).level).toBe('normal');
  });

  test('never exceeds the interval after the clock moves backward', () => {
    const record = buildRecord([[0, 'cpr_start']]);

    expect(getCprTimer(record, getTimeMs(-600)).remainingMs).toBe(120_000);
  });
});

describe('getEpiTimer', () => {
  test('has no time and no alarm before the first dose', () => {
    expect(getEpiTimer(buildRecord(), 240, getTimeMs('30:00'))).toEqual({
      elapsedMs: null,
      alarmAtMs: null,
      level: 'normal',
    });
  });

  test('raises no alarm in a stale code', () => {
    const record = buildRecord([[0, 'epi']]);

    expect(getEpiTimer(record, 240, getTimeMs('120:00')).level).toBe('normal');
  });
});
