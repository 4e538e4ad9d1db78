import { createAppleWatchTransport } from './createAppleWatchTransport';

test('rejects with the error of the library', async () => {
  const transport = createAppleWatchTransport({
    sendMessage: (_message, _onReply, onError) => onError(new Error('Not reachable')),
  });

  await expect(transport.sendMessage('text')).rejects.toThrow('Not reachable');
});

test('defers messages through the application context', () => {
  const updateApplicationContext = jest.fn();

  createAppleWatchTransport({ updateApplicationContext }).setDeferredMessages(['first', 'second']);

  expect(updateApplicationContext).toHaveBeenCalledWith({ texts: ['first', 'second'] });
});

test('empties the application context when the messages exceed it', () => {
  const updateApplicationContext = jest.fn();

  createAppleWatchTransport({ updateApplicationContext }).setDeferredMessages([
    'é'.repeat(131_073),
  ]);

  expect(updateApplicationContext).toHaveBeenCalledWith({ texts: [] });
});
