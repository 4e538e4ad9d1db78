import { Gunzip, strFromU8 } from 'fflate';

import type { SlicedWork } from '../../state/SlicedWork';
import { MAXIMUM_NAVIGATION_FILE_LENGTH } from './parseRinexNavigation';
import { RinexError } from './rinexHeader';

const CHUNK_BYTE_COUNT = 4096;

/** Returns the text of `gzipBytes`. Throws for invalid or truncated data, and beyond the size limit. */
export function* decompressNavigationFile(gzipBytes: Uint8Array): SlicedWork<string> {
  const textChunks: string[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((bytes) => {
    byteCount += bytes.length;
    if (byteCount > MAXIMUM_NAVIGATION_FILE_LENGTH) {
      throw new RinexError(
        'too_large',
        `gzipBytes expands to more than ${MAXIMUM_NAVIGATION_FILE_LENGTH} bytes`,
      );
    }
    // RINEX is ASCII, so Latin-1 decodes it at any chunk boundary.
    textChunks.push(strFromU8(bytes, true));
  });
  for (let offset = 0; offset < gzipBytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    gunzip.push(gzipBytes.subarray(offset, endOffset), endOffset >= gzipBytes.length);
    yield offset / gzipBytes.length;
  }
  return textChunks.join('');
}
