// Checks what can be known of an Android release without the SDK: the generated project and the bundle.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleChecks, exportBundle } from './android-checks/bundle';
import { runChecks } from './android-checks/checks';
import { componentChecks } from './android-checks/components';
import { nativeModuleChecks } from './android-checks/native-module';
import { permissionChecks } from './android-checks/permissions';
import { prebuild } from './android-checks/project';
import { releaseSettingChecks } from './android-checks/release-settings';

const scratch = mkdtempSync(path.join(tmpdir(), 'samt-android-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const project = prebuild(path.join(scratch, 'project'));
const bundle = exportBundle(path.join(scratch, 'export'));

const allPassed = runChecks({
  ...nativeModuleChecks(project),
  ...componentChecks(project),
  ...releaseSettingChecks(project),
  ...permissionChecks(project),
  ...bundleChecks(bundle),
});
process.exitCode = allPassed ? 0 : 1;
