import type { RingerMode } from '@/modules/silencer/types';

import type { PhoneState } from './phone-state';
import { PROFILES } from './profiles';

const SHORT_LAG_MS = 200;
const LONG_LAG_MS = 4000;

/** Android's ringer and Do Not Disturb, as the user and the app can each change and see them. */
export class SoundSystem {
  constructor(
    private readonly state: PhoneState,
    private readonly onFilterChange: () => void,
  ) {}

  get isDndOn(): boolean {
    return this.state.usersDnd || this.state.dndFromSilent || this.state.rule === 'on';
  }

  /** What an incoming call would do. */
  get heard(): RingerMode {
    return this.isDndOn ? 'silent' : this.state.ringer;
  }

  readRinger(): RingerMode {
    return this.state.staleRinger?.value ?? (this.isCoupled ? this.heard : this.state.ringer);
  }

  readFilter(): number {
    return this.state.staleDnd?.value.filter ?? this.filter;
  }

  readRuleOn(): boolean {
    return this.state.staleDnd?.value.ruleOn ?? this.state.rule === 'on';
  }

  appSetsRinger(mode: RingerMode): void {
    const { state } = this;
    const isRestricted = PROFILES[state.profile].apiLevel >= 37 && !state.appOnScreen;
    const sticks =
      state.faults['vibrate-sticks'] && state.ringer === 'vibrate' && mode === 'silent';
    if (isRestricted || sticks || state.faults['ignores-ringer']) return;
    this.changeByApp(() => {
      this.setRinger(mode);
      if (mode === 'silent' && this.isCoupled) state.dndFromSilent = true;
    });
  }

  appSetsRule(on: boolean): void {
    const { state } = this;
    if (on && state.rule === 'missing') state.rule = 'off';
    const changes = on ? state.rule === 'off' : state.rule === 'on' || state.rule === 'ended';
    if (changes && !state.faults['ignores-rule']) {
      this.changeByApp(() => (state.rule = on ? 'on' : 'off'));
    }
  }

  userSetsRinger(mode: RingerMode): void {
    this.state.usersRinger = mode;
    this.changeFromOutside(() => this.setRinger(mode));
  }

  userSetsDnd(on: boolean): void {
    this.changeFromOutside(() => (this.state.usersDnd = on));
  }

  userCancelsDnd(): void {
    this.changeFromOutside(() => {
      if (this.state.dndFromSilent) this.state.ringer = this.state.usersRinger;
      this.endAllDnd();
    });
  }

  deleteRule(): void {
    this.changeFromOutside(() => (this.state.rule = 'missing'));
  }

  /** Happens while the phone is off, so nothing is broadcast. */
  restart(): void {
    const { state } = this;
    this.wait(Infinity);
    if (!state.faults['forgets-sound']) return;
    state.ringer = state.usersRinger;
    state.dndFromSilent = false;
    if (state.rule !== 'missing') state.rule = 'off';
  }

  /** Lets stale readings catch up. */
  wait(millis: number): void {
    for (const key of ['staleRinger', 'staleDnd'] as const) {
      const stale = this.state[key];
      if (stale && (stale.millisLeft -= millis) <= 0) this.state[key] = null;
    }
  }

  private get isCoupled(): boolean {
    return PROFILES[this.state.profile].coupled;
  }

  private get filter(): number {
    const isHidden = this.state.usersDnd && this.state.faults['hides-rule'];
    if (this.state.rule === 'on' && !isHidden) return 4;
    return this.isDndOn ? 2 : 1;
  }

  private setRinger(mode: RingerMode): void {
    this.state.ringer = mode;
    if (mode !== 'silent' && this.isCoupled) this.endAllDnd();
  }

  private endAllDnd(): void {
    this.state.usersDnd = this.state.dndFromSilent = false;
    if (this.state.rule === 'on') this.state.rule = 'ended';
  }

  private changeByApp(apply: () => void): void {
    const { state } = this;
    const shortLag = state.faults.lagging ? SHORT_LAG_MS : 0;
    const ringerLag = state.faults['ringer-lags-long'] ? LONG_LAG_MS : shortLag;
    const dndLag = state.faults['filter-lags-long'] ? LONG_LAG_MS : shortLag / 2;
    if (ringerLag) state.staleRinger = { value: this.readRinger(), millisLeft: ringerLag };
    if (dndLag) {
      const value = { filter: this.readFilter(), ruleOn: this.readRuleOn() };
      state.staleDnd = { value, millisLeft: dndLag };
    }
    this.change(apply);
  }

  private changeFromOutside(apply: () => void): void {
    this.wait(Infinity);
    this.change(apply);
  }

  private change(apply: () => void): void {
    const before = this.filter;
    apply();
    if (this.filter !== before) this.onFilterChange();
  }
}
