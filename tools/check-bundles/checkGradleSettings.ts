import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { assertNoProblems } from '../check-native/runChecks';
import { listCaptures } from '../check-native/sourceFiles';
import type { LinkedLibrary } from './autolinking';

/** Each equals the root property that has its name followed by `Version`. */
const SETTING_NAMES = ['compileSdk', 'minSdk', 'targetSdk', 'buildTools', 'ndk'] as const;
type SettingName = (typeof SETTING_NAMES)[number];

type RootProperties = ReadonlyMap<string, string>;

/** Reads the `ext` block, in which a value is a literal or the name of an earlier property. */
export function parseRootProperties(script: string): RootProperties {
  const [block] = listCaptures(script, /\bext \{(.*?)\}/gs);
  const properties = new Map<string, string>();
  for (const [, name, value] of block.matchAll(/^\s*(\w+) = "?([\w.]+)"?$/gm)) {
    properties.set(name, properties.get(value) ?? value);
  }
  return properties;
}

/** The right-hand sides of the setting, each local variable replaced with its initializer. */
function listExpressions(script: string, name: SettingName): string[] {
  const pattern = new RegExp(`^\\s*${name}(?:Version)?[ =(]+([^{\\s].*)$`, 'gm');
  const localVariables = new Map(
    [...script.matchAll(/\b(?:def|val) (\w+) = (.*)/g)].map((match) => [match[1], match[2]]),
  );
  return listCaptures(script, pattern).map((text) => localVariables.get(text) ?? text);
}

/** The value of the first root property that `expression` names, as a string or a member of `ext`. */
function resolveExpression(expression: string, properties: RootProperties): string | undefined {
  return listCaptures(expression, /(?:["']|\bext\.)(\w+)/g)
    .map((name) => properties.get(name))
    .find((value) => value !== undefined);
}

export function findSettingProblems(script: string, properties: RootProperties): string[] {
  return SETTING_NAMES.flatMap((name) => {
    const expected = properties.get(`${name}Version`);
    const expressions = listExpressions(script, name);
    const isRequired =
      name === 'compileSdk' || (name === 'ndk' && script.includes('externalNativeBuild'));
    if (isRequired && expressions.length === 0) {
      return [`${name} must be ${expected}, but is not set`];
    }
    return expressions
      .filter((expression) => resolveExpression(expression, properties) !== expected)
      .map(
        (expression) => `${name} must resolve to the root's ${expected}, received ${expression}`,
      );
  });
}

function readBuildScript(directory: string): string {
  const groovyPath = join(directory, 'build.gradle');
  return readFileSync(existsSync(groovyPath) ? groovyPath : `${groovyPath}.kts`, 'utf8');
}

/** Reads the build scripts as text; Gradle does not run. */
export function checkGradleSettings(libraries: readonly LinkedLibrary[]): string {
  const properties = parseRootProperties(readFileSync('android/build.gradle', 'utf8'));
  const projects = libraries.flatMap(({ name, platforms: { android } }) =>
    android && !android.isPureCxxDependency ? [{ name, directory: android.sourceDir }] : [],
  );
  assertNoProblems(
    projects.flatMap(({ name, directory }) =>
      findSettingProblems(readBuildScript(directory), properties).map(
        (problem) => `${name}: ${problem}`,
      ),
    ),
  );
  return `${projects.length} libraries`;
}
