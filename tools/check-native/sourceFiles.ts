import { existsSync, readFileSync } from 'node:fs';

import { runProgram } from './runProgram';

export interface SourceFile {
  readonly path: string;
  readonly text: string;
}

/** Tracked and new files that Git does not ignore. In a pathspec, `*` also matches `/`. */
export function listSourcePaths(...pathspecs: string[]): string[] {
  return runProgram('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    '--',
    ...pathspecs,
  ])
    .split('\0')
    .filter((path) => existsSync(path));
}

export function readSourceFiles(...pathspecs: string[]): SourceFile[] {
  return listSourcePaths(...pathspecs).map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

/** The first capture group of every match. `pattern` needs the `g` flag. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
