import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes/openScene';
import { VARIANTS } from './scenes/variants';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  ':is([role=button], [role=tab], [role=switch], [role=radio], input, textarea):not([aria-disabled=true]):visible';

const listAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
};

const listSmallTargets = page =>
  page
    .locator(TARGET_SELECTOR)
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            target =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}x${target.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );

for (const variantName of ['360x640-largest-light', '390x844-dark']) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${variantName} ${sceneName} meets the rules for labels, contrast and target size`, async ({
      page,
    }) => {
      await openScene(page, scene, VARIANTS[variantName]);

      expect([
        ...(await listSmallTargets(page)),
        ...(await listAxeViolations(page)),
      ]).toEqual([]);
    });
  }
}
