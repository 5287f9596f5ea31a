import { expect, test } from '@playwright/test';

import { buildEntries, START_MS } from '../test/builders';
import { SAVED_RECORDS } from './scenes/sceneData';
import {
  dragElement,
  getButton,
  launchApp,
  openFirstLog,
  openTab,
  tapButton,
} from './support/app';

const SAVED_ENTRIES = buildEntries({ records: SAVED_RECORDS });

test('a swipe reveals Delete, which removes the log after a confirmation', async ({
  page,
}) => {
  await launchApp(page, { entries: SAVED_ENTRIES });
  await openTab(page, 'logs');

  await dragElement(page.getByTestId('log-row').first(), -130, 0);
  await tapButton(page, 'Delete');
  await page.getByTestId('dialog-confirm').tap();

  await expect(page.getByTestId('log-row')).toHaveCount(4);
});

test('dragging its handle reorders a list item', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'lists');

  await dragElement(page.getByTestId('drag-handle').first(), 0, 135);

  await expect(page.getByTestId('list-item-row')).toContainText([
    'pVT',
    'PEA',
    'VF',
    'Asystole',
    'Sinus',
    'ROSC rhythm',
  ]);
});

test('tapping a timeline marker shows its event', async ({ page }) => {
  await launchApp(page, { entries: SAVED_ENTRIES });
  await openFirstLog(page);

  await page.getByTestId('timeline').tap({ position: { x: 180, y: 70 } });

  await expect(page.getByTestId('timeline-selection')).toHaveText(
    '05:19 Amiodarone 300 mg',
  );
});

test('a double tap on Start logs nothing on the control that replaces it', async ({
  page,
}) => {
  await launchApp(page);
  await page.clock.setFixedTime(START_MS);
  const epinephrinePosition = [290, 280];

  await page.touchscreen.tap(...epinephrinePosition);
  await getButton(page, 'Epinephrine').waitFor();
  await page.touchscreen.tap(...epinephrinePosition);
  await page.clock.setFixedTime(START_MS + 2000);
  await page.touchscreen.tap(...epinephrinePosition);

  await expect(page.getByTestId('event-row')).toHaveText([
    /^00:02.*Epinephrine/,
  ]);
});

test('a sheet ignores presses for its first 300 ms', async ({ page }) => {
  await launchApp(page);
  await tapButton(page, 'Start code');
  await page.clock.pauseAt(START_MS + 60_000);
  await tapButton(page, 'End code');
  await page.clock.runFor(280);

  await getButton(page, 'Terminated').tap({ force: true });
  await page.clock.resume();
  await tapButton(page, 'Transferred');

  await expect(page.getByTestId('event-row')).toHaveText([
    /Code endedTransferred/,
  ]);
});

test('the tap that opens a log sends no click to Log detail', async ({
  page,
}) => {
  await launchApp(page, { entries: SAVED_ENTRIES });
  await openTab(page, 'logs');
  const clicks = await page.evaluateHandle(() => {
    const targetNames = [];
    document.body.addEventListener(
      'click',
      event => targetNames.push(event.target.tagName),
      true,
    );
    return targetNames;
  });

  await page.getByTestId('log-row').first().tap();
  await page.getByText('Key times').waitFor();

  expect(await clicks.jsonValue()).toEqual([]);
});
