import { readFile } from 'node:fs/promises';

import { splitIntoBatches } from '../../src/utils/async';
import { START_MS } from '../../test/builders';
import { parseCsv } from '../../test/parseCsv';

const SEED_BATCH_SIZE = 500;

const putEntries = json =>
  new Promise(resolve => {
    const request = indexedDB.open('pulsemark', 1);
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      JSON.parse(json).forEach(([key, value]) =>
        transaction.objectStore('entries').put(value, key),
      );
      transaction.oncomplete = () => resolve(request.result.close());
    };
  });

/** Writes `entries` to the IndexedDB database that async-storage opens. */
export const seedStorage = async (page, entries) => {
  await page.route('**/seed', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/seed');
  await page.unroute('**/seed');
  for (const batch of splitIntoBatches(
    Object.entries(entries),
    SEED_BATCH_SIZE,
  )) {
    await page.evaluate(putEntries, JSON.stringify(batch));
  }
};

export const launchApp = async (
  page,
  { entries = {}, nowMs = START_MS } = {},
) => {
  await seedStorage(page, entries);
  await page.clock.install({ time: nowMs });
  await page.goto('/');
  await page.getByTestId('tab-code').waitFor();
};

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const tapButton = (scope, name) => getButton(scope, name).tap();

export const openTab = (page, name) => page.getByTestId(`tab-${name}`).tap();

export const openFirstLog = async page => {
  await openTab(page, 'logs');
  await page.getByTestId('log-row').first().tap();
};

/** Taps an export button and returns the file's name and its rows by column name. */
export const downloadCsv = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  const content = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    rows: parseCsv(content),
  };
};

export const failStorageWrites = page =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Simulated full disk', 'QuotaExceededError');
    };
  });

/** Sends a touch drag from the centre of `locator` by `deltaX` and `deltaY`. */
export const dragElement = async (locator, deltaX, deltaY) => {
  const page = locator.page();
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  const sendTouch = async (type, fraction) => {
    const x = box.x + box.width / 2 + deltaX * fraction;
    const y = box.y + box.height / 2 + deltaY * fraction;
    await client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x, y }],
    });
    // Holding still at both ends keeps the browser from treating the drag as a fling.
    await page.waitForTimeout(Number.isInteger(fraction) ? 200 : 20);
  };

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= 10; step += 1) {
    await sendTouch('touchMove', step / 10);
  }
  await sendTouch('touchEnd', 1);
};
