import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { assertNone, without, type Checks } from './checks';
import { attribute, nameOf, readManifest, select } from './manifest';
// What Maven dependencies, and theirs, merge in. Only Gradle fetches their manifests.
import mavenPermissions from './maven-permissions.json';
import { readText, type Project } from './project';

type BuildType = 'debug' | 'release';

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
];

export function permissionChecks(project: Project): Checks {
  return {
    'a release asks for the five permissions and no other'(): void {
      const merged = mergedPermissions(project, 'release');
      assertNone(without(merged, RELEASE_PERMISSIONS), 'also');
      assertNone(without(RELEASE_PERMISSIONS, merged), 'missing');
    },

    'a debug build keeps INTERNET'(): void {
      const merged = mergedPermissions(project, 'debug');
      assert(merged.includes('android.permission.INTERNET'), 'it could not reach Metro');
    },

    'maven-permissions.json lists the versions in use'(): void {
      const coordinates = project.libraryFolders.flatMap(mavenCoordinates);
      assertNone(without(Object.keys(mavenPermissions), coordinates), 'no library depends on');
    },
  };
}

/** As the manifest merger does it: a removal acts on every manifest of lower priority. */
function mergedPermissions({ appFolder, libraryFolders }: Project, buildType: BuildType): string[] {
  const lowestPriorityFirst = [...libraryFolders, appFolder].flatMap((folder) => [
    readManifest(folder),
    readManifest(folder, buildType),
  ]);
  const merged = new Set(Object.values(mavenPermissions).flat());
  for (const request of lowestPriorityFirst.flatMap((from) => select(from, 'uses-permission'))) {
    if (attribute(request, 'tools:node') === 'remove') merged.delete(nameOf(request));
    else merged.add(nameOf(request));
  }
  // Blocking a permission does not reach this other way of asking for it.
  const fromApi23 = lowestPriorityFirst.flatMap((from) => select(from, 'uses-permission-sdk-23'));
  return [...merged, ...fromApi23.map(nameOf)];
}

function mavenCoordinates(folder: string): string[] {
  return readdirSync(folder)
    .filter((file) => file.startsWith('build.gradle'))
    .flatMap((file) => readText(folder, file).match(/[\w.-]+:[\w.-]+:[\w.-]+/g) ?? []);
}
