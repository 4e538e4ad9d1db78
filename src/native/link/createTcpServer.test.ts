import * as base64 from 'base64-js';

import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { flushPromises } from '../../../test/support/startRuntime';
import { createTcpServer } from './createTcpServer';

function startListening(bindPort) {
  const nativeModule = {
    startListening: jest.fn(bindPort),
    stopListening: jest.fn(),
    onIncomingConnection: createNativeEvent(),
    onListenerFailure: createNativeEvent(),
  };
  const events = [];
  const stopListening = createTcpServer(nativeModule, base64).startListening(41_847, {
    onListening: (port) => events.push(port),
    onFailure: () => events.push('failure'),
  });
  return { nativeModule, events, stopListening };
}

const rejectBinding = () => Promise.reject(new Error('EADDRINUSE'));

test.each([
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
