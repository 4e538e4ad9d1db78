import { combineSubscriptions } from '../../../src/core/state/EventStream';
import type { Bluetooth, ScanListener } from '../../../src/services/network/Bluetooth';
import { type Connection, createConnection } from '../../../src/services/network/Connection';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import { subscribeToEpochTimes } from '../../simulator/gnss/gnssTime';
import { NmeaReceiver } from '../../simulator/gnss/NmeaReceiver';
import { SIMULATED_BLUETOOTH_RECEIVERS } from '../../simulator/gnss/simulatedServers';
import type { Simulator } from '../../simulator/Simulator';

/** The payload of a notification at the default MTU, so that every sentence arrives in parts. */
const PACKET_BYTE_COUNT = 20;

function scanDevices(simulator: Simulator, listener: ScanListener): Unsubscribe {
  function reportDevices(): void {
    const { isBluetoothOn, isExternalReceiverOn } = simulator.getState();
    listener.onStatus(isBluetoothOn ? 'scanning' : 'off');
    if (isBluetoothOn) {
      // A paired device is listed whether or not it is on.
      SIMULATED_BLUETOOTH_RECEIVERS.filter(
        ({ transport }) => transport === 'spp' || isExternalReceiverOn,
      ).forEach(listener.onDevice);
    }
  }

  simulator.resources.assertInactive('bluetoothScan');
  reportDevices();
  return simulator.resources.trackResource(
    'bluetoothScan',
    combineSubscriptions(
      simulator.subscribeToState((state) => state.isBluetoothOn, reportDevices),
      simulator.subscribeToState((state) => state.isExternalReceiverOn, reportDevices),
    ),
  );
}

function openConnection(simulator: Simulator): Connection {
  const receiver = new NmeaReceiver(simulator, sendPackets);
  let isConnected = false;
  const { connection, emitData, emitClose } = createConnection({
    writeBytes: (bytes) => receiver.receiveBytes(bytes),
    releaseSocket: simulator.resources.trackResource(
      'bluetoothConnection',
      subscribeToEpochTimes(simulator, handleEpochTime),
    ),
  });

  function sendPackets(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += PACKET_BYTE_COUNT) {
      emitData(bytes.subarray(offset, offset + PACKET_BYTE_COUNT));
    }
  }

  function handleEpochTime(): void {
    const { isBluetoothOn, isExternalReceiverOn } = simulator.getState();
    if (
      isBluetoothOn &&
      isExternalReceiverOn &&
      simulator.getPermission('bluetooth') === 'granted'
    ) {
      isConnected = true;
      receiver.sendEpoch();
    } else {
      emitClose(isConnected ? 'closed' : 'unreachable');
    }
  }

  return connection;
}

export function createFakeBluetooth(simulator: Simulator): Bluetooth {
  return {
    scanDevices: (listener) => scanDevices(simulator, listener),
    openConnection: () => openConnection(simulator),
  };
}
