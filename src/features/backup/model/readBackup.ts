import { BackupError } from '../../../core/backup/BackupError';
import { MAXIMUM_BYTE_COUNTS } from '../../../core/backup/payloadLayout';
import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { decodeUtf8 } from '../../../core/text/unicode';
import { CHUNK_POINT_COUNT } from '../../../core/track/Trail';
import type { TrailChunk } from '../../../core/track/trailCodec';
import type { TrackMetadata } from '../../../store/tracks';
import { type BackupContent, listPhotoUris, replacePhotoUris } from './BackupContent';
import type { BackupFile, BackupServices } from './BackupFile';
import { type BackupTask, runCancellableWork } from './BackupTask';
import { PayloadReader } from './PayloadReader';
import { validateManifest, validateTrails } from './validateContent';

/** `JSON.parse` reads 1e999 as Infinity, which the schemas accept and the store writes as null. */
function rejectInfinity(key: string, value: unknown): unknown {
  if (value === Infinity || value === -Infinity) {
    throw new RangeError(`${key} must be finite`);
  }
  return value;
}

function parseManifest(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes), rejectInfinity);
  } catch (error) {
    throw new BackupError('invalid_content', `manifest: ${getErrorMessage(error)}`);
  }
}

async function readTrails(
  reader: PayloadReader,
  tracks: readonly TrackMetadata[],
): Promise<TrailChunk[][]> {
  const trails: TrailChunk[][] = [];
  let allowedByteCount: number = MAXIMUM_BYTE_COUNTS.trails;
  for (const { pointCount } of tracks) {
    const chunks: TrailChunk[] = [];
    for (let chunkIndex = 0; chunkIndex * CHUNK_POINT_COUNT < pointCount; chunkIndex++) {
      const bytes = await reader.readEntry(allowedByteCount);
      allowedByteCount -= bytes.length;
      chunks.push({ chunkIndex, bytes });
    }
    trails.push(chunks);
  }
  return trails;
}

/**
 * Decrypts and validates all of `file`. It writes the photos to `stagingDirectory`, and each
 * `photoUri` of the result is the path of such a copy. No name in the file is used as a path.
 */
export async function readBackup(
  services: BackupServices,
  { file, stagingDirectory }: { readonly file: BackupFile; readonly stagingDirectory: string },
  task: BackupTask,
): Promise<BackupContent> {
  const reader = new PayloadReader(services, file, task);
  const manifestJson = parseManifest(await reader.readEntry(MAXIMUM_BYTE_COUNTS.manifest));
  const manifest = await runCancellableWork(validateManifest(manifestJson), task);
  const trails = await readTrails(reader, manifest.tables.tracks);
  await runCancellableWork(validateTrails({ manifest, trails }), task);

  const stagedPaths = new Map<string, string>();
  for (const photoUri of listPhotoUris(manifest.tables)) {
    const path = `${stagingDirectory}/${stagedPaths.size}.${getExtension(photoUri)}`;
    await reader.copyEntryToFile(path);
    stagedPaths.set(photoUri, path);
  }
  if (reader.getRemainingByteCount() > 0) {
    const message = `${reader.getRemainingByteCount()} bytes follow the payload's last entry`;
    throw new BackupError('invalid_content', message);
  }
  const tables = replacePhotoUris(manifest.tables, stagedPaths);
  return { manifest: { ...manifest, tables }, trails };
}

/** `photoUriSchema` allows only word characters in it. */
export function getExtension(photoUri: string): string {
  return photoUri.slice(photoUri.lastIndexOf('.') + 1);
}
