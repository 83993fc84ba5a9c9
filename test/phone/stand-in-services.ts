import type { Services, SettingsPage } from '@/lib/services';
import type { Silencer } from '@/modules/silencer/types';

import type { AppProcess } from '../engine-bridge/engine';
import { PROFILES } from './profiles';
import type { Entry, SimulatedPhone } from './simulated-phone';
import { offsetAt } from './zones';

const TEST_NOTIFICATION_ID = 0;

export interface StandInServices extends Services {
  /** Tells the app that the user has come back to it. */
  returnToForeground(): void;
}

/** The app's services on a simulated phone. `onChange` is told whenever the app may have changed it. */
export function standInServices(phone: SimulatedPhone, onChange = (): void => {}): StandInServices {
  const { state } = phone;
  const foregroundListeners = new Set<() => void>();

  async function callEngine<T>(entry: Entry, call: (app: AppProcess) => T): Promise<T> {
    try {
      return phone.enter(entry, call);
    } finally {
      phone.settle();
      onChange();
    }
  }

  async function openSettings(page: SettingsPage): Promise<void> {
    state.settingsPage = page;
    onChange();
  }

  const silencer: Silencer = {
    getRingerMode: async () => phone.sound.readRinger(),
    canScheduleExact: async () => state.granted.exact,
    hasPolicyAccess: async () => state.granted.dnd,
    openSettings,
    requestBatteryExemption: () => openSettings('battery'),
    isBatteryExempt: async () => state.granted.battery,
    isHibernationExempt: async () =>
      PROFILES[state.profile].apiLevel >= 31 ? state.granted.unused : null,
    getManufacturer: () => state.manufacturer,
    read: async () => phone.enter('read', (app) => app.read()),
    save: (request) => callEngine('edit', (app) => app.save(request)),
    reconcile: () => callEngine('app', (app) => app.reconcile('APP')),
    startCheck: (id) => callEngine('edit', (app) => app.startCheck(id)),
    clearLog: () => callEngine('edit', (app) => app.clearLog()),
    now: () => state.now,
    offsetAt: (instant) => offsetAt(state.zone, instant),
    addListener(_event, listener) {
      phone.receiverListeners.add(listener);
      return { remove: () => phone.receiverListeners.delete(listener) };
    },
  };

  return {
    silencer,
    preferences: {
      getItem: async (key) => state.preferences[key] ?? null,
      async setItem(key, value) {
        state.preferences[key] = value;
        onChange();
      },
    },
    notifications: {
      isAllowed: async () => state.granted.notifications,
      // The simulated phone has no permission dialog, only the settings page.
      request: async () => (state.granted.notifications ? 'answered' : 'blocked'),
      async nameChannel(name) {
        state.channelName = name;
      },
      async showTest(title, body) {
        phone.notify({ id: TEST_NOTIFICATION_ID, title, body });
        onChange();
      },
    },
    system: {
      languageCodes: () => state.languageCodes,
      uses24HourClock: () => state.uses24HourClock,
      openSettings,
      onForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    returnToForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
