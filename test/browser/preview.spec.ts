import { expect } from '@playwright/test';

import { test } from './preview';

test('Sample day sets up a fresh install, so that the next alarm silences', async ({
  preview,
  page,
}) => {
  await page.clock.install({ time: '2027-01-07T12:00:00' });
  await page.goto('/');
  await preview.clickPanelButton('Sample day');
  await preview.expectText('Next: Dhuhr at 13:00');
  await preview.clickPanelButton('Next alarm');
  await preview.expectText('Silenced for Dhuhr until 13:20');
});

test('Reset returns to onboarding', async ({ preview }) => {
  await preview.open({ before: ['set asr 15:30-16:00'] });
  await preview.clickPanelButton('Reset');
  await preview.expectText('Welcome to Samt');
});

test('an active silence survives a page reload', async ({ preview, page }) => {
  await preview.open({ before: ['set asr 15:30-16:00'] });
  await preview.clickPanelButton('Next alarm');
  await page.reload();
  await preview.expectText('Silenced for Asr until 16:00');
});

test('the time picker works from the keyboard', async ({ preview, page }) => {
  await preview.open({ path: '/prayers/asr', before: ['set asr 15:30-16:00'] });
  await preview.getButton('Start time').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Hour' })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(preview.getButton('Start time 16:29')).toBeVisible();
});

test('the panel is collapsed in a phone-sized viewport', async ({ preview, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await preview.open();
  await expect(preview.panel.getByText('Simulated phone')).toBeHidden();
  await preview.clickPanelButton('Phone');
  await preview.expectCallWould('ring');
});
