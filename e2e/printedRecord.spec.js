import { expect, test } from '@playwright/test';

import { createSampleRecord } from '../dev/sampleData';
import { buildCodeHtml } from '../src/domain/export/codeHtml';
import { buildFullRecord, buildRecord, START_MS } from '../test/builders';

const RECORDS = {
  '200 events': createSampleRecord({
    seed: 7,
    startMs: START_MS,
    eventCount: 200,
  }),
  'the longest notes': buildFullRecord(
    30,
    'Family WITNESSED the collapse. '.repeat(16),
  ),
};

test.use({ isMobile: false });

for (const format of ['A4', 'Letter']) {
  for (const [description, record] of Object.entries(RECORDS)) {
    test(`with ${description}, each table fits one ${format} page`, async ({
      page,
    }) => {
      await page.setContent(buildCodeHtml(record, false));

      const pdf = await page.pdf({ format });

      const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
      expect(pageCount).toBe(1 + (await page.locator('thead').count()));
    });
  }
}

test('typed text is rendered as text', async ({ page }) => {
  const detail =
    '=1+1 <script>document.body.remove()</script> "quoted", 🫀\nالنبض موجود';

  await page.setContent(
    buildCodeHtml(buildRecord([[1, 'note', { detail }]]), true),
  );

  expect(await page.locator('td div').innerText()).toBe(detail);
});
