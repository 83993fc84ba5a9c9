import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import * as z from 'zod';

import { WINDOW_IDS } from '@/features/windows/prayer-window';

import { RINGER_MODES } from '../phone/phone-state';
import { PROFILE_NAMES } from '../phone/profiles';

const expectationSchema = z
  .strictObject({
    sound: z.enum(RINGER_MODES),
    dnd: z.boolean(),
    log: z.array(z.string()),
    errors: z.int(),
    problems: z.array(z.string()),
    notifications: z.array(z.string()),
    soundWrites: z.int(),
    alarms: z.int(),
    wakeups: z.int(),
    reminders: z.array(z.string()),
    check: z.enum(['pass', 'fail', 'none']),
    refused: z.union([z.string(), z.literal(false)]),
  })
  .partial();

const stepSchema = z
  .strictObject({ at: z.string(), do: z.string(), expect: expectationSchema })
  .partial();

const scenarioSchema = z.strictObject({
  name: z.string(),
  profiles: z.array(z.enum(PROFILE_NAMES)).min(1).default(PROFILE_NAMES),
  zone: z.string().default('Asia/Karachi'),
  start: z.string().default('2027-01-07 12:00'),
  ringer: z.enum(RINGER_MODES).default('normal'),
  windows: z.partialRecord(z.enum(WINDOW_IDS), z.string()).default({}),
  steps: z.array(stepSchema).min(1),
});

export type Expectation = z.infer<typeof expectationSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenarios(yamlOrJson: string): Scenario[] {
  const result = z.array(scenarioSchema).min(1).safeParse(parse(yamlOrJson));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function readScenarios(file: string): Scenario[] {
  return parseScenarios(readFileSync(file, 'utf8'));
}
