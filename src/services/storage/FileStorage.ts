/** Holds picked files and files to share. The runtime empties it at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
/** Holds the files that other apps sent during onboarding, until it ends. */
export const DEFERRED_DIRECTORY = 'deferred';

export interface ByteRange {
  readonly offset: number;
  readonly length: number;
}

/**
 * The app's private files, which system backups exclude. A `path` is relative, such as
 * `photos/1f.jpg`, because the absolute location changes between iOS app updates. Writing creates
 * missing parent directories. Writes, moves and deletions run in call order; a read does not wait
 * for them. Every failure rejects with an error that names the cause.
 */
export interface FileStorage {
  /** A URI that native views such as `Image` can load. It must not be stored. */
  getUri(path: string): string;
  /** Resolves to null when there is no file at `path`. */
  getByteCount(path: string): Promise<number | null>;
  /** Returns fewer than `range.length` bytes when the file ends first. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites or extends an existing file. `offset` is at most its size. */
  writeBytesAt(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Paths of the files directly in `directoryPath`; empty when the directory does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
}
