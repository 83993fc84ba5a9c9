import { PROFILE_NAMES } from '../phone/profiles';
import { storedLog } from '../phone/stored-log';
import { createPhone, runScript } from '../runner/script';
import { SET_USUAL_WINDOWS } from '../runner/usual-windows';

async function countCommits(phone, command) {
  phone.counts.commits = 0;
  return (await runScript(phone, command)).counts.commits;
}

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  const createPhoneAt = (time) =>
    runScript(createPhone({ profile }), ...SET_USUAL_WINDOWS, `at ${time}`);

  test('a start commits twice', async () => {
    expect(await countCommits(await createPhoneAt('15:29'), 'at 15:30')).toBe(2);
  });

  test('an end commits twice', async () => {
    expect(await countCommits(await createPhoneAt('15:59'), 'at 16:00')).toBe(2);
  });

  test.each(['15:00', '15:45'])(
    'a launch at %s that changes nothing does not commit',
    async (time) => {
      expect(await countCommits(await createPhoneAt(time), 'open')).toBe(0);
    },
  );
});

test('the log keeps the newest 200 rows', async () => {
  const rows = storedLog(
    await runScript(createPhone(), ...SET_USUAL_WINDOWS, 'at 2027-02-01 00:00'),
  );
  expect([rows.length, rows[0].at, rows.at(-1).at]).toEqual([
    200,
    '2027-01-12T00:45:00Z',
    '2027-01-31T15:10:00Z',
  ]);
});

// Android allows a foreground broadcast 10 seconds, including the process start.
test('a start on a silent ringer after a failed restore polls for at most 5 seconds', async () => {
  let pausedMs = 0;
  const wrapHost = (host) => ({
    ...host,
    pause(millis) {
      pausedMs += millis;
      host.pause(millis);
    },
  });
  const phone = createPhone({ profile: 'android17' }, { wrapHost });
  await runScript(phone, 'set asr 15:30-16:00', 'set maghrib 16:05-16:20', 'at 15:40');
  await runScript(phone, 'fault ignores-rule on', 'at 16:01', 'ringer silent');
  // Deletes the rule without a broadcast, so that the restore is still unfinished at 16:05.
  await runScript(phone, 'revoke dnd', 'grant dnd');
  pausedMs = 0;
  await runScript(phone, 'at 16:05');
  expect(pausedMs).toBeLessThanOrEqual(5000);
});
