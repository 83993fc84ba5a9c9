// Expo's command line, kept off the network and away from the terminal's input.
import { spawnSync } from 'node:child_process';

const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function expo(args: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (require.main === module) expo(process.argv.slice(2));
