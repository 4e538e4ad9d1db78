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
    readDir: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  };
  const dataDirectory = { ensureCreated: jest.fn(), resolvePath: (path) => `/data/${path}` };
  return { fileSystem, storage: createFileStorage(fileSystem, base64, dataDirectory) };
}

test('percent-encodes a URI', () => {
  expect(createFixture().storage.getUri('tracks/Été #1.gpx')).toBe(
    'file:///data/tracks/%C3%89t%C3%A9%20%231.gpx',
  );
});

test('creates the parent directory of a written file', async () => {
  const { fileSystem, storage } = createFixture();
  await storage.writeBytes('photos/1f.jpg', Uint8Array.of(1));
  expect(fileSystem.mkdir).toHaveBeenCalledWith('/data/photos');
});

test('limits a range to the end of the file', async () => {
  const { fileSystem, storage } = createFixture('/data/log');
  await storage.readBytes('log', { offset: 8, length: 100 });
  expect(fileSystem.read).toHaveBeenCalledWith('/data/log', 2, 8, 'base64');
});

test.each([
  { offset: 10, length: 4 },
  { offset: 0, length: 0 },
])('reads no bytes for the range %j', async (range) => {
  expect(await createFixture('/data/log').storage.readBytes('log', range)).toHaveLength(0);
});

test('reports no byte count for a missing file', async () => {
  expect(await createFixture().storage.getByteCount('log')).toBeNull();
});

test('deletes an existing destination of a move', async () => {
  const { fileSystem, storage } = createFixture('/data/source', '/data/destination');
  await storage.moveFile('source', 'destination');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/data/destination');
});

test('keeps the destination when the source of a move is missing', async () => {
  const { fileSystem, storage } = createFixture('/data/destination');
  await expect(storage.moveFile('source', 'destination')).rejects.toThrow('"source"');
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('keeps a file that is moved onto itself', async () => {
  const { fileSystem, storage } = createFixture('/data/log');
  await storage.moveFile('log', 'log');
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('lists the relative paths of files, without directories', async () => {
  const { fileSystem, storage } = createFixture('/data/photos');
  fileSystem.readDir.mockResolvedValue([
    { name: '1f.jpg', isFile: () => true },
    { name: 'nested', isFile: () => false },
  ]);
  expect(await storage.listFiles('photos')).toEqual(['photos/1f.jpg']);
});

test('lists no files in a missing directory', async () => {
  expect(await createFixture().storage.listFiles('photos')).toEqual([]);
});

test('reads beyond 2 GiB through the Android module, whose offset has 64 bits', async () => {
  const fileSystem = { stat: async () => ({ size: 3e9 }) };
  const androidFileRange = { readRange: jest.fn(async () => 'AQI=') };
  const dataDirectory = { resolvePath: (path) => `/data/${path}` };
  const storage = createFileStorage(fileSystem, base64, dataDirectory, androidFileRange);
  await storage.readBytes('map', { offset: 3e9 - 2, length: 2 });
  expect(androidFileRange.readRange).toHaveBeenCalledWith('/data/map', 3e9 - 2, 2);
});
