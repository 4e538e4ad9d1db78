import * as base64 from 'base64-js';

import { createNativeEvent } from '../../../../test/support/native/createNativeEvent';
import { createBluetooth } from './createBluetooth';

const UART_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const UART_WRITE = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
const UART = { service: UART_SERVICE, characteristic: UART_WRITE, properties: { Write: 'Write' } };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function createAdapter({ platform = 'android', state = 'on', characteristics = [UART] } = {}) {
  const events = {
    state: createNativeEvent(),
    discovery: createNativeEvent(),
    scanEnd: createNativeEvent(),
    value: createNativeEvent(),
    disconnection: createNativeEvent(),
    serialData: createNativeEvent(),
  };
  let currentState = state;
  events.state((event) => (currentState = event.state));
  const manager = {
    start: jest.fn().mockResolvedValue(),
    checkState: async () => currentState,
    scan: jest.fn().mockResolvedValue(),
    stopScan: jest.fn().mockResolvedValue(),
    connect: jest.fn().mockResolvedValue(),
    disconnect: jest.fn().mockResolvedValue(),
    retrieveServices: async () => ({ characteristics }),
    requestMTU: async () => 517,
    getMaximumWriteValueLengthForWithoutResponse: async () => 182,
    startNotification: jest.fn().mockResolvedValue(),
    write: jest.fn().mockResolvedValue(),
    writeWithoutResponse: jest.fn().mockResolvedValue(),
    onDidUpdateState: events.state,
    onDiscoverPeripheral: events.discovery,
    onStopScan: events.scanEnd,
    onDidUpdateValueForCharacteristic: events.value,
    onDisconnectPeripheral: events.disconnection,
  };
  const serialModule = {
    listPairedDevices: async () => [{ address: 'B', name: 'Paired' }],
    openConnection: jest.fn(),
    onData: events.serialData,
    onClose: createNativeEvent(),
  };
  return {
    events,
    manager,
    bluetooth: createBluetooth({ manager, platform, serialModule, base64 }),
  };
}

async function startScan(options) {
  const adapter = createAdapter(options);
  const listener = { onStatus: jest.fn(), onDevice: jest.fn() };
  adapter.bluetooth.scanDevices(listener);
  await flushPromises();
  return { ...adapter, ...listener };
}

async function openConnection(options, transport = 'le') {
  const adapter = createAdapter(options);
  const connection = adapter.bluetooth.openConnection({ id: 'A', name: 'Rover', transport });
  const listeners = { onData: jest.fn(), onClose: jest.fn() };
  connection.subscribeToData(listeners.onData);
  connection.subscribeToClose(listeners.onClose);
  await flushPromises();
  return { ...adapter, ...listeners, connection };
}

test('does not start the manager before its first use', () => {
  expect(createAdapter().manager.start).not.toHaveBeenCalled();
});

describe('scan', () => {
  test('reports paired devices and named, connectable peripherals', async () => {
    const { events, onDevice } = await startScan();
    events.discovery.emitEvent({ id: 'A', advertising: { localName: 'Rover' } });
    events.discovery.emitEvent({ id: 'C', advertising: {} });
    events.discovery.emitEvent({ id: 'D', name: 'Beacon', advertising: { isConnectable: false } });
    events.discovery.emitEvent({ id: 'E', name: 'Beacon', advertising: { isConnectable: 0 } });
    expect(onDevice.mock.calls.flat()).toEqual([
      { id: 'B', name: 'Paired', transport: 'spp' },
      { id: 'A', name: 'Rover', transport: 'le' },
    ]);
  });

  test('starts when the radio is turned on', async () => {
    const { events, manager, onStatus } = await startScan({ state: 'off' });
    events.state.emitEvent({ state: 'on' });
    expect(onStatus.mock.calls.flat()).toEqual(['off', 'scanning']);
    expect(manager.scan).toHaveBeenCalledTimes(1);
  });

  test.each([
    [0, 'scanning'],
    [2, 'failed'],
  ])('maps the stop status %i to %s', async (status, expected) => {
    const { events, onStatus } = await startScan();
    events.scanEnd.emitEvent({ status });
    expect(onStatus).toHaveBeenLastCalledWith(expected);
  });

  test('does not start after it was stopped', async () => {
    const { bluetooth, manager } = createAdapter();
    const stopScan = bluetooth.scanDevices({ onStatus: jest.fn(), onDevice: jest.fn() });
    stopScan();
    await flushPromises();
    expect(manager.scan).not.toHaveBeenCalled();
  });
});

