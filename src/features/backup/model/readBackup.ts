import { BackupError } from '../../../core/backup/BackupError';
import { HEADER_BYTE_COUNT } from '../../../core/backup/BackupHeader';
import {
  createChunkNonce,
  LENGTH_PREFIX_BYTE_COUNT,
  MAXIMUM_BYTE_COUNTS,
  TAG_BYTE_COUNT,
} from '../../../core/backup/payloadLayout';
import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { decodeUtf8 } from '../../../core/text/unicode';
import { CHUNK_POINT_COUNT } from '../../../core/track/Trail';
import type { TrailChunk } from '../../../core/track/trailCodec';
import { runInSlices, type TaskContext, throwIfAborted } from '../../../runtime/Task';
import type { Services } from '../../../services/Services';
import { addBackupDefaults, createBackupDefaults } from '../../../store/backupSchema';
import { createDefaultSettings } from '../../../store/settings';
import type { TrackMetadata } from '../../../store/tracks';
import { type BackupContent, listPhotoUris, replacePhotoUris } from './BackupContent';
import type { BackupFile, BackupServices } from './BackupFile';
import { validateManifest, validateTrails } from './validateContent';

/** Reads the entries of a file in order. Every byte that it returns is authenticated. */
class PayloadReader {
  /** The rest of the last decrypted chunk. */
  private unreadBytes: Uint8Array = new Uint8Array(0);
  private decryptedByteCount = 0;

  constructor(
    private readonly services: BackupServices,
    private readonly file: BackupFile,
    private readonly context: TaskContext,
  ) {}

  getRemainingByteCount(): number {
    return this.file.header.payloadByteCount - this.decryptedByteCount + this.unreadBytes.length;
  }

  /** Rejects with `too_large`, before it allocates, when the entry exceeds `maximumByteCount`. */
  async readEntry(maximumByteCount: number): Promise<Uint8Array> {
    const byteCount = await this.readLength();
    if (byteCount > maximumByteCount) {
      const message = `The entry must have at most ${maximumByteCount} bytes, received ${byteCount}`;
      throw new BackupError('too_large', message);
    }
    return this.readBytes(byteCount);
  }

  async copyEntryToFile(path: string): Promise<void> {
    const { fileStorage } = this.services;
    let remainingByteCount = await this.readLength();
    await fileStorage.writeBytes(path, new Uint8Array(0));
    while (remainingByteCount > 0) {
      const part = await this.readPart(remainingByteCount);
      await fileStorage.appendBytes(path, part);
      remainingByteCount -= part.length;
    }
  }

  private async readLength(): Promise<number> {
    const prefix = await this.readBytes(LENGTH_PREFIX_BYTE_COUNT);
    return new DataView(prefix.buffer).getUint32(0);
  }

  private async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    while (offset < byteCount) {
      const part = await this.readPart(byteCount - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  /** Returns from 1 to `maximumByteCount` bytes of one chunk. */
  private async readPart(maximumByteCount: number): Promise<Uint8Array> {
    if (this.getRemainingByteCount() === 0) {
      throw new BackupError('invalid_content', 'The payload ends before its last entry');
    }
    if (this.unreadBytes.length === 0) {
      await this.decryptNextChunk();
    }
    const part = this.unreadBytes.subarray(0, maximumByteCount);
    this.unreadBytes = this.unreadBytes.subarray(part.length);
    return part;
  }

  private async decryptNextChunk(): Promise<void> {
    throwIfAborted(this.context.signal);
    const { cryptography, fileStorage } = this.services;
    const { path, header, key } = this.file;
    const chunkIndex = this.decryptedByteCount / header.chunkByteCount;
    const length = header.chunkByteCount + TAG_BYTE_COUNT;
    const offset = HEADER_BYTE_COUNT + chunkIndex * length;
    const ciphertext = await fileStorage.readBytes(path, { offset, length });
    const plaintext = cryptography.decryptBytes(key, createChunkNonce(chunkIndex), ciphertext);
    if (plaintext === null) {
      throw new BackupError('corrupted', `The tag of chunk ${chunkIndex} does not match`);
    }
    this.unreadBytes = plaintext;
    this.decryptedByteCount += plaintext.length;
    this.context.onProgress(this.decryptedByteCount / header.payloadByteCount);
  }
}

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
  services: BackupServices & Pick<Services, 'deviceLocale'>,
  { file, stagingDirectory }: { readonly file: BackupFile; readonly stagingDirectory: string },
  { signal, onProgress }: TaskContext,
): Promise<BackupContent> {
  const reader = new PayloadReader(services, file, { signal, onProgress });
  const manifestBytes = await reader.readEntry(MAXIMUM_BYTE_COUNTS.manifest);
  const defaults = createBackupDefaults(createDefaultSettings(services.deviceLocale));
  const manifestJson = addBackupDefaults(parseManifest(manifestBytes), defaults);
  const manifest = await runInSlices(validateManifest(manifestJson), { signal });
  const trails = await readTrails(reader, manifest.tables.tracks);
  await runInSlices(validateTrails({ manifest, trails }), { signal });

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
