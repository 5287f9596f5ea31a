import { expect, test } from '@playwright/test';

import { getButton } from './support/app';

test.use({
  viewport: { width: 1280, height: 900 },
  hasTouch: false,
  isMobile: false,
});

test('shows a phone-sized frame in a desktop window', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Start code').waitFor({ timeout: 60_000 });

  expect(await page.locator('#root').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('sampleCount fills an empty store only', async ({ page }) => {
  await page.goto('/?sampleCount=12');
  await page.getByText('12 saved codes').waitFor({ timeout: 60_000 });

  await page.goto('/?sampleCount=30');

  await expect(page.getByText('12 saved codes')).toBeVisible({
    timeout: 30_000,
  });
});
