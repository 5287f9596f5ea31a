import { expect, test } from '@playwright/test';

import { createSampleEntries } from '../dev/sampleData';
import {
  buildEntries,
  buildRecord,
  getTimeMs,
  START_MS,
} from '../test/builders';
import { LONG_CODE_STEPS } from '../test/scenarios';
import { getButton, launchApp, openTab, tapButton } from './support/app';

test('Logs mounts only the rows near the viewport while it scrolls', async ({
  page,
}) => {
  await launchApp(page, { entries: createSampleEntries(300, START_MS) });
  await openTab(page, 'logs');
  const rows = page.getByTestId('log-row');

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.filter({ hasText: /Jun/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  await expect.poll(() => rows.count()).toBeLessThan(50);
});

test.describe('a long feed', () => {
  test.beforeEach(async ({ page }) => {
    const records = [buildRecord(LONG_CODE_STEPS.slice(0, 60))];
    await launchApp(page, {
      entries: buildEntries({ records }),
      nowMs: getTimeMs('30:00'),
    });
    await tapButton(page, 'Resume recovered code');
    await expect(async () => {
      await page.getByTestId('event-row').last().scrollIntoViewIfNeeded();
      expect(await page.getByText('CPR started').count()).toBe(1);
    }).toPass({ intervals: [100] });
  });

  test('shows every event once it is scrolled to the end', async ({ page }) => {
    const cycleCount = Number(
      await page.getByTestId('cpr-cycle-count').textContent(),
    );

    await expect(page.getByTestId('event-row')).toHaveCount(60 + cycleCount);
  });

  test('returns to the top for a new event', async ({ page }) => {
    await tapButton(page, 'Epinephrine');

    await expect(getButton(page, /^Undo/)).toBeInViewport();
  });
});
