import { hasBackupSignature } from '../../../core/backup/BackupHeader';
import { MAXIMUM_BYTE_COUNTS } from '../../../core/backup/payloadLayout';
import { MAXIMUM_GEO_FILE_BYTE_COUNT } from '../../../core/geo-files/GeoFileError';
import { hasPmtilesSignature } from '../../../core/map/inspectPmtiles';
import { hasPhotoSignature } from '../../../core/photos/photoMetadata';
import { createSafeFileName } from '../../../runtime/exportFile';
import { MAXIMUM_PHOTO_BYTE_COUNT, type PickedPhoto, readPhoto } from '../../../runtime/pickPhoto';
import type { Runtime } from '../../../runtime/Runtime';
import { type TaskContext, throwIfAborted } from '../../../runtime/Task';
import type { PickedFile } from '../../../services/media/fileExchange';
import { DEFERRED_DIRECTORY, TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import type { IncomingFile } from '../../../services/system/IncomingRequests';
import { MAXIMUM_MAP_BYTE_COUNT } from '../../map/model/offlineMapFiles';

const SIGNATURE_BYTE_COUNT = 16;
/** A copy leaves the rest of the free space to the database. */
const USABLE_SPACE_FRACTION = 0.9;
/** Follows the original name, with its own extension, in `DEFERRED_DIRECTORY`. */
const DEFERRED_EXTENSION = 'deferred';

const MAXIMUM_BYTE_COUNT_BY_KIND = {
  backup: MAXIMUM_BYTE_COUNTS.file,
  map: MAXIMUM_MAP_BYTE_COUNT,
  photo: MAXIMUM_PHOTO_BYTE_COUNT,
  places: MAXIMUM_GEO_FILE_BYTE_COUNT,
};
type FileKind = keyof typeof MAXIMUM_BYTE_COUNT_BY_KIND;

/** `deferredPath` is a file of `DEFERRED_DIRECTORY`. */
type FileSource = IncomingFile | { readonly deferredPath: string };

/** The screen of `kind` takes over the temporary file. */
export type OpenedFile =
  | { readonly kind: 'backup' | 'map' | 'places'; readonly file: PickedFile }
  | { readonly kind: 'photo'; readonly photo: PickedPhoto };

export type OpenResult =
  | { readonly status: 'opened'; readonly content: OpenedFile }
  /** The file opens when onboarding ends. */
  | { readonly status: 'deferred' }
  | { readonly status: 'too_large'; readonly maximumByteCount: number }
  | { readonly status: 'disk_full' | 'unsupported_format' };

type Dependencies = Pick<Runtime, 'services' | 'store'>;

/** Mail and chat apps change names and types, so the content decides. */
function detectFileKind(header: Uint8Array): FileKind {
  if (hasBackupSignature(header)) {
    return 'backup';
  }
  if (hasPmtilesSignature(header)) {
    return 'map';
  }
  // CSV has no signature. The importer explains why it refuses any other content.
  return hasPhotoSignature(header) ? 'photo' : 'places';
}

/** Resolves to null when the file does not fit into the free space. */
async function copySource(
  { services: { fileStorage, incomingRequests } }: Dependencies,
  source: FileSource,
  path: string,
): Promise<PickedFile | null> {
  if ('uri' in source) {
    const usableByteCount = USABLE_SPACE_FRACTION * (await fileStorage.getFreeByteCount());
    return incomingRequests.copyFile(source, path, Math.floor(usableByteCount));
  }
  const { deferredPath } = source;
  await fileStorage.moveFile(deferredPath, path);
  const name = deferredPath.slice(DEFERRED_DIRECTORY.length + 1, deferredPath.lastIndexOf('.'));
  return { name, path, byteCount: (await fileStorage.getByteCount(path)) ?? 0 };
}

async function classifyFile(
  { services, store }: Dependencies,
  file: PickedFile,
): Promise<OpenResult> {
  const { fileStorage } = services;
  const header = await fileStorage.readBytes(file.path, {
    offset: 0,
    length: SIGNATURE_BYTE_COUNT,
  });
  const kind = detectFileKind(header);
  const maximumByteCount = MAXIMUM_BYTE_COUNT_BY_KIND[kind];
  if (file.byteCount > maximumByteCount) {
    return { status: 'too_large', maximumByteCount };
  }
  if (kind !== 'backup' && !store.hasCompletedOnboarding.getValue()) {
    const deferredName = createSafeFileName(file.name, DEFERRED_EXTENSION);
    await fileStorage.moveFile(file.path, `${DEFERRED_DIRECTORY}/${deferredName}`);
    return { status: 'deferred' };
  }
  if (kind !== 'photo') {
    return { status: 'opened', content: { kind, file } };
  }
  const photo = await readPhoto(services, file.path);
  return photo === null
    ? { status: 'unsupported_format' }
    : { status: 'opened', content: { kind, photo } };
}

/** Copies another app's file and finds out what it is. Only the status `opened` leaves a temporary file. */
export async function openFile(
  runtime: Dependencies,
  source: FileSource,
  { signal }: Pick<TaskContext, 'signal'>,
): Promise<OpenResult> {
  const path = `${TEMPORARY_DIRECTORY}/incoming-${runtime.store.createId()}`;
  let result: OpenResult | undefined;
  try {
    const file = await copySource(runtime, source, path);
    throwIfAborted(signal);
    result = file === null ? { status: 'disk_full' } : await classifyFile(runtime, file);
    return result;
  } finally {
    if (result?.status !== 'opened') {
      await runtime.services.fileStorage.deletePath(path);
    }
  }
}
