import { MINUTES_PER_DAY } from '@/lib/wall-clock';

import {
  crossesMidnight,
  enabledWindows,
  hasTimes,
  lengthOf,
  weekdaysOf,
  type PrayerWindow,
  type WindowId,
  type Windows,
  type WindowTimes,
} from './prayer-window';

export const SHORTEST_WINDOW_MIN = 5;
export const LONGEST_WINDOW_MIN = 240;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

type TimedWindow = WindowTimes & { id: WindowId };

export type Refusal =
  | { reason: 'unset' | 'duration' | 'midnight' }
  | { reason: 'jumuahLength'; jumuahMin: number; dhuhrMin: number }
  | { reason: 'overlap'; other: TimedWindow };

/** Why `window` may not take its place among `windows`, or null if it may. */
export function refusalOf(window: PrayerWindow, windows: Windows): Refusal | null {
  if (!hasTimes(window)) return { reason: 'unset' };
  return (
    refusalOfTimes(window) ??
    refusalOfNoonLengths(window, windows) ??
    (window.enabled ? refusalOfOverlap(window, windows) : null)
  );
}

export function refusalOfTimes(window: TimedWindow): Refusal | null {
  if (crossesMidnight(window) && window.id !== 'isha') return { reason: 'midnight' };
  const length = lengthOf(window);
  return length < SHORTEST_WINDOW_MIN || length > LONGEST_WINDOW_MIN
    ? { reason: 'duration' }
    : null;
}

function refusalOfNoonLengths(window: PrayerWindow, windows: Windows): Refusal | null {
  if (window.id !== 'dhuhr' && window.id !== 'jumuah') return null;
  const { dhuhr, jumuah }: Windows = { ...windows, [window.id]: window };
  if (!hasTimes(dhuhr) || !hasTimes(jumuah) || lengthOf(jumuah) > lengthOf(dhuhr)) return null;
  return { reason: 'jumuahLength', jumuahMin: lengthOf(jumuah), dhuhrMin: lengthOf(dhuhr) };
}

function refusalOfOverlap(window: TimedWindow, windows: Windows): Refusal | null {
  const other = enabledWindows(windows).find(
    (candidate) =>
      candidate.id !== window.id &&
      (startsDuring(window, candidate) || startsDuring(candidate, window)),
  );
  return other ? { reason: 'overlap', other } : null;
}

/** Compared around the whole week, which covers Friday's set and an Isha that runs into the next day. */
function startsDuring(window: TimedWindow, other: TimedWindow): boolean {
  return startsInWeek(window).some((start) =>
    startsInWeek(other).some(
      (otherStart) => (start - otherStart + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < lengthOf(other),
    ),
  );
}

function startsInWeek({ id, startMin }: TimedWindow): number[] {
  return weekdaysOf(id).map((weekday) => weekday * MINUTES_PER_DAY + startMin);
}
