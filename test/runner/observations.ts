import type { SimulatedPhone } from '../phone/simulated-phone';
import { storedLog, type StoredRow } from '../phone/stored-log';
import { localText } from '../phone/zones';
import type { Expectation } from './scenario';

type Observable = Required<Omit<Expectation, 'refused'>>;

/** How each kind of expectation is read off the phone. */
export const OBSERVERS: { [Key in keyof Observable]: (phone: SimulatedPhone) => Observable[Key] } =
  {
    sound: (phone) => phone.sound.heard,
    dnd: (phone) => phone.sound.isDndOn,
    log: (phone) =>
      rows(phone, 'silenced', 'restored', 'skippedUserChange').map(
        (row) => `${row.action} ${row.windowId}`,
      ),
    errors: (phone) => rows(phone, 'error').length,
    problems: (phone) => rows(phone, 'error').map((row) => row.detail),
    notifications: (phone) => phone.state.notifications.map(({ title }) => title),
    soundWrites: (phone) => phone.counts.soundWrites,
    alarms: (phone) => phone.state.alarms.length,
    wakeups: (phone) => phone.counts.wakeups,
    reminders: (phone) =>
      phone.remindersShown.map(({ zone, now }) => localText(zone, now).slice(11)),
    check(phone) {
      const verdict = rows(phone, 'test').at(-1);
      if (!verdict) return 'none';
      return verdict.detail === 'pass' ? 'pass' : 'fail';
    },
  };

function rows(phone: SimulatedPhone, ...actions: string[]): StoredRow[] {
  return storedLog(phone).filter((row) => actions.includes(row.action));
}
