import type { RingerMode } from '@/modules/silencer/types';

import type { Fault } from '../phone/phone-state';
import { PROFILES } from '../phone/profiles';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { isSameOccurrence, type Occurrence, type ScheduleModel } from './schedule-model';

/** Under these faults a write has no effect, or none that can be read back in time. */
const BLOCKING_FAULTS: Fault[] = [
  'ignores-ringer',
  'ignores-rule',
  'ringer-lags-long',
  'filter-lags-long',
];

/**
 * Checks the sound invariants from the user's actions, the app's writes and the phone's state. It
 * never reads the engine's records. Each "Limit" comment is a known limit in docs/silencing.md.
 */
export class SoundInvariants {
  private userChangeOccurrence: Occurrence | undefined;
  private silencedOccurrence: Occurrence | undefined;
  /** Set when the user makes a silenced phone audible. The app must then not write the sound. */
  private override: { occurrence: Occurrence; observedByPass: boolean } | null = null;
  /** The mode to restore. Set from a write of silent until a pass has read the phone as audible. */
  private priorMode: RingerMode | null = null;
  private isUserDndExpected = false;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly schedule: ScheduleModel,
    private readonly reportViolation: (message: string) => void,
  ) {}

  recordUserChange(action: string, previousSound: RingerMode): void {
    const { state, sound } = this.phone;
    const occurrence = this.getCurrentOccurrence();
    const becameAudible = previousSound === 'silent' && sound.heard !== 'silent';
    this.isUserDndExpected = state.usersDnd;
    // Limit: if only the user's DND kept the phone quiet, its end counts as a user change.
    if (action === 'dnd on' || (action === 'dnd off' && !becameAudible)) {
      this.discardUnobservedOverride();
      return;
    }
    this.userChangeOccurrence = occurrence ?? this.silencedOccurrence;
    if (occurrence && becameAudible && isSameOccurrence(occurrence, this.silencedOccurrence)) {
      this.override ??= { occurrence, observedByPass: false };
    }
    if (sound.heard === 'silent') this.discardUnobservedOverride();
  }

  /** For a restart or revoked DND access, either of which can undo the app's writes. */
  recordSoundReset(): void {
    this.discardUnobservedOverride();
    this.silencedOccurrence = undefined;
  }

  checkSilencedRow(): void {
    const { heard } = this.phone.sound;
    if (heard !== 'silent') this.reportViolation(`Logged "silenced" while the sound was ${heard}`);
    this.silencedOccurrence = this.getCurrentOccurrence();
    if (!this.silencedOccurrence) this.reportViolation('Logged "silenced" outside every window');
  }

  checkWrite(value: RingerMode | 'rule'): void {
    const { state } = this.phone;
    if (isSameOccurrence(this.override?.occurrence, this.getCurrentOccurrence())) {
      this.reportViolation(`Overwrote the user's change with ${value}`);
    }
    if (value !== 'silent' || state.ringer === 'silent') return;
    // Limit: on a coupled phone, the user's DND masks a ringer change that no pass has read.
    const isRingerMasked = PROFILES[state.profile].coupled && state.usersDnd;
    if (!isRingerMasked || !this.priorMode) this.priorMode = state.usersRinger;
  }

  checkAfterPass(): void {
    const { state } = this.phone;
    this.expireEndedOccurrences();
    this.allowRingerRouteLimits();
    if (this.isUserDndExpected && !state.usersDnd) this.reportViolation("Ended the user's DND");
    if (state.ringer !== 'silent' && state.ringer !== state.usersRinger) {
      this.reportViolation(`Ringer is ${state.ringer}, expected ${state.usersRinger}`);
    }
  }

  checkAgainstSchedule(): void {
    const { state, sound } = this.phone;
    if (!state.granted.dnd || BLOCKING_FAULTS.some((fault) => state.faults[fault])) return;
    const occurrence = this.getCurrentOccurrence();
    if (!occurrence) {
      const isRestored =
        state.ringer === state.usersRinger && state.rule !== 'on' && !state.dndFromSilent;
      if (!isRestored) this.reportViolation('Sound is not restored outside every window');
      return;
    }
    const isSilenceExpected =
      state.granted.exact && !isSameOccurrence(this.userChangeOccurrence, occurrence);
    if (isSilenceExpected && sound.heard !== 'silent') {
      this.reportViolation(`Sound is ${sound.heard} during ${occurrence.id}, expected silent`);
    }
  }

  private getCurrentOccurrence(): Occurrence | undefined {
    return this.schedule.getOccurrenceAt(this.phone.state.now);
  }

  /** Limit: a change is undetectable if it is undone or masked before any pass has read it. */
  private discardUnobservedOverride(): void {
    if (!this.override?.observedByPass) this.override = null;
  }

  private expireEndedOccurrences(): void {
    const current = this.getCurrentOccurrence();
    const keepIfCurrent = (occurrence?: Occurrence): Occurrence | undefined =>
      isSameOccurrence(occurrence, current) ? current : undefined;
    this.userChangeOccurrence = keepIfCurrent(this.userChangeOccurrence);
    this.silencedOccurrence = keepIfCurrent(this.silencedOccurrence);
    const overridden = keepIfCurrent(this.override?.occurrence);
    this.override = overridden ? { occurrence: overridden, observedByPass: true } : null;
  }

  /** Limit: a ringer restore also ends the user's own silent mode and, if coupled, their DND. */
  private allowRingerRouteLimits(): void {
    if (!this.priorMode) return;
    const { state, sound } = this.phone;
    const endedUserDnd =
      PROFILES[state.profile].coupled && this.isUserDndExpected && !state.usersDnd;
    if (endedUserDnd) this.isUserDndExpected = false;
    if (state.ringer === this.priorMode && (endedUserDnd || state.usersRinger === 'silent')) {
      state.usersRinger = state.ringer;
    }
    if (sound.heard !== 'silent' && !state.staleRinger && !state.staleDnd) this.priorMode = null;
  }
}
