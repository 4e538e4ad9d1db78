import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { getErrorMessage } from '../errors/getErrorMessage';
import type { SlicedWork } from '../state/SlicedWork';
import { GeoFileError, MAXIMUM_GEO_FILE_BYTE_COUNT } from './GeoFileError';

/** DEFLATE expands at most 1,032-fold, so one chunk yields at most 8.5 MB. */
const CHUNK_BYTE_COUNT = 8192;

/** In order of precedence. An archive with several formats holds attachments, or the same data twice. */
const ENTRY_PATTERNS = [/\.kml$/i, /\.gpx$/i, /\.geojson$/i, /\.tcx$/i, /\.fit$/i, /\.csv$/i];
const MAXIMUM_ENTRY_COUNT = 50_000;

function checkUnzippedSize(byteCount: number): void {
  if (byteCount > MAXIMUM_GEO_FILE_BYTE_COUNT) {
    throw new GeoFileError(
      'too_large',
      `Unzipped content exceeds ${MAXIMUM_GEO_FILE_BYTE_COUNT} bytes`,
    );
  }
}

/** Reads only the central directory. */
function listReadableEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      if (entries.push(entry) > MAXIMUM_ENTRY_COUNT) {
        throw new GeoFileError('too_complex', `More than ${MAXIMUM_ENTRY_COUNT} ZIP entries`);
      }
      return false;
    },
  });
  const entriesByFormat = ENTRY_PATTERNS.map((pattern) =>
    entries.filter(({ name }) => pattern.test(name) && !name.startsWith('__MACOSX/')),
  );
  return entriesByFormat.find(({ length }) => length > 0) ?? [];
}

function* inflateEntries(archive: Uint8Array): SlicedWork<Uint8Array[]> {
  const entries = listReadableEntries(archive);
  if (entries.length === 0) {
    throw new GeoFileError('unsupported_format', 'The ZIP archive contains no waypoint file');
  }
  const declaredByteCount = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
  checkUnzippedSize(declaredByteCount);

  const paths = new Set(entries.map(({ name }) => name));
  const content = new Uint8Array(declaredByteCount);
  const fileRanges: { end: number; length: number }[] = [];
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (paths.has(file.name)) {
      const range = { end: 0, length: 0 };
      fileRanges.push(range);
      file.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        if (byteCount + chunk.length <= declaredByteCount) {
          content.set(chunk, byteCount);
        }
        byteCount += chunk.length;
        range.end = byteCount;
        range.length += chunk.length;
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
  return fileRanges.map(({ end, length }) => content.subarray(end - length, end));
}

/** Unzips the waypoint files of a ZIP or KMZ. Attachments stay zipped, and nothing is written to disk. */
export function* extractArchiveFiles(archive: Uint8Array): SlicedWork<Uint8Array[]> {
  try {
    return yield* inflateEntries(archive);
  } catch (error) {
    throw error instanceof GeoFileError
      ? error
      : new GeoFileError('malformed', `Unzipping failed: ${getErrorMessage(error)}`);
  }
}
