import { DOMParser } from '@xmldom/xmldom';
import { basename, dirname } from 'node:path';

import { assertNoProblems } from './runChecks';
import { listCaptures, listSourcePaths, readSourceFiles, type SourceFile } from './sourceFiles';

const TRANSLATED_LANGUAGES = ['ar', 'es', 'fr'];

/** `@drawable/name` in XML or `R.drawable.name` in Kotlin, but not `android.R.drawable.name`. */
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|(?<![\w.])R\.)((?:color|drawable|mipmap|string|xml)[/.]\w+)/g;

export function findXmlProblems({ path, text }: SourceFile): string[] {
  const problems: string[] = [];
  const recordProblem = (_level: string, message: string): void => {
    problems.push(`${path}: ${message}`);
  };
  new DOMParser({ locator: {}, errorHandler: recordProblem }).parseFromString(text, 'text/xml');
  return problems;
}

function listStringKeys({ path, text }: SourceFile): string[] {
  return listCaptures(
    text,
    path.endsWith('.xml') ? /<(?:string|plurals) name="(\w+)">/g : /^"(.+?)" =/gm,
  );
}

/** Every key of an English strings file must exist in each translation of that file. */
export function findTranslationProblems(files: readonly SourceFile[]): string[] {
  const problems: string[] = [];
  for (const englishFile of files.filter(({ path }) => /\/(values|en\.lproj)\//.test(path))) {
    for (const language of TRANSLATED_LANGUAGES) {
      const path = englishFile.path
        .replace('/values/', `/values-${language}/`)
        .replace('/en.lproj/', `/${language}.lproj/`);
      const translatedKeys = files.filter((file) => file.path === path).flatMap(listStringKeys);
      const missingKeys = listStringKeys(englishFile).filter(
        (key) => !translatedKeys.includes(key),
      );
      problems.push(...missingKeys.map((key) => `${path} lacks ${key}`));
    }
  }
  return problems;
}

/** `files` are the XML and Kotlin files of one Gradle module, and `paths` are all of its files. */
export function findReferenceProblems(
  files: readonly SourceFile[],
  paths: readonly string[],
): string[] {
  const isResourceDefined = (reference: string): boolean => {
    const [type, name] = reference.split(/[/.]/);
    return (
      paths.some(
        (path) => path.includes(`/res/${type}`) && basename(path).startsWith(`${name}.`),
      ) || files.some(({ text }) => text.includes(`<${type} name="${name}"`))
    );
  };
  const isClassDefined = (relativeName: string): boolean =>
    paths.some((path) => path.endsWith(`${relativeName.replaceAll('.', '/')}.kt`));

  return files.flatMap(({ path, text }) =>
    [
      ...listCaptures(text, RESOURCE_REFERENCE_PATTERN).filter((name) => !isResourceDefined(name)),
      ...listCaptures(text, /android:name="(\.[\w.]+)"/g).filter((name) => !isClassDefined(name)),
    ].map((name) => `${path} refers to ${name}, which does not exist`),
  );
}

/** The resource shrinker reads `tools:keep` only from the files in `res/raw`. */
export function findKeepRuleProblems({ path, text }: SourceFile): string[] {
  const isIgnored = text.includes('tools:keep=') && !path.includes('/res/raw/');
  return isIgnored ? [`${path} has a tools:keep attribute outside res/raw`] : [];
}

export function checkResources(): string {
  const xmlFiles = readSourceFiles(
    'android/*.xml',
    'ios/*.plist',
    'ios/*.entitlements',
    'ios/*.storyboard',
    'ios/*.xcprivacy',
  );
  const stringFiles = readSourceFiles('android/*/strings.xml', 'ios/*.strings');
  const moduleDirectories = listSourcePaths('android/*/src/main/AndroidManifest.xml').map((path) =>
    dirname(path),
  );
  assertNoProblems([
    ...xmlFiles.flatMap(findXmlProblems),
    ...xmlFiles.flatMap(findKeepRuleProblems),
    ...findTranslationProblems(stringFiles),
    ...moduleDirectories.flatMap((directory) =>
      findReferenceProblems(
        readSourceFiles(`${directory}/*.xml`, `${directory}/*.kt`),
        listSourcePaths(directory),
      ),
    ),
  ]);
  return `${xmlFiles.length} XML files, ${stringFiles.length} strings files`;
}
