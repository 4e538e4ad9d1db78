import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { createContext, runInContext } from 'node:vm';

import { name as appName } from '../../../app.json';
import { assertNoProblems } from '../../check-native/runChecks';
import type { LinkedLibrary } from '../autolinking';
import type { Bundle, BundleModule } from '../checkBundle';
import { createHostGlobals } from './createHostGlobals';
import { createModuleStub, readModuleSchemas } from './nativeModuleStubs';

/** The last line of a Metro module starts with `},ID`. */
function getModuleId({ path, code }: BundleModule): number {
  const match = /^\},(\d+)[,)]/m.exec(code);
  if (match === null) {
    throw new Error(`The code of ${path} has no module ID`);
  }
  return Number(match[1]);
}

/**
 * Runs the bundle in Node, where a native module exists only if a linked package has its spec.
 * After `index.js`, it evaluates the app's modules that a screen would load later. Nothing renders.
 */
export async function checkEvaluation(
  { platform, path, modules }: Bundle,
  libraries: readonly LinkedLibrary[],
): Promise<string> {
  const schemas = [
    '.',
    'node_modules/react-native',
    ...libraries.filter(({ platforms }) => platforms[platform]).map(({ root }) => root),
  ].flatMap((directory) => readModuleSchemas(directory, platform));
  const nativeModules = Object.fromEntries(
    schemas.map((schema) => [schema.moduleName, createModuleStub(schema)]),
  );
  const appModules = modules.filter((module) => module.path.startsWith('src/'));
  const problems = new Set<string>();
  const reportError = (...values: unknown[]): void => void problems.add(format(...values));
  const context = createContext(createHostGlobals(nativeModules, reportError));

  process.on('unhandledRejection', reportError);
  try {
    runInContext(readFileSync(path, 'utf8'), context, { filename: `${platform}.bundle` });
    appModules.forEach((module) => runInContext(`__r(${getModuleId(module)})`, context));
    await setImmediate();
  } catch (error) {
    reportError(error);
  } finally {
    process.off('unhandledRejection', reportError);
  }

  assertNoProblems([...problems]);
  const appNames: string[] = runInContext('globalThis.RN$AppRegistry?.getAppKeys() ?? []', context);
  if (!appNames.includes(appName)) {
    throw new Error(`index.js must register ${appName}, received [${appNames.join(', ')}]`);
  }
  return `index.js and ${appModules.length} app modules, with ${schemas.length} native module stubs`;
}
