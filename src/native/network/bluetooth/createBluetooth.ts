import { combineSubscriptions } from '../../../core/state/EventStream';
import type { Bluetooth, ScanListener, ScanStatus } from '../../../services/network/Bluetooth';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { Spec } from '../../specs/NativeBluetoothSerialAndroid';
import { subscribeToEvent } from '../../subscribeToEvent';
import { type Base64Codec, wrapNativeConnection } from '../wrapNativeConnection';
import { type LowEnergyRadio, openLowEnergyConnection } from './openLowEnergyConnection';

interface Dependencies extends Omit<LowEnergyRadio, 'startManager'> {
  /** Null on iOS. */
  readonly serialModule: Spec | null;
  readonly base64: Base64Codec;
}

/** By the library's `BleState`. Its other values are transient. */
const SCAN_STATUSES: Readonly<Partial<Record<string, ScanStatus>>> = {
  on: 'scanning',
  off: 'off',
  unsupported: 'unsupported',
  unauthorized: 'failed',
};

function scanDevices(
  { manager, startManager }: LowEnergyRadio,
  serialModule: Spec | null,
  listener: ScanListener,
): Unsubscribe {
  let status: ScanStatus | null = null;
  let isStopped = false;

  function setStatus(newStatus: ScanStatus | undefined): void {
    if (isStopped || newStatus === undefined || newStatus === status) {
      return;
    }
    status = newStatus;
    listener.onStatus(status);
    if (status === 'scanning') {
      startScan().catch(() => setStatus('failed'));
    }
  }

  async function startScan(): Promise<void> {
    // The scan has no filter, because a receiver need not advertise its serial service.
    const [pairedDevices = []] = await Promise.all([
      serialModule?.listPairedDevices(),
      manager.scan(),
    ]);
    if (!isStopped) {
      pairedDevices.forEach(({ address, name }) =>
        listener.onDevice({ id: address, name, transport: 'spp' }),
      );
    }
  }

  const unsubscribe = combineSubscriptions(
    subscribeToEvent(manager.onDidUpdateState.bind(manager), ({ state }) =>
      setStatus(SCAN_STATUSES[state]),
    ),
    subscribeToEvent(
      manager.onDiscoverPeripheral.bind(manager),
      ({ id, name: cachedName, advertising }) => {
        const name = advertising.localName || cachedName;
        if (name && advertising.isConnectable !== false) {
          listener.onDevice({ id, name, transport: 'le' });
        }
      },
    ),
  );
  startManager()
    .then(() => manager.checkState())
    .then(
      (state) => setStatus(SCAN_STATUSES[state]),
      () => setStatus('failed'),
    );

  return combineSubscriptions(unsubscribe, () => {
    isStopped = true;
    if (status !== null) {
      // `stopScan` rejects while the radio is off, which has already ended the scan.
      manager.stopScan().catch(() => undefined);
    }
  });
}

export function createBluetooth({
  manager,
  platform,
  serialModule,
  base64,
}: Dependencies): Bluetooth {
  let managerStart: Promise<void> | null = null;
  let serialConnectionCount = 0;
  const radio: LowEnergyRadio = {
    manager,
    platform,
    // Not at launch, because starting shows the permission prompt on iOS.
    startManager: () => (managerStart ??= manager.start({ showAlert: false })),
  };
  return {
    scanDevices: (listener) => scanDevices(radio, serialModule, listener),
    openConnection({ id, transport }) {
      if (transport === 'le' || serialModule === null) {
        return openLowEnergyConnection(radio, id);
      }
      serialConnectionCount += 1;
      const connection = wrapNativeConnection(serialModule, base64, serialConnectionCount);
      serialModule.openConnection(serialConnectionCount, id);
      return connection;
    },
  };
}
