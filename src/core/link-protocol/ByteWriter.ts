import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** The inverse of `ByteReader`. */
export class ByteWriter {
  private readonly bytes: number[] = [];

  writeUint8(value: number): void {
    this.bytes.push(value & 0xff);
  }

  writeUint16(value: number): void {
    this.writeUint8(value >>> 8);
    this.writeUint8(value);
  }

  writeUint32(value: number): void {
    this.writeUint16(value >>> 16);
    this.writeUint16(value);
  }

  writeFixedPoint(value: number, scale: number): void {
    this.writeUint32(Math.round(value * scale));
  }

  writeEnum<Value>(values: readonly Value[], value: Value): void {
    this.writeUint8(values.indexOf(value));
  }

  writeBoolean(value: boolean): void {
    this.writeUint8(Number(value));
  }

  writeBytes(bytes: Uint8Array): void {
    bytes.forEach((byte) => this.bytes.push(byte));
  }

  writeId(id: string): void {
    this.writeBytes(hexToBytes(id));
  }

  /** `text` has at most 255 bytes of UTF-8. */
  writeText(text: string): void {
    const bytes = utf8ToBytes(text);
    this.writeUint8(bytes.length);
    this.writeBytes(bytes);
  }

  getBytes(): Uint8Array {
    return new Uint8Array(this.bytes);
  }
}
