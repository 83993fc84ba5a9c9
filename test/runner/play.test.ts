import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OBSERVERS } from './observations';
import { playScenario } from './play';
import { parseScenarios } from './scenario';

const buildScenarioJson = (step) =>
  JSON.stringify([{ name: 'Asr', windows: { asr: '15:30-16:00' }, steps: [step] }]);
const playStep = (step) => playScenario(parseScenarios(buildScenarioJson(step))[0], 'android13');

const FALSE_EXPECTATIONS = {
  sound: 'normal',
  dnd: true,
  log: [],
  errors: 1,
  problems: ['MISSED'],
  notifications: ['Asr'],
  soundWrites: 0,
  alarms: 0,
  wakeups: 0,
  reminders: ['15:20'],
  check: 'pass',
  refused: 'duration',
};

test.each([...Object.keys(OBSERVERS), 'refused'])('a false %s expectation fails', async (key) => {
  expect(await playStep({ at: '15:30', expect: { [key]: FALSE_EXPECTATIONS[key] } })).toEqual([
    expect.stringContaining(`Asr [android13] step 1: ${key} expected`),
  ]);
});

test.each([
  [{ do: 'set maghrib 15:45-16:15' }, 'refused expected false, seen "overlap asr"'],
  [{ do: 'no-such-action' }, 'Unknown action'],
  [{ do: 'ringer loud' }, 'not loud'],
  [{ do: 'set asr 25:00-26:00' }, 'HH:MM-HH:MM'],
  [{ at: '11:00' }, 'has passed'],
  [{ at: 'soon' }, 'No such time'],
])('the step %j fails with "%s"', async (step, expectedMessage) => {
  expect(await playStep(step)).toEqual([expect.stringContaining(expectedMessage)]);
});

test('an unknown key is an error', () => {
  expect(() => parseScenarios(buildScenarioJson({ expect: { volume: 3 } }))).toThrow('volume');
});

test('`npm run simulate` reports a mismatch in a file outside the project and exits with 1', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'samt-'));
  writeFileSync(
    path.join(directory, 'dnd.json'),
    buildScenarioJson({ at: '15:30', expect: { dnd: true } }),
  );
  const args = ['--prefix', process.cwd(), 'run', '-s', 'simulate', '--', 'dnd.json'];
  const { status, stdout } = spawnSync('npm', args, { cwd: directory, encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  expect({ status, stdout }).toEqual({
    status: 1,
    stdout: 'Asr [android13] step 1: dnd expected true, seen false\n3 passed, 1 failed\n',
  });
});
