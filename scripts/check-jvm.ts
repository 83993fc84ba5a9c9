// Compiles the engine for the JVM with warnings as errors, and runs modules/silencer/jvm-test on it.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { compileKotlin, ENGINE_SOURCES, KOTLIN_LIBRARIES } from './kotlin';

const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';
const OUTPUT_JAR = 'build/jvm-test.jar';
const MAIN_CLASS = 'app.samt.silencer.jvmtest.StoreFixtureTestKt';

if (!existsSync(GSON_JAR)) {
  console.error(`${GSON_JAR} not found. Install libgoogle-gson-java, or set GSON_JAR.`);
  process.exit(1);
}

const classpath = [
  GSON_JAR,
  `${KOTLIN_LIBRARIES}/kotlin-stdlib.jar`,
  `${KOTLIN_LIBRARIES}/kotlin-test.jar`,
].join(path.delimiter);
const sources = [ENGINE_SOURCES, 'modules/silencer/jvm-test'];
compileKotlin('kotlinc', [...sources, '-Werror', '-classpath', classpath, '-d', OUTPUT_JAR]);

const runtimeClasspath = OUTPUT_JAR + path.delimiter + classpath;
const { status } = spawnSync('java', ['-classpath', runtimeClasspath, MAIN_CLASS], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
