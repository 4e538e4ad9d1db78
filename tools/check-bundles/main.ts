import { readdirSync } from 'node:fs';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { runChecks } from '../check-native/runChecks';
import { runCodegen } from '../check-native/runCodegen';
import { runCommand } from '../cli/runCommand';
import { listLinkedLibraries } from './autolinking';
import { checkAutolinking } from './checkAutolinking';
import { type Bundle, bundleApp, checkBundle } from './checkBundle';
import { checkGradleSettings } from './checkGradleSettings';
import { checkWorklets } from './checkWorklets';
import { checkEvaluation } from './evaluation/checkEvaluation';

function checkCodegen(platform: PhonePlatform, temporaryDirectory: string): string {
  const generatedDirectory = runCodegen(platform, temporaryDirectory);
  const entries = readdirSync(generatedDirectory, { recursive: true, withFileTypes: true });
  return `${entries.filter((entry) => entry.isFile()).length} files`;
}

runCommand(() => {
  const libraries = listLinkedLibraries();
  const bundles: Partial<Record<PhonePlatform, Bundle>> = {};

  function buildBundle(platform: PhonePlatform, temporaryDirectory: string): Bundle {
    bundles[platform] = bundleApp(platform, temporaryDirectory);
    return bundles[platform];
  }

  function getBundle(platform: PhonePlatform): Bundle {
    const bundle = bundles[platform];
    if (bundle === undefined) {
      throw new Error(`The ${platform} bundle was not built`);
    }
    return bundle;
  }

  return runChecks({
    Autolinking: () => checkAutolinking(libraries),
    'Gradle settings': () => checkGradleSettings(libraries),
    'Android codegen': (directory) => checkCodegen('android', directory),
    'iOS codegen': (directory) => checkCodegen('ios', directory),
    'Android bundle': (directory) => checkBundle(buildBundle('android', directory)),
    'iOS bundle': (directory) => checkBundle(buildBundle('ios', directory)),
    'Android evaluation': () => checkEvaluation(getBundle('android'), libraries),
    'iOS evaluation': () => checkEvaluation(getBundle('ios'), libraries),
    Worklets: () => checkWorklets(getBundle('android')),
  });
});
