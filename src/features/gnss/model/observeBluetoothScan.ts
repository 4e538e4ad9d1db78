import { createObservable, type Observable, subscribeWhile } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import type { BluetoothDevice, ScanStatus } from '../../../services/network/Bluetooth';
import type { Unsubscribe } from '../../../services/Unsubscribe';

/** Bounds the list in a crowd. */
const MAXIMUM_DEVICE_COUNT = 100;

export interface BluetoothScan {
  /** Null without the permission, and until the radio has reported its state. */
  readonly status: ScanStatus | null;
  /** In order of discovery, so that no row moves under a finger. */
  readonly devices: readonly BluetoothDevice[];
}

const NO_SCAN: BluetoothScan = { status: null, devices: [] };

export function isSameDevice(first: BluetoothDevice, second: BluetoothDevice | null): boolean {
  return first.id === second?.id && first.transport === second.transport;
}

/** Scans while the result has listeners and the permission is granted. */
export function observeBluetoothScan({
  permissions,
  services,
}: Pick<Runtime, 'permissions' | 'services'>): Observable<BluetoothScan> {
  const scan = createObservable(NO_SCAN, () =>
    subscribeWhile(
      permissions.observeStatus('bluetooth'),
      (status) => status === 'granted',
      startScan,
    ),
  );

  function addDevice(device: BluetoothDevice): void {
    const { status, devices } = scan.getValue();
    if (
      devices.length < MAXIMUM_DEVICE_COUNT &&
      !devices.some((other) => isSameDevice(device, other))
    ) {
      scan.setValue({ status, devices: [...devices, device] });
    }
  }

  function startScan(): Unsubscribe {
    scan.setValue(NO_SCAN);
    return services.bluetooth.scanDevices({
      onStatus: (status) => scan.setValue({ status, devices: [] }),
      onDevice: addDevice,
    });
  }

  return scan;
}
