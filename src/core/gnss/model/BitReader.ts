/** Reads big-endian bit fields of up to 53 bits in sequence. Reading past the end throws. */
export class BitReader {
  constructor(
    private readonly bytes: Uint8Array,
    private bitOffset = 0,
  ) {}

  get remainingBitCount(): number {
    return this.bytes.length * 8 - this.bitOffset;
  }

  skipBits(bitCount: number): void {
    if (bitCount > this.remainingBitCount) {
      throw new RangeError(
        `bitCount must be at most ${this.remainingBitCount}, received ${bitCount}`,
      );
    }
    this.bitOffset += bitCount;
  }

  readUnsigned(bitCount: number): number {
    let offset = this.bitOffset;
    this.skipBits(bitCount);
    let value = 0;
    while (offset < this.bitOffset) {
      const availableBitCount = 8 - (offset & 7);
      const chunkBitCount = Math.min(availableBitCount, this.bitOffset - offset);
      const chunkModulus = 1 << chunkBitCount;
      const shiftedByte = this.bytes[offset >> 3] >> (availableBitCount - chunkBitCount);
      // Multiplication, because the shift operators truncate to 32 bits.
      value = value * chunkModulus + (shiftedByte & (chunkModulus - 1));
      offset += chunkBitCount;
    }
    return value;
  }

  readBoolean(): boolean {
    return this.readUnsigned(1) === 1;
  }

  /** Reads a two's complement integer of `bitCount` bits. */
  readSigned(bitCount: number): number {
    const value = this.readUnsigned(bitCount);
    const modulus = 2 ** bitCount;
    return value >= modulus / 2 ? value - modulus : value;
  }

  /** A sign bit followed by the magnitude, as GLONASS encodes it. */
  readSignMagnitude(bitCount: number): number {
    const isNegative = this.readBoolean();
    const magnitude = this.readUnsigned(bitCount - 1);
    return isNegative && magnitude !== 0 ? -magnitude : magnitude;
  }
}
