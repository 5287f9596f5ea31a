import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';

const MIN_TICK_SPACING = 32;

const listSteps = (unit, unitMs, multiples) =>
  multiples.map(multiple => ({ unit, multiple, stepMs: multiple * unitMs }));

const STEPS = [
  ...listSteps('Seconds', SECOND_MS, [1, 2, 5, 10, 15]),
  ...listSteps('Minutes', MINUTE_MS, [1, 2, 5, 10, 15, 20, 30]),
  ...listSteps('Hours', HOUR_MS, [1, 2, 6, 12]),
];

/** Returns the `unit` of the axis and its `{ offsetMs, label }` ticks, at round times. */
export const getTimeAxis = (durationMs, axisWidth) => {
  const minStepMs = (durationMs * MIN_TICK_SPACING) / axisWidth;
  const [dayStep] = listSteps('Days', DAY_MS, [Math.ceil(minStepMs / DAY_MS)]);
  const { unit, multiple, stepMs } =
    STEPS.find(step => step.stepMs >= minStepMs) ?? dayStep;
  const length = Math.floor(durationMs / stepMs) + 1;
  const ticks = Array.from({ length }, (_, index) => ({
    offsetMs: index * stepMs,
    label: String(index * multiple),
  }));
  return { unit, ticks };
};
