import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type NativeSpec, readNativeSpecs } from './nativeSpecs';
import { assertNoProblems } from './runChecks';
import { runCodegen } from './runCodegen';
import { listCaptures, readSourceFiles, type SourceFile } from './sourceFiles';

/** `codegenConfig.ios` of package.json: Objective-C class names by registered name. */
interface IosProviders {
  readonly modulesProvider?: Record<string, string>;
  readonly componentProvider?: Record<string, string>;
}

/** Instance methods in the form `(void)start:(double)limit:(double)`. */
function listMethodSignatures(text: string): string[] {
  return listCaptures(text, /^- (\([^;{]+)[;{]/gm).map((declaration) =>
    declaration.replace(/(:\([^)]*\))\w+/g, '$1').replace(/_Nullable|_Nonnull|\s/g, ''),
  );
}

/** The text from `declaration`, such as `@protocol Name`, to its `@end`. */
function findBlock(text: string, declaration: string): string | undefined {
  return new RegExp(`${declaration}\\b.*?@end`, 's').exec(text)?.[0];
}

/** The names that connect an implementation to JavaScript. */
function listRequiredReferences(spec: NativeSpec, headerText: string): string[] {
  if (spec.kind === 'component') {
    return [`${spec.registeredName}ComponentDescriptor`];
  }
  const baseClassName = `${spec.fileName}SpecBase`;
  const baseClass = findBlock(headerText, `@interface ${baseClassName}`) ?? '';
  const emitterNames = listCaptures(baseClass, /\(void\)(emit\w+)/g);
  const androidEmitterNames = (spec.androidEventNames ?? []).map((name) =>
    name.replace(/^on/, 'emitOn'),
  );
  const iosEmitterNames = emitterNames.filter((name) => !androidEmitterNames.includes(name));
  return [
    `@"${spec.registeredName}"`,
    `${spec.fileName}SpecJSI`,
    ...(emitterNames.length > 0 ? [baseClassName, ...iosEmitterNames] : []),
  ];
}

/** Compares the Objective-C++ class of `spec` with `headerText`, which codegen generated. */
export function findIosProblems(
  spec: NativeSpec,
  headerText: string,
  providers: IosProviders,
  sourceFiles: readonly SourceFile[],
): string[] {
  const providerKey = spec.kind === 'module' ? 'modulesProvider' : 'componentProvider';
  const className = providers[providerKey]?.[spec.registeredName];
  if (className === undefined) {
    return [`codegenConfig.ios.${providerKey} in package.json lacks ${spec.registeredName}`];
  }
  const implementation = sourceFiles.find(({ text }) =>
    findBlock(text, `@implementation ${className}`),
  );
  if (implementation === undefined) {
    return [`No Objective-C++ file implements ${className}`];
  }
  const protocolName =
    spec.kind === 'module' ? `${spec.fileName}Spec` : `RCT${spec.registeredName}ViewProtocol`;
  const protocol = findBlock(headerText, `@protocol ${protocolName}`);
  if (protocol === undefined) {
    return [`Codegen did not generate ${protocolName}`];
  }

  const { path, text } = implementation;
  const implementedSignatures = listMethodSignatures(text);
  return [
    ...listMethodSignatures(protocol)
      .filter((signature) => !implementedSignatures.includes(signature))
      .map((signature) => `${path} does not implement ${signature}`),
    ...listRequiredReferences(spec, headerText)
      .filter((reference) => !text.includes(reference))
      .map((reference) => `${path} never uses ${reference}`),
  ];
}

export function checkIosSpecs(temporaryDirectory: string): string {
  const specs = readNativeSpecs('ios');
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    codegenConfig: { name: string; ios: IosProviders };
  };
  const generatedDirectory = runCodegen('ios', temporaryDirectory);
  const headerPaths = {
    module: `${codegenConfig.name}/${codegenConfig.name}.h`,
    component: `react/renderer/components/${codegenConfig.name}/RCTComponentViewHelpers.h`,
  };
  const sourceFiles = readSourceFiles('ios/*.mm');
  assertNoProblems(
    specs.flatMap((spec) => {
      const headerText = readFileSync(join(generatedDirectory, headerPaths[spec.kind]), 'utf8');
      return findIosProblems(spec, headerText, codegenConfig.ios, sourceFiles);
    }),
  );
  return `${specs.length} implemented and registered`;
}
