import { encodeTrailChunks } from '../../../core/track/trailCodec';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices } from '../../../runtime/Task';
import type { FileStorage } from '../../../services/storage/FileStorage';
import { readBackupTables, readBackupValues } from '../../../store/backupSchema';
import { readChunks } from '../../../store/trackChunks';
import { selectCheckpoints, type StoredTrack } from '../../../store/tracks';
import { createFinishedTrack } from '../../track/model/storeFinishedTrack';
import type { TrackRecorder } from '../../track/model/TrackRecorder';
import { type BackupContent, listPhotoUris, replacePhotoUris } from './BackupContent';
import { decodeValidTrail, validateManifest, validateTrails } from './validateContent';

export interface ExportDependencies extends Pick<Runtime, 'services' | 'store'> {
  readonly track: TrackRecorder;
}

interface PhotoFile {
  readonly path: string;
  readonly byteCount: number;
}

export interface CollectedContent extends BackupContent {
  /** In the order of `listPhotoUris`. */
  readonly photos: readonly PhotoFile[];
}

/** The active track is copied from memory, because its stored chunks change during an await. */
function captureActiveTrack({ track }: ExportDependencies): StoredTrack | null {
  const activeTrack = track.getActiveTrack();
  if (activeTrack === null) {
    return null;
  }
  activeTrack.saveTrack();
  return {
    metadata: activeTrack.getMetadata(),
    checkpoints: activeTrack.getCheckpoints(),
    chunks: [...encodeTrailChunks(activeTrack.trail)],
  };
}

async function readTracks(runtime: ExportDependencies): Promise<StoredTrack[]> {
  const { services, store } = runtime;
  const activeTrack = captureActiveTrack(runtime);
  const { tracks: trackRows, checkpoints } = readBackupTables(store);
  const tracks: StoredTrack[] = [];
  for (const metadata of trackRows) {
    if (metadata.id === activeTrack?.metadata.id) {
      tracks.push(activeTrack);
    } else {
      const chunks = await readChunks(services.database, store, metadata.id);
      tracks.push({ metadata, checkpoints: selectCheckpoints(checkpoints, metadata.id), chunks });
    }
  }
  return tracks;
}

/** An unfinished track becomes what Stop would have stored at `endedAt`. */
async function finishTracks(
  tracks: readonly StoredTrack[],
  endedAt: string,
  signal: AbortSignal,
): Promise<StoredTrack[]> {
  const results = tracks.map(async (track) => {
    if (track.metadata.state === 'finished') {
      return track;
    }
    const trail = await runInSlices(decodeValidTrail(track.metadata, track.chunks), { signal });
    return createFinishedTrack(track, trail, endedAt);
  });
  return (await Promise.all(results)).filter((track) => track !== null);
}

/** Omits each path at which there is no file. */
async function findPhotoFiles(fileStorage: FileStorage, paths: string[]): Promise<PhotoFile[]> {
  const photos: PhotoFile[] = [];
  for (const path of paths) {
    const byteCount = await fileStorage.getByteCount(path);
    if (byteCount !== null) {
      photos.push({ path, byteCount });
    }
  }
  return photos;
}

/** Applies the checks of a restore, so that a backup that was written can be restored. */
export async function collectBackupContent(
  runtime: ExportDependencies,
  signal: AbortSignal,
): Promise<CollectedContent> {
  const { services, store } = runtime;
  const createdAt = store.createTimestamp();
  const tracks = await finishTracks(await readTracks(runtime), createdAt, signal);
  const storedTables = {
    ...readBackupTables(store),
    tracks: tracks.map(({ metadata }) => metadata),
    checkpoints: tracks.flatMap(({ checkpoints }) => checkpoints),
  };
  const photos = await findPhotoFiles(services.fileStorage, listPhotoUris(storedTables));
  const tables = replacePhotoUris(storedTables, new Map(photos.map(({ path }) => [path, path])));
  const values = readBackupValues(store);
  const manifest = await runInSlices(validateManifest({ createdAt, tables, values }), { signal });
  const trails = tracks.map(({ chunks }) => chunks);
  return { ...(await runInSlices(validateTrails({ manifest, trails }), { signal })), photos };
}
