import { MINUTE_MS, MINUTES_PER_DAY } from '@/lib/wall-clock';

import { instantsOf, localText, offsetAt } from '../phone/zones';
import { parseRange } from '../runner/actions';

export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

export interface Occurrence {
  id: string;
  start: number;
  end: number;
}

/** A reference model of the schedule, derived from accepted actions without the app's code. */
export class ScheduleModel {
  reminderLeadMs: number | null = null;
  pendingCheck: Occurrence | null = null;
  private masterEnabled = true;
  private readonly windows = new Map<string, { range: string; enabled: boolean }>();
  private readonly occurrencesByDay = new Map<number, Occurrence[]>();

  constructor(private zone: string) {}

  applyAction(action: string, now: number): void {
    const [command, argument = '', range = ''] = action.split(' ');
    const window = this.windows.get(argument);
    if (command === 'set') this.windows.set(argument, { range, enabled: true });
    if (command === 'enable' && window) window.enabled = true;
    if (command === 'disable' && window) window.enabled = false;
    if (command === 'clear') this.windows.delete(argument);
    if (command === 'master') this.masterEnabled = argument === 'on';
    if (command === 'zone') this.zone = argument;
    if (command === 'run-check') this.requestCheck(now);
    if (command === 'remind') {
      this.reminderLeadMs = argument === 'off' ? null : Number(argument) * MINUTE_MS;
    }
    this.occurrencesByDay.clear();
  }

  getOccurrenceAt(instant: number): Occurrence | undefined {
    const checks = this.pendingCheck ? [this.pendingCheck] : [];
    return [...checks, ...this.getPrayersAround(instant, instant)].findLast(
      ({ start, end }) => start <= instant && instant < end,
    );
  }

  /** Returns the prayer occurrences from the day before `from` to the day after `to`, in order. */
  getPrayersAround(from: number, to: number): Occurrence[] {
    const occurrences = [];
    for (let day = this.getEpochDay(from) - 1; day <= this.getEpochDay(to) + 1; day++) {
      occurrences.push(...this.getPrayersOn(day));
    }
    return occurrences;
  }

  private requestCheck(now: number): void {
    const check = { id: 'test', start: now + MINUTE_MS, end: now + 2 * MINUTE_MS };
    const isRefused = this.getPrayersAround(check.start, check.end).some(
      ({ start, end }) => start <= check.end && check.start <= end,
    );
    if (!isRefused) this.pendingCheck = check;
  }

  private getEpochDay(instant: number): number {
    return Math.floor((instant + offsetAt(this.zone, instant)) / DAY_MS);
  }

  private getPrayersOn(epochDay: number): Occurrence[] {
    let occurrences = this.occurrencesByDay.get(epochDay);
    if (!occurrences) {
      const excludedId = new Date(epochDay * DAY_MS).getUTCDay() === 5 ? 'dhuhr' : 'jumuah';
      occurrences = [...this.windows]
        .filter(([id, { enabled }]) => this.masterEnabled && enabled && id !== excludedId)
        .map(([id, { range }]) => this.createOccurrence(id, epochDay, range))
        .sort((a, b) => a.start - b.start);
      this.occurrencesByDay.set(epochDay, occurrences);
    }
    return occurrences;
  }

  private createOccurrence(id: string, epochDay: number, range: string): Occurrence {
    const { startMin, endMin } = parseRange(range);
    const wallTime = epochDay * DAY_MS + startMin * MINUTE_MS;
    const startIfSkipped = wallTime - offsetAt(this.zone, wallTime - DAY_MS);
    const start = instantsOf(this.zone, localText('UTC', wallTime))[0] ?? startIfSkipped;
    const lengthMin = (endMin - startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return { id, start, end: start + lengthMin * MINUTE_MS };
  }
}

/** An edit can move an occurrence, so two are the same if their ids match and they overlap. */
export function isSameOccurrence(a: Occurrence | undefined, b: Occurrence | undefined): boolean {
  return a !== undefined && a.id === b?.id && a.start < b.end && b.start < a.end;
}
