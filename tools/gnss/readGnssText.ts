import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { getErrorMessage } from '../../src/core/errors/getErrorMessage';

/**
 * Reads and parses a text file, decompressed when `filePath` ends in `.gz`. Errors name the file. The
 * formats are ASCII; Latin-1 keeps RINEX columns aligned when a comment has other bytes.
 */
export function readGnssText<T>(filePath: string, parseText: (text: string) => T): T {
  try {
    const bytes = readFileSync(filePath);
    return parseText((filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('latin1'));
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new Error(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}
