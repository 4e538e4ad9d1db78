import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { Family } from './Family';
import type { runScenario } from './runScenario';

interface FamilyBundle {
  readonly family: Family;
  readonly runScenario: typeof runScenario;
}

export function listFamilyNames(): string[] {
  return readdirSync(path.join(__dirname, 'families'));
}

/**
 * Compiles a family, the simulator and the app into one script. Under tsx alone, each call to
 * another module goes through a getter, which adds about 30% to the time of a run.
 */
export async function compileFamily(familyName: string): Promise<string> {
  const familyNames = listFamilyNames();
  if (!familyNames.includes(familyName)) {
    throw new Error(`--family must be one of ${familyNames.join(', ')}, received ${familyName}`);
  }
  const entrySource = `
    export { family } from './families/${familyName}/family';
    export { runScenario } from './runScenario';`;
  const { outputFiles } = await build({
    stdin: { contents: entrySource, resolveDir: __dirname },
    bundle: true,
    write: false,
    // Inlines numeric constants, which a bundle otherwise reads from variables.
    minifySyntax: true,
    platform: 'node',
    packages: 'external',
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}

export async function loadFamily(familyName: string): Promise<FamilyBundle> {
  const bundleModule = { exports: {} };
  compileFunction(await compileFamily(familyName), ['module', 'require'])(bundleModule, require);
  return bundleModule.exports as FamilyBundle;
}
