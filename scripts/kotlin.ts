import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ENGINE_SOURCES = 'modules/silencer/engine';
export const KOTLIN_LIBRARIES = 'node_modules/kotlin-compiler/lib';

/** Runs a compiler of the `kotlin-compiler` package, and ends the process if it fails. */
export function compileKotlin(compiler: 'kotlinc' | 'kotlinc-js', args: string[]): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    console.error(
      'Samt needs a JDK 17 or later to build its engine, and `java` is not on the PATH.',
    );
    process.exit(1);
  }
  // On Windows the compiler is a batch file, which only a shell can start.
  const result = spawnSync(path.join('node_modules/kotlin-compiler/bin', compiler), args, {
    encoding: 'utf8',
    shell: process.platform === 'win32',
  });
  if (result.status !== 0) {
    console.error(result.error?.message ?? result.stdout + result.stderr);
    process.exit(1);
  }
}
