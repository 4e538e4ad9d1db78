import { bytesToHex, createView } from '@noble/hashes/utils.js';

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
