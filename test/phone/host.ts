import type { RingerMode } from '@/modules/silencer/types';

import type { Host } from '../engine-bridge/engine';
import { PROFILES } from './profiles';
import type { SimulatedPhone } from './simulated-phone';
import { offsetAt } from './zones';

/** The phone as one app process sees it through the engine's ports. */
export function createHost(phone: SimulatedPhone): Host {
  const { state, sound, alarms, counts } = phone;
  // SharedPreferences answers from a copy in memory, which even a refused commit changes.
  const memory = new Map(Object.entries(state.disk));

  function requireApi(level: number): void {
    if (PROFILES[state.profile].apiLevel < level) phone.reportMisuse(`a call needs API ${level}`);
  }

  function requireDndAccess(): void {
    if (!state.granted.dnd) throw new Error('SecurityException: no Do Not Disturb access');
  }

  return {
    now: () => state.now,
    offsetAt: (instant) => offsetAt(state.zone, instant),
    bootCount: () => state.bootCount,
    // The clock stands still, so that a scenario's minutes stay whole.
    pause: (millis) => sound.wait(millis),
    apiLevel: () => PROFILES[state.profile].apiLevel,
    isBatteryExempt: () => state.granted.battery,
    newId: () => `00000000-0000-4000-8000-${String(++state.idsIssued).padStart(12, '0')}`,

    hasPolicyAccess: () => state.granted.dnd,
    getRingerMode: () => sound.readRinger(),
    getInterruptionFilter: () => sound.readFilter(),
    setRingerMode(mode) {
      requireDndAccess();
      counts.soundWrites++;
      sound.appSetsRinger(mode as RingerMode);
    },
    hasRule() {
      requireApi(29);
      requireDndAccess();
      return state.rule !== 'missing';
    },
    isRuleOn() {
      requireApi(35);
      requireDndAccess();
      return sound.readRuleOn();
    },
    setRule(on) {
      requireApi(29);
      requireDndAccess();
      if (on) counts.soundWrites++;
      sound.appSetsRule(on);
    },

    canScheduleExact: () => state.granted.exact,
    scheduleAlarm(requestCode, fireAt, kind, windowId = null, exact) {
      if (exact && !state.granted.exact) throw new Error('NO_EXACT_ALARM');
      alarms.set({
        receiver: 'silencing',
        requestCode,
        fireAt,
        kind,
        windowId,
        exact,
        whileIdle: true,
      });
    },
    cancelAlarm: (requestCode) => alarms.cancel({ receiver: 'silencing', requestCode }),

    scheduleReminder(requestCode, fireAt, whileIdle) {
      if (!state.granted.notifications || !state.granted.exact) return false;
      alarms.set({
        receiver: 'reminder',
        requestCode,
        fireAt,
        kind: 'reminder',
        windowId: null,
        exact: true,
        whileIdle,
      });
      return true;
    },
    cancelReminder: (requestCode) => alarms.cancel({ receiver: 'reminder', requestCode }),
    showNotification: (id, title, body) => phone.notify({ id, title, body }),
    dismissNotification: (id) => phone.dismissNotification(id),

    read: (key) => memory.get(key),
    commit(keys, texts) {
      counts.commits++;
      keys.forEach((key, index) => {
        const text = texts[index];
        if (typeof text === 'string') memory.set(key, text);
        else memory.delete(key);
      });
      if (state.faults['refuses-commits']) return false;
      state.disk = Object.fromEntries(memory);
      return true;
    },
  };
}
