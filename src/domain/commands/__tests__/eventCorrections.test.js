import {
  applyCommandAt,
  buildRecord,
  buildTime,
  findEventId,
  listOffsetsSec,
} from '../../../../test/builders';
import {
  addEarlierEvent,
  correctEvent,
  removeEvent,
} from '../eventCorrections';

const STEPS = [
  [10, 'cpr_start'],
  [60, 'epi'],
  [100, 'cpr_pause'],
  [110, 'cpr_start'],
  [200, 'shock'],
];
const ACTIVE_RECORD = buildRecord(STEPS);
const SAVED_RECORD = buildRecord([...STEPS, [300, 'end', { outcome: 'rosc' }]]);

const correctRecord = (record, command, params, options) =>
  applyCommandAt(record, 310, command, params, options);

describe('correctEvent', () => {
  const eventId = findEventId(ACTIVE_RECORD, 'epi');

  test('moves the timer with the corrected time', () => {
    const { code } = correctRecord(ACTIVE_RECORD, correctEvent, {
      eventId,
      time: buildTime(205),
    });

    expect(code.lastEpiAt).toBe('2027-01-08T14:05:25.000Z');
  });

  test('inserts the event by its corrected time', () => {
    const { events } = correctRecord(ACTIVE_RECORD, correctEvent, {
      eventId,
      time: buildTime(5),
    });

    expect(events[0].id).toBe(eventId);
  });

  test('keeps the earlier values and the time of the edit', () => {
    const { events } = correctRecord(ACTIVE_RECORD, correctEvent, {
      eventId,
      time: buildTime(50),
      detail: '1 mg',
    });

    expect(events[1]).toMatchObject({
      editedAt: '2027-01-08T14:07:10.000Z',
      revisions: [{ at: '2027-01-08T14:03:00.000Z', detail: '' }],
    });
  });

  test('adds no revision when nothing changed', () => {
    const { events } = correctRecord(ACTIVE_RECORD, correctEvent, {
      eventId,
      time: buildTime(60),
      detail: ' ',
    });

    expect(events[1].revisions).toEqual([]);
  });

  test('regenerates the cycles of a saved code with the interval that it was recorded with', () => {
    const params = {
      eventId: findEventId(SAVED_RECORD, 'cpr_start'),
      time: buildTime(0),
    };

    const record = correctRecord(SAVED_RECORD, correctEvent, params, {
      settings: { cprIntervalSec: 60 },
    });

    expect(listOffsetsSec(record, 'cpr_cycle')).toEqual([130, 250]);
  });

  test('refuses an impossible CPR order and names the event', () => {
    const params = {
      eventId: findEventId(ACTIVE_RECORD, 'cpr_pause'),
      time: buildTime(5),
    };

    expect(() => correctRecord(ACTIVE_RECORD, correctEvent, params)).toThrow(
      '“CPR paused” at 14:02:05 would come before CPR has started.',
    );
  });
});

describe('addEarlierEvent', () => {
  test.each([
    [311, 'That time is in the future.'],
    [301, 'That is after the code ended at 14:07:00.'],
    [-1, 'That is before the code started at 14:02:00.'],
  ])('refuses offset %d s', (offset, expectedMessage) => {
    const params = { draft: { type: 'shock' }, time: buildTime(offset) };

    expect(() => correctRecord(SAVED_RECORD, addEarlierEvent, params)).toThrow(
      expectedMessage,
    );
  });

  test('moves the start and every offset with movesStart', () => {
    const params = {
      draft: { type: 'shock' },
      time: buildTime(-60),
      movesStart: true,
    };

    expect(
      listOffsetsSec(
        correctRecord(SAVED_RECORD, addEarlierEvent, params),
        'shock',
      ),
    ).toEqual([0, 260]);
  });

  test('inserts an event at the end time before the outcome', () => {
    const { events } = correctRecord(SAVED_RECORD, addEarlierEvent, {
      draft: { type: 'rosc' },
      time: buildTime(300),
    });

    expect(events.slice(-2).map(event => event.type)).toEqual([
      'rosc',
      'outcome',
    ]);
  });

  test('restarts no cycle, whatever the setting for live entries', () => {
    const params = { draft: { type: 'shock' }, time: buildTime(50) };

    const record = correctRecord(ACTIVE_RECORD, addEarlierEvent, params, {
      settings: { restartCycleOnRhythmOrShock: true },
    });

    expect(listOffsetsSec(record, 'cpr_cycle')).toEqual([140, 260]);
  });

  test('relabels the former first CPR start as a resume', () => {
    const params = {
      draft: { type: 'cpr_start' },
      time: buildTime(1),
      closingTime: buildTime(5),
    };

    const { events } = correctRecord(ACTIVE_RECORD, addEarlierEvent, params);

    expect(events.slice(0, 3).map(event => event.label)).toEqual([
      'CPR started',
      'CPR paused',
      'CPR resumed',
    ]);
  });
});

describe('removeEvent', () => {
  test('lowers the count', () => {
    const { code } = correctRecord(SAVED_RECORD, removeEvent, {
      eventId: findEventId(SAVED_RECORD, 'shock'),
    });

    expect(code).toMatchObject({ shockCount: 0, lastShockAt: null });
  });

  test('removes the resume together with its pause', () => {
    const { code } = correctRecord(SAVED_RECORD, removeEvent, {
      eventId: findEventId(SAVED_RECORD, 'cpr_pause'),
    });

    expect(code.cprAccumulatedMs).toBe(290_000);
  });
});
