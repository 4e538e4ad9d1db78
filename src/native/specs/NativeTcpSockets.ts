import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeConnectionData = { connectionId: number; base64: string };

/** `reason` is a `CloseReason` of Connection.ts. */
export type NativeConnectionClose = { connectionId: number; reason: string };

/** `connectionId` is negative, so it never equals one that was passed to `openConnection`. */
export type NativeIncomingConnection = { connectionId: number; remoteAddress: string };

/**
 * react-native-tcp-socket does not serve here. On Android it never checks the TLS host name, and it
 * reaches Wi-Fi by binding the whole process. On iOS it reports a rejected certificate only as
 * localized text.
 */
export interface Spec extends TurboModule {
  /** `port` is in [1, 65535]. */
  openConnection(connectionId: number, host: string, port: number, usesTls: boolean): void;
  /** The bytes wait until the connection is established and, with TLS, verified. */
  writeBytes(connectionId: number, base64: string): void;
  /** Releases the connection, also after `onClose`. Events that are already queued can follow. */
  closeConnection(connectionId: number): void;
  /** Replaces the listening socket and resolves to its port. `port` 0 selects a free one. */
  startListening(port: number): Promise<number>;
  /** Also closes the incoming connections that were not accepted. */
  stopListening(): void;
  /** Starts the events of an incoming connection. An event that has no subscriber yet is lost. */
  acceptConnection(connectionId: number): void;
  readonly onIncomingConnection: CodegenTypes.EventEmitter<NativeIncomingConnection>;
  readonly onListenerFailure: CodegenTypes.EventEmitter<void>;
  readonly onData: CodegenTypes.EventEmitter<NativeConnectionData>;
  readonly onClose: CodegenTypes.EventEmitter<NativeConnectionClose>;
}

export const nativeTcpSockets = TurboModuleRegistry.getEnforcing<Spec>('ToolkitTcpSockets');
