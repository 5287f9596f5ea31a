import { expect, test } from '@playwright/test';

import { START_MS } from '../test/builders';
import { FIVE_SHOCK_STEPS } from '../test/scenarios';
import { downloadCsv, launchApp, tapButton } from './support/app';
import { tapButtonAt, tapSteps } from './support/tapSteps';

test('a code with a reload in the middle exports five shocks and eight cycles', async ({
  page,
}) => {
  await launchApp(page);
  await tapButtonAt(page, 'Start code', START_MS);
  await tapSteps(page, FIVE_SHOCK_STEPS.slice(0, 6));
  await expect(page.getByText('CPR resumed')).toBeVisible();
  await page.reload();
  await tapButton(page, 'Resume recovered code');
  await tapSteps(page, FIVE_SHOCK_STEPS.slice(6));

  const { fileName, rows } = await downloadCsv(page, 'Export CSV');

  const listRows = type =>
    rows
      .filter(row => row.type === type)
      .map(row => `${row.elapsed} ${row.detail}`.trim());
  expect(fileName).toBe('code_20270108_1402.csv');
  expect(listRows('shock')).toEqual([
    '02:01 300 J',
    '05:01 360 J',
    '08:01 360 J',
    '11:01 360 J',
    '14:02 360 J',
  ]);
  expect(listRows('cpr_cycle')).toEqual([
    '02:00',
    '04:00',
    '06:00',
    '08:00',
    '10:21',
    '12:21',
    '14:21',
    '16:40',
  ]);
});

test('a full code makes no network request', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));

  await tapButtonAt(page, 'Start code', START_MS);
  await page.getByTestId('metronome-toggle').tap();
  await tapSteps(page, FIVE_SHOCK_STEPS);
  await downloadCsv(page, 'Export CSV');
  await tapButton(page, 'Export PDF');
  await page
    .frameLocator('iframe')
    .getByText('Signatures')
    .waitFor({ state: 'attached' });

  expect(requestUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});

test('the browser decodes and plays the metronome track', async ({ page }) => {
  await launchApp(page);
  await tapButton(page, 'Start code');

  await page.getByTestId('metronome-toggle').tap();

  await expect
    .poll(() =>
      page
        .locator('audio')
        .evaluate(audio => [audio.paused, Math.round(audio.duration)]),
    )
    .toEqual([false, 300]);
});
