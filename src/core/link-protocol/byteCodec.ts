import { bytesToHex, createView, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeUtf8 } from '../text/unicode';
import { ID_BYTE_COUNT } from './protocolConstants';

/** Reads the big-endian fields of an untrusted frame. Each method throws on an invalid field. */
export class ByteReader {
  private readonly view: DataView;
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {
    this.view = createView(bytes);
  }

  readUint8(): number {
    return this.view.getUint8(this.advanceOffset(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.advanceOffset(2));
  }

  readUint32(): number {
    return this.view.getUint32(this.advanceOffset(4));
  }

  /** Reads a signed 32-bit count of 1 / `scale` units. */
  readFixedPoint(scale: number, minimum: number, maximum: number): number {
    const value = this.view.getInt32(this.advanceOffset(4)) / scale;
    if (value < minimum || value > maximum) {
      throw new RangeError(`value must be in [${minimum}, ${maximum}], received ${value}`);
    }
    return value;
  }

  /** Reads one byte as an index into `values`. */
  readEnum<Value>(values: readonly Value[]): Value {
    const index = this.readUint8();
    if (index >= values.length) {
      throw new RangeError(`index must be below ${values.length}, received ${index}`);
    }
    return values[index];
  }

  readBoolean(): boolean {
    return this.readEnum([false, true]);
  }

  readBytes(byteCount: number): Uint8Array {
    const startOffset = this.advanceOffset(byteCount);
    return this.bytes.subarray(startOffset, startOffset + byteCount);
  }

  readId(): string {
    return bytesToHex(this.readBytes(ID_BYTE_COUNT));
  }

  /** `maximumLength` counts UTF-16 code units. */
  readText(maximumLength: number): string {
    const text = decodeUtf8(this.readBytes(this.readUint8())).trim();
    if (text.length === 0 || text.length > maximumLength) {
      throw new RangeError(`text length must be in [1, ${maximumLength}], received ${text.length}`);
    }
    return text;
  }

  /** Reads a 16-bit count and that many items. */
  readList<Item>(readItem: (reader: ByteReader) => Item): Item[] {
    const items: Item[] = [];
    for (let remainingCount = this.readUint16(); remainingCount > 0; remainingCount--) {
      items.push(readItem(this));
    }
    return items;
  }

  assertEnd(): void {
    if (this.offset !== this.bytes.length) {
      throw new RangeError(`The frame has ${this.bytes.length - this.offset} trailing bytes`);
    }
  }

  /** Returns the previous offset. */
  private advanceOffset(byteCount: number): number {
    const startOffset = this.offset;
    this.offset += byteCount;
    if (this.offset > this.bytes.length) {
      throw new RangeError(`The frame has ${this.bytes.length} bytes and needs ${this.offset}`);
    }
    return startOffset;
  }
}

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

  writeList<Item>(
    items: readonly Item[],
    writeItem: (writer: ByteWriter, item: Item) => void,
  ): void {
    this.writeUint16(items.length);
    items.forEach((item) => writeItem(this, item));
  }

  getBytes(): Uint8Array {
    return new Uint8Array(this.bytes);
  }
}
