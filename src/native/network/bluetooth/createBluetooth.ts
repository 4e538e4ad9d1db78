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

/** Android's `SCAN_MODE_LOW_LATENCY`. The default mode listens only part of the time. */
const LOW_LATENCY_SCAN_MODE = 2;
/** The status of `onStopScan` after `stopScan`. Android reports a failed scan with another one. */
const SCAN_STOPPED_STATUS = 0;

/** On iOS the state is `unknown` just after `start`, and Core Bluetooth ignores every command. */
async function waitForKnownState(manager: LowEnergyRadio['manager']): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  await new Promise<void>((resolve, reject) => {
    function handleState(state: string): void {
      if (state !== 'unknown') {
        resolve();
      }
    }
    unsubscribe = subscribeToEvent(manager.onDidUpdateState.bind(manager), ({ state }) =>
      handleState(state),
    );
    manager.checkState().then(handleState, reject);
  }).finally(() => unsubscribe?.());
}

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
      manager.scan({ scanMode: LOW_LATENCY_SCAN_MODE }),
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
    subscribeToEvent(manager.onStopScan.bind(manager), (event) => {
      if (event.status !== SCAN_STOPPED_STATUS) {
        setStatus('failed');
      }
    }),
    subscribeToEvent(
      manager.onDiscoverPeripheral.bind(manager),
      ({ id, name: cachedName, advertising }) => {
        const name = advertising.localName || cachedName;
        // iOS passes Core Bluetooth's NSNumber, which can arrive as 0 or 1.
        if (name && (advertising.isConnectable ?? true)) {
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
      // `stopScan` rejects on a phone without Bluetooth, where no scan has started.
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
    startManager: () =>
      (managerStart ??= manager.start({ showAlert: false }).then(() => waitForKnownState(manager))),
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
