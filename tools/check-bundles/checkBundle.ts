import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { assertNoProblems } from '../check-native/runChecks';
import { runProgram } from '../check-native/runProgram';

/** Development code, and the libraries that only the browser preview uses. */
const FORBIDDEN_PATH_PREFIXES = [
  'dev/',
  'server/',
  'test/',
  'tools/',
  'node_modules/maplibre-gl/',
  'node_modules/react-native-web/',
  'node_modules/sql.js/',
];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

/** Metro writes one section per module. */
interface IndexedSourceMap {
  readonly sections: readonly { map: { sources: string[] } }[];
}

export function findForbiddenModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter(
    (path) =>
      /^src\/.*\.test\.tsx?$/.test(path) ||
      FORBIDDEN_PATH_PREFIXES.some((prefix) => path.startsWith(prefix)),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`process.platform must be linux or darwin, received ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(join('node_modules/hermes-compiler/hermesc', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Builds the release bundle. `modulePaths` are relative to the project root. */
export function bundleApp(
  platform: PhonePlatform,
  temporaryDirectory: string,
): { bundlePath: string; modulePaths: string[] } {
  const bundlePath = join(temporaryDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runProgram('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, Hermes compiles the bundle unminified.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(temporaryDirectory, `${platform}-assets`)}`,
  ]);

  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const modulePaths = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative('.', source));
  if (!modulePaths.includes('index.js')) {
    throw new Error('The source map lacks index.js, so its paths cannot be checked');
  }
  return { bundlePath, modulePaths };
}

export function checkBundle(platform: PhonePlatform, temporaryDirectory: string): string {
  const { bundlePath, modulePaths } = bundleApp(platform, temporaryDirectory);
  assertNoProblems(findForbiddenModules(modulePaths).map((path) => `The bundle contains ${path}`));

  const bytecodeSizeMb = compileBytecode(bundlePath) / 1e6;
  return `${modulePaths.length} modules, ${bytecodeSizeMb.toFixed(1)} MB of Hermes bytecode`;
}
