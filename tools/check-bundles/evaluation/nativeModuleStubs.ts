import { combineSchemasInFileList } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import type {
  NativeModuleFunctionTypeAnnotation,
  NativeModuleSchema,
  NativeModuleTypeAnnotation,
  Nullable,
} from '@react-native/codegen/lib/CodegenSchema';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PhonePlatform } from '../../../src/native/PhonePlatform';

/** Codegen marks a C++ module, which both platforms have, as excluded from both. */
function isAvailable({ excludedPlatforms }: NativeModuleSchema, platform: PhonePlatform): boolean {
  return excludedPlatforms?.length !== 1 || excludedPlatforms[0].toLowerCase() !== platform;
}

/** The modules that the package in `directory` provides on `platform`. */
export function readModuleSchemas(
  directory: string,
  platform: PhonePlatform,
): NativeModuleSchema[] {
  const { codegenConfig } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as {
    codegenConfig?: { jsSrcsDir: string; libraries?: { jsSrcsDir: string }[] };
  };
  if (codegenConfig === undefined) {
    return [];
  }
  const specDirectories = (codegenConfig.libraries ?? [codegenConfig]).map(({ jsSrcsDir }) =>
    join(directory, jsSrcsDir),
  );
  return Object.values(combineSchemasInFileList(specDirectories, platform).modules)
    .filter((schema) => schema.type === 'NativeModule')
    .filter((schema) => isAvailable(schema, platform));
}

/** The simplest value of `type`. */
function createValue(
  schema: NativeModuleSchema,
  type: Nullable<NativeModuleTypeAnnotation>,
): unknown {
  if (type.type === 'NullableTypeAnnotation') {
    return null;
  }
  if (type.type === 'PromiseTypeAnnotation') {
    return Promise.resolve(createValue(schema, type.elementType));
  }
  if (type.type === 'TypeAliasTypeAnnotation') {
    return createValue(schema, schema.aliasMap[type.name]);
  }
  if (type.type === 'UnionTypeAnnotation') {
    return createValue(schema, type.types[0]);
  }
  if (type.type === 'ObjectTypeAnnotation') {
    return Object.fromEntries(
      type.properties.map(({ name, typeAnnotation }) => [
        name,
        createValue(schema, typeAnnotation),
      ]),
    );
  }
  const simpleValues: Partial<Record<typeof type.type, unknown>> = {
    ArrayTypeAnnotation: [],
    // The `install` methods of JSI libraries report success with it.
    BooleanTypeAnnotation: true,
    DoubleTypeAnnotation: 1,
    FloatTypeAnnotation: 1,
    GenericObjectTypeAnnotation: {},
    Int32TypeAnnotation: 1,
    NumberTypeAnnotation: 1,
    StringTypeAnnotation: '',
  };
  return 'value' in type ? type.value : simpleValues[type.type];
}

function createMethod(
  schema: NativeModuleSchema,
  name: string,
  { params, returnTypeAnnotation }: NativeModuleFunctionTypeAnnotation,
): (...values: unknown[]) => unknown {
  const requiredCount = params.filter(({ optional }) => !optional).length;
  return (...values) => {
    if (values.length < requiredCount || values.length > params.length) {
      throw new Error(
        `${schema.moduleName}.${name} has ${params.length} parameters, received ${values.length} arguments`,
      );
    }
    return createValue(schema, returnTypeAnnotation);
  };
}

/** Has exactly the members of the spec. Its methods have no effect, and it emits no event. */
export function createModuleStub(schema: NativeModuleSchema): Record<string, unknown> {
  const stub: Record<string, unknown> = {};
  for (const { name, typeAnnotation: type } of schema.spec.methods) {
    const functionType = type.type === 'NullableTypeAnnotation' ? type.typeAnnotation : type;
    stub[name] = createMethod(schema, name, functionType);
  }
  for (const { name } of schema.spec.eventEmitters) {
    stub[name] = () => ({ remove: () => undefined });
  }
  return stub;
}
