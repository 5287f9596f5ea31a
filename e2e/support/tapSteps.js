import { OUTCOME_LABELS } from '../../src/constants/outcomes';
import { getTimeMs } from '../../test/builders';
import { getButton } from './app';

/** Taps a button at exactly `timeMs`, after which the clock runs on. */
export const tapButtonAt = async (page, name, timeMs) => {
  const button = getButton(page, name);
  // A sheet animates by the clock, so it must settle before the clock is fixed.
  await button.tap({ trial: true });
  await page.clock.setFixedTime(timeMs);
  await button.tap();
  await page.clock.setSystemTime(timeMs);
};

/** Returns `[button name, milliseconds from the event]` for each tap that logs a step. */
const listTaps = (type, { label, detail, outcome } = {}) =>
  ({
    cpr_start: [[/^(Start|Resume) CPR$/, 0]],
    cpr_pause: [['Pause CPR', 0]],
    rhythm: [[label, 0]],
    shock: [[/^Shock/, 0], ...(detail ? [[detail, 1500]] : [])],
    epi: [['Epinephrine', 0]],
    intervention: [
      ['Intervention', -2000],
      [label, 0],
    ],
    medication: [
      ['Medication', -2000],
      [`${label} ${detail}`, 0],
    ],
    end: [
      ['End code', -2000],
      [OUTCOME_LABELS[outcome], 0],
    ],
  })[type];

/** Logs `steps`, in the form that `buildRecord` takes, by tapping the screen. */
export const tapSteps = async (page, steps) => {
  for (const [offset, type, fields] of steps) {
    for (const [name, deltaMs] of listTaps(type, fields)) {
      await tapButtonAt(page, name, getTimeMs(offset) + deltaMs);
    }
  }
};
