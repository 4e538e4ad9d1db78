import { utf8ToBytes } from '@noble/hashes/utils.js';

import { SALT_BYTE_COUNT, type ScryptParameters } from '../../../core/backup/BackupHeader';
import {
  createChunkNonce,
  LENGTH_PREFIX_BYTE_COUNT,
  validateByteCount,
} from '../../../core/backup/payloadLayout';
import { computeSum } from '../../../core/math/statistics';
import { type TaskContext, throwIfAborted } from '../../../runtime/Task';
import type { Services } from '../../../services/Services';
import { type BackupFile, type BackupServices, createBackupFile } from './BackupFile';
import type { CollectedContent } from './collectBackupContent';

/** Encrypts entries and appends them to a file, with one chunk in memory. Await each call. */
class PayloadWriter {
  private readonly chunk: Uint8Array;
  private chunkOffset = 0;
  private flushedByteCount = 0;

  constructor(
    private readonly services: BackupServices,
    private readonly file: BackupFile,
    private readonly context: TaskContext,
  ) {
    this.chunk = new Uint8Array(file.header.chunkByteCount);
  }

  async writeEntry(bytes: Uint8Array): Promise<void> {
    await this.writeLength(bytes.length);
    await this.writeBytes(bytes);
  }

  async copyEntryFromFile(path: string, byteCount: number): Promise<void> {
    await this.writeLength(byteCount);
    for (let offset = 0; offset < byteCount; offset += this.chunk.length) {
      const length = Math.min(this.chunk.length, byteCount - offset);
      await this.writeBytes(await this.services.fileStorage.readBytes(path, { offset, length }));
    }
  }

  /** Writes the last chunk. Rejects unless the payload has the length that the header states. */
  async finishPayload(): Promise<void> {
    if (this.chunkOffset > 0) {
      await this.flushChunk();
    }
    const { payloadByteCount } = this.file.header;
    if (this.flushedByteCount !== payloadByteCount) {
      throw new Error(
        `The payload has ${this.flushedByteCount} bytes, expected ${payloadByteCount}`,
      );
    }
  }

  private writeLength(byteCount: number): Promise<void> {
    const prefix = new Uint8Array(LENGTH_PREFIX_BYTE_COUNT);
    new DataView(prefix.buffer).setUint32(0, byteCount);
    return this.writeBytes(prefix);
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + this.chunk.length - this.chunkOffset);
      this.chunk.set(part, this.chunkOffset);
      this.chunkOffset += part.length;
      offset += part.length;
      if (this.chunkOffset === this.chunk.length) {
        await this.flushChunk();
      }
    }
  }

  private async flushChunk(): Promise<void> {
    throwIfAborted(this.context.signal);
    const { cryptography, fileStorage } = this.services;
    const { path, header, key } = this.file;
    const nonce = createChunkNonce(this.flushedByteCount / header.chunkByteCount);
    const plaintext = this.chunk.subarray(0, this.chunkOffset);
    await fileStorage.appendBytes(path, cryptography.encryptBytes(key, nonce, plaintext));
    this.flushedByteCount += plaintext.length;
    this.chunkOffset = 0;
    this.context.onProgress(this.flushedByteCount / header.payloadByteCount);
  }
}

const SCRYPT_PARAMETERS: ScryptParameters = { cost: 2 ** 17, blockSize: 8, parallelization: 1 };
const CHUNK_BYTE_COUNT = 2 ** 19;

interface WriteRequest {
  readonly content: CollectedContent;
  readonly path: string;
  readonly passphrase: string;
}

/** After a rejection, the caller deletes the partial file. */
export async function writeBackup(
  services: Pick<Services, 'cryptography' | 'fileStorage' | 'randomSource'>,
  { content, path, passphrase }: WriteRequest,
  context: TaskContext,
): Promise<void> {
  const manifestBytes = utf8ToBytes(JSON.stringify(content.manifest));
  const trailChunks = content.trails.flat();
  const trailByteCounts = trailChunks.map(({ bytes }) => bytes.length);
  validateByteCount('manifest', manifestBytes.length);
  validateByteCount('trails', computeSum(trailByteCounts));
  const entryByteCounts = [
    manifestBytes.length,
    ...trailByteCounts,
    ...content.photos.map(({ byteCount }) => byteCount),
  ];

  const file = await createBackupFile(services, path, passphrase, {
    scrypt: SCRYPT_PARAMETERS,
    chunkByteCount: CHUNK_BYTE_COUNT,
    payloadByteCount:
      computeSum(entryByteCounts) + entryByteCounts.length * LENGTH_PREFIX_BYTE_COUNT,
    salt: services.randomSource.getRandomBytes(SALT_BYTE_COUNT),
  });
  const writer = new PayloadWriter(services, file, context);
  await writer.writeEntry(manifestBytes);
  for (const { bytes } of trailChunks) {
    await writer.writeEntry(bytes);
  }
  for (const photo of content.photos) {
    await writer.copyEntryFromFile(photo.path, photo.byteCount);
  }
  await writer.finishPayload();
}
