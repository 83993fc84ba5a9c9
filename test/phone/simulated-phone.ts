import { createAppProcess, type AppProcess, type Host } from '../engine-bridge/engine';
import { AlarmManager } from './alarm-manager';
import { createHost } from './host';
import {
  newPhoneState,
  type PendingAlarm,
  type PhoneSetup,
  type PhoneState,
  type ShownNotification,
} from './phone-state';
import { PROFILES } from './profiles';
import { SoundSystem } from './sound-system';

const MOST_BROADCASTS_IN_A_ROW = 20;

/** Named as the engine's causes, which the silencing receiver maps Android's actions to. */
type Broadcast = 'SYSTEM' | 'CLOCK' | 'SOUND';

/** How the app's code came to run. */
export type Entry = Broadcast | 'alarm' | 'reminder' | 'app' | 'edit' | 'read';

export interface Instruments {
  /** Intercepts the engine's port calls, to observe them or inject faults. */
  wrapHost?(host: Host): Host;
  /** Whether the error that ended the process was injected. Any other error is rethrown. */
  isInjectedCrash?(): boolean;
  beforeEntry?(entry: Entry): void;
  afterEntry?(entry: Entry): void;
}

/** Android as Samt meets it: time, alarms, broadcasts and a process to run. It holds none of the app's rules. */
export class SimulatedPhone {
  readonly state: PhoneState;
  readonly sound: SoundSystem;
  readonly alarms: AlarmManager;
  readonly counts = { soundWrites: 0, wakeups: 0, commits: 0, notifications: 0 };
  readonly remindersShown: { zone: string; now: number }[] = [];
  /** Told when a receiver has run. */
  readonly receiverListeners = new Set<() => void>();

  private process: AppProcess | null = null;
  private readonly broadcasts: Broadcast[] = [];
  private lastWakeupAt: number | null = null;
  private misuse: string | null = null;

  constructor(
    setup: PhoneSetup,
    private readonly instruments: Instruments = {},
  ) {
    this.state = newPhoneState(setup);
    this.alarms = new AlarmManager(this.state);
    this.sound = new SoundSystem(this.state, () => {
      const { profile, granted } = this.state;
      if (PROFILES[profile].apiLevel >= 29 && granted.dnd) this.broadcast('SOUND');
    });
  }

  /** Lets time pass, delivering every alarm that is due up to and including `instant`. */
  advanceTo(instant: number): void {
    this.deliverBroadcasts();
    for (let next = this.alarms.next(); next && next.at <= instant; next = this.alarms.next()) {
      this.passTimeTo(next.at);
      this.alarms.cancel(next.alarm);
      this.deliver(next.alarm);
    }
    this.passTimeTo(instant);
  }

  /** Delivers the broadcasts and overdue alarms that the last change left waiting. */
  settle(): void {
    this.advanceTo(this.state.now);
  }

  broadcast(broadcast: Broadcast): void {
    if (this.state.poweredOn && !this.state.appStopped) this.broadcasts.push(broadcast);
  }

  deliver(alarm: PendingAlarm): void {
    const { zone, now } = this.state;
    if (this.lastWakeupAt !== now) this.counts.wakeups++;
    this.lastWakeupAt = now;
    if (alarm.whileIdle) this.state.lastWhileIdleAlarmAt = now;
    if (alarm.receiver === 'silencing') {
      this.receive('alarm', (app) => app.onAlarm(alarm.kind));
    } else {
      const shownBefore = this.counts.notifications;
      this.receive('reminder', (app) => app.onReminderAlarm());
      this.remindersShown.push(
        ...Array(this.counts.notifications - shownBefore).fill({ zone, now }),
      );
    }
    this.deliverBroadcasts();
  }

  /** Runs the app's native code, starting its process if need be. An error ends the process. */
  enter<T>(entry: Entry, call: (app: AppProcess) => T): T {
    try {
      const { wrapHost = (host: Host) => host } = this.instruments;
      this.process ??= createAppProcess(wrapHost(createHost(this)));
      this.instruments.beforeEntry?.(entry);
      const result = call(this.process);
      if (this.misuse) throw new Error(`The app misused Android: ${this.misuse}`);
      this.instruments.afterEntry?.(entry);
      return result;
    } catch (error) {
      this.endProcess();
      throw error;
    }
  }

  endProcess(): void {
    this.process = null;
  }

  /** For what would crash a phone with an error that the engine's `catch` does not cover. */
  reportMisuse(what: string): void {
    this.misuse = what;
  }

  notify(notification: ShownNotification): boolean {
    if (!this.state.granted.notifications) return false;
    this.dismissNotification(notification.id);
    this.state.notifications.unshift(notification);
    this.counts.notifications++;
    return true;
  }

  dismissNotification(id: number): void {
    this.state.notifications = this.state.notifications.filter((shown) => shown.id !== id);
  }

  private passTimeTo(instant: number): void {
    if (instant <= this.state.now) return;
    this.sound.wait(instant - this.state.now);
    this.state.now = instant;
  }

  private deliverBroadcasts(): void {
    let delivered = 0;
    for (let next = this.broadcasts.shift(); next; next = this.broadcasts.shift()) {
      if (++delivered > MOST_BROADCASTS_IN_A_ROW)
        throw new Error('Passes set each other off in a loop');
      const cause = next;
      this.receive(cause, (app) => app.reconcile(cause));
    }
  }

  private receive(entry: Entry, call: (app: AppProcess) => void): void {
    try {
      this.enter(entry, call);
    } catch (error) {
      if (!this.instruments.isInjectedCrash?.()) throw error;
    }
    this.receiverListeners.forEach((listener) => listener());
  }
}
