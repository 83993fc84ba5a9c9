// The fixtures are stores written by release 1.0.0. Never edit them: every release must open them.
import activeSilenceStore from '../fixtures/store-v1/active-silence.json';
import failedRestoreStore from '../fixtures/store-v1/failed-restore.json';
import { withAppOpen } from '../runner/actions';
import { OBSERVERS } from '../runner/observations';
import { createPhone, runScript } from '../runner/script';

// The ringer is silent and was on vibrate before Asr, 15:30-16:00 local time.
function createSilencedPhone(disk, localTime = '15:40') {
  const now = Date.parse(`2027-01-07T${localTime}+05:00`);
  return createPhone({ disk, now, ringer: 'silent', usersRinger: 'vibrate', idsIssued: 100 });
}

function corruptRecord(key, mutate) {
  const record = JSON.parse(activeSilenceStore[key]);
  mutate(record);
  return { ...activeSilenceStore, [key]: JSON.stringify(record) };
}

const readAppState = (phone) => withAppOpen(phone, async (samt) => samt.state.getState());

function getBackups(phone, key) {
  const entries = Object.entries(phone.state.disk);
  return entries.filter(([name]) => name.startsWith(`aside.${key}.`)).map(([, text]) => text);
}

describe('a version 1 store with an active silence', () => {
  test('opens with its windows, settings, silence and log', async () => {
    const state = await readAppState(createSilencedPhone(activeSilenceStore));
    expect(Object.values(state.windows)).toEqual(JSON.parse(activeSilenceStore.windows));
    expect(state.settings).toEqual({
      masterEnabled: true,
      remindersEnabled: true,
      reminderMinutes: 15,
    });
    expect(state.silence).toMatchObject({ windowId: 'asr', phase: 'held' });
    expect(state.log.map(({ action }) => action)).toEqual([
      'silenced',
      'reminder',
      'restored',
      'silenced',
      'reminder',
    ]);
  });

  test('restores vibrate after an update, with the app closed', async () => {
    const phone = await runScript(createSilencedPhone(activeSilenceStore), 'update', 'at 16:00');
    expect(phone.sound.heard).toBe('vibrate');
  });

  test('silences the next prayer after an update, with the app closed', async () => {
    const phone = await runScript(createSilencedPhone(activeSilenceStore), 'update', 'at 18:00');
    expect(OBSERVERS.log(phone).slice(-2)).toEqual(['restored asr', 'silenced maghrib']);
  });

  test('shows the next reminder after an update, with the app closed', async () => {
    const phone = await runScript(createSilencedPhone(activeSilenceStore), 'update', 'at 18:00');
    expect(OBSERVERS.reminders(phone)).toEqual(['17:45']);
  });
});

describe('a version 1 store with a failed restore and a pending check', () => {
  const createUpdatedPhone = () =>
    runScript(createSilencedPhone(failedRestoreStore, '16:30'), 'update');

  test('opens without a new error', async () => {
    const phone = await runScript(await createUpdatedPhone(), 'open');
    expect(OBSERVERS.problems(phone)).toEqual(['RESTORE_FAILED', 'NO_POLICY_ACCESS']);
  });

  test('completes the restore', async () => {
    expect((await createUpdatedPhone()).sound.heard).toBe('vibrate');
  });

  test('completes the check', async () => {
    expect(OBSERVERS.check(await runScript(await createUpdatedPhone(), 'at 16:32'))).toBe('pass');
  });
});

describe.each([
  'windows',
  'settings',
  'plan',
  'silence',
  'failure',
  'check',
  'alarms',
  'reminderAlarms',
  'phone',
  'log',
])('an unreadable %s record', (key) => {
  describe.each(['{"truncated":', '', 'null', '42', '[{}]'])('with the text %j', (text) => {
    const openApp = () =>
      runScript(createSilencedPhone({ ...activeSilenceStore, [key]: text }), 'open', 'open');

    test('logs one error', async () => {
      expect(OBSERVERS.problems(await openApp())).toEqual(['UNREADABLE_RECORD']);
    });

    test('is backed up', async () => {
      expect(getBackups(await openApp(), key)).toEqual([text]);
    });

    test('does not prevent the restore', async () => {
      const phone = await runScript(await openApp(), 'at 16:00');
      expect(phone.sound.heard).toBe(key === 'silence' ? 'normal' : 'vibrate');
    });
  });
});

