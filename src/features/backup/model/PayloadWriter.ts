import { createChunkNonce, LENGTH_PREFIX_BYTE_COUNT } from '../../../core/backup/payloadLayout';
import type { BackupFile, BackupServices } from './BackupFile';
import { type BackupTask, throwIfCancelled } from './BackupTask';

/** Encrypts entries and appends them to a file, with one chunk in memory. Await each call. */
export class PayloadWriter {
  private readonly chunk: Uint8Array;
  private chunkOffset = 0;
  private flushedByteCount = 0;

  constructor(
    private readonly services: BackupServices,
    private readonly file: BackupFile,
    private readonly task: BackupTask,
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
    throwIfCancelled(this.task);
    const { cryptography, fileStorage } = this.services;
    const { path, header, key } = this.file;
    const nonce = createChunkNonce(this.flushedByteCount / header.chunkByteCount);
    const plaintext = this.chunk.subarray(0, this.chunkOffset);
    await fileStorage.appendBytes(path, cryptography.encryptBytes(key, nonce, plaintext));
    this.flushedByteCount += plaintext.length;
    this.chunkOffset = 0;
    this.task.onProgress(this.flushedByteCount / header.payloadByteCount);
  }
}
