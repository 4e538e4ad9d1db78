import { createDecipheriv } from 'node:crypto';

import { FrameCipher } from './FrameCipher';

const FIRST_KEY = new Uint8Array(32).fill(1);
const SECOND_KEY = new Uint8Array(32).fill(2);
const PLAINTEXT = Uint8Array.of(1, 2, 3);

function createCiphers() {
  return {
    sender: new FrameCipher(FIRST_KEY, SECOND_KEY),
    receiver: new FrameCipher(SECOND_KEY, FIRST_KEY),
  };
}

test('writes frames that OpenSSL decrypts with the frame index as the nonce', () => {
  const { sender } = createCiphers();
  sender.encryptFrame(PLAINTEXT);
  const frame = sender.encryptFrame(PLAINTEXT);
  const decipher = createDecipheriv(
    'chacha20-poly1305',
    FIRST_KEY,
    Buffer.from('000000000000000000000001', 'hex'),
  );
  decipher.setAuthTag(frame.subarray(-16));
  expect([...decipher.update(frame.subarray(0, -16)), ...decipher.final()]).toEqual([...PLAINTEXT]);
});

test.each([0, 2, 3, 18])('rejects a frame whose byte %i is altered', (byteIndex) => {
  const { sender, receiver } = createCiphers();
  const frame = sender.encryptFrame(PLAINTEXT);
  frame[byteIndex] ^= 1;
  expect(() => receiver.decryptFrame(frame)).toThrow('invalid tag');
});

test('rejects a replayed frame', () => {
  const { sender, receiver } = createCiphers();
  const frame = sender.encryptFrame(PLAINTEXT);
  receiver.decryptFrame(frame);
  expect(() => receiver.decryptFrame(frame)).toThrow('invalid tag');
});

test('rejects the successor of a dropped frame', () => {
  const { sender, receiver } = createCiphers();
  sender.encryptFrame(PLAINTEXT);
  expect(() => receiver.decryptFrame(sender.encryptFrame(PLAINTEXT))).toThrow('invalid tag');
});

test('rejects a frame that is reflected to its sender', () => {
  const { sender } = createCiphers();
  expect(() => sender.decryptFrame(sender.encryptFrame(PLAINTEXT))).toThrow('invalid tag');
});