describe.each([
  ['missing', undefined],
  ['of the wrong type', [7]],
])('with a silence field %s', (_, value) => {
  test.each(Object.keys(JSON.parse(activeSilenceStore.silence)))(
    'the sound is restored: %s',
    async (field) => {
      const disk = corruptRecord('silence', (silence) => (silence[field] = value));
      const phone = await runScript(createSilencedPhone(disk), 'update', 'at 16:00');
      expect(phone.sound.heard).toBe(field === 'priorRingerMode' ? 'normal' : 'vibrate');
    },
  );
});

describe.each([undefined, '345', -1, 1440, 345.5])(
  'with the startMin of Fajr set to %p',
  (startMin) => {
    test('the other windows are kept', async () => {
      const disk = corruptRecord('windows', ([fajr]) => (fajr.startMin = startMin));
      const { fajr, ...otherWindows } = (await readAppState(createSilencedPhone(disk))).windows;
      expect(fajr).toMatchObject({ startMin: null, enabled: false });
      expect(Object.values(otherWindows)).toEqual(JSON.parse(activeSilenceStore.windows).slice(1));
    });

    test("the plan's other slots run with the app closed", async () => {
      const disk = corruptRecord('plan', ({ slots }) => (slots[0].startMin = startMin));
      const phone = await runScript(createSilencedPhone(disk), 'update', 'at 2027-01-08 12:00');
      expect(OBSERVERS.log(phone).slice(-3)).toEqual([
        'restored asr',
        'silenced maghrib',
        'restored maghrib',
      ]);
    });

    test('the next launch rebuilds the plan from the windows', async () => {
      const disk = corruptRecord('plan', ({ slots }) => (slots[0].startMin = startMin));
      const phone = await runScript(createSilencedPhone(disk), 'open', 'at 2027-01-08 05:45');
      expect(OBSERVERS.log(phone).at(-1)).toBe('silenced fajr');
    });
  },
);

test('an out-of-range slot length does not extend the silence', async () => {
  const disk = corruptRecord('plan', ({ slots }) => (slots[2].lengthMin = 1400));
  const phone = await runScript(createSilencedPhone(disk), 'update', 'at 16:00');
  expect(phone.sound.heard).toBe('vibrate');
});

test('an out-of-range setting takes its default and the other settings are kept', async () => {
  const disk = corruptRecord('settings', (settings) => (settings.reminderMinutes = 61));
  const { settings } = await readAppState(createSilencedPhone(disk));
  expect(settings).toEqual({ masterEnabled: true, remindersEnabled: true, reminderMinutes: 10 });
});

test('an unreadable log line is removed and the other lines are kept', async () => {
  const disk = { ...activeSilenceStore, log: `not JSON\n${activeSilenceStore.log}` };
  const phone = await runScript(createSilencedPhone(disk), 'open');
  expect(phone.state.disk.log.split('\n').slice(0, -1)).toEqual(activeSilenceStore.log.split('\n'));
});

describe('a store with a newer version', () => {
  const disk = { ...corruptRecord('silence', (silence) => (silence.newField = 1)), version: '2' };
  const runWindow = () => runScript(createSilencedPhone(disk), 'update', 'open', 'at 16:00');

  test('logs one error', async () => {
    expect(OBSERVERS.problems(await runWindow())).toEqual(['UNKNOWN_FORMAT']);
  });

  test.each(Object.keys(disk))('has its %s record backed up', async (key) => {
    expect(getBackups(await runWindow(), key)).toEqual([disk[key]]);
  });

  test('has its silence restored', async () => {
    expect((await runWindow()).sound.heard).toBe('vibrate');
  });
});
