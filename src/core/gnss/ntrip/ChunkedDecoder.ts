const LINE_FEED = 0x0a;
/** A memory limit. A chunk size line needs at most 8 digits and any extensions. */
const MAXIMUM_LINE_LENGTH = 256;
const SIZE_LINE = /^([\da-f]{1,8})\s*(;|$)/i;

/** Removes HTTP chunked transfer coding (RFC 9112, section 7.1). It buffers no chunk data. */
export class ChunkedDecoder {
  status: 'open' | 'ended' | 'malformed' = 'open';

  private line = '';
  private remainingByteCount = 0;

  /** Returns the content in `bytes`, up to the point where `status` leaves `open`. */
  decodeBytes(bytes: Uint8Array): Uint8Array {
    const content = new Uint8Array(bytes.length);
    let contentLength = 0;
    let offset = 0;
    while (offset < bytes.length && this.status === 'open') {
      if (this.remainingByteCount > 0) {
        const part = bytes.subarray(offset, offset + this.remainingByteCount);
        content.set(part, contentLength);
        contentLength += part.length;
        this.remainingByteCount -= part.length;
        offset += part.length;
      } else {
        this.addLineByte(bytes[offset]);
        offset += 1;
      }
    }
    return content.subarray(0, contentLength);
  }

  private addLineByte(byte: number): void {
    if (byte === LINE_FEED) {
      this.finishLine();
    } else if (this.line.length < MAXIMUM_LINE_LENGTH) {
      this.line += String.fromCharCode(byte);
    } else {
      this.status = 'malformed';
    }
  }

  private finishLine(): void {
    const line = this.line.trim();
    this.line = '';
    // The line break after a chunk's data gives an empty line.
    if (line === '') {
      return;
    }
    const match = SIZE_LINE.exec(line);
    if (match === null) {
      this.status = 'malformed';
    } else {
      this.remainingByteCount = parseInt(match[1], 16);
      this.status = this.remainingByteCount === 0 ? 'ended' : 'open';
    }
  }
}
