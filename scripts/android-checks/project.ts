import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../expo';

export const SILENCER_FOLDER = path.resolve('modules/silencer/android');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];

export interface Project {
  rootFolder: string;
  appFolder: string;
  /** The Gradle projects that the app links, the silencer's and React Native's own among them. */
  libraryFolders: string[];
  expoModuleClasses: string[];
}

interface ExpoLinks {
  modules: { projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeLinks {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Generates the Android project from a copy in `folder`, since a prebuild writes beside its inputs. */
export function prebuild(folder: string): Project {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(folder, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  expo(['prebuild', folder, '--platform', 'android', '--no-install']);

  const expoProjects = autolinking<ExpoLinks>('resolve').modules.flatMap((link) => link.projects);
  const { dependencies, reactNativePath } = autolinking<ReactNativeLinks>('react-native-config');
  return {
    rootFolder: path.join(folder, 'android'),
    appFolder: path.join(folder, 'android/app'),
    libraryFolders: [
      ...expoProjects.map(({ sourceDir }) => sourceDir),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
      path.join(reactNativePath, 'ReactAndroid'),
    ],
    expoModuleClasses: expoProjects.flatMap(({ modules }) =>
      modules.map(({ classifier }) => classifier),
    ),
  };
}

export function readText(folder: string, file: string): string {
  return readFileSync(path.join(folder, file), 'utf8');
}

/** The quoted value that follows `name` in a project's build.gradle. */
export function gradleValue(folder: string, name: string): string | undefined {
  const setting = new RegExp(`^\\s*${name}[\\s+=]+['"](.+)['"]`, 'm');
  return setting.exec(readText(folder, 'build.gradle'))?.[1];
}

function autolinking<Links>(command: string): Links {
  const args = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    'android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}
