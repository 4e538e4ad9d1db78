/** Writes big-endian bit fields of up to 53 bits in sequence. */
export class BitWriter {
  private readonly bytes: number[] = [];
  private bitOffset = 0;

  /** Rounds `value`, and writes a negative one in two's complement. */
  writeInteger(value: number, bitCount: number): this {
    const integer = Math.round(value);
    for (let shift = bitCount - 1; shift >= 0; shift -= 1) {
      const bit = Math.floor(integer / 2 ** shift) & 1;
      this.bytes[this.bitOffset >> 3] |= bit << (7 - (this.bitOffset & 7));
      this.bitOffset += 1;
    }
    return this;
  }

  writeSignMagnitude(value: number, bitCount: number): this {
    return this.writeInteger(Number(value < 0), 1).writeInteger(Math.abs(value), bitCount - 1);
  }

  writeZeros(bitCount: number): this {
    return this.writeInteger(0, bitCount);
  }

  /** Pads the last byte with zeros. */
  getBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}
