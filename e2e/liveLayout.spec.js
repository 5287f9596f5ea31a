import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes/openScene';
import { VARIANTS } from './scenes/variants';
import { failStorageWrites, getButton, tapButton } from './support/app';

const TIMER_TEST_IDS = [
  'elapsed-time',
  'cpr-remaining-time',
  'time-since-shock',
  'time-since-epi',
];
const BUTTON_NAMES = [
  'Dismiss',
  'End code',
  /^((Start|Pause|Resume) CPR|Re-arrest)$/,
  /^Shock( 360 J)?$/,
  /^Epinephrine( 1 mg)?$/,
  /^VF/,
  /^pVT/,
  /^PEA/,
  /^Asystole/,
  'Rhythm',
  'Medication',
  'Intervention',
  'Note',
  'ROSC',
  'Earlier',
  'Causes',
  'Summary',
];

const UNDO_SCENE_NAMES = [
  'live-late-entry',
  'live-rearrest-suggested',
  'live-audio-and-save-failed',
];

const listControls = page => [
  page.getByTestId('metronome-toggle'),
  ...BUTTON_NAMES.map(name => getButton(page, name)),
];

const listControlBoxes = page =>
  Promise.all(listControls(page).map(control => control.boundingBox()));

const buildTabletVariant = (width, height) => ({
  ...VARIANTS['820x1180-light'],
  viewport: { width, height },
  settings: { textScale: 1.3 },
});

const LAYOUT_VARIANTS = {
  'small phone': VARIANTS['360x640-light'],
  'small phone, largest text': VARIANTS['360x640-largest-light'],
  phone: VARIANTS['390x844-light'],
  tablet: VARIANTS['820x1180-light'],
  'smallest portrait tablet': buildTabletVariant(700, 1014),
  'smallest landscape tablet': buildTabletVariant(900, 744),
};

for (const [variantName, variant] of Object.entries(LAYOUT_VARIANTS)) {
  test(`${variantName}: every control is fully visible without scrolling`, async ({
    page,
  }) => {
    await openScene(page, SCENES['live-long-code'], variant);

    for (const control of listControls(page)) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
  });

  test(`${variantName}: timers past 100 minutes are not truncated`, async ({
    page,
  }) => {
    await openScene(page, SCENES['live-long-timers'], variant);

    for (const testId of TIMER_TEST_IDS) {
      const overflowWidth = await page
        .getByTestId(testId)
        .evaluate(timer => timer.scrollWidth - timer.clientWidth);
      expect(overflowWidth, testId).toBe(0);
    }
  });

  for (const sceneName of UNDO_SCENE_NAMES) {
    test(`${variantName}: Undo is fully visible in ${sceneName}`, async ({
      page,
    }) => {
      await openScene(page, SCENES[sceneName], variant);

      await expect(getButton(page, /^Undo/)).toBeInViewport({ ratio: 0.99 });
    });
  }

  test(`${variantName}: no control moves when the state changes`, async ({
    page,
  }) => {
    await openScene(page, SCENES['live-alarms'], variant);
    const initialBoxes = await listControlBoxes(page);
    await failStorageWrites(page);

    for (const name of ['Pause CPR', 'Epinephrine', 'ROSC', /^PEA/]) {
      await tapButton(page, name);
      await expect(page.getByText('Could not save')).toBeVisible();
      expect(await listControlBoxes(page)).toEqual(initialBoxes);
    }
  });
}
