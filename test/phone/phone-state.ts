import type { SettingsPage } from '@/lib/services';
import type { RingerMode } from '@/modules/silencer/types';

import type { ProfileName } from './profiles';

export const RINGER_MODES = ['normal', 'vibrate', 'silent'] as const;
export const PERMISSIONS = ['dnd', 'exact', 'notifications', 'battery', 'unused'] as const;
export const FAULTS = [
  'ignores-ringer',
  'ignores-rule',
  'forgets-sound',
  'dozing',
  'lagging',
  'ringer-lags-long',
  'filter-lags-long',
  'vibrate-sticks',
  'hides-rule',
  'refuses-commits',
] as const;

export type Permission = (typeof PERMISSIONS)[number];
export type Fault = (typeof FAULTS)[number];

export interface PendingAlarm {
  receiver: 'silencing' | 'reminder';
  requestCode: number;
  fireAt: number;
  kind: string;
  windowId: string | null;
  exact: boolean;
  whileIdle: boolean;
}

export interface ShownNotification {
  id: number;
  title: string;
  body: string;
}

/** A reading that still shows what was true before the app's last write. */
export interface StaleReading<T> {
  value: T;
  millisLeft: number;
}

/** Everything about the phone as plain data, so that the preview can keep it across a reload. */
export interface PhoneState {
  profile: ProfileName;
  manufacturer: string;
  languageCodes: string[];
  uses24HourClock: boolean;
  granted: Record<Permission, boolean>;
  faults: Partial<Record<Fault, boolean>>;
  settingsPage: SettingsPage | null;

  now: number;
  zone: string;
  poweredOn: boolean;
  bootCount: number;
  appOnScreen: boolean;
  appStopped: boolean;

  ringer: RingerMode;
  /** The mode that the user last chose, which is what undoing the app's writes returns to. */
  usersRinger: RingerMode;
  usersDnd: boolean;
  dndFromSilent: boolean;
  /** `ended` is a rule that the app still wants on and the user has switched off. */
  rule: 'missing' | 'off' | 'on' | 'ended';
  staleRinger: StaleReading<RingerMode> | null;
  staleDnd: StaleReading<{ filter: number; ruleOn: boolean }> | null;

  alarms: PendingAlarm[];
  alarmsHeld: boolean;
  lastWhileIdleAlarmAt: number;

  disk: Record<string, string>;
  preferences: Record<string, string>;
  notifications: ShownNotification[];
  channelName: string;
  idsIssued: number;
}

export type PhoneSetup = Pick<PhoneState, 'profile' | 'now' | 'zone'> & Partial<PhoneState>;

export function newPhoneState(setup: PhoneSetup): PhoneState {
  return {
    manufacturer: 'Google',
    languageCodes: ['en'],
    uses24HourClock: true,
    granted: { dnd: true, exact: true, notifications: true, battery: false, unused: false },
    faults: {},
    settingsPage: null,
    poweredOn: true,
    bootCount: 1,
    appOnScreen: false,
    appStopped: false,
    ringer: 'normal',
    usersRinger: setup.ringer ?? 'normal',
    usersDnd: false,
    dndFromSilent: false,
    rule: 'missing',
    staleRinger: null,
    staleDnd: null,
    alarms: [],
    alarmsHeld: false,
    lastWhileIdleAlarmAt: 0,
    disk: {},
    preferences: { onboardingDone: 'true' },
    notifications: [],
    channelName: '',
    idsIssued: 0,
    ...setup,
  };
}
