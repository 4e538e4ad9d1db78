import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to exactly `byteCount` bytes in Base64. `offset` may exceed 2³¹. */
  readRange(absolutePath: string, offset: number, byteCount: number): Promise<string>;
}

export const nativeFileRange = TurboModuleRegistry.get<Spec>('ToolkitFileRange');
