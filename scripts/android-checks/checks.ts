import assert from 'node:assert/strict';

/** Each claim, with a function that throws if it is false. */
export type Checks = Record<string, () => void>;

/** Prints a line for each check, and returns whether all passed. */
export function runChecks(checks: Checks): boolean {
  let allPassed = true;
  for (const [claim, verify] of Object.entries(checks)) {
    try {
      verify();
      console.log(`ok    ${claim}`);
    } catch (error) {
      allPassed = false;
      console.log(`FAIL  ${claim}: ${(error as Error).message.replace(/\s+/g, ' ')}`);
    }
  }
  return allPassed;
}

export function assertNone(offenders: string[], fault: string): void {
  assert(offenders.length === 0, `${fault} ${offenders.join(', ')}`);
}

export function without(names: string[], others: string[]): string[] {
  return [...new Set(names)].filter((name) => !others.includes(name));
}
