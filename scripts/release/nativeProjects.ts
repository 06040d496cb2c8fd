import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { PROJECT } from '../../content/paths';
import { runExpo } from './expo';

export interface AndroidProject {
  /** The packages whose native code is built in. */
  linked: string[];
  manifest: string;
  /** Gradle merges these into the app's own. */
  libraryManifests: string[];
  styles: string;
  /** The billing module's build.gradle. */
  billingBuild: string;
}

export interface IosProject {
  linked: string[];
  plists: string[];
}

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];

const AndroidSources = v.object({ sourceDir: v.string() });
const ExpoModules = v.object({
  modules: v.array(v.object({ packageName: v.string(), projects: v.optional(v.array(AndroidSources), []) })),
});
const ReactNativeModules = v.object({
  dependencies: v.record(v.string(), v.object({ platforms: v.object({ android: v.nullish(AndroidSources) }) })),
});

const read = (file: string) => readFileSync(file, 'utf8');

function autolink(platform: 'android' | 'ios'): { linked: string[]; androidFolders: string[] } {
  const ask = (command: string, name: string): unknown =>
    JSON.parse(runExpo('autolinking', [command, '--platform', name, '--json']));
  const { modules } = v.parse(ExpoModules, ask('resolve', platform === 'ios' ? 'apple' : platform));
  const { dependencies } = v.parse(ReactNativeModules, ask('react-native-config', platform));
  return {
    linked: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    androidFolders: [
      ...modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ].map(({ sourceDir }) => sourceDir),
  };
}

/** Prebuild rewrites the project that it runs in, so it runs on a copy in `folder`. */
export function generateNativeProjects(folder: string): { android: AndroidProject; ios: IosProject } {
  for (const input of PREBUILD_INPUTS) cpSync(join(PROJECT, input), join(folder, input), { recursive: true });
  symlinkSync(join(PROJECT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], folder);

  const manifestIn = (sources: string) => join(sources, 'src/main/AndroidManifest.xml');
  const { linked, androidFolders } = autolink('android');
  const iosFiles = readdirSync(join(folder, 'ios'), { recursive: true, encoding: 'utf8' });
  return {
    android: {
      linked,
      manifest: read(manifestIn(join(folder, 'android/app'))),
      libraryManifests: androidFolders.map(manifestIn).filter(existsSync).map(read),
      styles: read(join(folder, 'android/app/src/main/res/values/styles.xml')),
      billingBuild: read(join(folder, 'modules/store-billing/android/build.gradle')),
    },
    ios: {
      linked: autolink('ios').linked,
      plists: iosFiles.filter((file) => file.endsWith('.plist')).map((file) => read(join(folder, 'ios', file))),
    },
  };
}
