import { BackupError } from '../../../core/backup/BackupError';
import { HEADER_BYTE_COUNT } from '../../../core/backup/BackupHeader';
import {
  createChunkNonce,
  LENGTH_PREFIX_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from '../../../core/backup/payloadLayout';
import type { BackupFile, BackupServices } from './BackupFile';
import { type BackupTask, throwIfCancelled } from './BackupTask';

/** Reads the entries of a file in order. Every byte that it returns is authenticated. */
export class PayloadReader {
  /** The rest of the last decrypted chunk. */
  private unreadBytes: Uint8Array = new Uint8Array(0);
  private decryptedByteCount = 0;

  constructor(
    private readonly services: BackupServices,
    private readonly file: BackupFile,
    private readonly task: BackupTask,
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
    throwIfCancelled(this.task);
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
    this.task.onProgress(this.decryptedByteCount / header.payloadByteCount);
  }
}
