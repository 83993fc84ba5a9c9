// Failures that no scenario action can produce.
import { createPhone, runScript } from '../runner/script';

test('a rule that is on without a silence record is switched off', async () => {
  const phone = await runScript(createPhone({ rule: 'on' }), 'update');
  expect(phone.sound.isDndOn).toBe(false);
});

test('no silence starts when no alarm can be scheduled to end it', async () => {
  function scheduleAlarm() {
    throw new Error('Injected failure in scheduleAlarm');
  }
  const phone = createPhone({}, { wrapHost: (host) => ({ ...host, scheduleAlarm }) });
  await runScript(phone, 'at 15:40', 'set asr 15:30-16:00');
  expect(phone.counts.soundWrites).toBe(0);
});
