import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as Base64 from 'react-native-quick-base64';

import { createOperationQueue } from '../../core/state/createOperationQueue';
import type { ByteRange, FileStorage } from '../../services/storage/FileStorage';
import type { Spec as FileRangeModule } from '../specs/NativeFileRangeAndroid';
import type { DataDirectory } from './createDataDirectory';
import { convertPathToUri, getParentPath } from './filePaths';

type FileOperations = Pick<
  typeof FileSystem,
  | 'appendFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'write'
  | 'writeFile'
>;

export function createFileStorage(
  fileSystem: FileOperations,
  base64: Pick<typeof Base64, 'fromByteArray' | 'toByteArray'>,
  { ensureCreated, resolvePath }: DataDirectory,
  androidFileRange: FileRangeModule | null | undefined,
): FileStorage {
  // A mutation is several native calls, so a later deletion could otherwise precede a write.
  const enqueueMutation = createOperationQueue();

  async function createParentDirectory(path: string): Promise<void> {
    await ensureCreated();
    await fileSystem.mkdir(getParentPath(resolvePath(path)));
  }

  async function readRange(path: string, { offset, length }: ByteRange): Promise<Uint8Array> {
    const { size } = await fileSystem.stat(resolvePath(path));
    const byteCount = Math.min(length, size - offset);
    // `read` treats length 0 as unlimited on iOS.
    if (byteCount <= 0) {
      return new Uint8Array(0);
    }
    // On Android, `read` limits the offset to 2³¹ − 1.
    const content = androidFileRange
      ? await androidFileRange.readRange(resolvePath(path), offset, byteCount)
      : await fileSystem.read(resolvePath(path), byteCount, offset, 'base64');
    return base64.toByteArray(content);
  }

  async function getByteCount(path: string): Promise<number | null> {
    if (!(await fileSystem.exists(resolvePath(path)))) {
      return null;
    }
    const entry = await fileSystem.stat(resolvePath(path));
    return entry.isFile() ? entry.size : null;
  }

  async function deletePath(path: string): Promise<void> {
    if (await fileSystem.exists(resolvePath(path))) {
      await fileSystem.unlink(resolvePath(path));
    }
  }

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if ((await getByteCount(sourcePath)) === null) {
      throw new Error(`No file exists at sourcePath "${sourcePath}"`);
    }
    if (resolvePath(sourcePath) === resolvePath(destinationPath)) {
      return;
    }
    await createParentDirectory(destinationPath);
    // iOS does not move onto an existing file.
    if ((await getByteCount(destinationPath)) !== null) {
      await deletePath(destinationPath);
    }
    await fileSystem.moveFile(resolvePath(sourcePath), resolvePath(destinationPath));
  }

  return {
    getUri: (path) => convertPathToUri(resolvePath(path)),
    getByteCount,
    deletePath: (path) => enqueueMutation(() => deletePath(path)),

    readBytes: async (path, range) =>
      range === undefined
        ? base64.toByteArray(await fileSystem.readFile(resolvePath(path), 'base64'))
        : readRange(path, range),

    writeBytes: async (path, bytes) => {
      const content = base64.fromByteArray(bytes);
      await enqueueMutation(async () => {
        await createParentDirectory(path);
        await fileSystem.writeFile(resolvePath(path), content, 'base64');
      });
    },

    appendBytes: async (path, bytes) => {
      const content = base64.fromByteArray(bytes);
      await enqueueMutation(async () => {
        await createParentDirectory(path);
        await fileSystem.appendFile(resolvePath(path), content, 'base64');
      });
    },

    writeBytesAt: async (path, offset, bytes) => {
      const content = base64.fromByteArray(bytes);
      await enqueueMutation(() => fileSystem.write(resolvePath(path), content, offset, 'base64'));
    },

    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,

    moveFile: (sourcePath, destinationPath) =>
      enqueueMutation(() => moveFile(sourcePath, destinationPath)),

    listFiles: async (directoryPath) => {
      if (!(await fileSystem.exists(resolvePath(directoryPath)))) {
        return [];
      }
      const entries = await fileSystem.readDir(resolvePath(directoryPath));
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => `${directoryPath}/${name}`);
    },
  };
}
