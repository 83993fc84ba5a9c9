// Captures every scene in every look, for a person to look at. `npm run screenshots` runs it.
import { test } from './preview';
import { LOOKS, SCENES, showScene } from './scenes';

const IN_THE_README = [
  'english-light/home-silenced',
  'english-light/list',
  'english-light/log',
  'arabic-dark/home-silenced',
];

// The crash scene logs its error.
test.use({ allowErrors: true });

for (const [lookName, look] of Object.entries(LOOKS)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    const name = `${lookName}/${sceneName}`;
    test(name, async ({ preview, page }) => {
      await showScene(preview, scene, look);
      if (IN_THE_README.includes(name))
        await page.screenshot({ path: `store/screenshots/${name}.png` });

      const hiddenBelow = await page.evaluate(() =>
        Math.max(
          0,
          ...[...document.querySelectorAll('div')]
            .filter((element) => getComputedStyle(element).overflowY === 'auto')
            .map((element) => element.scrollHeight - element.clientHeight),
        ),
      );
      await page.setViewportSize({
        width: look.width,
        height: page.viewportSize().height + hiddenBelow,
      });
      await page.screenshot({ path: `build/screenshots/${name}.png` });
    });
  }
}

test('the preview with its panel', async ({ preview, page }) => {
  await preview.open(SCENES['home-silenced']);
  await page.screenshot({ path: 'build/screenshots/preview.png' });
});
