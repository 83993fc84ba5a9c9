// Checks 2 to 9 also run without a browser, in test/scenarios.
import { expect } from '@playwright/test';

import urdu from '../../src/locales/ur.json';
import { test } from './preview';

test('Check 1, a fresh install starts with six unset windows', async ({ preview }) => {
  await preview.open({ setup: { preferences: {} } });
  for (const heading of [
    'Welcome to Samt',
    'Do Not Disturb access',
    'Exact alarms',
    'Notifications',
  ]) {
    await preview.expectText(heading);
    await preview.tapButton('Continue');
  }
  await preview.expectText('No prayer windows set yet — tap a prayer to add its times.');
  await expect(preview.getText('Not set')).toHaveCount(6);
  await preview.tapButton('Back');
  await preview.expectText('No prayer windows set');
});

test("Check 6, a Jumu'ah shorter than Dhuhr is refused", async ({ preview }) => {
  await preview.open({ path: '/prayers', before: ['set dhuhr 13:00-13:20'] });
  await preview.saveWindow("Jumu'ah", '13:00-13:15');
  await preview.expectText("Jumu'ah (15 minutes) must last longer than Dhuhr (20 minutes).");
  expect(await preview.readStoredWindow('jumuah')).toMatchObject({ startMin: null });
});

test('Check 7, an overlap is refused by name and nothing is saved', async ({ preview }) => {
  await preview.open({ path: '/prayers', before: ['set asr 15:30-16:00'] });
  await preview.saveWindow('Maghrib', '15:50-16:20');
  await preview.expectText('This overlaps Asr (15:30–16:00).');
  expect(await preview.readStoredWindow('maghrib')).toMatchObject({ startMin: null });
});

test('Check 9, a reminder appears without DND access and leaves the ringer unchanged', async ({
  preview,
}) => {
  await preview.open({ path: '/reminders', before: ['set asr 15:30-16:00', 'revoke dnd'] });
  await preview.getSwitch('Remind me before prayers').click();
  await preview.app.getByRole('textbox', { name: 'Minutes before' }).fill('5');
  await preview.clickPanelButton('Next alarm');
  await expect(preview.panel.getByText('15:25:00')).toBeVisible();
  await expect(preview.panel.getByText('Asr is coming up')).toBeVisible();
  await preview.expectCallWould('ring');
});

test('Check 10, Urdu translates and mirrors the layout without a restart', async ({ preview }) => {
  const getX = async (locator) => (await locator.boundingBox()).x;
  const isLeftOf = async (a, b) => (await getX(a)) < (await getX(b));
  async function measureList({ title, back, prayer }) {
    await preview.tapButton(title);
    const toggle = preview.getSwitch(prayer);
    const disabledToggle = preview.app.getByRole('switch', { checked: false }).first();
    const layout = {
      isBackOnLeft: await isLeftOf(preview.getButton(back), toggle),
      isNameOnLeft: await isLeftOf(preview.getText(prayer), toggle),
      isOffThumbOnLeft: await isLeftOf(
        disabledToggle.getByTestId('thumb'),
        toggle.getByTestId('thumb'),
      ),
    };
    await preview.tapButton(back);
    return layout;
  }

  await preview.open({ before: ['set asr 15:30-16:00', 'grant battery'] });
  const englishLayout = await measureList({ title: 'Prayer windows', back: 'Back', prayer: 'Asr' });
  await preview.tapButton('Language');
  await preview.app.getByRole('radio', { name: 'اردو' }).click();
  await preview.tapButton(urdu.common.back);
  const urduLayout = await measureList({
    title: urdu.prayers.title,
    back: urdu.common.back,
    prayer: urdu.window.asr,
  });

  expect(englishLayout).toEqual({ isBackOnLeft: true, isNameOnLeft: true, isOffThumbOnLeft: true });
  expect(urduLayout).toEqual({ isBackOnLeft: false, isNameOnLeft: false, isOffThumbOnLeft: false });
});

test('Check 11, the exact-alarm banner opens the system page', async ({ preview }) => {
  await preview.open({ before: ['revoke exact'] });
  await preview.tapButton('Exact alarms are off');
  await expect(preview.panel.getByText('Samt asks for: Exact alarms')).toBeVisible();
});
