import { readdirSync, readFileSync } from 'node:fs';

import notices from '../../../../assets/licenses/notices.json';
import { DATA_CREDITS } from './dataCredits';

const PACKAGE_IMPORT_PATTERN = /^import (?!type )[^;]*? from '((?:@[\w.-]+\/)?\w[\w.-]*)/gm;

const noticeNames = notices.map(({ name }) => name);

test('every package that the app imports has a licence notice', () => {
  const importedNames = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(PACKAGE_IMPORT_PATTERN)])
    .map(([, packageName]) => packageName);

  expect(importedNames).toContain('tinybase');
  expect(importedNames.filter((name) => !noticeNames.includes(name))).toEqual([]);
});

test('docs/credits.md names every data source and library of the About screen', () => {
  const pageText = readFileSync('docs/credits.md', 'utf8');
  const sourceNames = DATA_CREDITS.flatMap(({ sources }) => sources.map(({ name }) => name));

  expect([...sourceNames, ...noticeNames].filter((name) => !pageText.includes(name))).toEqual([]);
});
