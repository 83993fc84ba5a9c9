import { createStore } from 'zustand/vanilla';

import type { PhoneState } from '../test/phone/phone-state';
import { SimulatedPhone } from '../test/phone/simulated-phone';
import { standInServices } from '../test/phone/stand-in-services';
import { STORAGE_KEY, type SavedPreview } from './saved-preview';

function freshInstall(): SavedPreview {
  return {
    clockRunning: true,
    phone: {
      profile: 'android15',
      now: Date.now(),
      zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      manufacturer: 'Xiaomi',
      languageCodes: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
      granted: { dnd: false, exact: false, notifications: false, battery: false, unused: false },
      preferences: {},
    },
  };
}

const saved: SavedPreview =
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') ?? freshInstall();

export const phone = new SimulatedPhone({ ...saved.phone, appOnScreen: true });
export const services = standInServices(phone, publish);

/** A copy of the phone for the panel to draw, as the phone itself changes in place. */
export const preview = createStore<SavedPreview & { phone: PhoneState }>(() => ({
  clockRunning: saved.clockRunning,
  phone: structuredClone(phone.state),
}));

function publish(): void {
  preview.setState({ phone: structuredClone(phone.state) });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(preview.getState()));
}

/** The user leaves the app, does something to the phone, and comes back. */
export function outsideTheApp(change: () => void): void {
  phone.state.appOnScreen = false;
  change();
  phone.settle();
  phone.state.appOnScreen = true;
  publish();
  services.returnToForeground();
}

export function setClockRunning(clockRunning: boolean): void {
  preview.setState({ clockRunning });
  publish();
}

export function startClock(): void {
  setInterval(() => {
    if (!preview.getState().clockRunning) return;
    phone.advanceTo(phone.state.now + 1000);
    publish();
  }, 1000);
}

export function resetPreview(): void {
  preview.setState({ clockRunning: false });
  localStorage.removeItem(STORAGE_KEY);
  location.assign('/');
}
