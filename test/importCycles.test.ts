import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** It also matches type imports, which ESLint's `no-cycle` ignores. */
const RELATIVE_IMPORT_PATTERN = /\bfrom '(\.[^']*)'/g;

function readImportGraph(directory) {
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => path.join(directory, filePath));
  return new Map(
    filePaths.map((filePath) => [
      filePath.replace(/\.tsx?$/, ''),
      [...readFileSync(filePath, 'utf8').matchAll(RELATIVE_IMPORT_PATTERN)].map(([, specifier]) =>
        path.join(path.dirname(filePath), specifier),
      ),
    ]),
  );
}

function findCycles(graph) {
  const visitedModules = new Set();
  const cycles = [];

  function visitModule(module, importers) {
    if (importers.includes(module)) {
      cycles.push(importers.slice(importers.indexOf(module)));
    } else if (!visitedModules.has(module)) {
      visitedModules.add(module);
      graph.get(module)?.forEach((imported) => visitModule(imported, [...importers, module]));
    }
  }

  [...graph.keys()].forEach((module) => visitModule(module, []));
  return cycles;
}

test.each(['src', 'dev', 'server', 'tools'])('%s has no import cycle', (directory) => {
  expect(findCycles(readImportGraph(directory))).toEqual([]);
});
