import * as base64 from 'base64-js';

import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createTcpClient } from './createTcpClient';

function openConnection() {
  const nativeModule = {
    openConnection: jest.fn(),
    writeBytes: jest.fn(),
    closeConnection: jest.fn(),
    onData: createNativeEvent(),
    onClose: createNativeEvent(),
  };
  const connection = createTcpClient(nativeModule, base64).openConnection({
    host: 'example.org',
    port: 443,
    usesTls: true,
  });
  const events = [];
  connection.subscribeToData((bytes) => events.push(Array.from(bytes)));
  connection.subscribeToClose((reason) => events.push(reason));
  return { nativeModule, connection, events };
}

test('passes the endpoint to the native module', () => {
  expect(openConnection().nativeModule.openConnection.mock.calls).toEqual([
    [1, 'example.org', 443, true],
  ]);
});

test('writes Base64', () => {
  const { nativeModule, connection } = openConnection();
  connection.writeBytes(Uint8Array.of(0xd3, 0));
  expect(nativeModule.writeBytes.mock.calls).toEqual([[1, '0wA=']]);
});

test('delivers only the events of its own connection', () => {
  const { nativeModule, events } = openConnection();
  nativeModule.onClose.emitEvent({ connectionId: 2, reason: 'closed' });
  nativeModule.onData.emitEvent({ connectionId: 2, base64: 'AAA=' });
  nativeModule.onData.emitEvent({ connectionId: 1, base64: '0wA=' });
  nativeModule.onClose.emitEvent({ connectionId: 1, reason: 'certificate' });
  expect(events).toEqual([[0xd3, 0], 'certificate']);
});

test('delivers no event after closeConnection', () => {
  const { nativeModule, connection, events } = openConnection();
  connection.closeConnection();
  nativeModule.onClose.emitEvent({ connectionId: 1, reason: 'closed' });
  expect(events).toEqual([]);
});

test('releases the native connection once when both sides close', () => {
  const { nativeModule, connection } = openConnection();
  nativeModule.onClose.emitEvent({ connectionId: 1, reason: 'closed' });
  connection.closeConnection();
  expect(nativeModule.closeConnection.mock.calls).toEqual([[1]]);
});
