import { createIncomingRequests } from './createIncomingRequests';

const CHAT_FILE = { uri: 'content://chat/1', mimeType: 'application/octet-stream' };
const FILE_BYTE_COUNT = 100;

function createFixture(platform = 'android') {
  const queue = [];
  const nativeModule = {
    takeRequests: () => queue.splice(0),
    onRequestQueued: jest.fn(() => ({ remove: jest.fn() })),
    copyFile: jest.fn(async () => ({ name: 'Walk.gpx', byteCount: FILE_BYTE_COUNT })),
  };
  const permissions = { requestPermission: jest.fn() };
  const service = createIncomingRequests({
    nativeModule,
    fileSystem: { mkdir: jest.fn() },
    dataDirectory: { resolvePath: (path) => `/cache/${path}` },
    permissions,
    platform,
  });
  return { queue, nativeModule, permissions, service };
}

test.each([
  [{ kind: 'file', value: CHAT_FILE.uri, ...CHAT_FILE }, [{ kind: 'file', file: CHAT_FILE }]],
  [{ kind: 'text', value: 'markHere' }, [{ kind: 'text', text: 'markHere' }]],
  [
    { kind: 'quickAction', value: 'qibla', timestampMs: 5 },
    [{ kind: 'quickAction', id: 'qibla', timestampMs: 5 }],
  ],
  [{ kind: 'quickAction', value: 'unknown' }, []],
])('converts the request %j from before the subscription', (request, expected) => {
  const { queue, service } = createFixture();
  queue.push(request);
  const received = [];

  service.subscribeToRequests((value) => received.push(value));

  expect(received).toEqual(expected);
});

test('delivers a request that arrives after the subscription', () => {
  const { queue, nativeModule, service } = createFixture();
  const listener = jest.fn();
  service.subscribeToRequests(listener);
  const [emitEvent] = nativeModule.onRequestQueued.mock.lastCall;

  queue.push({ kind: 'text', value: 'Zermatt' });
  emitEvent();

  expect(listener).toHaveBeenCalledWith({ kind: 'text', text: 'Zermatt' });
});

test.each([
  [FILE_BYTE_COUNT, { name: 'Walk.gpx', path: 'temporary/a', byteCount: FILE_BYTE_COUNT }],
  [FILE_BYTE_COUNT - 1, null],
])('applies the limit %i to a copy', async (maximumByteCount, expected) => {
  const { service } = createFixture();

  expect(await service.copyFile(CHAT_FILE, 'temporary/a', maximumByteCount)).toEqual(expected);
});

test('refuses a file: URI on Android', async () => {
  const file = { uri: 'file:///data/data/app/files/data/app.db', mimeType: '' };

  await expect(createFixture().service.copyFile(file, 'temporary/a', 1e6)).rejects.toThrow(
    'must start with content://',
  );
});

test.each([
  ['image/jpeg', [['photoLocation']]],
  ['text/csv', []],
])('for the type %s, requests the permissions %j', async (mimeType, expected) => {
  const { permissions, service } = createFixture();

  await service.copyFile({ ...CHAT_FILE, mimeType }, 'temporary/a', 1e6);

  expect(permissions.requestPermission.mock.calls).toEqual(expected);
});
