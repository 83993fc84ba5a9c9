import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../expo';
import { assertNone, type Checks } from './checks';
import { readText } from './project';

const MOST_BYTECODE_BYTES = 3_600_000;
const UNSHIPPED_SOURCE = /^\/(dev|test|build\/engine)\//;

export interface Bundle {
  file: string;
  bytes: number;
  /** Paths from the project's root, each with a leading slash. */
  sources: string[];
}

/** Exports the checkout itself, where a stray import of a stand-in would resolve. */
export function exportBundle(folder: string): Bundle {
  expo(['export', '--platform', 'android', '--source-maps', '--output-dir', folder]);
  const file: string = JSON.parse(readText(folder, 'metadata.json')).fileMetadata.android.bundle;
  return {
    file,
    bytes: statSync(path.join(folder, file)).size,
    sources: JSON.parse(readText(folder, `${file}.map`)).sources,
  };
}

export function bundleChecks({ file, bytes, sources }: Bundle): Checks {
  return {
    'no code from dev/, test/ or build/engine is bundled'(): void {
      assert(sources.includes('/index.tsx'), 'the source map does not list the phone entry');
      assertNone(
        sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
        'found',
      );
    },

    [`the Hermes bytecode (${size(bytes)}) is at most ${size(MOST_BYTECODE_BYTES)}`](): void {
      assert(file.endsWith('.hbc'), `${file} is not bytecode`);
      assert(bytes <= MOST_BYTECODE_BYTES, `${size(bytes - MOST_BYTECODE_BYTES)} over`);
    },
  };
}

function size(bytes: number): string {
  return `${bytes.toLocaleString('en')} bytes`;
}
