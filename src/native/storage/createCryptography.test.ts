import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import nodeCrypto from 'node:crypto';

import { createFakeCryptography } from '../../../dev/fakes/storage/fakeCryptography';
import { createCryptography } from './createCryptography';

// Test case 14 of McGrew and Viega, "The Galois/Counter Mode of Operation".
const KEY = new Uint8Array(32);
const NONCE = new Uint8Array(12);
const PLAINTEXT = new Uint8Array(16);
const CIPHERTEXT = hexToBytes('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');

describe.each([
  ['the adapter on node:crypto', createCryptography(() => nodeCrypto)],
  ['the fake', createFakeCryptography()],
])('%s', (_name, cryptography) => {
  test('derives the second key of RFC 7914, section 12', async () => {
    const key = await cryptography.deriveKey(utf8ToBytes('password'), utf8ToBytes('NaCl'), 16, {
      cost: 1024,
      blockSize: 8,
      parallelization: 16,
    });

    expect(bytesToHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
  });

  test('encrypts the GCM test case', () => {
    expect(cryptography.encryptBytes(KEY, NONCE, PLAINTEXT)).toEqual(CIPHERTEXT);
  });

  test('decrypts the GCM test case', () => {
    expect(cryptography.decryptBytes(KEY, NONCE, CIPHERTEXT)).toEqual(PLAINTEXT);
  });

  test('returns null for an altered ciphertext', () => {
    expect(cryptography.decryptBytes(KEY, NONCE, CIPHERTEXT.with(0, 0))).toBeNull();
  });
});
