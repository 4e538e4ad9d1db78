import { readdirSync } from 'node:fs';

/** Names of the TypeScript files in `directory`, without extension. Tests are left out. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => fileName.slice(0, -'.ts'.length));
}
