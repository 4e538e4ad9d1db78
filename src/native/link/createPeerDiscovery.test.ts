import { readFileSync } from 'node:fs';

import { flushPromises } from '../../../test/support/startRuntime';
import { createPeerDiscovery } from './createPeerDiscovery';

const ADVERTISEMENT = { sessionId: 'a1', peerId: 'b2', port: 41_847 };

function createDiscovery(overrides = {}) {
  const zeroconf = {
    publishService: jest.fn(async ({ name }) => ({ name: `${name} (2)` })),
    unpublishService: jest.fn(),
    subscribe: jest.fn(),
    scan: jest.fn(),
    ...overrides,
  };
  return { zeroconf, discovery: createPeerDiscovery(() => zeroconf) };
}

test('reads an advertisement that it has published', async () => {
  const { zeroconf, discovery } = createDiscovery();
  const listener = jest.fn();
  discovery.startAdvertising(ADVERTISEMENT, jest.fn());
  discovery.startBrowsing(listener);
  await flushPromises();
  const [[, emitResolved]] = zeroconf.subscribe.mock.calls;
  emitResolved({ ...zeroconf.publishService.mock.calls[0][0], ipv4: ['192.0.2.1'] });
  expect(listener.mock.calls).toEqual([[{ ...ADVERTISEMENT, address: '192.0.2.1' }]]);
});

test('browses a service type that Info.plist declares', () => {
  const { zeroconf, discovery } = createDiscovery();
  discovery.startBrowsing(jest.fn());
  const [[{ type, protocol }]] = zeroconf.scan.mock.calls;
  expect(readFileSync('ios/OfflineNavigation/Info.plist', 'utf8')).toContain(
    `>_${type}._${protocol}<`,
  );
});

test('withdraws a pending publication under the name that the system gives it', async () => {
  const { zeroconf, discovery } = createDiscovery();
  discovery.startAdvertising(ADVERTISEMENT, jest.fn())();
  await flushPromises();
  expect(zeroconf.unpublishService.mock.calls).toEqual([['b2 (2)']]);
});

test('reports a failed publication', async () => {
  const { discovery } = createDiscovery({
    publishService: () => Promise.reject(new Error('NsdManager 0')),
  });
  const onFailure = jest.fn();
  discovery.startAdvertising(ADVERTISEMENT, onFailure);
  await flushPromises();
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('treats the access status %s as %s', async (status, expected) => {
  const { discovery } = createDiscovery({ checkLocalNetworkAccess: async () => status });
  expect(await discovery.requestAccess()).toBe(expected);
});
