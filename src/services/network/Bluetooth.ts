import type { Unsubscribe } from '../Unsubscribe';
import type { Connection } from './Connection';

export interface BluetoothDevice {
  /** The address on Android. On iOS, an identifier that is valid on this phone only. */
  readonly id: string;
  readonly name: string;
  /** `le`: a serial service of Bluetooth Low Energy. `spp`: the Serial Port Profile, on Android. */
  readonly transport: 'le' | 'spp';
}

export type ScanStatus = 'scanning' | 'off' | 'unsupported' | 'failed';

export interface ScanListener {
  onStatus(status: ScanStatus): void;
  /** Can be called repeatedly for one device. */
  onDevice(device: BluetoothDevice): void;
}

/** Serial connections to nearby devices. Both methods need the `bluetooth` permission. */
export interface Bluetooth {
  /** Reports paired `spp` devices and named `le` devices, whenever the radio is on. One at a time. */
  scanDevices(listener: ScanListener): Unsubscribe;
  /** Returns at once; a failure to connect is a close event. A slow link drops whole writes. */
  openConnection(device: BluetoothDevice): Connection;
}
