import { createAppleWatchTransport } from './createAppleWatchTransport';

test.each([
  ['noWatch', false, false, false],
  ['notInstalled', true, false, false],
  ['outOfRange', true, true, false],
  ['connected', true, true, true],
])('reports %s', async (expected, isPaired, isInstalled, isReachable) => {
  const transport = createAppleWatchTransport({
    getIsPaired: async () => isPaired,
    getIsWatchAppInstalled: async () => isInstalled,
    getReachability: async () => isReachable,
  });

  expect(await transport.getConnection()).toBe(expected);
});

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
