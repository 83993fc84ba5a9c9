import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

export interface Element {
  attributes?: Record<string, string>;
  [tag: string]: unknown;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** A source set that has no manifest reads as an empty one, as it does to Gradle. */
export function readManifest(folder: string, sourceSet: string = 'main'): Element {
  const file = path.join(folder, 'src', sourceSet, 'AndroidManifest.xml');
  return existsSync(file) ? parser.parse(readFileSync(file, 'utf8')).manifest[0] : {};
}

/** The elements at the end of a path of tags. */
export function select(from: Element, ...tags: string[]): Element[] {
  return tags.reduce(
    (parents, tag) => parents.flatMap((parent) => (parent[tag] ?? []) as Element[]),
    [from],
  );
}

export function attribute(element: Element | undefined, name: string): string | undefined {
  return element?.attributes?.[name];
}

export function nameOf(element: Element): string {
  return attribute(element, 'android:name') ?? '';
}

export function actionsOf(component: Element): string[] {
  return select(component, 'intent-filter', 'action').map(nameOf);
}
