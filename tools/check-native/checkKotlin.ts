import { basename, delimiter, join } from 'node:path';

import { runProgram } from './runProgram';
import { listCaptures, listSourcePaths, readSourceFiles, type SourceFile } from './sourceFiles';

const SDK_IMPORT_PATTERN = /^import (android|androidx|com)\./m;

function getClassName({ path }: SourceFile): string {
  return basename(path, '.kt');
}

/** `NameTest.kt` selects `Name.kt`. A selected file selects each SDK-free file that it names. */
function selectTestedFiles(
  testFiles: readonly SourceFile[],
  mainFiles: readonly SourceFile[],
): SourceFile[] {
  const sdkFreeFiles = mainFiles.filter(({ text }) => !SDK_IMPORT_PATTERN.test(text));
  const selectedFiles = new Set(testFiles);
  // Iteration over a Set also visits the elements that are added during it.
  for (const { text } of selectedFiles) {
    for (const candidate of sdkFreeFiles) {
      if (new RegExp(`\\b${getClassName(candidate)}(Test)?\\b`).test(text)) {
        selectedFiles.add(candidate);
      }
    }
  }
  return sdkFreeFiles.filter((file) => selectedFiles.has(file));
}

/** Returns JUnit's count of tests. */
function runModuleTests(
  moduleName: string,
  libraryClasspath: string,
  temporaryDirectory: string,
): number {
  const testFiles = readSourceFiles(`android/${moduleName}/src/test/*.kt`);
  const testedFiles = selectTestedFiles(
    testFiles,
    readSourceFiles(`android/${moduleName}/src/main/*.kt`),
  );
  const sourcePaths = [...testFiles, ...testedFiles].map(({ path }) => path);
  const jarPath = join(temporaryDirectory, `${moduleName}-tests.jar`);
  runProgram('kotlinc', [
    ...sourcePaths,
    '-classpath',
    libraryClasspath,
    '-include-runtime',
    '-d',
    jarPath,
  ]);

  const testClassNames = testFiles
    .filter((file) => getClassName(file).endsWith('Test'))
    .map((file) => `${listCaptures(file.text, /^package (\S+)/gm)[0]}.${getClassName(file)}`);
  const classpath = [jarPath, libraryClasspath].join(delimiter);
  // Gradle also runs a module's tests in that module's directory.
  const output = runProgram(
    'java',
    ['-classpath', classpath, 'org.junit.runner.JUnitCore', ...testClassNames],
    `android/${moduleName}`,
  );
  return Number(listCaptures(output, /^OK \((\d+) test/gm)[0]);
}

export function checkKotlinTests(temporaryDirectory: string): string {
  const moduleNames = new Set(
    listSourcePaths('android/*/src/test/*.kt').map((path) => path.split('/')[1]),
  );
  if (moduleNames.size === 0) {
    throw new Error('No Kotlin test exists in android/*/src/test');
  }
  const libraryClasspath = process.env.KOTLIN_TEST_CLASSPATH;
  if (libraryClasspath === undefined) {
    throw new Error(
      'KOTLIN_TEST_CLASSPATH must name the jar files of JUnit 4 and Gson. See docs/building.md.',
    );
  }
  return [...moduleNames]
    .map(
      (moduleName) =>
        `${runModuleTests(moduleName, libraryClasspath, temporaryDirectory)} in ${moduleName}`,
    )
    .join(', ');
}

export function checkKotlinStyle(): string {
  const paths = listSourcePaths('android/*.kt', 'android/*.kts');
  runProgram('ktlint', ['--relative', ...paths]);
  return `${paths.length} files`;
}
