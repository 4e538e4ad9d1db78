import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function readElements(path, tagName) {
  const document = new DOMParser().parseFromString(readFileSync(path, 'utf8'), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

test.each(['app', 'wear'])('the %s manifest turns system backups off', (moduleName) => {
  const [application] = readElements(`android/${moduleName}/${MANIFEST_PATH}`, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude every domain', (tagName) => {
  const [rules] = readElements('android/app/src/main/res/xml/data_extraction_rules.xml', tagName);

  const domains = Array.from(rules.getElementsByTagName('exclude'), (rule) =>
    rule.getAttribute('domain'),
  );

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('docs/privacy.md names exactly the permissions of the app and its dependencies', () => {
  const declarations = [
    'android/app',
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
  ]
    .map((directory) => `${directory}/${MANIFEST_PATH}`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readElements(path, 'uses-permission'));
  const getName = (declaration) => declaration.getAttribute('android:name').split('.').pop();
  const removedNames = declarations
    .filter((declaration) => declaration.getAttribute('tools:node') === 'remove')
    .map(getName);
  const expected = declarations.map(getName).filter((name) => !removedNames.includes(name));

  const documentedNames = readFileSync('docs/privacy.md', 'utf8').match(/(?<=`)[A-Z_]+(?=`)/g);

  expect(new Set(documentedNames)).toEqual(new Set(expected));
});
