import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeConnectionData = { connectionId: number; base64: string };

/** `reason` is a `CloseReason` of Connection.ts. */
export type NativeConnectionClose = { connectionId: number; reason: string };

/**
 * react-native-tcp-socket does not serve here: on Android it never checks the TLS host name, and
 * on iOS it reports a rejected certificate only as localized text.
 */
export interface Spec extends TurboModule {
  /** `port` is in [1, 65535]. */
  openConnection(connectionId: number, host: string, port: number, usesTls: boolean): void;
  /** The bytes wait until the connection is established and, with TLS, verified. */
  writeBytes(connectionId: number, base64: string): void;
  /** Releases the connection, also after `onClose`. Events that are already queued can follow. */
  closeConnection(connectionId: number): void;
  readonly onData: CodegenTypes.EventEmitter<NativeConnectionData>;
  readonly onClose: CodegenTypes.EventEmitter<NativeConnectionClose>;
}

export const nativeTcpClient = TurboModuleRegistry.getEnforcing<Spec>('ToolkitTcpClient');
