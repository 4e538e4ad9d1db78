import * as base64 from 'base64-js';

import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { flushPromises } from '../../../test/support/startRuntime';
import { createTcpServer } from './createTcpServer';

function startListening(bindPort) {
  const nativeModule = {
    startListening: jest.fn(bindPort),
    stopListening: jest.fn(),
    acceptConnection: jest.fn(),
    onIncomingConnection: createNativeEvent(),
    onListenerFailure: createNativeEvent(),
    onData: createNativeEvent(),
    onClose: createNativeEvent(),
  };
  const events = [];
  const stopListening = createTcpServer(nativeModule, base64).startListening(41_847, {
    onListening: (port) => events.push(port),
    onFailure: () => events.push('failure'),
    onConnection: (connection, remoteAddress) =>
      connection.subscribeToData((bytes) => events.push([remoteAddress, ...bytes])),
  });
  return { nativeModule, events, stopListening };
}

const rejectBinding = () => Promise.reject(new Error('EADDRINUSE'));

test.each([
  ['the preferred port', async (port) => port, 41_847],
  [
    'another port if the preferred one is taken',
    async (port) => (port === 0 ? 50_000 : rejectBinding()),
    50_000,
  ],
  ['a failure if no port can be bound', rejectBinding, 'failure'],
])('reports %s', async (_description, bindPort, expected) => {
  const { events } = startListening(bindPort);
  await flushPromises();
  expect(events).toEqual([expected]);
});

test('binds no other port after it was stopped', async () => {
  const { nativeModule, stopListening } = startListening(rejectBinding);
  stopListening();
  await flushPromises();
  expect(nativeModule.startListening).toHaveBeenCalledTimes(1);
});

test('delivers the data of an accepted connection', () => {
  const { nativeModule, events } = startListening(async (port) => port);
  nativeModule.onIncomingConnection.emitEvent({ connectionId: -1, remoteAddress: '192.0.2.1' });
  const [[connectionId]] = nativeModule.acceptConnection.mock.calls;
  nativeModule.onData.emitEvent({ connectionId, base64: 'AQI=' });
  expect(events).toEqual([['192.0.2.1', 1, 2]]);
});
