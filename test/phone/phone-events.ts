// What the user or the system does to the phone. Each leaves its broadcasts for `settle` to deliver.
import type { Fault, Permission } from './phone-state';
import type { SimulatedPhone } from './simulated-phone';
import { offsetAt } from './zones';

export function powerOff(phone: SimulatedPhone): void {
  dropAlarmsAndProcess(phone);
  phone.state.poweredOn = false;
}

export function powerOn(phone: SimulatedPhone): void {
  if (phone.state.poweredOn) throw new Error('The phone is on already');
  phone.state.poweredOn = true;
  phone.state.bootCount++;
  phone.state.lastWhileIdleAlarmAt = 0;
  phone.sound.restart();
  phone.broadcast('SYSTEM');
}

export function unlock(phone: SimulatedPhone): void {
  phone.broadcast('SYSTEM');
}

export function reboot(phone: SimulatedPhone): void {
  powerOff(phone);
  powerOn(phone);
  phone.settle();
  unlock(phone);
}

export function updateApp(phone: SimulatedPhone): void {
  dropAlarmsAndProcess(phone);
  phone.broadcast('SYSTEM');
}

export function forceStop(phone: SimulatedPhone): void {
  dropAlarmsAndProcess(phone);
  phone.state.appStopped = true;
}

export function setClock(phone: SimulatedPhone, instant: number): void {
  // Doze measures elapsed time, which setting the clock does not change.
  phone.state.lastWhileIdleAlarmAt += instant - phone.state.now;
  phone.state.now = instant;
  phone.broadcast('CLOCK');
}

export function setZone(phone: SimulatedPhone, zone: string): void {
  offsetAt(zone, phone.state.now); // Throws on an unknown name.
  phone.state.zone = zone;
  phone.broadcast('SYSTEM');
}

export function setPermission(
  phone: SimulatedPhone,
  permission: Permission,
  granted: boolean,
): void {
  const { state } = phone;
  state.granted[permission] = granted;
  if (permission === 'dnd' && !granted) phone.sound.deleteRule();
  if (permission === 'exact' && granted) phone.broadcast('SYSTEM');
  if (permission === 'exact' && !granted) {
    state.alarms = state.alarms.filter((alarm) => !alarm.exact);
    phone.endProcess();
  }
}

export function setFault(phone: SimulatedPhone, fault: Fault, enabled: boolean): void {
  // Expires stale readings, so that none outlasts the fault that caused it.
  phone.sound.wait(Infinity);
  phone.state.faults[fault] = enabled;
}

export function holdAlarms(phone: SimulatedPhone): void {
  phone.state.alarmsHeld = true;
}

export function releaseAlarms(phone: SimulatedPhone): void {
  phone.state.alarmsHeld = false;
  const overdue = phone.alarms.overdueNewestFirst();
  overdue.forEach((alarm) => phone.alarms.cancel(alarm));
  overdue.forEach((alarm) => phone.deliver(alarm));
}

function dropAlarmsAndProcess(phone: SimulatedPhone): void {
  phone.state.alarms = [];
  phone.endProcess();
}
