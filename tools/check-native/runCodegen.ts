import { join } from 'node:path';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { runProgram } from './runProgram';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const SOURCE_DIRECTORIES: Record<PhonePlatform, string> = {
  android: 'android/app/build/generated/source/codegen/java/com/facebook',
  ios: 'build/generated/ios/ReactCodegen',
};

/** Generates the native interfaces of the app and its libraries, and returns their directory. */
export function runCodegen(platform: PhonePlatform, temporaryDirectory: string): string {
  const outputDirectory = join(temporaryDirectory, `codegen-${platform}`);
  runProgram(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    outputDirectory,
  ]);
  return join(outputDirectory, SOURCE_DIRECTORIES[platform]);
}
