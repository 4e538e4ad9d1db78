import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeIncomingRequest = {
  /** `file`, `text` or `quickAction`. */
  kind: string;
  /** The file's URI, the text or the action's ID. */
  value: string;
  /** As the sender declares it. Empty on iOS. */
  mimeType: string;
  /** Time of arrival on the monotonic clock. */
  timestampMs: number;
};

export type NativeFileCopy = {
  /** Empty when the sender gives none. */
  name: string;
  /** Above `maximumByteCount`, the copy is missing or incomplete. */
  byteCount: number;
};

export type NativeQuickAction = {
  id: string;
  title: string;
};

export interface Spec extends TurboModule {
  /** Empties the queue, which also holds the requests from before JavaScript started. */
  takeRequests(): NativeIncomingRequest[];
  /** `uri` is the `value` of a request. The parent directory of `absolutePath` must exist. */
  copyFile(uri: string, absolutePath: string, maximumByteCount: number): Promise<NativeFileCopy>;
  setQuickActions(actions: NativeQuickAction[]): void;
  readonly onRequestQueued: CodegenTypes.EventEmitter<void>;
}

export const nativeIncomingRequests =
  TurboModuleRegistry.getEnforcing<Spec>('ToolkitIncomingRequests');
