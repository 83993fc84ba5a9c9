import { withAppOpen } from '../../../test/runner/actions';
import { createPhone, runScript } from '../../../test/runner/script';
import { chooseLanguage } from './language-actions';

async function createTurkishPhone() {
  const phone = await runScript(
    createPhone({ languageCodes: ['fr'] }),
    'set asr 15:30-16:00',
    'remind 5',
  );
  await withAppOpen(phone, (samt) => chooseLanguage(samt, 'tr'));
  return phone;
}

test('the chosen language overrides the device language at the next launch', async () => {
  expect(await withAppOpen(await createTurkishPhone(), async ({ i18n }) => i18n.language)).toBe(
    'tr',
  );
});

test('a reminder scheduled before the change is shown in the chosen language', async () => {
  const phone = await runScript(await createTurkishPhone(), 'at 15:25');
  expect(phone.state.notifications[0].title).toContain('İkindi');
});

test('the notification channel is renamed in the chosen language', async () => {
  expect((await createTurkishPhone()).state.channelName).toMatch(/^Hatırlat/);
});
