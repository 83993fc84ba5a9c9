import { MINUTES_PER_DAY } from '@/lib/wall-clock';

export const WINDOW_IDS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah'] as const;
export type WindowId = (typeof WINDOW_IDS)[number];

/** Sunday is 0. */
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const FRIDAY = 5;

export interface WindowTimes {
  startMin: number;
  endMin: number;
}

/** What the editor changes. */
export interface WindowDraft {
  startMin: number | null;
  endMin: number | null;
  enabled: boolean;
}

export interface PrayerWindow extends WindowDraft {
  id: WindowId;
  reminderEnabled: boolean;
  updatedAt: string;
}

export type Windows = Record<WindowId, PrayerWindow>;

export const UNSET: WindowDraft = { startMin: null, endMin: null, enabled: false };

export function unsetWindow(id: WindowId): PrayerWindow {
  return { id, ...UNSET, reminderEnabled: true, updatedAt: new Date(0).toISOString() };
}

export function windowsFrom(windowFor: (id: WindowId) => PrayerWindow): Windows {
  return Object.fromEntries(WINDOW_IDS.map((id) => [id, windowFor(id)])) as Windows;
}

export function isWindowId(value: unknown): value is WindowId {
  return WINDOW_IDS.some((id) => id === value);
}

export function hasTimes<T extends WindowDraft>(window: T): window is T & WindowTimes {
  return window.startMin !== null && window.endMin !== null;
}

export function enabledWindows(windows: Windows): (PrayerWindow & WindowTimes)[] {
  return WINDOW_IDS.map((id) => windows[id])
    .filter(hasTimes)
    .filter((window) => window.enabled);
}

export function crossesMidnight({ startMin, endMin }: WindowTimes): boolean {
  return endMin < startMin;
}

export function lengthOf({ startMin, endMin }: WindowTimes): number {
  return (endMin - startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The five windows of a weekday, in order. On Friday, Jumu'ah replaces Dhuhr even while unset. */
export function windowIdsOn(weekday: number): WindowId[] {
  return ['fajr', weekday === FRIDAY ? 'jumuah' : 'dhuhr', 'asr', 'maghrib', 'isha'];
}

export function weekdaysOf(id: WindowId): number[] {
  return WEEKDAYS.filter((weekday) => windowIdsOn(weekday).includes(id));
}

/** Someone who silences Dhuhr would expect Friday noon to be silent too. */
export function hasFridayGap(windows: Windows): boolean {
  return windows.dhuhr.enabled && !windows.jumuah.enabled;
}
