import { expect, test } from '@playwright/test';

import { START_MS } from '../test/builders';
import { applyVariant, VARIANTS } from './scenes/variants';
import { downloadCsv, launchApp, openTab, tapButton } from './support/app';
import { tapButtonAt, tapSteps } from './support/tapSteps';

const STEPS = [
  ['00:05', 'rhythm', { label: 'VF' }],
  ['00:10', 'shock', { detail: '200 J' }],
  ['00:20', 'intervention', { label: 'IO access' }],
  ['00:25', 'rhythm', { label: 'VF' }],
  ['00:30', 'shock', { detail: '200 J' }],
  ['00:40', 'epi'],
  ['00:50', 'intervention', { label: 'Intubation' }],
  ['00:55', 'rhythm', { label: 'VF' }],
  ['01:00', 'shock', { detail: '200 J' }],
  ['01:10', 'medication', { label: 'Amiodarone', detail: '300 mg' }],
  ['01:20', 'epi'],
  ['01:30', 'rhythm', { label: 'PEA' }],
  ['01:40', 'end', { outcome: 'rosc' }],
];

const EXPECTED_ROWS = [
  '00:00,14:02:00,cpr_start,CPR started,',
  '00:05,14:02:05,rhythm,VF,',
  '00:10,14:02:10,shock,Shock,200 J',
  '00:20,14:02:20,intervention,IO access,',
  '00:25,14:02:25,rhythm,VF,',
  '00:30,14:02:30,shock,Shock,200 J',
  '00:40,14:02:40,epi,Epinephrine,',
  '00:50,14:02:50,intervention,Intubation,',
  '00:55,14:02:55,rhythm,VF,',
  '01:00,14:03:00,shock,Shock,200 J',
  '01:10,14:03:10,medication,Amiodarone,300 mg',
  '01:20,14:03:20,epi,Epinephrine,',
  '01:30,14:03:30,rhythm,PEA,',
  '01:40,14:03:40,outcome,Code ended,ROSC',
];

/** Counts in the page, so that a scroll made to reach a button is counted too. */
const startCountingGestures = page =>
  page.evaluateHandle(() => {
    const counts = { tapCount: 0, scrollCount: 0, keyboardCount: 0 };
    addEventListener('touchstart', () => (counts.tapCount += 1), true);
    addEventListener('scroll', () => (counts.scrollCount += 1), true);
    addEventListener('focusin', ({ target }) => {
      counts.keyboardCount += Number(target.matches('input, textarea'));
    });
    return counts;
  });

const recordCode = async (page, steps) => {
  const countsHandle = await startCountingGestures(page);
  await tapButtonAt(page, 'Start with CPR in progress', START_MS);
  await tapSteps(page, steps);
  const counts = await countsHandle.jsonValue();
  const { rows } = await downloadCsv(page, 'Export CSV');
  return { ...counts, rows: rows.map(row => Object.values(row).join()) };
};

for (const variantName of ['390x844-light', '360x640-light']) {
  test.describe(variantName, () => {
    test.beforeEach(async ({ page }) => {
      await applyVariant(page, VARIANTS[variantName]);
      await launchApp(page);
    });

    test('a fresh install records fourteen steps in 21 taps', async ({
      page,
    }) => {
      expect(await recordCode(page, STEPS)).toEqual({
        tapCount: 21,
        scrollCount: 0,
        keyboardCount: 0,
        rows: EXPECTED_ROWS,
      });
    });

    test('with shock energies set it takes 18 taps', async ({ page }) => {
      await openTab(page, 'settings');
      await tapButton(page, /^Shock energies/);
      await page.getByTestId('dialog-input').fill('200');
      await tapButton(page, 'Save');
      await openTab(page, 'code');
      const steps = STEPS.map(step =>
        step[1] === 'shock' ? step.slice(0, 2) : step,
      );

      expect(await recordCode(page, steps)).toEqual({
        tapCount: 18,
        scrollCount: 0,
        keyboardCount: 0,
        rows: EXPECTED_ROWS,
      });
    });
  });
}
