import { equalBytes } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError } from '../../../core/backup/BackupError';
import {
  type BackupHeader,
  decodeHeader,
  encodeHeader,
  encodeParameters,
  type EncryptionParameters,
  HEADER_BYTE_COUNT,
  VERIFIER_BYTE_COUNT,
} from '../../../core/backup/BackupHeader';
import { listPassphraseVariants, normalizePassphrase } from '../../../core/backup/passphrase';
import { computeFileByteCount, validateByteCount } from '../../../core/backup/payloadLayout';
import type { PickedFile } from '../../../services/media/fileExchange';
import type { Services } from '../../../services/Services';
import type { Cryptography } from '../../../services/storage/Cryptography';

export const BACKUP_EXTENSION = '.navbackup';

const KEY_BYTE_COUNT = 32;

export type BackupServices = Pick<Services, 'cryptography' | 'fileStorage'>;

export interface LockedFile {
  /** A `FileStorage` path. */
  readonly path: string;
  readonly header: BackupHeader;
}

export interface BackupFile extends LockedFile {
  readonly key: Uint8Array;
}

/** All of `parameters` are the scrypt salt, so a change to any of them gives another key. */
async function deriveBackupKey(
  cryptography: Cryptography,
  normalizedPassphrase: string,
  parameters: EncryptionParameters,
): Promise<{ readonly key: Uint8Array; readonly verifier: Uint8Array }> {
  const bytes = await cryptography.deriveKey(
    utf8ToBytes(normalizedPassphrase),
    encodeParameters(parameters),
    KEY_BYTE_COUNT + VERIFIER_BYTE_COUNT,
    parameters.scrypt,
  );
  return { key: bytes.slice(0, KEY_BYTE_COUNT), verifier: bytes.slice(KEY_BYTE_COUNT) };
}

/** Writes the header. A `PayloadWriter` appends the rest. */
export async function createBackupFile(
  { cryptography, fileStorage }: BackupServices,
  path: string,
  passphrase: string,
  parameters: EncryptionParameters,
): Promise<BackupFile> {
  validateByteCount('file', computeFileByteCount(parameters));
  const { key, verifier } = await deriveBackupKey(
    cryptography,
    normalizePassphrase(passphrase),
    parameters,
  );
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
  for (const variant of listPassphraseVariants(passphrase)) {
    const { key, verifier } = await deriveBackupKey(cryptography, variant, file.header);
    if (equalBytes(verifier, file.header.verifier)) {
      return { ...file, key };
    }
  }
  return null;
}
