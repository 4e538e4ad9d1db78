import * as base64 from 'base64-js';
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { createDataDirectory } from '../../../src/native/storage/createDataDirectory';
import { createFileStorage } from '../../../src/native/storage/createFileStorage';

const ROOT_PATH = mkdtempSync(`${tmpdir()}/contracts-`);

afterAll(() => fs.rm(ROOT_PATH, { recursive: true }));

/** The functions of react-native-fs that the adapters call, forwarded to `node:fs`. */
function createFileSystem(appPath) {
  return {
    CachesDirectoryPath: `${appPath}/cache`,
    DocumentDirectoryPath: `${appPath}/documents`,
    LibraryDirectoryPath: `${appPath}/library`,
    appendFile: fs.appendFile,
    exists: async (path) => existsSync(path),
    mkdir: (path) => fs.mkdir(path, { recursive: true }),
    moveFile: fs.rename,
    read: async (path, length, offset, encoding) =>
      (await fs.readFile(path)).toString(encoding, offset, offset + length),
    readDir: (path) => fs.readdir(path, { withFileTypes: true }),
    readFile: fs.readFile,
    stat: fs.stat,
    unlink: (path) => fs.rm(path, { recursive: true }),
    async write(path, content, offset, encoding) {
      const file = await fs.open(path, 'r+');
      await file.write(content, offset, encoding);
      await file.close();
    },
    writeFile: fs.writeFile,
  };
}

/** The `FileStorage` adapter and its dependencies, in a new temporary directory. */
export function createFileSystemFixture(platform = 'android') {
  const fileSystem = createFileSystem(mkdtempSync(`${ROOT_PATH}/app-`));
  const dataDirectory = createDataDirectory(fileSystem, platform);
  const fileStorage = createFileStorage(fileSystem, base64, dataDirectory, null);
  return { fileSystem, dataDirectory, fileStorage };
}
