import type { PhoneState } from '../phone/phone-state';
import { SimulatedPhone, type Instruments } from '../phone/simulated-phone';
import { perform } from './actions';
import { waitUntil } from './play';

/** A phone at the scenarios' default start: noon on Thursday, 7 January 2027, in Karachi. */
export function newPhone(
  setup: Partial<PhoneState> = {},
  instruments?: Instruments,
): SimulatedPhone {
  const start = {
    profile: 'android13',
    zone: 'Asia/Karachi',
    now: Date.parse('2027-01-07T07:00Z'),
  } as const;
  return new SimulatedPhone({ ...start, ...setup }, instruments);
}

/** Plays scenario actions, and `at TIME` to let time pass, for tests that are written in code. */
export async function run(phone: SimulatedPhone, ...lines: string[]): Promise<SimulatedPhone> {
  for (const line of lines) {
    if (line.startsWith('at ')) waitUntil(phone, line.slice('at '.length));
    else if (await perform(phone, line)) throw new Error(`Refused: ${line}`);
  }
  return phone;
}
