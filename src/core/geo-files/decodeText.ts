import { decodeUtf8 } from '../text/unicode';
import { GeoFileError } from './GeoFileError';

/** A file is decoded in chunks of about this size, because its whole text can take twice its bytes. */
export const CHUNK_BYTE_COUNT = 65_536;
const MAXIMUM_CONTINUATION_BYTE_COUNT = 3;
const LINE_FEED = 0x0a;

export function decodeText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes);
  } catch {
    throw new GeoFileError('not_utf8', 'The file is not valid UTF-8');
  }
}

function isContinuationByte(byte: number): boolean {
  return (byte & 0xc0) === 0x80;
}

/** The first index from `minimumIndex` that splits neither a character nor CR and LF. */
export function findTextBoundary(bytes: Uint8Array, minimumIndex: number): number {
  let index = minimumIndex;
  while (
    index < minimumIndex + MAXIMUM_CONTINUATION_BYTE_COUNT &&
    isContinuationByte(bytes[index])
  ) {
    index += 1;
  }
  return Math.min(bytes.length, bytes[index] === LINE_FEED ? index + 1 : index);
}

export interface TextChunk {
  readonly text: string;
  /** The fraction of the bytes up to the end of this chunk. Exactly 1 for the last. */
  readonly progress: number;
}

export function* decodeChunks(bytes: Uint8Array): Generator<TextChunk> {
  let startIndex = 0;
  while (startIndex < bytes.length) {
    const endIndex = findTextBoundary(bytes, startIndex + CHUNK_BYTE_COUNT);
    const text = decodeText(bytes.subarray(startIndex, endIndex));
    yield { text, progress: endIndex / bytes.length };
    startIndex = endIndex;
  }
}
