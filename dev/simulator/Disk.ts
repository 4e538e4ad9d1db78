/** The storage below the fake database and the fake file system. */
export interface Disk {
  /** Resolves to null when `key` has no entry. The caller must not modify the result. */
  readEntry(key: string): Promise<Uint8Array | null>;
  /** Resolves when the entry is durable. The caller must not modify `bytes` afterwards. */
  writeEntry(key: string, bytes: Uint8Array): Promise<void>;
  deleteEntry(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  /** A URI from which an `Image` can load the entry. */
  getUri(key: string): string;
}
