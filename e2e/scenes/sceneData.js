import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { buildRecord, START_MS, toOffsetMs } from '../../test/builders';
import {
  FIVE_SHOCK_STEPS,
  REARREST_STEPS,
  REFERENCE_STEPS,
} from '../../test/scenarios';
import { tapButton } from '../support/app';

export const SAVED_RECORDS = [
  buildRecord(REFERENCE_STEPS, { codeFields: { label: 'Resus bay 2' } }),
  buildRecord(REARREST_STEPS, {
    startMs: START_MS - 16.25 * HOUR_MS,
    codeFields: { label: 'Medic 14' },
  }),
  buildRecord(FIVE_SHOCK_STEPS, { startMs: START_MS - 4.3 * DAY_MS }),
  buildRecord(REFERENCE_STEPS, {
    startMs: START_MS - 10.15 * DAY_MS,
    codeFields: { label: 'Night shift drill', isPractice: true },
  }),
  buildRecord([['18:54', 'end', { outcome: 'other' }]], {
    startMs: START_MS - 20.5 * DAY_MS,
  }),
];

/** Returns a function that taps the named buttons in order. */
export const createTapSequence =
  (...buttonNames) =>
  async page => {
    for (const name of buttonNames) {
      await tapButton(page, name);
    }
  };

/** Returns the scene of the live screen at `offset` into `steps`. */
export const buildLiveScene = (
  offset,
  { steps = REFERENCE_STEPS, open, ...scene } = {},
) => ({
  ...scene,
  offset,
  records: [
    buildRecord(
      steps.filter(step => toOffsetMs(step[0]) <= toOffsetMs(offset)),
    ),
  ],
  open: async page => {
    await tapButton(page, 'Resume recovered code');
    await open?.(page);
  },
});
