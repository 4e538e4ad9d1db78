import * as base64 from 'base64-js';

import {
  SIMULATED_BLUETOOTH_RECEIVERS,
  SIMULATED_RECEIVER,
} from '../../dev/simulator/gnss/simulatedServers';
import { createBluetooth } from '../../src/native/network/bluetooth/createBluetooth';
import { createTcpClient } from '../../src/native/network/createTcpClient';
import { createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import { defineSourceTests, isStarted } from '../support/native/subscriptionContract';
import { flushPromises } from '../support/startRuntime';

const [LOW_ENERGY_DEVICE, SERIAL_DEVICE] = SIMULATED_BLUETOOTH_RECEIVERS;
const UART_CHARACTERISTIC = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristic: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  properties: { Write: 'Write' },
};

function createLowEnergyAdapter() {
  const methodNames = ['start', 'scan', 'stopScan', 'connect', 'disconnect', 'startNotification'];
  const manager = {
    ...createNativeModule(
      ...methodNames,
      'onDidUpdateState',
      'onDiscoverPeripheral',
      'onStopScan',
      'onDidUpdateValueForCharacteristic',
      'onDisconnectPeripheral',
    ),
    checkState: async () => 'on',
    retrieveServices: async () => ({ characteristics: [UART_CHARACTERISTIC] }),
    requestMTU: async () => 517,
  };
  methodNames.forEach((name) => manager[name].mockResolvedValue());
  return {
    manager,
    bluetooth: createBluetooth({ manager, platform: 'android', serialModule: null }),
  };
}

/** TCP and the Serial Port Profile have the same native interface. */
function createSocketFixture(openConnection) {
  const nativeModule = createNativeModule('openConnection', 'closeConnection', 'onData', 'onClose');
  const connection = openConnection(nativeModule);
  const [connectionId] = nativeModule.openConnection.mock.lastCall;
  return {
    connection,
    receiveData: () => nativeModule.onData.queueEvent({ connectionId, base64: 'JA==' }),
    disconnectPeer: () => nativeModule.onClose.queueEvent({ connectionId, reason: 'closed' }),
  };
}

function createFakeFixture(connection, simulator) {
  return {
    connection,
    receiveData: () => simulator.advanceTime(1000),
    disconnectPeer() {
      simulator.setState({ isBluetoothOn: false, isAirplaneMode: true });
      simulator.advanceTime(1000);
    },
  };
}

describeContract(
  'Bluetooth scan',
  {
    fake: ({ bluetooth }, simulator) => ({
      subscribe: (onDevice) => bluetooth.scanDevices({ onDevice, onStatus: jest.fn() }),
      triggerEvent() {
        simulator.setState({ isExternalReceiverOn: false });
        simulator.setState({ isExternalReceiverOn: true });
      },
      isRunning: () => simulator.resources.hasResource('bluetoothScan'),
    }),
    adapter() {
      const { manager, bluetooth } = createLowEnergyAdapter();
      return {
        subscribe: (onDevice) => bluetooth.scanDevices({ onDevice, onStatus: jest.fn() }),
        triggerEvent: () =>
          manager.onDiscoverPeripheral.queueEvent({ ...LOW_ENERGY_DEVICE, advertising: {} }),
        isRunning: () => isStarted(manager.scan, manager.stopScan),
      };
    },
  },
  (createFixture) => defineSourceTests(createFixture, LOW_ENERGY_DEVICE),
);

describeContract(
  'Connection',
  {
    'Bluetooth fake': ({ bluetooth }, simulator) =>
      createFakeFixture(bluetooth.openConnection(LOW_ENERGY_DEVICE), simulator),
    'TCP fake': ({ tcpClient }, simulator) =>
      createFakeFixture(tcpClient.openConnection(SIMULATED_RECEIVER), simulator),
    'TCP adapter': () =>
      createSocketFixture((nativeModule) =>
        createTcpClient(nativeModule, base64).openConnection(SIMULATED_RECEIVER),
      ),
    'Bluetooth serial adapter': () =>
      createSocketFixture((serialModule) =>
        createBluetooth({ serialModule, base64 }).openConnection(SERIAL_DEVICE),
      ),
    'Bluetooth Low Energy adapter'() {
      const { manager, bluetooth } = createLowEnergyAdapter();
      const peripheral = LOW_ENERGY_DEVICE.id;
      return {
        connection: bluetooth.openConnection(LOW_ENERGY_DEVICE),
        receiveData: () =>
          manager.onDidUpdateValueForCharacteristic.queueEvent({ peripheral, value: [36] }),
        disconnectPeer: () => manager.onDisconnectPeripheral.queueEvent({ peripheral }),
      };
    },
  },
  (createFixture) => {
    async function establishConnection() {
      const fixture = { ...createFixture(), onData: jest.fn(), onClose: jest.fn() };
      fixture.connection.subscribeToData(fixture.onData);
      fixture.connection.subscribeToClose(fixture.onClose);
      fixture.receiveData();
      await flushPromises();
      return fixture;
    }

    test('delivers received bytes', async () => {
      expect((await establishConnection()).onData).toHaveBeenCalledWith(expect.any(Uint8Array));
    });

    test('reports a disconnection once', async () => {
      const { disconnectPeer, onClose } = await establishConnection();
      disconnectPeer();
      disconnectPeer();
      await flushPromises();
      expect(onClose.mock.calls).toEqual([['closed']]);
    });

    test('delivers no queued bytes after closeConnection', async () => {
      const { connection, receiveData, onData } = await establishConnection();
      receiveData();
      connection.closeConnection();
      onData.mockClear();
      receiveData();
      await flushPromises();
      expect(onData).not.toHaveBeenCalled();
    });

    test('reports no disconnection after closeConnection', async () => {
      const { connection, disconnectPeer, onClose } = await establishConnection();
      connection.closeConnection();
      disconnectPeer();
      await flushPromises();
      expect(onClose).not.toHaveBeenCalled();
    });
  },
);
