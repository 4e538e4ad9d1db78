import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { assertNoProblems } from '../check-native/runChecks';
import type { LinkedLibrary } from './autolinking';

/** react-native.config.js excludes these from the Android build. */
const IOS_ONLY_LIBRARY_NAMES = ['react-native-image-picker', 'react-native-watch-connectivity'];

/** The platforms for which the app needs an installed package's native project. */
function listNativePlatforms(packageName: string): PhonePlatform[] {
  const fileNames = readdirSync(join('node_modules', packageName));
  const platforms: PhonePlatform[] = [];
  if (fileNames.includes('android') && !IOS_ONLY_LIBRARY_NAMES.includes(packageName)) {
    platforms.push('android');
  }
  if (fileNames.some((fileName) => fileName.endsWith('.podspec'))) {
    platforms.push('ios');
  }
  return platforms;
}

export function checkAutolinking(libraries: readonly LinkedLibrary[]): string {
  const isLinked = (name: string, platform: PhonePlatform): boolean =>
    libraries.some((library) => library.name === name && library.platforms[platform]);
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const libraryNames = Object.keys(dependencies).filter((name) => name !== 'react-native');
  assertNoProblems(
    libraryNames.flatMap((name) =>
      listNativePlatforms(name)
        .filter((platform) => !isLinked(name, platform))
        .map((platform) => `${name} is not linked on ${platform}`),
    ),
  );
  assertNoProblems(
    IOS_ONLY_LIBRARY_NAMES.filter((name) => isLinked(name, 'android')).map(
      (name) => `${name} must not be linked on android`,
    ),
  );
  return `${libraries.length} libraries`;
}
