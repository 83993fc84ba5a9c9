// Runs random histories until their simulated time reaches --years. Exits with 1 on a violation.
import { parseArgs } from 'node:util';

import { assert, asyncProperty } from 'fast-check';
import * as z from 'zod';

// Imported first, because the modules below load the engine's build output.
import './build-engine';
import { arbitraryHistory } from '../test/histories/arbitrary-history';
import { playHistory } from '../test/histories/play-history';
import { DAY_MS } from '../test/histories/schedule-model';

const HISTORIES_PER_SEED = 1000;
const YEAR_MS = 365 * DAY_MS;

const optionsSchema = z.object({
  years: z.coerce.number().positive().default(1000),
  seed: z.coerce.number().int().default(1),
});

async function runSoak(options: z.infer<typeof optionsSchema>): Promise<void> {
  let simulatedYears = 0;
  let historyCount = 0;
  const property = asyncProperty(arbitraryHistory, async (history) => {
    simulatedYears += (await playHistory(history)) / YEAR_MS;
    historyCount++;
  });
  for (let seed = options.seed; simulatedYears < options.years; seed++) {
    await assert(property, { seed, numRuns: HISTORIES_PER_SEED });
    console.log(
      `Seed ${seed}: ${historyCount} histories, ${Math.floor(simulatedYears)} simulated phone-years, 0 violations`,
    );
  }
}

const { values } = parseArgs({ options: { years: { type: 'string' }, seed: { type: 'string' } } });
void runSoak(optionsSchema.parse(values));
