import { createCipheriv, createHash, scryptSync } from 'node:crypto';

import { PASSPHRASE } from '../scenarios/backupScenario';

const DEFAULT_HEADER = {
  version: 1,
  costLog2: 17,
  blockSize: 8,
  parallelization: 1,
  chunkSizeLog2: 10,
};

function encodeInteger(value: number, byteCount: number) {
  return Buffer.from(value.toString(16).padStart(2 * byteCount, '0'), 'hex');
}

/**
 * An independent writer of docs/formats/backup.md, for any `entries` and header. It derives the key
 * as `FAST_CRYPTOGRAPHY` does.
 */
export function encodeBackupFile(entries: (string | Uint8Array)[], headerChanges = {}) {
  const header = { ...DEFAULT_HEADER, ...headerChanges };
  const payload = Buffer.concat(
    entries
      .map((entry) => Buffer.from(entry))
      .flatMap((bytes) => [encodeInteger(bytes.length, 4), bytes]),
  );
  const parameters = Buffer.concat([
    Buffer.from('OFFNAVBK'),
    encodeInteger(header.version, 2),
    Buffer.of(header.costLog2, header.blockSize, header.parallelization, header.chunkSizeLog2),
    encodeInteger(payload.length, 8),
    Buffer.alloc(32, 7),
  ]);
  const derivedBytes = scryptSync(PASSPHRASE, parameters, 48, { N: 2, r: 8, p: 1 });
  const parts = [parameters, derivedBytes.subarray(32)];
  parts.push(createHash('sha256').update(Buffer.concat(parts)).digest().subarray(0, 16));

  const chunkByteCount = 2 ** header.chunkSizeLog2;
  for (let offset = 0; offset < payload.length; offset += chunkByteCount) {
    const nonce = encodeInteger(offset / chunkByteCount, 12);
    const cipher = createCipheriv('aes-256-gcm', derivedBytes.subarray(0, 32), nonce);
    const plaintext = payload.subarray(offset, offset + chunkByteCount);
    parts.push(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
  }
  return { name: 'test.navbackup', bytes: new Uint8Array(Buffer.concat(parts)) };
}
