import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createI18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import { UNREAD_PHONE, type PhoneStatus } from './phone-status';
import { emptyRecords, type Records, type StoredTexts } from './read-records';

export interface SamtState extends Records, PhoneStatus {
  onboardingDone: boolean;
  /** The phone's clock at the last refresh. */
  now: number;
  /** The text from which the records were read. */
  storedTexts: StoredTexts;
  savesInFlight: number;
}

/** The app without its screens. Every action takes one, whether a screen or a scenario calls it. */
export interface Samt {
  services: Services;
  i18n: I18n;
  state: StoreApi<SamtState>;
}

export function createSamt(services: Services): Samt {
  const state = createStore<SamtState>(() => ({
    ...emptyRecords(),
    ...UNREAD_PHONE,
    onboardingDone: false,
    now: services.silencer.now(),
    storedTexts: {},
    savesInFlight: 0,
  }));
  return { services, i18n: createI18n(), state };
}
