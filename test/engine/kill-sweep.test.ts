import { RINGER_MODES } from '../phone/phone-state';
import { PROFILE_NAMES } from '../phone/profiles';
import { createPhone, runScript } from '../runner/script';
import { FaultInjector } from './fault-injector';
import { addLogListener } from './log-listener';

const WINDOWS = ['set asr 15:30-16:00', 'set isha 20:00-20:30'];
const DEFAULT_DEADLINE = '16:30';

// Faults are injected during `target`. `deadline` is 30 minutes after the window's end.
const OPERATIONS = [
  { name: 'the first start', setup: [], target: ['at 15:30'] },
  { name: 'a later start', setup: ['set dhuhr 13:00-13:20', 'at 14:00'], target: ['at 15:30'] },
  { name: 'an end', setup: ['at 15:59'], target: ['at 16:00'] },
  {
    name: 'a hand-over',
    setup: ['set maghrib 16:00-16:20', 'at 15:59'],
    target: ['at 16:00'],
    deadline: '16:50',
  },
  {
    name: 'a boot that resets the sound',
    setup: ['fault forgets-sound on', 'at 15:40'],
    target: ['reboot'],
  },
  {
    name: 'a boot after the end',
    setup: ['at 15:40', 'power-off', 'at 16:01'],
    target: ['power-on', 'unlock'],
  },
  {
    name: 'an edit that ends the window',
    setup: ['at 15:40'],
    target: ['set asr 15:00-15:40'],
    deadline: '16:10',
  },
  { name: 'an edit that starts the window', setup: ['at 15:10'], target: ['set asr 15:00-16:00'] },
  { name: 'master-off', setup: ['at 15:40'], target: ['master off'] },
];

const CASES = ['kill', 'fail'].flatMap((mode) =>
  PROFILE_NAMES.flatMap((profile) => RINGER_MODES.map((ringer) => ({ mode, profile, ringer }))),
);

async function runWithFault(initialState, { target, deadline = DEFAULT_DEADLINE }, injector) {
  let falseSilencedCount = 0;
  function countFalseSilenced({ action }) {
    if (action === 'silenced' && phone.sound.heard !== 'silent') falseSilencedCount++;
  }
  const phone = createPhone(initialState, {
    wrapHost: (host) => injector.wrapHost(addLogListener(host, countFalseSilenced), phone.state),
    isInjectedCrash: () => injector.faultedCallName !== null,
  });
  await runScript(phone, ...target).catch((error) => {
    if (!injector.faultedCallName) throw error;
  });
  injector.enabled = false;

  // An edit that never returned may be absent from the store. The original end then applies.
  const isEditLost =
    target[0].startsWith('set') && phone.state.disk.plan === initialState.disk.plan;
  const getSoundAt = async (time) => (await runScript(phone, `at ${time}`)).sound.heard;
  return {
    masterEnabled: JSON.parse(phone.state.disk.settings).masterEnabled,
    soundAtDeadline: await getSoundAt(isEditLost ? DEFAULT_DEADLINE : deadline),
    soundInNextWindow: await getSoundAt('20:00'),
    soundAfterNextWindow: await getSoundAt('20:30'),
    falseSilencedCount,
  };
}

describe.each(OPERATIONS)('$name', (operation) => {
  test.each(CASES)(
    'recovers from a $mode at every port call on $profile, from $ringer',
    async ({ mode, profile, ringer }) => {
      const { state } = await runScript(
        createPhone({ profile, ringer }),
        ...WINDOWS,
        ...operation.setup,
      );
      let callIndex = 0;
      let injector;
      do {
        injector = new FaultInjector(mode, callIndex);
        const { masterEnabled, ...actual } = await runWithFault(state, operation, injector);
        // Included in both objects so that a failure's diff names the call.
        const call = `${callIndex} (${injector.faultedCallName})`;
        expect({ call, ...actual }).toEqual({
          call,
          soundAtDeadline: ringer,
          soundInNextWindow: masterEnabled ? 'silent' : ringer,
          soundAfterNextWindow: ringer,
          falseSilencedCount: 0,
        });
        callIndex++;
      } while (injector.faultedCallName);
      expect(callIndex).toBeGreaterThan(20);
    },
  );
});
