import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { type NativeSpec, readNativeSpecs } from './nativeSpecs';
import { assertNoProblems } from './runChecks';
import { runCodegen } from './runCodegen';
import { listCaptures, readSourceFiles, type SourceFile } from './sourceFiles';

const PACKAGE_FILE_NAME = 'ToolkitPackage.kt';

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map((parameter) => parameter.trim())
    .filter((parameter) => parameter !== '');
}

/** `double intervalMs` becomes `Double`, and `@Nullable String name` becomes `String?`. */
function convertJavaParameter(parameter: string): string {
  const [javaType] = parameter.split(' ').slice(-2);
  const nullability = parameter.includes('@Nullable') ? '?' : '';
  return javaType[0].toUpperCase() + javaType.slice(1) + nullability;
}

/** The methods without a body, in the form `name(KotlinType, ...)`. */
function listRequiredSignatures(javaText: string): string[] {
  return [...javaText.matchAll(/^ {2}\w[^(=\n]* (\w+)\((.*)\);$/gm)].map(
    ([, name, parameterList]) =>
      `${name}(${splitParameters(parameterList).map(convertJavaParameter).join(', ')})`,
  );
}

function listOverriddenSignatures(kotlinText: string): string[] {
  return [...kotlinText.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameterList]) => {
      const types = splitParameters(parameterList).map((parameter) => parameter.split(': ')[1]);
      return `${name}(${types.join(', ')})`;
    },
  );
}

function getGeneratedTypeName(spec: NativeSpec): string {
  return spec.kind === 'module' ? `${spec.fileName}Spec` : `${spec.registeredName}ManagerInterface`;
}

/** Compares the Kotlin class of `spec` with `javaText`, the type that codegen generated for it. */
export function findAndroidProblems(
  spec: NativeSpec,
  javaText: string,
  kotlinFiles: readonly SourceFile[],
): string[] {
  const typeName = getGeneratedTypeName(spec);
  const implementation = kotlinFiles.find(({ text }) =>
    new RegExp(`[:,]\\s+${typeName}[(<]`).test(text),
  );
  if (implementation === undefined) {
    return [`No Kotlin class implements ${typeName}`];
  }

  const { path, text } = implementation;
  const viewClassName = /ManagerInterface<(\w+)>/.exec(text)?.[1];
  const overriddenSignatures = listOverriddenSignatures(text);
  const problems = [
    ...listRequiredSignatures(javaText)
      .map((signature) => signature.replace(/\(T\b/, `(${viewClassName}`))
      .filter((signature) => !overriddenSignatures.includes(signature))
      .map((signature) => `${path} does not override ${signature}`),
    ...listCaptures(javaText, /void (emit\w+)\(/g)
      .filter((methodName) => !new RegExp(`\\b${methodName}\\b`).test(text))
      .map((methodName) => `${path} never calls ${methodName}`),
  ];

  const className = basename(path, '.kt');
  const registration =
    spec.kind === 'module' ? `${typeName}.NAME to ::${className}` : `${className}(`;
  const packageFile = kotlinFiles.find((file) => basename(file.path) === PACKAGE_FILE_NAME);
  if (!packageFile?.text.includes(registration)) {
    problems.push(`${PACKAGE_FILE_NAME} lacks "${registration}"`);
  }
  return problems;
}

export function checkAndroidSpecs(temporaryDirectory: string): string {
  const specs = readNativeSpecs('android');
  const generatedDirectory = runCodegen('android', temporaryDirectory);
  const kotlinFiles = readSourceFiles('android/app/src/main/*.kt');
  assertNoProblems(
    specs.flatMap((spec) => {
      // Unlike Gradle, the standalone script ignores `javaPackageName`.
      const packageDirectory = spec.kind === 'module' ? 'fbreact/specs' : 'react/viewmanagers';
      const javaPath = join(
        generatedDirectory,
        packageDirectory,
        `${getGeneratedTypeName(spec)}.java`,
      );
      return findAndroidProblems(spec, readFileSync(javaPath, 'utf8'), kotlinFiles);
    }),
  );
  return `${specs.length} implemented and registered`;
}
