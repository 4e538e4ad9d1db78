declare module '@react-native/codegen/lib/cli/combine/combine-js-to-schema' {
  import type { SchemaType } from '@react-native/codegen/lib/CodegenSchema';

  export function combineSchemasInFileList(
    paths: string[],
    platform: string,
    excludedPathPattern?: RegExp,
  ): SchemaType;
}
