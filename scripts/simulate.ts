// Plays scenario files against the real app actions and the real engine on a simulated phone.
import path from 'node:path';

// First, so that the engine exists by the time the runner loads it.
import './build-engine';
import { playScenario } from '../test/runner/play';
import { readScenarios } from '../test/runner/scenario';

async function simulate(files: string[]): Promise<boolean> {
  let passed = 0;
  let failed = 0;
  for (const file of files) {
    try {
      // npm runs scripts from the project's root, but the path was typed where npm was called.
      for (const scenario of readScenarios(path.resolve(process.env.INIT_CWD ?? '', file))) {
        for (const profile of scenario.profiles) {
          const mismatches = await playScenario(scenario, profile);
          mismatches.forEach((line) => console.log(line));
          if (mismatches.length > 0) failed++;
          else passed++;
        }
      }
    } catch (error) {
      console.log(`${file}: ${error instanceof Error ? error.message : error}`);
      failed++;
    }
  }
  console.log(`${passed} passed, ${failed} failed`);
  return failed === 0;
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s simulate -- FILE...');
  process.exit(2);
}
void simulate(files).then((allPassed) => (process.exitCode = allPassed ? 0 : 1));
