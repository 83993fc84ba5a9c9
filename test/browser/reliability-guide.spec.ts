import { expect } from '@playwright/test';

import { SET_USUAL_WINDOWS } from '../runner/usual-windows';
import { test } from './preview';

test.describe('the reliability guide', () => {
  test("shows the phone's own brand first", async ({ preview }) => {
    await preview.open({ path: '/reliability', setup: { manufacturer: 'realme' } });
    await expect(preview.app.getByRole('heading').nth(1)).toHaveText(
      'Your phone: Oppo, Realme, OnePlus',
    );
  });

  test("expands another brand's steps", async ({ preview }) => {
    await preview.open({ path: '/reliability' });
    await preview.tapButton('Samsung');
    await preview.expectText(/Never sleeping apps/);
  });

  test("removes Home's notice once the battery exemption is granted", async ({ preview }) => {
    await preview.open({ before: SET_USUAL_WINDOWS });
    await preview.tapButton('Keep Samt on time');
    await preview.tapButton('Request exemption');
    await preview.clickPanelButton('Allow');
    await preview.expectText('Samt is exempt');
    await preview.tapButton('Back');
    await preview.expectText('Normal');
    await expect(preview.getText('Keep Samt on time')).toBeHidden();
  });

  test('shows the progress and the verdict of Run check', async ({ preview }) => {
    await preview.open({ path: '/reliability' });
    await preview.tapButton('Run check');
    await preview.expectText('The test silence starts in a minute');
    await preview.clickPanelButton('Next alarm');
    await preview.expectText('The test silence is running');
    await preview.clickPanelButton('Next alarm');
    await preview.expectText('Check passed');
  });
});
