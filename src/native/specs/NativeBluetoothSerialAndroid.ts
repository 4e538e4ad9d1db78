import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativePairedDevice = { address: string; name: string };
export type NativeSerialData = { connectionId: number; base64: string };
/** `reason` is a `CloseReason` of Connection.ts. */
export type NativeSerialClose = { connectionId: number; reason: string };

/** RFCOMM sockets of the Serial Port Profile. iOS offers them only to certified accessories. */
export interface Spec extends TurboModule {
  /** The paired devices that have the profile, or whose profiles are unknown. */
  listPairedDevices(): Promise<NativePairedDevice[]>;
  openConnection(connectionId: number, address: string): void;
  /** While the queue is full, its oldest write is dropped. */
  writeBytes(connectionId: number, base64: string): void;
  /** Releases the connection, also after `onClose`. */
  closeConnection(connectionId: number): void;
  readonly onData: CodegenTypes.EventEmitter<NativeSerialData>;
  readonly onClose: CodegenTypes.EventEmitter<NativeSerialClose>;
}

export const nativeBluetoothSerial = TurboModuleRegistry.get<Spec>('ToolkitBluetoothSerial');
