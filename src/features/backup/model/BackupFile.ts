import { equalBytes } from '@noble/ciphers/utils.js';

import { BackupError } from '../../../core/backup/BackupError';
import {
  type BackupHeader,
  decodeHeader,
  encodeHeader,
  type EncryptionParameters,
  HEADER_BYTE_COUNT,
} from '../../../core/backup/BackupHeader';
import { computeFileByteCount, validateByteCount } from '../../../core/backup/payloadLayout';
import type { PickedFile } from '../../../services/media/FilePicker';
import type { Services } from '../../../services/Services';
import { deriveBackupKey } from './deriveBackupKey';

export type BackupServices = Pick<Services, 'cryptography' | 'fileStorage'>;

export interface LockedFile {
  /** A `FileStorage` path. */
  readonly path: string;
  readonly header: BackupHeader;
}

export interface BackupFile extends LockedFile {
  readonly key: Uint8Array;
}

/** Writes the header. A `PayloadWriter` appends the rest. */
export async function createBackupFile(
  { cryptography, fileStorage }: BackupServices,
  path: string,
  passphrase: string,
  parameters: EncryptionParameters,
): Promise<BackupFile> {
  validateByteCount('file', computeFileByteCount(parameters));
  const { key, verifier } = await deriveBackupKey(cryptography, passphrase, parameters);
  const header = { ...parameters, verifier };
  await fileStorage.writeBytes(path, encodeHeader(header));
  return { path, header, key };
}

/** Makes the checks that need no passphrase: those of the header and of the file's length. */
export async function inspectBackupFile(
  { fileStorage }: BackupServices,
  { path, byteCount }: PickedFile,
): Promise<LockedFile> {
  const range = { offset: 0, length: HEADER_BYTE_COUNT };
  const header = decodeHeader(await fileStorage.readBytes(path, range));
  const expectedByteCount = computeFileByteCount(header);
  if (byteCount !== expectedByteCount) {
    throw new BackupError(
      byteCount < expectedByteCount ? 'truncated' : 'corrupted',
      `The file has ${byteCount} bytes, expected ${expectedByteCount}`,
    );
  }
  return { path, header };
}

/** Resolves to null when `passphrase` is wrong. */
export async function unlockBackupFile(
  { cryptography }: BackupServices,
  file: LockedFile,
  passphrase: string,
): Promise<BackupFile | null> {
  const { key, verifier } = await deriveBackupKey(cryptography, passphrase, file.header);
  return equalBytes(verifier, file.header.verifier) ? { ...file, key } : null;
}
