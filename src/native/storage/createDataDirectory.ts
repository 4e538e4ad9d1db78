import type * as FileSystem from '@dr.pogodin/react-native-fs';

import { TEMPORARY_DIRECTORY } from '../../services/storage/FileStorage';
import type { PhonePlatform } from '../PhonePlatform';

/** The private directory of the database and of every `FileStorage` file. */
export interface DataDirectory {
  /** Creates the directory and excludes it from iCloud backups. Await it before any write. */
  ensureCreated(): Promise<void>;
  /** Returns the absolute location of a `FileStorage` path. */
  resolvePath(path: string): string;
}

function splitRelativePath(path: string): string[] {
  const segments = path.split('/');
  if (segments.some((segment) => segment === '' || segment === '.' || segment === '..')) {
    throw new Error(
      `path must be relative, with no empty, "." or ".." segment, received "${path}"`,
    );
  }
  return segments;
}

/** On Android the manifest excludes all of the app's files from backup and device transfer. */
export function createDataDirectory(
  fileSystem: Pick<
    typeof FileSystem,
    'CachesDirectoryPath' | 'DocumentDirectoryPath' | 'LibraryDirectoryPath' | 'mkdir'
  >,
  platform: PhonePlatform,
): DataDirectory {
  const absolutePath =
    platform === 'ios'
      ? `${fileSystem.LibraryDirectoryPath}/Application Support/data`
      : `${fileSystem.DocumentDirectoryPath}/data`;
  let isCreated = false;

  return {
    ensureCreated: async () => {
      if (!isCreated) {
        await fileSystem.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
        isCreated = true;
      }
    },

    resolvePath: (path) => {
      const [firstSegment] = splitRelativePath(path);
      // The FileProvider of react-native-share serves the cache directory, which no backup includes.
      const rootPath =
        firstSegment === TEMPORARY_DIRECTORY
          ? fileSystem.CachesDirectoryPath
          : `${absolutePath}/files`;
      // On Android, react-native-fs parses any path that contains a colon as a URI.
      return `${rootPath}/${path.replace(/:/g, '_')}`;
    },
  };
}