describe('Low Energy connection', () => {
  test('connects only after iOS has reported that the radio is on', async () => {
    const { events, manager } = await openConnection({ platform: 'ios', state: 'unknown' });
    expect(manager.connect).not.toHaveBeenCalled();
    events.state.emitEvent({ state: 'on' });
    await flushPromises();
    expect(manager.connect).toHaveBeenCalledWith('A');
  });

  test('does not connect if it was closed while the radio state was unknown', async () => {
    const { connection, events, manager } = await openConnection({
      platform: 'ios',
      state: 'unknown',
    });
    connection.closeConnection();
    events.state.emitEvent({ state: 'on' });
    await flushPromises();
    expect(manager.connect).not.toHaveBeenCalled();
  });

  test('is unreachable while the radio is off', async () => {
    const { onClose } = await openConnection({ state: 'off' });
    expect(onClose).toHaveBeenCalledWith('unreachable');
  });

  test('delivers the notifications of its own peripheral', async () => {
    const { events, onData } = await openConnection();
    events.value.emitEvent({ peripheral: 'other', value: [9] });
    events.value.emitEvent({ peripheral: 'A', value: [36, 211] });
    expect(onData.mock.calls.flat()).toEqual([Uint8Array.of(36, 211)]);
  });

  test('uses acknowledged writes within the requested MTU', async () => {
    const { connection, manager } = await openConnection();
    connection.writeBytes(Uint8Array.of(1, 2));
    expect(manager.write).toHaveBeenCalledWith('A', UART_SERVICE, UART_WRITE, [1, 2], 244);
  });

  test('uses unacknowledged writes for a 16-bit service that offers no others', async () => {
    const characteristics = [
      {
        service: 'ffe0',
        characteristic: 'ffe1',
        properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
      },
    ];
    const { connection, manager } = await openConnection({ platform: 'ios', characteristics });
    connection.writeBytes(Uint8Array.of(1));
    expect(manager.writeWithoutResponse).toHaveBeenCalledWith('A', 'ffe0', 'ffe1', [1], 182);
  });

  test('drops the oldest whole writes while the link is busy', async () => {
    const { connection, manager } = await openConnection();
    [1, 2, 3, 4].forEach((value) => connection.writeBytes(new Uint8Array(4000).fill(value)));
    await flushPromises();
    const writtenBytes = manager.write.mock.calls.flatMap(([, , , data]) => data);
    expect(writtenBytes).toEqual([1, 3, 4].flatMap((value) => Array(4000).fill(value)));
  });

  test('releases a peripheral that has no serial service', async () => {
    const { manager, onClose } = await openConnection({ characteristics: [] });
    expect(onClose).toHaveBeenCalledWith('unreachable');
    expect(manager.disconnect).toHaveBeenCalledWith('A');
  });

  test('closes when the peripheral disconnects', async () => {
    const { events, onClose } = await openConnection();
    events.disconnection.emitEvent({ peripheral: 'A' });
    expect(onClose).toHaveBeenCalledWith('closed');
  });
});

test('reads an SPP device through the serial module', async () => {
  const { events, onData } = await openConnection({}, 'spp');
  events.serialData.emitEvent({ connectionId: 1, base64: 'JEc=' });
  expect(onData).toHaveBeenCalledWith(Uint8Array.of(36, 71));
});
