// Compiles the Kotlin engine to JavaScript for the tests and the preview, if it is missing or stale.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileKotlin, ENGINE_SOURCES, KOTLIN_LIBRARIES } from './kotlin';

const SOURCES = [ENGINE_SOURCES, 'test/engine-bridge'];
const OUTPUT = 'build/engine';
const STAMP = `${OUTPUT}/js/sources.sha256`;

function sourcesHash(): string {
  const kotlinFiles = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.kt'))
      .map((name) => path.join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const file of [...kotlinFiles.sort(), __filename, `${KOTLIN_LIBRARIES}/../package.json`]) {
    hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

const hash = sourcesHash();
const isBuilt = existsSync(`${OUTPUT}/js/engine.js`) && existsSync(STAMP);
if (!isBuilt || readFileSync(STAMP, 'utf8') !== hash) {
  console.error('Compiling the engine…');
  rmSync(OUTPUT, { recursive: true, force: true });
  const shared = [
    '-libraries',
    `${KOTLIN_LIBRARIES}/kotlin-stdlib-js.klib`,
    '-ir-output-name',
    'engine',
  ];
  compileKotlin('kotlinc-js', [
    ...SOURCES,
    ...shared,
    ...['-Werror', '-Xir-produce-klib-file', '-ir-output-dir', OUTPUT],
  ]);
  compileKotlin('kotlinc-js', [
    ...shared,
    ...['-Xir-produce-js', `-Xinclude=${path.resolve(OUTPUT, 'engine.klib')}`, '-Xir-dce'],
    ...['-ir-output-dir', `${OUTPUT}/js`, '-module-kind', 'commonjs', '-Xgenerate-dts'],
  ]);
  writeFileSync(STAMP, hash);
}
