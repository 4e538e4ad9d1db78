import { inspectPmtiles, type PmtilesError } from '../../../core/map/inspectPmtiles';
import { truncateText } from '../../../core/text/unicode';
import type { Runtime } from '../../../runtime/Runtime';
import type { PickedFile } from '../../../services/media/fileExchange';
import type { FileStorage } from '../../../services/storage/FileStorage';
import type { AppStore } from '../../../store/AppStore';
import {
  getOfflineMapPath,
  MAXIMUM_MAP_NAME_LENGTH,
  OFFLINE_MAP_DIRECTORY,
  type OfflineMap,
} from '../../../store/offlineMaps';
import { JOURNAL_SUFFIX } from './archiveFiles';

/** More than an archive of the whole planet, which has about 120 GB. */
export const MAXIMUM_MAP_BYTE_COUNT = 200e9;
const DEFAULT_MAP_NAME = 'PMTiles';
const IDENTITY_FIELDS = ['byteCount', 'maximumZoom', 'west', 'south', 'east', 'north'] as const;

export type MapImportError = PmtilesError | 'duplicate' | 'too_large';

export type MapImportResult =
  | { readonly status: 'added'; readonly map: OfflineMap }
  | { readonly status: 'cancelled' | MapImportError };

type Dependencies = Pick<Runtime, 'services' | 'store'>;

function createMapName(fileName: string): string {
  const baseName = fileName.replace(/\.pmtiles$/i, '');
  return truncateText(baseName.trim(), MAXIMUM_MAP_NAME_LENGTH) || DEFAULT_MAP_NAME;
}

async function storeMapFile(
  { services: { fileStorage }, store }: Dependencies,
  file: PickedFile,
): Promise<MapImportResult> {
  const inspection = await inspectPmtiles(
    (offset, length) => fileStorage.readBytes(file.path, { offset, length }),
    file.byteCount,
  );
  if ('error' in inspection) {
    return { status: inspection.error };
  }
  const map: OfflineMap = {
    ...inspection.summary,
    id: store.createId(),
    name: createMapName(file.name),
    byteCount: file.byteCount,
    createdAt: store.createTimestamp(),
  };
  const isDuplicate = store.offlineMaps
    .getValue()
    .some((storedMap) => IDENTITY_FIELDS.every((field) => storedMap[field] === map[field]));
  if (isDuplicate) {
    return { status: 'duplicate' };
  }
  await fileStorage.moveFile(file.path, getOfflineMapPath(map.id));
  store.offlineMaps.putEntity(map);
  return { status: 'added', map };
}

/** Keeps the temporary `file` as a map if it is valid, and otherwise deletes it. */
export async function importMapFile(
  runtime: Dependencies,
  file: PickedFile,
): Promise<MapImportResult> {
  try {
    return await storeMapFile(runtime, file);
  } finally {
    await runtime.services.fileStorage.deletePath(file.path);
  }
}

/** Lets the user pick a PMTiles file and keeps a copy of it if it is valid. */
export async function importOfflineMap(runtime: Dependencies): Promise<MapImportResult> {
  const pickResult = await runtime.services.filePicker.pickFile(MAXIMUM_MAP_BYTE_COUNT);
  return pickResult.status === 'picked' ? importMapFile(runtime, pickResult.file) : pickResult;
}

function isFileOfMap(path: string, mapId: string): boolean {
  return path.startsWith(`${OFFLINE_MAP_DIRECTORY}/${mapId}.`);
}

export async function listMapFiles(fileStorage: FileStorage, mapId: string): Promise<string[]> {
  const paths = await fileStorage.listFiles(OFFLINE_MAP_DIRECTORY);
  return paths.filter((path) => isFileOfMap(path, mapId));
}

export async function deleteMapFiles(fileStorage: FileStorage, mapId: string): Promise<void> {
  for (const path of await listMapFiles(fileStorage, mapId)) {
    await fileStorage.deletePath(path);
  }
}

/** The row is deleted first, because a launch deletes the files that an interruption leaves. */
export async function deleteOfflineMap(
  { services, store }: Dependencies,
  mapId: string,
): Promise<void> {
  store.offlineMaps.deleteEntity(mapId);
  // On a full disk the write fails. Deleting the files frees the space for its repetition.
  await store.flushChanges();
  await deleteMapFiles(services.fileStorage, mapId);
}

/** Only an unfinished download needs its journals. */
function isFileReferenced(store: AppStore, path: string): boolean {
  const download = store.mapDownload.getValue();
  if (download !== null && isFileOfMap(path, download.mapId)) {
    return true;
  }
  const maps = store.offlineMaps.getValue();
  return !path.endsWith(JOURNAL_SUFFIX) && maps.some(({ id }) => isFileOfMap(path, id));
}

/** Deletes what an interrupted update, import or cancellation left. `store` must be `ready`. */
export async function deleteUnreferencedMapFiles({
  services: { fileStorage },
  store,
}: Dependencies): Promise<void> {
  const paths = await fileStorage.listFiles(OFFLINE_MAP_DIRECTORY);
  const unreferencedPaths = paths.filter((path) => !isFileReferenced(store, path));
  // Until the store is written, the database can still refer to these files.
  if (unreferencedPaths.length > 0 && (await store.flushChanges())) {
    await Promise.all(unreferencedPaths.map((path) => fileStorage.deletePath(path)));
  }
}
