import {
  applyCommandAt,
  buildRecord,
  findEventId,
  getTimeMs,
  listOffsetsSec,
} from '../../../../test/builders';
import { replayEvents } from '../../replay';
import { getCprTimer } from '../../timers';
import { removeEvent } from '../eventCorrections';
import {
  endCode,
  endCodeAtLastEvent,
  reopenCode,
  resumeCode,
} from '../lifecycleCommands';
import { logNote, undoEvent } from '../liveCommands';

const MONTH_SEC = 30 * 24 * 3600;

test('endCode closes a running CPR segment', () => {
  const { code } = buildRecord([
    [10, 'cpr_start'],
    [70, 'end', { outcome: 'terminated' }],
  ]);

  expect(code).toMatchObject({
    cprRunning: false,
    cprSegmentStartedAt: null,
    cprAccumulatedMs: 60_000,
  });
});

describe('a code left open for a month', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [130, 'epi'],
  ]);
  const endedRecord = applyCommandAt(record, MONTH_SEC, endCodeAtLastEvent, {
    outcome: 'other',
  });

  test('can end at its last event', () => {
    expect(endedRecord.code.endedAt).toBe('2027-01-08T14:04:10.000Z');
  });

  test('has its later cycles voided when it ends at its last event', () => {
    expect(listOffsetsSec(endedRecord, 'cpr_cycle')).toEqual([120]);
  });

  test('cannot end at the current time', () => {
    expect(() =>
      applyCommandAt(record, MONTH_SEC, endCode, { outcome: 'other' }),
    ).toThrow('This code was left open.');
  });

  test('does not count the time since it became stale as CPR when it is resumed', () => {
    expect(
      applyCommandAt(record, MONTH_SEC, resumeCode).code.cprAccumulatedMs,
    ).toBe(7_330_000);
  });

  test('gains no cycles when the events of its resumption are removed', () => {
    const resumedRecord = applyCommandAt(record, MONTH_SEC, resumeCode);
    const eventId = findEventId(resumedRecord, 'cpr_pause');

    expect(
      applyCommandAt(resumedRecord, MONTH_SEC + 5, removeEvent, { eventId })
        .code.cprCycles,
    ).toBe(61);
  });

  test('is resumed by an event from a sheet that stayed open', () => {
    const { code } = applyCommandAt(record, MONTH_SEC, logNote, {
      detail: 'Found open',
    });

    expect(code.cprAccumulatedMs).toBe(7_330_000);
  });

  test('starts a new cycle when it is resumed', () => {
    const resumedRecord = applyCommandAt(record, MONTH_SEC, resumeCode);

    expect(getCprTimer(resumedRecord, getTimeMs(MONTH_SEC + 5))).toMatchObject({
      remainingMs: 115_000,
      level: 'normal',
    });
  });
});

describe('reopenCode', () => {
  const buildEndedRecord = outcome =>
    buildRecord([
      [0, 'cpr_start'],
      [60, 'end', { outcome }],
      [90, logNote, { detail: 'Debrief' }],
    ]);

  test('keeps every entry and keeps the gap out of CPR time', () => {
    const { events } = applyCommandAt(
      buildEndedRecord('terminated'),
      600,
      reopenCode,
    );

    expect(
      events
        .filter(event => !event.voided)
        .map(event => [event.type, event.offsetMs]),
    ).toEqual([
      ['cpr_start', 0],
      ['cpr_pause', 60_000],
      ['note', 90_000],
    ]);
  });

  test('keeps the earlier end and outcome as a revision', () => {
    const { code } = applyCommandAt(
      buildEndedRecord('terminated'),
      600,
      reopenCode,
    );

    expect(code.revisions).toMatchObject([
      { endedAt: '2027-01-08T14:03:00.000Z', outcome: 'terminated' },
    ]);
  });

  test('returns a code that ended with ROSC to the ROSC state', () => {
    const { events } = applyCommandAt(
      buildEndedRecord('rosc'),
      600,
      reopenCode,
    );

    expect(replayEvents(events).phase).toBe('rosc');
  });

  test('lets an undo continue CPR through the gap', () => {
    const record = applyCommandAt(buildEndedRecord('rosc'), 125, reopenCode);

    const result = applyCommandAt(record, 127, undoEvent, {
      eventId: record.code.lastEnteredEventId,
    });

    expect(result.code).toMatchObject({ cprRunning: true, cprCycles: 1 });
  });

  test('is refused 30 minutes after End', () => {
    expect(() =>
      applyCommandAt(buildEndedRecord('rosc'), '31:00', reopenCode),
    ).toThrow('30 minutes');
  });
});
