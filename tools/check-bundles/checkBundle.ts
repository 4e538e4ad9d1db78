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
  readonly sections: readonly { offset: { line: number }; map: { sources: string[] } }[];
}

export interface BundleModule {
  /** Relative to the project root. */
  readonly path: string;
  readonly code: string;
}

export interface Bundle {
  readonly platform: PhonePlatform;
  readonly path: string;
  readonly modules: readonly BundleModule[];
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

/** Builds the release bundle. */
export function bundleApp(platform: PhonePlatform, temporaryDirectory: string): Bundle {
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
  const lines = readFileSync(bundlePath, 'utf8').split(/\r\n?|[\n\u2028\u2029]/);
  const modules = sections.flatMap(({ offset, map }, index) =>
    map.sources.map((source) => ({
      path: relative('.', source),
      code: lines.slice(offset.line, sections[index + 1]?.offset.line).join('\n'),
    })),
  );
  if (!modules.some(({ path }) => path === 'index.js')) {
    throw new Error('The source map lacks index.js, so its paths cannot be checked');
  }
  return { platform, path: bundlePath, modules };
}

export function checkBundle({ path: bundlePath, modules }: Bundle): string {
  const modulePaths = modules.map(({ path }) => path);
  assertNoProblems(findForbiddenModules(modulePaths).map((path) => `The bundle contains ${path}`));

  const bytecodeSizeMb = compileBytecode(bundlePath) / 1e6;
  return `${modulePaths.length} modules, ${bytecodeSizeMb.toFixed(1)} MB of Hermes bytecode`;
}
