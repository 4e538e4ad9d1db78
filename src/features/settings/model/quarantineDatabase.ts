import { PHOTO_DIRECTORY } from '../../../runtime/photos';
import type { Runtime } from '../../../runtime/Runtime';
import { OFFLINE_MAP_DIRECTORY } from '../../../store/offlineMaps';

/** Holds one directory for each database that could not be read. */
export const QUARANTINE_DIRECTORY = 'quarantine';

/** Moves an unreadable database and the files that it refers to, then opens an empty database. */
export async function quarantineDatabase({
  services: { database, fileStorage },
  store,
}: Pick<Runtime, 'services' | 'store'>): Promise<void> {
  const { state } = store.status.getValue();
  if (state !== 'unreadable') {
    throw new Error(`The store state must be unreadable, received ${state}`);
  }
  const destinationDirectory = `${QUARANTINE_DIRECTORY}/${store.createId()}`;
  // The files move first: beside an empty database, they would be deleted as unreferenced.
  for (const directory of [PHOTO_DIRECTORY, OFFLINE_MAP_DIRECTORY]) {
    for (const path of await fileStorage.listFiles(directory)) {
      await fileStorage.moveFile(path, `${destinationDirectory}/${path}`);
    }
  }
  await database.moveFile(destinationDirectory);
  await store.openDatabase();
}
