import { buildRecord, getTimeMs } from '../../../test/builders';
import { computeMetrics, getCprFractionPercent } from '../metrics';

test('the live CPR fraction includes the current pause', () => {
  const { events } = buildRecord([
    [0, 'cpr_start'],
    [60, 'cpr_pause'],
  ]);

  expect(getCprFractionPercent(events, getTimeMs(80))).toBe(75);
});

test('a code without CPR has null CPR metrics, not zeros', () => {
  const record = buildRecord([
    [10, 'shock'],
    [60, 'end', { outcome: 'rosc' }],
  ]);

  expect(computeMetrics(record)).toMatchObject({
    firstCprMs: null,
    cprMs: null,
    cprFractionPercent: null,
    longestPauseMs: null,
    pauseCount: null,
  });
});

test('an unfinished log does not count the time after its last segment as a pause', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [100, 'cpr_pause'],
    [400, 'epi'],
  ]);

  expect(computeMetrics(record).cprFractionPercent).toBe(100);
});

test('CPR time is unknown after a clock change', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [800, 'epi'],
    [-2700, 'end', { outcome: 'other' }],
  ]);

  expect(computeMetrics(record)).toMatchObject({
    cprMs: null,
    cprFractionPercent: null,
  });
});
