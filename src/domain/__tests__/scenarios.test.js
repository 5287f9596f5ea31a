import {
  buildRecord,
  listOffsetsSec,
  START_MS,
  toOffsetMs,
} from '../../../test/builders';
import {
  buildLateArrivalRecord,
  FIVE_SHOCK_STEPS,
  REARREST_STEPS,
  REFERENCE_STEPS,
} from '../../../test/scenarios';
import { computeMetrics } from '../metrics';
import { replayEvents } from '../replay';
import { getCprTimer, getEpiTimer } from '../timers';

/** Samples `getTimer` in each second of the code and returns the offsets of its alarms. */
const listAlarmOffsetsSec = (steps, getTimer) => {
  const alarmTimes = new Set();
  for (
    let offsetMs = 0;
    offsetMs < toOffsetMs(steps.at(-1)[0]);
    offsetMs += 1000
  ) {
    const record = buildRecord(
      steps.filter(([offset]) => toOffsetMs(offset) <= offsetMs),
    );
    alarmTimes.add(getTimer(record, START_MS + offsetMs).alarmAtMs);
  }
  alarmTimes.delete(null);
  return [...alarmTimes].map(timeMs => (timeMs - START_MS) / 1000);
};

const getDefaultEpiTimer = (record, nowMs) => getEpiTimer(record, 240, nowMs);

describe('the reference code', () => {
  const record = buildRecord(REFERENCE_STEPS);

  test('has cycles at 02:04, 04:13, 06:21 and 08:35', () => {
    expect(listOffsetsSec(record, 'cpr_cycle')).toEqual([124, 253, 381, 515]);
  });

  test('has one epinephrine alarm, at 06:40', () => {
    expect(listAlarmOffsetsSec(REFERENCE_STEPS, getDefaultEpiTimer)).toEqual([
      400,
    ]);
  });

  test('has pauses of 9, 8 and 14 s', () => {
    expect(
      replayEvents(record.events).pauses.map(pause => pause.durationMs),
    ).toEqual([9000, 8000, 14_000]);
  });

  test('has the expected metrics', () => {
    expect(computeMetrics(record)).toMatchObject({
      cprMs: 517_000,
      cprFractionPercent: 94,
      epiIntervalsMs: [252_000],
      lastCprStopMs: 552_000,
      longPauseCount: 1,
    });
  });

  test('has the same metrics when shifted across midnight in another time zone', () => {
    const options = {
      startMs: Date.parse('2027-06-30T18:25:13.457Z'),
      utcOffsetMin: 330,
    };

    expect(computeMetrics(buildRecord(REFERENCE_STEPS, options))).toEqual(
      computeMetrics(record),
    );
  });
});

describe('the five-shock code', () => {
  const record = buildRecord(FIVE_SHOCK_STEPS);

  test('has eight cycles', () => {
    expect(record.code.cprCycles).toBe(8);
  });

  test('has the expected metrics', () => {
    expect(computeMetrics(record)).toMatchObject({
      firstShockMs: 121_490,
      pauseCount: 3,
      longestPauseMs: 41_711,
      cprFractionPercent: 93,
    });
  });
});

describe('the late arrival', () => {
  const record = buildLateArrivalRecord();

  test('measures from the corrected start', () => {
    expect(computeMetrics(record)).toMatchObject({
      firstCprMs: 32_000,
      firstEpiMs: 602_000,
      firstShockMs: 685_000,
    });
  });

  test('keeps the original start time', () => {
    expect(record.code.revisions[0].startedAt).toBe('2027-01-08T10:51:38.000Z');
  });
});

describe('the re-arrest', () => {
  const record = buildRecord(REARREST_STEPS);

  test('has cycles at 02:00 and 10:20', () => {
    expect(listOffsetsSec(record, 'cpr_cycle')).toEqual([120, 620]);
  });

  test('raises no CPR alarm during ROSC', () => {
    expect(listAlarmOffsetsSec(REARREST_STEPS, getCprTimer)).toEqual([
      120, 620,
    ]);
  });

  test('defers the epinephrine alarm to the re-arrest', () => {
    expect(listAlarmOffsetsSec(REARREST_STEPS, getDefaultEpiTimer)).toEqual([
      480,
    ]);
  });

  test('counts ROSC as neither CPR nor a pause', () => {
    expect(computeMetrics(record)).toMatchObject({
      cprMs: 400_000,
      pauseCount: 1,
      longestPauseMs: 20_000,
      cprFractionPercent: 95,
    });
  });
});
