import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { getErrorMessage } from '../../src/core/errors/getErrorMessage';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

function hasPrefix(bytes: Buffer, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** The formats are ASCII. Latin-1 keeps RINEX columns aligned when a comment has other bytes. */
function decodeText(fileBytes: Buffer): string {
  const bytes = hasPrefix(fileBytes, GZIP_SIGNATURE) ? gunzipSync(fileBytes) : fileBytes;
  const startIndex = hasPrefix(bytes, UTF8_BYTE_ORDER_MARK) ? UTF8_BYTE_ORDER_MARK.length : 0;
  return bytes.toString('latin1', startIndex);
}

/** Reads and parses a text file, which may be gzipped. Errors name the file. */
export function readGnssText<T>(filePath: string, parseText: (text: string) => T): T {
  try {
    return parseText(decodeText(readFileSync(filePath)));
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new Error(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}
