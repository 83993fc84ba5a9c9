import type { PendingAlarm, PhoneState } from './phone-state';
import { PROFILES } from './profiles';

const INEXACT_DELAY_MS = 10 * 60_000;
const DOZE_SPACING_MS = 9 * 60_000;

type AlarmKey = Pick<PendingAlarm, 'receiver' | 'requestCode'>;

/** The app's pending alarms, and when Android would deliver each. */
export class AlarmManager {
  constructor(private readonly state: PhoneState) {}

  set(alarm: PendingAlarm): void {
    const index = this.indexOf(alarm);
    this.state.alarms[index < 0 ? this.state.alarms.length : index] = alarm;
  }

  cancel(key: AlarmKey): void {
    const index = this.indexOf(key);
    if (index >= 0) this.state.alarms.splice(index, 1);
  }

  /** The alarm that comes first, if any can come at all. */
  next(): { alarm: PendingAlarm; at: number } | null {
    let next = null;
    for (const alarm of this.state.alarms) {
      const at = this.deliveryTime(alarm);
      if (at < (next?.at ?? Infinity)) next = { alarm, at };
    }
    return next;
  }

  overdueNewestFirst(): PendingAlarm[] {
    return this.state.alarms
      .filter((alarm) => this.deliveryTime(alarm) <= this.state.now)
      .sort((a, b) => b.fireAt - a.fireAt);
  }

  private deliveryTime(alarm: PendingAlarm): number {
    const { state } = this;
    if (state.alarmsHeld) return Infinity;
    const due = alarm.exact ? alarm.fireAt : alarm.fireAt + INEXACT_DELAY_MS;
    if (!state.faults.dozing) return due;
    if (!alarm.whileIdle) return Infinity;
    const isSpaced = PROFILES[state.profile].apiLevel <= 30 && !state.granted.battery;
    return isSpaced ? Math.max(due, state.lastWhileIdleAlarmAt + DOZE_SPACING_MS) : due;
  }

  private indexOf({ receiver, requestCode }: AlarmKey): number {
    return this.state.alarms.findIndex(
      (alarm) => alarm.requestCode === requestCode && alarm.receiver === receiver,
    );
  }
}
