import { createFileStorage } from './createFileStorage';

const base64 = {
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};

/** Each file of `existingPaths` has 10 bytes. */
function createFixture(...existingPaths) {
  const fileSystem = {
    exists: async (path) => existingPaths.includes(path),
    stat: async () => ({ size: 10, isFile: () => true }),
    read: jest.fn(async () => 'AQI='),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
  };
  const dataDirectory = { ensureCreated: jest.fn(), resolvePath: (path) => `/data/${path}` };
  return { fileSystem, storage: createFileStorage(fileSystem, base64, dataDirectory) };
}

test('percent-encodes a URI', () => {
  expect(createFixture().storage.getUri('tracks/Été #1.gpx')).toBe(
    'file:///data/tracks/%C3%89t%C3%A9%20%231.gpx',
  );
});

test('limits a range to the end of the file', async () => {
  const { fileSystem, storage } = createFixture('/data/log');
  await storage.readBytes('log', { offset: 8, length: 100 });
  expect(fileSystem.read).toHaveBeenCalledWith('/data/log', 2, 8, 'base64');
});

test.each([
  { offset: 10, length: 4 },
  { offset: 0, length: 0 },
])('skips the read of the empty range %j, which iOS treats as unlimited', async (range) => {
  const { fileSystem, storage } = createFixture('/data/log');
  await storage.readBytes('log', range);
  expect(fileSystem.read).not.toHaveBeenCalled();
});

test('deletes an existing destination of a move', async () => {
  const { fileSystem, storage } = createFixture('/data/source', '/data/destination');
  await storage.moveFile('source', 'destination');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/data/destination');
});

test('reads beyond 2 GiB through the Android module, whose offset has 64 bits', async () => {
  const fileSystem = { stat: async () => ({ size: 3e9 }) };
  const androidFileRange = { readRange: jest.fn(async () => 'AQI=') };
  const dataDirectory = { resolvePath: (path) => `/data/${path}` };
  const storage = createFileStorage(fileSystem, base64, dataDirectory, androidFileRange);
  await storage.readBytes('map', { offset: 3e9 - 2, length: 2 });
  expect(androidFileRange.readRange).toHaveBeenCalledWith('/data/map', 3e9 - 2, 2);
});
