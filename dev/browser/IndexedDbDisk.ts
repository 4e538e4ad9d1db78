import { MemoryDisk } from '../simulator/MemoryDisk';

const STORE_NAME = 'entries';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Reads from memory, because `getUri` is synchronous, and writes through to IndexedDB. */
export class IndexedDbDisk extends MemoryDisk {
  private readonly database: IDBDatabase;
  private readonly objectUrls = new Map<string, string>();

  private constructor(database: IDBDatabase) {
    super();
    this.database = database;
  }

  static async openDisk(name: string): Promise<IndexedDbDisk> {
    const openRequest = indexedDB.open(name);
    openRequest.onupgradeneeded = () =>
      openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
    const disk = new IndexedDbDisk(await waitForRequest(openRequest));
    const store = disk.database.transaction(STORE_NAME).objectStore(STORE_NAME);
    for (const { key, bytes } of await waitForRequest(store.getAll())) {
      disk.entries.set(key, bytes);
    }
    return disk;
  }

  static async deleteDisk(name: string): Promise<void> {
    await waitForRequest(indexedDB.deleteDatabase(name));
  }

  override async writeEntry(key: string, bytes: Uint8Array): Promise<void> {
    await this.commitChange((store) => store.put({ key, bytes }));
    this.revokeUri(key);
    await super.writeEntry(key, bytes);
  }

  override async deleteEntry(key: string): Promise<void> {
    await this.commitChange((store) => store.delete(key));
    this.revokeUri(key);
    await super.deleteEntry(key);
  }

  override getUri(key: string): string {
    const url =
      this.objectUrls.get(key) ??
      URL.createObjectURL(new Blob([new Uint8Array(this.entries.get(key) ?? [])]));
    this.objectUrls.set(key, url);
    return url;
  }

  private revokeUri(key: string): void {
    const url = this.objectUrls.get(key);
    if (url !== undefined) {
      URL.revokeObjectURL(url);
      this.objectUrls.delete(key);
    }
  }

  private commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = this.database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
      transaction.commit();
    });
  }
}
