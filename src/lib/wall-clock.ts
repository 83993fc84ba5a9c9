import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Silencer } from '@/modules/silencer/types';

extend(utc);

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 1440;

export type Zone = Pick<Silencer, 'offsetAt'>;

/**
 * What the phone's clock shows at `instant`. It is held as UTC, so that neither dayjs nor Hermes
 * applies a zone of its own.
 */
export function wallClock(zone: Zone, instant: number): Dayjs {
  return dayjs.utc(instant + zone.offsetAt(instant));
}

export function minuteOfDay(time: Dayjs): number {
  return time.hour() * 60 + time.minute();
}

export function calendarDaysBetween(from: Dayjs, to: Dayjs): number {
  return to.startOf('day').diff(from.startOf('day'), 'day');
}
