import fc from 'fast-check';

import {
  applyCommandAt,
  buildRecord,
  buildTime,
  getTimeMs,
  listOffsetsSec,
} from '../../../test/builders';
import {
  PROPERTY_OPTIONS,
  PROPERTY_TIMEOUT_MS,
} from '../../../test/propertyOptions';
import { addEarlierEvent } from '../commands/eventCorrections';
import { endCode } from '../commands/lifecycleCommands';
import { logDueCycles } from '../commands/liveCommands';
import { computeMetrics } from '../metrics';
import { getCprTimer, getEpiTimer } from '../timers';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const END_SEC = 1200;
const TRANSITION_TYPES = [
  'cpr_start',
  'cpr_pause',
  'cpr_start',
  'rosc',
  'rearrest',
  'cpr_pause',
];

const offsetArbitrary = fc.integer({ min: 0, max: END_SEC });

const treatmentArbitrary = fc.tuple(
  offsetArbitrary,
  fc.constantFrom('shock', 'epi', 'rhythm'),
  fc.record({ label: fc.constantFrom('VF', 'PEA') }),
);

const createOffsetsArbitrary = minLength =>
  fc
    .uniqueArray(offsetArbitrary, { minLength, maxLength: 12 })
    .map(offsets => [...offsets].sort((left, right) => left - right));

const toTransitionSteps = (offsets, types) =>
  offsets.map((offset, index) => [offset, types[index % types.length]]);

const buildRecordAtEnd = steps =>
  buildRecord([
    ...[...steps].sort((left, right) => left[0] - right[0]),
    [END_SEC, logDueCycles],
  ]);

const getObservableState = record => {
  const { cprCycles, shockCount, epiCount, lastShockAt, lastEpiAt } =
    record.code;
  return {
    counters: { cprCycles, shockCount, epiCount, lastShockAt, lastEpiAt },
    cprTimer: getCprTimer(record, getTimeMs(END_SEC)),
    epiTimer: getEpiTimer(record, 240, getTimeMs(END_SEC)),
    metrics: computeMetrics(
      applyCommandAt(record, END_SEC, endCode, { outcome: 'other' }),
    ),
  };
};

test('a shock, dose or rhythm entered late gives the counts and timers of one entered on time', () => {
  const property = fc.property(
    createOffsetsArbitrary(0),
    fc.array(treatmentArbitrary),
    treatmentArbitrary,
    (offsets, treatmentSteps, lateStep) => {
      const steps = [
        ...toTransitionSteps(offsets, TRANSITION_TYPES),
        ...treatmentSteps,
      ];
      const [offset, type, fields] = lateStep;

      const lateRecord = applyCommandAt(
        buildRecordAtEnd(steps),
        END_SEC,
        addEarlierEvent,
        {
          draft: { type, ...fields },
          time: buildTime(offset),
        },
      );

      expect(getObservableState(lateRecord)).toEqual(
        getObservableState(buildRecordAtEnd([...steps, lateStep])),
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a pause entered late gives the cycles of one entered on time', () => {
  const property = fc.property(createOffsetsArbitrary(3), offsets => {
    const steps = toTransitionSteps(offsets, TRANSITION_TYPES);
    const stepsWithoutPause = [steps[0], ...steps.slice(3)];

    const lateRecord = applyCommandAt(
      buildRecordAtEnd(stepsWithoutPause),
      END_SEC,
      addEarlierEvent,
      {
        draft: { type: 'cpr_pause' },
        time: buildTime(offsets[1]),
        closingTime: buildTime(offsets[2]),
      },
    );

    expect(listOffsetsSec(lateRecord, 'cpr_cycle')).toEqual(
      listOffsetsSec(buildRecordAtEnd(steps), 'cpr_cycle'),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('without a restart, the remaining time is the interval minus CPR time modulo the interval', () => {
  const property = fc.property(createOffsetsArbitrary(0), offsets => {
    const record = buildRecordAtEnd(
      toTransitionSteps(offsets, ['cpr_start', 'cpr_pause']),
    );
    const { cprAccumulatedMs, cprRunning, cprSegmentStartedAt } = record.code;
    const runningMs = cprRunning
      ? getTimeMs(END_SEC) - Date.parse(cprSegmentStartedAt)
      : 0;

    expect(getCprTimer(record, getTimeMs(END_SEC)).remainingMs).toBe(
      120_000 - ((cprAccumulatedMs + runningMs) % 120_000),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
