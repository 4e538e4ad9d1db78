import { readdirSync } from 'node:fs';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { runChecks } from '../check-native/runChecks';
import { runCodegen } from '../check-native/runCodegen';
import { runCommand } from '../cli/runCommand';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';

function checkCodegen(platform: PhonePlatform, temporaryDirectory: string): string {
  const generatedDirectory = runCodegen(platform, temporaryDirectory);
  const entries = readdirSync(generatedDirectory, { recursive: true, withFileTypes: true });
  return `${entries.filter((entry) => entry.isFile()).length} files`;
}

runCommand(() =>
  runChecks({
    Autolinking: checkAutolinking,
    'Android codegen': (directory) => checkCodegen('android', directory),
    'iOS codegen': (directory) => checkCodegen('ios', directory),
    'Android bundle': (directory) => checkBundle('android', directory),
    'iOS bundle': (directory) => checkBundle('ios', directory),
  }),
);
