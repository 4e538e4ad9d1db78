// docs/formats/backup.md specifies the format.

import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError } from './BackupError';

/** N, r and p of RFC 7914. A derivation needs 128 × `cost` × `blockSize` bytes of memory. */
export interface ScryptParameters {
  readonly cost: number;
  readonly blockSize: number;
  readonly parallelization: number;
}

const BACKUP_VERSION = 1;
export const HEADER_BYTE_COUNT = 86;
export const SALT_BYTE_COUNT = 32;
export const VERIFIER_BYTE_COUNT = 16;

const MAGIC_BYTES = utf8ToBytes('OFFNAVBK');

const OFFSETS = {
  version: 8,
  costLog2: 10,
  blockSize: 11,
  parallelization: 12,
  chunkSizeLog2: 13,
  payloadByteCount: 14,
  salt: 22,
  verifier: 54,
  checksum: 70,
} as const;

/** Inclusive ranges. The maxima bound the memory and time needed to decrypt an untrusted file. */
const PARAMETER_RANGES = {
  costLog2: [17, 18],
  blockSize: [8, 8],
  parallelization: [1, 4],
  chunkSizeLog2: [10, 22],
} as const;

export interface EncryptionParameters {
  readonly scrypt: ScryptParameters;
  /** Plaintext bytes in every chunk but the last. A power of two. */
  readonly chunkByteCount: number;
  readonly payloadByteCount: number;
  readonly salt: Uint8Array;
}

export interface BackupHeader extends EncryptionParameters {
  /** Derived with the key. It distinguishes a wrong passphrase from a corrupted chunk. */
  readonly verifier: Uint8Array;
}

function computeChecksum(headerBytes: Uint8Array): Uint8Array {
  const digest = sha256(headerBytes.subarray(0, OFFSETS.checksum));
  return digest.subarray(0, HEADER_BYTE_COUNT - OFFSETS.checksum);
}

/** Returns the bytes of the header that precede the verifier. */
export function encodeParameters(parameters: EncryptionParameters): Uint8Array {
  const { scrypt, chunkByteCount, payloadByteCount, salt } = parameters;
  const bytes = new Uint8Array(OFFSETS.verifier);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC_BYTES);
  view.setUint16(OFFSETS.version, BACKUP_VERSION);
  view.setUint8(OFFSETS.costLog2, Math.round(Math.log2(scrypt.cost)));
  view.setUint8(OFFSETS.blockSize, scrypt.blockSize);
  view.setUint8(OFFSETS.parallelization, scrypt.parallelization);
  view.setUint8(OFFSETS.chunkSizeLog2, Math.round(Math.log2(chunkByteCount)));
  view.setUint32(OFFSETS.payloadByteCount, Math.floor(payloadByteCount / 2 ** 32));
  view.setUint32(OFFSETS.payloadByteCount + 4, payloadByteCount % 2 ** 32);
  bytes.set(salt, OFFSETS.salt);
  return bytes;
}

export function encodeHeader(header: BackupHeader): Uint8Array {
  const bytes = concatBytes(encodeParameters(header), header.verifier);
  return concatBytes(bytes, computeChecksum(bytes));
}

function readParameter(bytes: Uint8Array, name: keyof typeof PARAMETER_RANGES): number {
  const [minimum, maximum] = PARAMETER_RANGES[name];
  const value = bytes[OFFSETS[name]];
  if (value < minimum || value > maximum) {
    const message = `${name} must be in [${minimum}, ${maximum}], received ${value}`;
    throw new BackupError('invalid_content', message);
  }
  return value;
}

export function hasBackupSignature(bytes: Uint8Array): boolean {
  return equalBytes(bytes.subarray(0, MAGIC_BYTES.length), MAGIC_BYTES);
}

/** `bytes` is the start of a file. Throws `BackupError` unless it is a supported header. */
export function decodeHeader(bytes: Uint8Array): BackupHeader {
  if (!hasBackupSignature(bytes)) {
    throw new BackupError('unsupported_format', 'The file does not start with the magic bytes');
  }
  if (bytes.length < HEADER_BYTE_COUNT) {
    const message = `The header has ${bytes.length} bytes, expected ${HEADER_BYTE_COUNT}`;
    throw new BackupError('truncated', message);
  }
  if (!equalBytes(bytes.subarray(OFFSETS.checksum, HEADER_BYTE_COUNT), computeChecksum(bytes))) {
    throw new BackupError('corrupted', 'The header checksum does not match');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTE_COUNT);
  const version = view.getUint16(OFFSETS.version);
  if (version !== BACKUP_VERSION) {
    const code = version > BACKUP_VERSION ? 'unsupported_version' : 'invalid_content';
    throw new BackupError(code, `version must be ${BACKUP_VERSION}, received ${version}`);
  }
  return {
    scrypt: {
      cost: 2 ** readParameter(bytes, 'costLog2'),
      blockSize: readParameter(bytes, 'blockSize'),
      parallelization: readParameter(bytes, 'parallelization'),
    },
    chunkByteCount: 2 ** readParameter(bytes, 'chunkSizeLog2'),
    payloadByteCount:
      view.getUint32(OFFSETS.payloadByteCount) * 2 ** 32 +
      view.getUint32(OFFSETS.payloadByteCount + 4),
    salt: bytes.slice(OFFSETS.salt, OFFSETS.verifier),
    verifier: bytes.slice(OFFSETS.verifier, OFFSETS.checksum),
  };
}
