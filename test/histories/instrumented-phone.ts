import type { RingerMode } from '@/modules/silencer/types';

import type { Host } from '../engine-bridge/engine';
import { addLogListener } from '../engine/log-listener';
import type { PhoneSetup } from '../phone/phone-state';
import { SimulatedPhone, type Entry } from '../phone/simulated-phone';
import type { StoredRow } from '../phone/stored-log';
import { perform } from '../runner/actions';
import { ScheduleModel } from './schedule-model';
import { SoundInvariants } from './sound-invariants';

/** After one of these actions, the app's state may be outdated until its next alarm or launch. */
const UNANNOUNCED_ACTION = /^(power-off|force-stop|revoke|grant|fault|hold-alarms)/;
const SOUND_RESET_ACTION = /^(reboot|power-on|revoke dnd)/;
const USER_SOUND_ACTION = /^(ringer|dnd) /;

/** A simulated phone that checks the invariants at every write, log row and pass. */
export class InstrumentedPhone {
  readonly phone: SimulatedPhone;
  readonly schedule: ScheduleModel;
  /** Collected rather than thrown, because the engine catches errors from port calls. */
  readonly violations: string[] = [];
  /** Whether a full pass has run since the last UNANNOUNCED_ACTION. */
  isReconciled = false;

  private readonly soundInvariants: SoundInvariants;
  private runCheckActions: string[] = [];
  private currentAction = '';
  private pendingUserChange: { action: string; previousSound: RingerMode } | null = null;

  constructor(setup: PhoneSetup) {
    this.phone = new SimulatedPhone(setup, {
      wrapHost: (host) => this.wrapHost(host),
      beforeEntry: (entry) => this.updateModels(entry),
      afterEntry: (entry) => this.checkAfterEntry(entry),
    });
    this.schedule = new ScheduleModel(setup.zone);
    this.soundInvariants = new SoundInvariants(this.phone, this.schedule, (message) =>
      this.violations.push(message),
    );
  }

  async performAction(action: string): Promise<void> {
    const { phone } = this;
    this.currentAction = action;
    if (UNANNOUNCED_ACTION.test(action)) this.isReconciled = false;
    if (SOUND_RESET_ACTION.test(action)) this.soundInvariants.recordSoundReset();
    if (action.startsWith('zone ')) this.schedule.applyAction(action, phone.state.now);
    if (USER_SOUND_ACTION.test(action)) {
      this.pendingUserChange = { action, previousSound: phone.sound.heard };
    }
    await perform(phone, action);
    this.flushUserChange();
  }

  advanceTo(instant: number): void {
    const { state, remindersShown } = this.phone;
    const from = state.now;
    const areAlarmsOnTime =
      this.isReconciled && state.granted.exact && !state.alarmsHeld && !state.faults.dozing;
    remindersShown.length = 0;
    this.phone.advanceTo(instant);
    if (!areAlarmsOnTime) return;
    this.soundInvariants.checkAgainstSchedule();
    this.checkRemindersSince(from);
  }

  private wrapHost(host: Host): Host {
    return {
      ...addLogListener(host, (row) => this.checkLogRow(row)),
      setRingerMode: (mode) => {
        this.soundInvariants.checkWrite(mode as RingerMode);
        host.setRingerMode(mode);
      },
      setRule: (enabled) => {
        if (enabled) this.soundInvariants.checkWrite('rule');
        host.setRule(enabled);
      },
    };
  }

  private checkRemindersSince(from: number): void {
    const { state, remindersShown } = this.phone;
    const leadMs = state.granted.notifications ? this.schedule.reminderLeadMs : null;
    const dueTimes = leadMs
      ? this.schedule.getPrayersAround(from, state.now).map(({ start }) => start - leadMs)
      : [];
    const expected = dueTimes.filter((time) => time > from && time <= state.now).join();
    const actual = remindersShown.map(({ now }) => now).join();
    if (actual !== expected)
      this.violations.push(`Reminders at [${actual}], expected [${expected}]`);
  }

  private checkLogRow({ action, windowId, detail }: StoredRow): void {
    if (action === 'silenced') this.soundInvariants.checkSilencedRow();
    if (action === 'reminder') this.checkReminderIsDue(windowId);
    if (action === 'test') this.checkVerdict(detail);
    else if (windowId === 'test') this.runCheckActions.push(action);
  }

  private checkReminderIsDue(windowId: string | null): void {
    const { now } = this.phone.state;
    const leadMs = this.schedule.reminderLeadMs ?? 0;
    const isDue = this.schedule
      .getPrayersAround(now, now)
      .some(({ id, start }) => id === windowId && start > now && start - leadMs <= now);
    if (!isDue) this.violations.push(`Showed a reminder for ${windowId} that was not due`);
  }

  private checkVerdict(verdict: string): void {
    const lastActions = this.runCheckActions.slice(-2).join();
    if (verdict === 'pass' && lastActions !== 'silenced,restored') {
      this.violations.push(`Run check passed after the log actions [${lastActions}]`);
    }
    this.schedule.pendingCheck = null;
    this.runCheckActions = [];
  }

  /** Deferred until the change is applied, but ahead of any pass that its broadcast starts. */
  private flushUserChange(): void {
    if (!this.pendingUserChange) return;
    const { action, previousSound } = this.pendingUserChange;
    this.soundInvariants.recordUserChange(action, previousSound);
    this.pendingUserChange = null;
  }

  private updateModels(entry: Entry): void {
    this.flushUserChange();
    // A refused edit never reaches the module.
    if (entry === 'edit') this.schedule.applyAction(this.currentAction, this.phone.state.now);
  }

  private checkAfterEntry(entry: Entry): void {
    if (entry === 'read' || entry === 'reminder') return;
    this.soundInvariants.checkAfterPass();
    // A pass for a sound broadcast retries nothing, so it need not match the schedule.
    if (entry !== 'SOUND') {
      this.isReconciled = true;
      this.soundInvariants.checkAgainstSchedule();
    }
    const { pendingCheck } = this.schedule;
    if (pendingCheck && this.phone.state.now >= pendingCheck.end) {
      this.violations.push('Run check ended without a verdict');
    }
  }
}
