import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readText } from './project';

/** The qualified names of a Gradle project's public top-level classes. */
export function kotlinClasses(folder: string): string[] {
  const sources = path.join(folder, 'src/main/java');
  return readdirSync(sources, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.kt'))
    .flatMap((file) => {
      const source = readText(sources, file);
      const packageName = /^package (\S+)/m.exec(source)?.[1];
      return [...source.matchAll(/^class (\w+)/gm)].map(([, name]) => `${packageName}.${name}`);
    });
}
