import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { assertNone, type Checks } from './checks';
import { attribute, readManifest, select } from './manifest';
import { gradleValue, readText, SILENCER_FOLDER, type Project } from './project';

const APPLICATION_ID = 'app.samt.prayer';
const PACKAGES_USING_REFLECTION = ['net.time4j', 'com.henninghall.date_picker'];

export function releaseSettingChecks({ rootFolder, appFolder, libraryFolders }: Project): Checks {
  return {
    [`the app is ${APPLICATION_ID} ${version}`](): void {
      assert.equal(gradleValue(appFolder, 'applicationId'), APPLICATION_ID);
      assert.equal(gradleValue(appFolder, 'versionName'), version);
    },

    'backup is off'(): void {
      assert(applicationSetting(appFolder, 'allowBackup') === 'false', 'allowBackup is not false');
      const rules = applicationSetting(SILENCER_FOLDER, 'dataExtractionRules')?.replace('@', '');
      assert(
        rules && existsSync(path.join(SILENCER_FOLDER, `src/main/res/${rules}.xml`)),
        'no rules stop a transfer to a new phone',
      );
    },

    'R8 keeps what the time picker finds by reflection'(): void {
      const rules = readText(appFolder, 'proguard-rules.pro').split(/\r?\n/);
      assertNone(
        PACKAGES_USING_REFLECTION.filter(
          (name) => !rules.includes(`-keep class ${name}.** { *; }`),
        ),
        'no rule for',
      );
    },

    // Either would make Application.onCreate open storage that is still locked.
    'nothing known to crash before the first unlock is built in'(): void {
      assert(
        /^expo\.useLegacyPackaging=false/m.test(readText(rootFolder, 'gradle.properties')),
        'legacy packaging makes SoLoader unpack libraries',
      );
      assertNone(
        libraryFolders.filter((folder) => folder.includes('expo-dev-launcher')),
        'linked',
      );
    },
  };
}

function applicationSetting(folder: string, name: string): string | undefined {
  return attribute(select(readManifest(folder), 'application')[0], `android:${name}`);
}
