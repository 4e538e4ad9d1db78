import { basename } from 'node:path';

import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { listCaptures, readSourceFiles, type SourceFile } from './sourceFiles';

export interface NativeSpec {
  readonly kind: 'module' | 'component';
  /** The file name without its extension, from which codegen derives a module's type names. */
  readonly fileName: string;
  /** The name that JavaScript looks up. */
  readonly registeredName: string;
  readonly platforms: readonly PhonePlatform[];
  /** The events whose comment ends in `@platform android`. iOS never emits them. */
  readonly androidEventNames?: readonly string[];
}

const PLATFORMS: readonly PhonePlatform[] = ['android', 'ios'];

/** Codegen restricts a module whose file name ends in `Android` or `IOS` to that platform. */
function listModulePlatforms(fileName: string): readonly PhonePlatform[] {
  if (fileName.endsWith('Android')) {
    return ['android'];
  }
  return fileName.endsWith('IOS') ? ['ios'] : PLATFORMS;
}

export function parseNativeSpec({ path, text }: SourceFile): NativeSpec {
  const fileName = basename(path, '.ts');

  const componentName = /codegenNativeComponent<\w+>\(\s*'(\w+)'/.exec(text)?.[1];
  if (componentName !== undefined) {
    const exclusions = /excludedPlatforms: \[(.*?)\]/.exec(text)?.[1].toLowerCase() ?? '';
    const platforms = PLATFORMS.filter((platform) => !exclusions.includes(platform));
    return { kind: 'component', fileName, registeredName: componentName, platforms };
  }

  const lookup = /TurboModuleRegistry\.(get|getEnforcing)<Spec>\(\s*'(\w+)'/.exec(text);
  if (lookup === null) {
    throw new Error(`${path} declares neither a TurboModule nor a native component`);
  }
  const [, lookupMethod, registeredName] = lookup;
  const platforms = listModulePlatforms(fileName);
  if (platforms.length === 1 && lookupMethod === 'getEnforcing') {
    throw new Error(
      `${path} must use TurboModuleRegistry.get: getEnforcing throws on the other platform`,
    );
  }
  const androidEventNames = listCaptures(text, /@platform android\s+\*\/\s+readonly (\w+)/g);
  return { kind: 'module', fileName, registeredName, platforms, androidEventNames };
}

export function readNativeSpecs(platform: PhonePlatform): NativeSpec[] {
  return readSourceFiles('src/native/specs/*.ts')
    .map(parseNativeSpec)
    .filter(({ platforms }) => platforms.includes(platform));
}
