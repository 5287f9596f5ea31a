import { test } from '@playwright/test';

import { openScene, SCENES } from './scenes/openScene';
import { VARIANTS } from './scenes/variants';

test.use({ deviceScaleFactor: 2 });

for (const variant of VARIANTS) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${variant.name} ${sceneName}`, async ({ page }) => {
      await openScene(page, scene, variant);
      await page.screenshot({
        path: `build/screenshots/${variant.name}/${sceneName}.png`,
      });
    });
  }
}
