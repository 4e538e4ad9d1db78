import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import nodeCrypto from 'node:crypto';

import {
  createCryptography,
  createRandomSource,
} from '../../src/native/storage/createCryptography';
import { describeContract } from '../support/native/describeContract';

// Test case 14 of McGrew and Viega, "The Galois/Counter Mode of Operation".
const KEY = new Uint8Array(32);
const NONCE = new Uint8Array(12);
const PLAINTEXT = new Uint8Array(16);
const CIPHERTEXT = hexToBytes('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');

describeContract(
  'Cryptography',
  {
    fake: ({ cryptography }) => cryptography,
    adapter: () => createCryptography(() => nodeCrypto),
  },
  (createService) => {
    test('derives the second key of RFC 7914, section 12', async () => {
      const key = await createService().deriveKey(
        utf8ToBytes('password'),
        utf8ToBytes('NaCl'),
        16,
        {
          cost: 1024,
          blockSize: 8,
          parallelization: 16,
        },
      );

      expect(bytesToHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
    });

    test('encrypts the GCM test case', () => {
      expect(createService().encryptBytes(KEY, NONCE, PLAINTEXT)).toEqual(CIPHERTEXT);
    });

    test('decrypts the GCM test case', () => {
      expect(createService().decryptBytes(KEY, NONCE, CIPHERTEXT)).toEqual(PLAINTEXT);
    });

    test('returns null for an altered ciphertext', () => {
      expect(createService().decryptBytes(KEY, NONCE, CIPHERTEXT.with(0, 0))).toBeNull();
    });

    test.each([0, 5, 12])('returns null for a tag that is truncated to %d bytes', (byteCount) => {
      const { encryptBytes, decryptBytes } = createService();
      const tag = encryptBytes(KEY, NONCE, new Uint8Array());

      expect(decryptBytes(KEY, NONCE, tag.subarray(0, byteCount))).toBeNull();
    });
  },
);

describeContract(
  'RandomSource',
  {
    fake: ({ randomSource }) => randomSource,
    adapter: () => createRandomSource(nodeCrypto.randomBytes),
  },
  (createSource) => {
    test('returns the requested number of bytes', () => {
      expect(createSource().getRandomBytes(33)).toHaveLength(33);
    });

    test('returns a Uint8Array and not a Buffer', () => {
      expect(createSource().getRandomBytes(16).constructor.name).toBe('Uint8Array');
    });

    test('returns different bytes for each call', () => {
      const source = createSource();

      expect(source.getRandomBytes(16)).not.toEqual(source.getRandomBytes(16));
    });
  },
);
