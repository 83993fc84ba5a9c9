import { expect } from '@playwright/test';

import { SET_USUAL_WINDOWS } from '../runner/usual-windows';
import { test } from './preview';

test('a window set in the editor silences the phone and restores vibrate after a restart', async ({
  preview,
}) => {
  await preview.open({ setup: { ringer: 'vibrate' } });
  await preview.saveWindow('Asr', '15:30-16:00');
  await preview.expectText('Next: Asr at 15:30');

  await preview.clickPanelButton('Next alarm');
  await preview.expectText('Silenced for Asr until 16:00');
  await preview.clickPanelButton('Restart');
  await preview.expectCallWould('be silent');

  await preview.clickPanelButton('Next alarm');
  await preview.expectText('Normal');
  await preview.expectCallWould('vibrate');
});

test('a new user gets from onboarding to a first silence', async ({ preview, page }) => {
  await page.clock.install({ time: '2027-01-07T12:00:00' });
  await page.goto('/');
  await preview.tapButton('Continue');
  for (const permission of ['Do Not Disturb access', 'Exact alarms', 'Notifications']) {
    await preview.expectText(permission);
    await preview.tapButton('Grant');
    await preview.clickPanelButton('Allow');
    await preview.expectText('Allowed');
    await preview.tapButton('Continue');
  }
  await preview.saveWindow('Asr', '15:30-16:00');
  await preview.expectText('15:30–16:00');
  await preview.tapButton('Back');
  await preview.clickPanelButton('Next alarm');
  await preview.expectText('Silenced for Asr until 16:00');
  await preview.expectCallWould('be silent');
});

test('moving a window takes four taps from Home and keeps its length', async ({ preview }) => {
  await preview.open({ before: SET_USUAL_WINDOWS });
  await preview.tapButton('Maghrib');
  await preview.pickTime('Start time', '18:10');
  await preview.tapButton('Save');
  await expect(preview.getButton('Maghrib, 18:10–18:25, On')).toBeVisible();
});

test('Home reports a ringer change made during a prayer', async ({ preview }) => {
  await preview.open({ before: [...SET_USUAL_WINDOWS, 'at 15:40'] });
  await preview.clickPanelButton('normal');
  await expect(preview.app.getByRole('status')).toContainText('You changed the sound during Asr');
});

test('the master switch restores the sound at once', async ({ preview }) => {
  await preview.open({ before: [...SET_USUAL_WINDOWS, 'at 15:40'] });
  await preview.getSwitch('Automatic silencing').click();
  await preview.expectText('Automatic silencing is off');
  await preview.expectCallWould('ring');
});

test('a permission revoked outside the app shows a banner on return', async ({ preview }) => {
  await preview.open({ before: SET_USUAL_WINDOWS });
  await preview.panel.getByLabel('Do Not Disturb access').uncheck();
  await preview.expectText('Do Not Disturb access is off');
});

test('granting DND access from the banner silences the current window', async ({ preview }) => {
  await preview.open({ before: [...SET_USUAL_WINDOWS, 'revoke dnd', 'at 15:40'] });
  await preview.expectText('Could not silence for Asr');
  await preview.tapButton('Do Not Disturb access is off');
  await preview.clickPanelButton('Allow');
  await preview.expectText('Silenced for Asr until 16:00');
  await expect(preview.getText('Do Not Disturb access is off')).toBeHidden();
});

test('a failed restore is shown on Home and as a notification', async ({ preview }) => {
  await preview.open({ before: [...SET_USUAL_WINDOWS, 'at 15:40', 'revoke dnd'] });
  await preview.clickPanelButton('Next alarm');
  await preview.expectText('Could not restore the sound after Asr');
  await expect(preview.panel.getByText('Your phone may still be silent')).toBeVisible();
});
