import { readdirSync } from 'node:fs';

import { playScenario } from '../runner/play';
import { readScenarios } from '../runner/scenario';

describe.each(readdirSync('test/scenarios'))('%s', (file) => {
  describe.each(readScenarios(`test/scenarios/${file}`))('$name', (scenario) => {
    test.each(scenario.profiles)('on %s', async (profile) => {
      expect(await playScenario(scenario, profile)).toEqual([]);
    });
  });
});
