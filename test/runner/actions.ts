import { startCheck } from '@/features/reliability/check-actions';
import { launch } from '@/features/state/launch';
import { createSamt, type Samt } from '@/features/state/samt';
import { isReminderLead } from '@/features/state/settings';
import { changeSettings } from '@/features/state/settings-actions';
import { WINDOW_IDS, type WindowTimes } from '@/features/windows/prayer-window';
import { clearWindow, saveWindow, setWindowEnabled } from '@/features/windows/window-actions';
import type { Refusal } from '@/features/windows/window-rules';

import * as events from '../phone/phone-events';
import { FAULTS, PERMISSIONS, RINGER_MODES } from '../phone/phone-state';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { standInServices } from '../phone/stand-in-services';
import { parseMoment } from './moments';

type AppAction = (samt: Samt, ...words: string[]) => Promise<string | null | void>;
type PhoneAction = (phone: SimulatedPhone, ...words: string[]) => void;

// In both tables, `*` stands for one word, which is handed to the action.

const APP_ACTIONS: Record<string, AppAction> = {
  open: async () => {},
  'set * *': (samt, id, range) =>
    saveWindow(samt, oneOf(WINDOW_IDS, id), { ...parseRange(range), enabled: true }).then(
      nameRefusal,
    ),
  'enable *': (samt, id) => setWindowEnabled(samt, oneOf(WINDOW_IDS, id), true).then(nameRefusal),
  'disable *': (samt, id) => setWindowEnabled(samt, oneOf(WINDOW_IDS, id), false).then(nameRefusal),
  'clear *': (samt, id) => clearWindow(samt, oneOf(WINDOW_IDS, id)),
  'master *': (samt, word) => changeSettings(samt, { masterEnabled: isOn(word) }),
  'remind off': (samt) => changeSettings(samt, { remindersEnabled: false }),
  'remind *': (samt, minutes) =>
    changeSettings(samt, { remindersEnabled: true, reminderMinutes: parseLead(minutes) }),
  'run-check': (samt) => startCheck(samt).then((id) => id && `overlap ${id}`),
};

const PHONE_ACTIONS: Record<string, PhoneAction> = {
  'ringer *': (phone, mode) => phone.sound.userSetsRinger(oneOf(RINGER_MODES, mode)),
  'dnd cancel': (phone) => phone.sound.userCancelsDnd(),
  'dnd *': (phone, word) => phone.sound.userSetsDnd(isOn(word)),
  'power-off': events.powerOff,
  'power-on': events.powerOn,
  unlock: events.unlock,
  reboot: events.reboot,
  update: events.updateApp,
  'force-stop': events.forceStop,
  'clock *': (phone, time) => events.setClock(phone, parseMoment(time, phone.state)),
  'clock * *': (phone, date, time) =>
    events.setClock(phone, parseMoment(`${date} ${time}`, phone.state)),
  'zone *': events.setZone,
  'revoke *': (phone, name) => events.setPermission(phone, oneOf(PERMISSIONS, name), false),
  'grant *': (phone, name) => events.setPermission(phone, oneOf(PERMISSIONS, name), true),
  'hold-alarms': events.holdAlarms,
  'release-alarms': events.releaseAlarms,
  'fault * *': (phone, name, word) => events.setFault(phone, oneOf(FAULTS, name), isOn(word)),
};

/** Does one scenario action. Resolves to why the app refused it, or to false. */
export async function perform(phone: SimulatedPhone, action: string): Promise<string | false> {
  const inApp = lookUp(APP_ACTIONS, action);
  if (inApp) return (await withAppOpen(phone, (samt) => inApp.run(samt, ...inApp.words))) || false;
  const onPhone = lookUp(PHONE_ACTIONS, action);
  if (!onPhone) throw new Error(`Unknown action: ${action}`);
  onPhone.run(phone, ...onPhone.words);
  phone.settle();
  return false;
}

export async function withAppOpen<T>(
  phone: SimulatedPhone,
  act: (samt: Samt) => Promise<T>,
): Promise<T> {
  if (!phone.state.poweredOn) throw new Error('The app cannot be opened while the phone is off');
  phone.state.appStopped = false;
  phone.state.appOnScreen = true;
  try {
    const samt = createSamt(standInServices(phone));
    await launch(samt);
    return await act(samt);
  } finally {
    phone.state.appOnScreen = false;
  }
}

export function parseRange(range: string): WindowTimes {
  const [startMin, endMin, ...rest] = range.split('-').map((time) => {
    const [, hour, minute] = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time) ?? [];
    return hour ? Number(hour) * 60 + Number(minute) : undefined;
  });
  if (startMin === undefined || endMin === undefined || rest.length > 0) {
    throw new Error(`Expected HH:MM-HH:MM, not ${range}`);
  }
  return { startMin, endMin };
}

function lookUp<Action>(
  table: Record<string, Action>,
  action: string,
): { run: Action; words: string[] } | null {
  const words = action.trim().split(/\s+/);
  for (const [pattern, run] of Object.entries(table)) {
    const parts = pattern.split(' ');
    if (
      parts.length === words.length &&
      parts.every((part, i) => part === '*' || part === words[i])
    ) {
      return { run, words: words.filter((_, i) => parts[i] === '*') };
    }
  }
  return null;
}

function nameRefusal(refusal: Refusal | null): string | null {
  return refusal && (refusal.reason === 'overlap' ? `overlap ${refusal.other.id}` : refusal.reason);
}

function parseLead(word: string): number {
  const minutes = /^\d+$/.test(word) ? Number(word) : null;
  if (!isReminderLead(minutes)) throw new Error(`Not a reminder's minutes: ${word}`);
  return minutes;
}

function isOn(word: string): boolean {
  return oneOf(['on', 'off'], word) === 'on';
}

function oneOf<T extends string>(options: readonly T[], word: string): T {
  const found = options.find((option) => option === word);
  if (!found) throw new Error(`Expected one of ${options.join(', ')}, not ${word}`);
  return found;
}
