import { standInServices } from '../../../test/phone/stand-in-services';
import { createPhone, runScript } from '../../../test/runner/script';
import { launch } from './launch';
import { createSamt } from './samt';
import { changeSettings } from './settings-actions';
import { SaveFailed } from './store-sync';

async function launchApp(...commands) {
  const phone = await runScript(createPhone(), 'set asr 15:30-16:00', ...commands);
  const samt = createSamt(standInServices(phone));
  await launch(samt);
  return { phone, samt };
}

test('a change is visible before its save resolves', async () => {
  const { samt } = await launchApp();
  const pendingSave = changeSettings(samt, { masterEnabled: false });
  expect(samt.state.getState().settings.masterEnabled).toBe(false);
  await pendingSave;
});

test('a refused save rejects and rolls the state back', async () => {
  const { samt } = await launchApp('fault refuses-commits on');
  await expect(changeSettings(samt, { masterEnabled: false })).rejects.toThrow(SaveFailed);
  expect(samt.state.getState().settings.masterEnabled).toBe(true);
});

test('concurrent saves are both stored', async () => {
  const { phone, samt } = await launchApp();
  await Promise.all([
    changeSettings(samt, { remindersEnabled: true }),
    changeSettings(samt, { reminderMinutes: 25 }),
  ]);
  expect(JSON.parse(phone.state.disk.settings)).toMatchObject({
    remindersEnabled: true,
    reminderMinutes: 25,
  });
});
