import type { FileStorage } from '../../../src/services/storage/FileStorage';
import type { Simulator } from '../../simulator/Simulator';
import { createStorageQueue } from './createStorageQueue';

const KEY_PREFIX = 'files/';
const FREE_BYTE_COUNT = 41e9;

function convertPathToKey(path: string): string {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative and normalized, received "${path}"`);
  }
  return KEY_PREFIX + path;
}

export function createFakeFileStorage(simulator: Simulator): FileStorage {
  const { disk } = simulator.host;
  const enqueueOperation = createStorageQueue(simulator, 'fileStorage');

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await disk.readEntry(convertPathToKey(path));
    if (bytes === null) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return bytes;
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (simulator.getState().isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    await disk.writeEntry(convertPathToKey(path), bytes);
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    const prefix = `${convertPathToKey(directoryPath)}/`;
    const keys = await disk.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(KEY_PREFIX.length));
  }

  return {
    getUri: (path) => disk.getUri(convertPathToKey(path)),

    getByteCount: (path) =>
      enqueueOperation(async () => (await disk.readEntry(convertPathToKey(path)))?.length ?? null),

    readBytes: (path, range) =>
      enqueueOperation(async () => {
        const bytes = await readFile(path);
        return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
      }),

    writeBytes: (path, bytes) => enqueueOperation(() => writeFile(path, new Uint8Array(bytes))),

    appendBytes: (path, bytes) =>
      enqueueOperation(async () => {
        const existingBytes = (await disk.readEntry(convertPathToKey(path))) ?? new Uint8Array();
        const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
        combinedBytes.set(existingBytes);
        combinedBytes.set(bytes, existingBytes.length);
        await writeFile(path, combinedBytes);
      }),

    writeBytesAt: (path, offset, bytes) =>
      enqueueOperation(async () => {
        const existingBytes = await readFile(path);
        const newBytes = new Uint8Array(Math.max(existingBytes.length, offset + bytes.length));
        newBytes.set(existingBytes);
        newBytes.set(bytes, offset);
        await writeFile(path, newBytes);
      }),

    getFreeByteCount: async () => (simulator.getState().isDiskFull ? 0 : FREE_BYTE_COUNT),

    moveFile: (sourcePath, destinationPath) =>
      enqueueOperation(async () => {
        await disk.writeEntry(convertPathToKey(destinationPath), await readFile(sourcePath));
        if (sourcePath !== destinationPath) {
          await disk.deleteEntry(convertPathToKey(sourcePath));
        }
      }),

    listFiles: (directoryPath) =>
      enqueueOperation(async () => {
        const paths = await listDescendants(directoryPath);
        return paths.filter((path) => path.lastIndexOf('/') === directoryPath.length);
      }),

    deletePath: (path) =>
      enqueueOperation(async () => {
        for (const filePath of [path, ...(await listDescendants(path))]) {
          await disk.deleteEntry(convertPathToKey(filePath));
        }
      }),
  };
}
