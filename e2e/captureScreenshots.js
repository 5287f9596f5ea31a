import { test } from '@playwright/test';

import { openScene, SCENES } from './scenes/openScene';
import { VARIANTS } from './scenes/variants';

test.use({ deviceScaleFactor: 2 });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${variantName} ${sceneName}`, async ({ page }) => {
      await openScene(page, scene, variant);
      await page.screenshot({
        path: `build/screenshots/${variantName}/${sceneName}.png`,
      });
    });
  }
}
