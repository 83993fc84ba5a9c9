import assert from 'node:assert/strict';
import path from 'node:path';

import { ENGINE_SOURCES } from '../kotlin';
import type { Checks } from './checks';
import { kotlinClasses } from './kotlin-classes';
import { gradleValue, SILENCER_FOLDER, type Project } from './project';

const MODULE_CLASS = 'app.samt.silencer.SilencerModule';

export function nativeModuleChecks({ expoModuleClasses }: Project): Checks {
  return {
    'the silencer module is autolinked'(): void {
      assert(expoModuleClasses.includes(MODULE_CLASS), `${MODULE_CLASS} is not linked`);
      assert(kotlinClasses(SILENCER_FOLDER).includes(MODULE_CLASS), `no class ${MODULE_CLASS}`);
    },

    "the engine is one of the module's source folders"(): void {
      const added = gradleValue(SILENCER_FOLDER, 'main.java.srcDirs');
      assert(added, 'build.gradle adds no folder');
      assert(
        path.resolve(SILENCER_FOLDER, added) === path.resolve(ENGINE_SOURCES),
        `build.gradle adds ${added}`,
      );
    },
  };
}
