import type { PhoneState } from '../phone/phone-state';
import { SimulatedPhone, type Instruments } from '../phone/simulated-phone';
import { perform } from './actions';
import { waitUntil } from './play';

/** Creates a phone at the scenarios' default start: noon on Thursday, 7 January 2027, in Karachi. */
export function createPhone(
  overrides: Partial<PhoneState> = {},
  instruments?: Instruments,
): SimulatedPhone {
  const defaults = {
    profile: 'android13',
    zone: 'Asia/Karachi',
    now: Date.parse('2027-01-07T07:00Z'),
  } as const;
  return new SimulatedPhone({ ...defaults, ...structuredClone(overrides) }, instruments);
}

/** Runs each command: a scenario action, or `at TIME` to advance the clock. Throws on a refusal. */
export async function runScript(
  phone: SimulatedPhone,
  ...commands: string[]
): Promise<SimulatedPhone> {
  for (const command of commands) {
    if (command.startsWith('at ')) {
      waitUntil(phone, command.slice('at '.length));
    } else {
      const refusal = await perform(phone, command);
      if (refusal) throw new Error(`Command "${command}" was refused: ${refusal}`);
    }
  }
  return phone;
}
