import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { assertNoProblems } from '../check-native/runChecks';
import { runProgram } from '../check-native/runProgram';

type PlatformConfigurations = Partial<Record<PhonePlatform, object | null>>;

/** The output of `react-native config`, which Gradle and CocoaPods read. */
interface AutolinkingConfiguration {
  readonly project: PlatformConfigurations;
  readonly dependencies: Partial<Record<string, { platforms: PlatformConfigurations }>>;
}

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

export function checkAutolinking(): string {
  const configuration = JSON.parse(
    runProgram('node_modules/.bin/react-native', ['config']),
  ) as AutolinkingConfiguration;
  if (!configuration.project.android || !configuration.project.ios) {
    throw new Error('react-native config must find both the Android and the iOS project');
  }
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const libraryNames = Object.keys(dependencies).filter((name) => name !== 'react-native');
  assertNoProblems(
    libraryNames.flatMap((name) =>
      listNativePlatforms(name)
        .filter((platform) => !configuration.dependencies[name]?.platforms[platform])
        .map((platform) => `${name} is not linked on ${platform}`),
    ),
  );
  assertNoProblems(
    IOS_ONLY_LIBRARY_NAMES.filter(
      (name) => configuration.dependencies[name]?.platforms.android,
    ).map((name) => `${name} must not be linked on android`),
  );
  return `${Object.keys(configuration.dependencies).length} libraries`;
}
