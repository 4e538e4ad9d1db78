import type { Observable } from '../core/state/Observable';
import type { FileStorage } from '../services/storage/FileStorage';
import type { AppStore } from '../store/AppStore';

export const PHOTO_DIRECTORY = 'photos';

type PhotoOwnerTable = Observable<readonly { readonly photoUri: string | null }[]>;

/** Every table whose entities have a `photoUri`. The photos of an unlisted table are deleted. */
function listPhotoOwnerTables(store: AppStore): PhotoOwnerTable[] {
  return [store.targets, store.measurements];
}

/** The `photoUri` of every entity that has one. */
function listReferencedPhotos(store: AppStore): Set<string> {
  const paths = new Set<string>();
  for (const table of listPhotoOwnerTables(store)) {
    for (const { photoUri } of table.getValue()) {
      if (photoUri !== null) {
        paths.add(photoUri);
      }
    }
  }
  return paths;
}

/**
 * Owns the files below `photos/`. It deletes a file once no entity refers to it and that change is
 * on disk, so code that deletes an entity needs no knowledge of photos.
 */
export class PhotoStorage {
  /** The files that were on disk at launch, or that an entity has referred to since. */
  private readonly trackedPaths = new Set<string>();
  private initialListing: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: AppStore,
    private readonly fileStorage: FileStorage,
  ) {
    // A store that failed to load looks empty, so nothing is deleted before `ready`.
    store.status.subscribe(({ state }) => {
      if (state === 'ready') {
        this.initialListing = this.startTracking().catch(console.error);
      }
    });
  }

  /**
   * Moves a file into `photos/` and resolves to its `photoUri`. If no entity ever refers to the
   * file, the next launch deletes it.
   */
  async storePhoto(temporaryPath: string, extension: string): Promise<string> {
    await this.initialListing;
    const photoUri = `${PHOTO_DIRECTORY}/${this.store.createId()}.${extension}`;
    await this.fileStorage.moveFile(temporaryPath, photoUri);
    return photoUri;
  }

  private async startTracking(): Promise<void> {
    const handleChange = (): void => void this.deleteUnreferencedPhotos().catch(console.error);
    listPhotoOwnerTables(this.store).forEach((table) => table.subscribe(handleChange));
    this.store.writeError.subscribe((cause) => cause === null && handleChange());
    for (const path of await this.fileStorage.listFiles(PHOTO_DIRECTORY)) {
      this.trackedPaths.add(path);
    }
    handleChange();
  }

  private async deleteUnreferencedPhotos(): Promise<void> {
    // Table listeners run before the persister has queued the write of their transaction.
    await Promise.resolve();
    const referencedPaths = listReferencedPhotos(this.store);
    referencedPaths.forEach((path) => this.trackedPaths.add(path));
    const candidates = [...this.trackedPaths].filter((path) => !referencedPaths.has(path));
    if (candidates.length === 0 || !(await this.store.flushChanges())) {
      return;
    }
    // An entity can have been restored during the write.
    const currentPaths = listReferencedPhotos(this.store);
    const unreferencedPaths = candidates.filter((path) => !currentPaths.has(path));
    unreferencedPaths.forEach((path) => this.trackedPaths.delete(path));
    await Promise.all(unreferencedPaths.map((path) => this.fileStorage.deletePath(path)));
  }
}
