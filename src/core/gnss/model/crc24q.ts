const POLYNOMIAL = 0x1864cfb;

const REMAINDERS = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 16;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = remainder & 0x800000 ? (remainder << 1) ^ POLYNOMIAL : remainder << 1;
  }
  return remainder;
});

/** The result is 0 for `bytes` that end in their own checksum. */
export function computeCrc24q(bytes: Uint8Array): number {
  let crc = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    crc = ((crc << 8) & 0xffffff) ^ REMAINDERS[(crc >> 16) ^ bytes[index]];
  }
  return crc;
}
