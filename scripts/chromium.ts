import type { LaunchOptions } from '@playwright/test';
import { sync as which } from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.');
    process.exit(1);
  }
  return { executablePath };
}
