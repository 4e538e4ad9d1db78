// An NMEA 0183 sentence is `$`, a body of printable ASCII, `*` and two hexadecimal checksum digits.

const START_BYTE = 0x24;
const FIRST_PRINTABLE_BYTE = 0x20;
const LAST_PRINTABLE_BYTE = 0x7e;
const CHECKSUM_SUFFIX_LENGTH = 3;
/** The standard allows 82 characters, but receivers exceed that with more decimals. */
const MAXIMUM_SENTENCE_LENGTH = 256;

function formatChecksum(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index += 1) {
    checksum ^= body.charCodeAt(index);
  }
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

/** Adds the start character, the checksum and the line ending to `body`. */
export function formatSentence(body: string): string {
  return `$${body}*${formatChecksum(body)}\r\n`;
}

/** Finds sentences in a stream that may start mid-sentence, be corrupt or carry binary messages. */
export class SentenceSplitter {
  /** The characters after the latest `$`. Null between sentences. */
  private pendingText: string | null = null;

  /** Returns the bodies of the valid sentences that `chunk` completes. Line endings are optional. */
  extractBodies(chunk: Uint8Array): string[] {
    const bodies: string[] = [];
    for (let index = 0; index < chunk.length; index += 1) {
      this.appendByte(chunk[index]);
      const text = this.pendingText;
      if (text !== null && text.charAt(text.length - CHECKSUM_SUFFIX_LENGTH) === '*') {
        const body = text.slice(0, -CHECKSUM_SUFFIX_LENGTH);
        if (text.slice(-2).toUpperCase() === formatChecksum(body)) {
          bodies.push(body);
        }
        this.pendingText = null;
      }
    }
    return bodies;
  }

  private appendByte(byte: number): void {
    const text = this.pendingText;
    if (byte === START_BYTE) {
      this.pendingText = '';
    } else if (text !== null) {
      const isPrintable = byte >= FIRST_PRINTABLE_BYTE && byte <= LAST_PRINTABLE_BYTE;
      this.pendingText =
        isPrintable && text.length < MAXIMUM_SENTENCE_LENGTH
          ? text + String.fromCharCode(byte)
          : null;
    }
  }
}
