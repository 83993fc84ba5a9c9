import { expect } from '@playwright/test';

import { test } from './preview';

test('enabling an unset window opens its editor', async ({ preview }) => {
  await preview.open({ path: '/prayers' });
  await preview.getSwitch('Silence for Fajr').click();
  await expect(preview.app.getByRole('heading', { name: 'Fajr' })).toBeVisible();
});

test('saving without times shows a validation message', async ({ preview }) => {
  await preview.open({ path: '/prayers/fajr' });
  await preview.tapButton('Save');
  await preview.expectText('Choose a start time and an end time.');
});

test('enabling an overlapping window is refused by name', async ({ preview }) => {
  await preview.open({
    path: '/prayers',
    before: ['set asr 15:30-16:00', 'disable asr', 'set maghrib 15:50-16:20'],
  });
  await preview.getSwitch('Silence for Asr').click();
  await preview.expectText('This overlaps Maghrib (15:50–16:20).');
  await expect(preview.getSwitch('Silence for Asr')).not.toBeChecked();
});

test('Clear resets a window to unset', async ({ preview }) => {
  await preview.open({ path: '/prayers', before: ['set asr 15:30-16:00'] });
  await preview.tapButton('Asr');
  await preview.tapButton('Clear');
  await preview.tapDialogButton('Clear times');
  await expect(preview.getText('Not set')).toHaveCount(6);
});

test('a failed save shows an error and keeps the draft', async ({ preview }) => {
  await preview.open({ before: ['open', 'fault refuses-commits on'] });
  await preview.saveWindow('Asr', '15:30-16:00');
  await preview.expectText(/^Could not save/);
  await expect(preview.getButton('Start time 15:30')).toBeVisible();
  await expect(preview.getButton('Save')).toBeEnabled();
});

test("the Friday hint opens Jumu'ah with the suggested times", async ({ preview }) => {
  await preview.open({ path: '/prayers', before: ['set dhuhr 13:00-13:20'] });
  await preview.tapButton('Friday noon will not be silenced');
  await preview.tapButton('Save');
  await expect(preview.getButton("Jumu'ah 13:00–13:50")).toBeVisible();
  await expect(preview.getText('Friday noon will not be silenced')).toBeHidden();
});

test("Friday's Home warns when only Dhuhr is enabled", async ({ preview }) => {
  await preview.open({ before: ['set dhuhr 13:00-13:20'] });
  await preview.clickPanelButton('Jump to Friday');
  await preview.expectText('Friday noon will not be silenced');
});
