import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './preview';
import { LOOKS, SCENES, showScene } from './scenes';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = '[role=button], [role=switch], [role=radio], input';

for (const [name, scene] of Object.entries(SCENES)) {
  test.describe(name, () => {
    test.use({ allowErrors: name === 'crash' });

    for (const look of ['english-light', 'arabic-dark']) {
      test(`has no serious axe violation in ${look}`, async ({ preview, page }) => {
        await showScene(preview, scene, LOOKS[look]);
        // Legacy mode skips the extra page that only cross-origin frames need.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect(
          violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'),
        ).toEqual([]);
      });
    }

    test('has no touch target under 48 dp', async ({ preview, page }) => {
      await showScene(preview, scene, LOOKS['french-320']);
      const controls = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((elements) =>
          elements.map((element) => ({
            name: element.ariaLabel ?? element.textContent,
            size: Math.min(element.offsetWidth, element.offsetHeight),
          })),
        );
      expect(controls.length).toBeGreaterThan(0);
      expect(controls.filter(({ size }) => size < MIN_TARGET_SIZE)).toEqual([]);
    });
  });
}
