import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { getErrorMessage } from '../errors/getErrorMessage';
import type { SlicedWork } from '../state/SlicedWork';
import { GeoFileError, MAXIMUM_GEO_FILE_BYTE_COUNT } from './GeoFileError';

/** DEFLATE expands at most 1,032-fold, so one chunk yields at most 8.5 MB. */
const CHUNK_BYTE_COUNT = 8192;

function isKmlPath(path: string): boolean {
  return /\.kml$/i.test(path) && !path.startsWith('__MACOSX/');
}

function checkUnzippedSize(byteCount: number): void {
  if (byteCount > MAXIMUM_GEO_FILE_BYTE_COUNT) {
    throw new GeoFileError(
      'too_large',
      `Unzipped KML exceeds ${MAXIMUM_GEO_FILE_BYTE_COUNT} bytes`,
    );
  }
}

/** Reads only the central directory. */
function listKmlEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries.filter(({ name }) => isKmlPath(name));
}

function* inflateKmlEntries(archive: Uint8Array): SlicedWork<Uint8Array[]> {
  const entries = listKmlEntries(archive);
  if (entries.length === 0) {
    throw new GeoFileError('unsupported_format', 'The ZIP archive contains no KML file');
  }
  const declaredByteCount = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
  checkUnzippedSize(declaredByteCount);

  const chunksByFile: Uint8Array[][] = [];
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (isKmlPath(file.name)) {
      const chunks: Uint8Array[] = [];
      chunksByFile.push(chunks);
      file.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        chunks.push(chunk);
        byteCount += chunk.length;
      };
      file.start();
    }
  });
  unzip.register(UnzipInflate);
  // The declared size can be false, so inflation also stops as soon as it exceeds that size.
  for (
    let start = 0;
    start < archive.length && byteCount <= declaredByteCount;
    start += CHUNK_BYTE_COUNT
  ) {
    const end = start + CHUNK_BYTE_COUNT;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    yield 0;
  }
  if (byteCount !== declaredByteCount) {
    throw new GeoFileError(
      'malformed',
      `Unzipped ${byteCount} bytes, expected ${declaredByteCount}`,
    );
  }
  return chunksByFile.map((chunks) => concatBytes(...chunks));
}

/** Unzips every KML file of a KMZ. Attachments stay zipped, and nothing is written to disk. */
export function* extractKmlFiles(archive: Uint8Array): SlicedWork<Uint8Array[]> {
  try {
    return yield* inflateKmlEntries(archive);
  } catch (error) {
    throw error instanceof GeoFileError
      ? error
      : new GeoFileError('malformed', `Unzipping failed: ${getErrorMessage(error)}`);
  }
}
