import type { Dayjs } from 'dayjs';

import type { LogRow } from '@/features/state/engine-records';
import { calendarDaysBetween, wallClock, type Zone } from '@/lib/wall-clock';

export interface LogDay {
  day: Dayjs;
  daysAgo: number;
  data: LogRow[];
}

/** Splits the log where the phone's date changes, and keeps its order even if the clock was set back. */
export function groupByDay(log: LogRow[], zone: Zone, now: number): LogDay[] {
  const today = wallClock(zone, now);
  const days: LogDay[] = [];
  for (const row of log) {
    const day = wallClock(zone, row.at);
    const daysAgo = calendarDaysBetween(day, today);
    const last = days.at(-1);
    if (last?.daysAgo === daysAgo) last.data.push(row);
    else days.push({ day, daysAgo, data: [row] });
  }
  return days;
}
