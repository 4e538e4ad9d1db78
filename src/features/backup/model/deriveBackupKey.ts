import { utf8ToBytes } from '@noble/hashes/utils.js';

import {
  encodeParameters,
  type EncryptionParameters,
  VERIFIER_BYTE_COUNT,
} from '../../../core/backup/BackupHeader';
import { normalizePassphrase } from '../../../core/backup/passphrase';
import type { Cryptography } from '../../../services/storage/Cryptography';

const KEY_BYTE_COUNT = 32;

/** All of `parameters` are the scrypt salt, so a change to any of them gives another key. */
export async function deriveBackupKey(
  cryptography: Cryptography,
  passphrase: string,
  parameters: EncryptionParameters,
): Promise<{ readonly key: Uint8Array; readonly verifier: Uint8Array }> {
  const bytes = await cryptography.deriveKey(
    utf8ToBytes(normalizePassphrase(passphrase)),
    encodeParameters(parameters),
    KEY_BYTE_COUNT + VERIFIER_BYTE_COUNT,
    parameters.scrypt,
  );
  return { key: bytes.slice(0, KEY_BYTE_COUNT), verifier: bytes.slice(KEY_BYTE_COUNT) };
}
