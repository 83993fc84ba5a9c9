import type { ProfileName } from '../phone/profiles';
import { SimulatedPhone } from '../phone/simulated-phone';
import { perform } from './actions';
import { parseMoment } from './moments';
import { OBSERVERS } from './observations';
import type { Scenario, Step } from './scenario';

/** Plays a scenario on one profile, and resolves to a line for each mismatch. */
export async function playScenario(scenario: Scenario, profile: ProfileName): Promise<string[]> {
  const { zone, ringer } = scenario;
  const mismatches: string[] = [];
  let place = 'start';
  const report = (line: string): number =>
    mismatches.push(`${scenario.name} [${profile}] ${place}: ${line}`);
  try {
    const now = parseMoment(scenario.start, { zone, now: 0 });
    const phone = new SimulatedPhone({ profile, zone, ringer, now });
    for (const [id, range] of Object.entries(scenario.windows)) {
      (await playStep(phone, { do: `set ${id} ${range}` })).forEach(report);
    }
    for (const [index, step] of scenario.steps.entries()) {
      place = `step ${index + 1}`;
      (await playStep(phone, step)).forEach(report);
    }
  } catch (error) {
    report(String(error));
  }
  return mismatches;
}

export function waitUntil(phone: SimulatedPhone, moment: string): void {
  const instant = parseMoment(moment, phone.state);
  if (instant < phone.state.now) throw new Error(`${moment} has passed already`);
  phone.advanceTo(instant);
}

async function playStep(phone: SimulatedPhone, step: Step): Promise<string[]> {
  if (step.at !== undefined) waitUntil(phone, step.at);
  const refusal = step.do === undefined ? false : await perform(phone, step.do);
  const { refused = false, ...observable } = step.expect ?? {};
  return [
    ...compare('refused', refused, refusal),
    ...Object.entries(observable).flatMap(([key, expected]) =>
      compare(key, expected, OBSERVERS[key as keyof typeof OBSERVERS](phone)),
    ),
  ];
}

function compare(key: string, expected: unknown, seen: unknown): string[] {
  const [expectedText, seenText] = [JSON.stringify(expected), JSON.stringify(seen)];
  return expectedText === seenText ? [] : [`${key} expected ${expectedText}, seen ${seenText}`];
}
