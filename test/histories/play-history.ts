import { stringify } from 'yaml';

import { MINUTE_MS } from '@/lib/wall-clock';

import type { Fault, PhoneState } from '../phone/phone-state';
import { SimulatedPhone } from '../phone/simulated-phone';
import { offsetAt } from '../phone/zones';
import type { Step } from '../runner/scenario';
import { formatRange, type Command, type History } from './arbitrary-history';
import { InstrumentedPhone } from './instrumented-phone';
import { DAY_MS } from './schedule-model';

const MAX_LOG_ROWS = 200;

/**
 * Runs the commands, disables all faults and advances one more day. Returns the simulated time in
 * milliseconds. On a violated invariant, throws an error whose message is a scenario file.
 */
export async function playHistory({ commands, ...setup }: History): Promise<number> {
  const instrumented = new InstrumentedPhone(setup);
  const { violations } = instrumented;
  const { state } = instrumented.phone;
  const steps: Step[] = [];
  let elapsedMs = 0;

  async function playStep(step: Step): Promise<void> {
    steps.push(step);
    if (step.do) await instrumented.performAction(step.do);
    if (step.at) {
      elapsedMs += Date.parse(step.at) - state.now;
      instrumented.advanceTo(Date.parse(step.at));
    }
    if (step.do === 'open' && !isPassIdempotent(state)) violations.push('Pass is not idempotent');
    const rowCount = state.disk.log?.split('\n').length ?? 0;
    if (rowCount > MAX_LOG_ROWS) violations.push(`Log has ${rowCount} rows`);
    if (violations.length === 0) return;
    const { profile, zone, ringer, now } = setup;
    throw new Error(
      stringify([
        {
          name: violations[0],
          profiles: [profile],
          zone,
          ringer,
          start: formatInstant(now),
          steps,
        },
      ]),
    );
  }

  await playStep({ do: 'open' });
  for (const command of commands) {
    for (const step of resolveCommand(command, instrumented)) await playStep(step);
  }
  for (const action of getRecoveryActions(state, steps)) await playStep({ do: action });
  await playStep({ at: formatInstant(state.now + DAY_MS) });
  // After a day the state must match the schedule, even if no pass has run.
  instrumented.isReconciled = true;
  await playStep({ at: formatInstant(state.now + MINUTE_MS) });
  return elapsedMs;
}

function resolveCommand(command: Command, { phone, schedule }: InstrumentedPhone): Step[] {
  if (command.kind === 'action') return [{ do: command.action }];
  const { now, zone } = phone.state;
  const offsetMs = command.minutes * MINUTE_MS;
  switch (command.kind) {
    case 'wait':
      return [{ at: formatInstant(now + offsetMs) }];
    case 'shiftClock':
      return [{ do: `clock ${formatInstant(now + offsetMs)}` }];
    case 'powerCycle':
      return [{ do: 'power-off' }, { at: formatInstant(now + offsetMs) }, { do: 'power-on' }];
    case 'waitForBoundary': {
      const targets = schedule
        .getPrayersAround(now, now)
        .flatMap(({ start, end }) => [start + offsetMs, end + offsetMs]);
      return [{ at: formatInstant(targets.find((target) => target > now) ?? now + MINUTE_MS) }];
    }
    case 'setWindowNearNow': {
      const startMin = ((now + offsetMs + offsetAt(zone, now)) % DAY_MS) / MINUTE_MS;
      return [{ do: `set ${command.id} ${formatRange(startMin, command.lengthMin)}` }];
    }
  }
}

function getRecoveryActions({ faults, profile, appStopped }: PhoneState, steps: Step[]): string[] {
  const enabledFaults = Object.entries(faults).filter(([, enabled]) => enabled);
  const actions = [
    ...enabledFaults.map(([name]) => `fault ${name} off`),
    'grant dnd',
    'release-alarms',
  ];
  // Limit: below API 35, a hidden rule that ignored "off" stays on until the next pass.
  const wasEnabled = (fault: Fault): boolean =>
    steps.some((step) => step.do === `fault ${fault} on`);
  const mayHaveHiddenRule =
    profile === 'android13' && wasEnabled('hides-rule') && wasEnabled('ignores-rule');
  return appStopped || mayHaveHiddenRule ? [...actions, 'open'] : actions;
}

function isPassIdempotent(state: PhoneState): boolean {
  const phoneCopy = new SimulatedPhone(structuredClone(state));
  // If reads lag past the timeout, a pass cannot observe its own writes, so one more is allowed.
  if (state.faults['ringer-lags-long'] || state.faults['filter-lags-long']) runPass(phoneCopy);
  const firstSnapshot = runPass(phoneCopy);
  return runPass(phoneCopy) === firstSnapshot;
}

/** Runs a pass in a new process, so that records are parsed again. Returns a state snapshot. */
function runPass(phone: SimulatedPhone): string {
  phone.sound.wait(Infinity);
  phone.endProcess();
  phone.broadcast('SYSTEM');
  phone.settle();
  const { disk, ringer, usersDnd, alarms } = phone.state;
  return JSON.stringify([disk, ringer, usersDnd, phone.sound.heard, alarms]);
}

function formatInstant(instant: number): string {
  return new Date(instant).toISOString().replace(':00.000', '');
}
