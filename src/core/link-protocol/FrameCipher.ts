import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { createView } from '@noble/hashes/utils.js';

const NONCE_BYTE_COUNT = 12;
const UINT32_RANGE = 2 ** 32;

/** `frameIndex` as a big-endian 96-bit integer. */
function createNonce(frameIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTE_COUNT);
  const view = createView(nonce);
  view.setUint32(4, Math.floor(frameIndex / UINT32_RANGE));
  view.setUint32(8, frameIndex % UINT32_RANGE);
  return nonce;
}

/** ChaCha20-Poly1305 for one connection, with one key and one frame counter per direction. */
export class FrameCipher {
  private sentFrameCount = 0;
  private receivedFrameCount = 0;

  constructor(
    private readonly sendingKey: Uint8Array,
    private readonly receivingKey: Uint8Array,
  ) {}

  encryptFrame(plaintext: Uint8Array): Uint8Array {
    const nonce = createNonce(this.sentFrameCount++);
    return chacha20poly1305(this.sendingKey, nonce).encrypt(plaintext);
  }

  /** Throws on a frame that is altered, replayed, reflected or out of order. */
  decryptFrame(ciphertext: Uint8Array): Uint8Array {
    const nonce = createNonce(this.receivedFrameCount++);
    return chacha20poly1305(this.receivingKey, nonce).decrypt(ciphertext);
  }
}
