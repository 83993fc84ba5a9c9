import { expect } from '@playwright/test';

import { test } from './preview';

test('the test notification appears in the notification shade', async ({ preview }) => {
  await preview.open({ path: '/reminders' });
  await preview.tapButton('Send test notification');
  await expect(preview.panel.getByText('Test notification')).toBeVisible();
});

test('granting notifications in the system settings enables the controls', async ({ preview }) => {
  await preview.open({ path: '/reminders', before: ['revoke notifications'] });
  await preview.tapButton('Open settings');
  await preview.clickPanelButton('Allow');
  await expect(preview.getSwitch('Remind me before prayers')).toBeEnabled();
});
