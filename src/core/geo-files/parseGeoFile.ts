import type { SlicedWork } from '../state/SlicedWork';
import { extractArchiveFiles } from './extractArchiveFiles';
import type { GeoFile, GeoFileFormat } from './GeoFile';
import { GeoFileBuilder } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_GEO_FILE_BYTE_COUNT } from './GeoFileError';
import { parseCsv } from './parseCsv';
import { isFitFile, parseFit } from './parseFit';
import { parseGeoJson } from './parseGeoJson';
import { parseGpx } from './parseGpx';
import { parseKml } from './parseKml';
import { parseTcx } from './parseTcx';
import { XmlReader } from './XmlReader';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Whitespace, and the bytes of a byte order mark. */
const BLANK_BYTES = new Set([0x09, 0x0a, 0x0d, 0x20, 0xef, 0xbb, 0xbf]);
const DETECTION_BYTE_COUNT = 1024;
/** A CSV file can also start with a bracket, as in the header "[Site]". */
const JSON_START = /^(?:\{|\[\s*[[\]{])/;
const TEXT_PARSERS = {
  gpx: parseGpx,
  kml: parseKml,
  tcx: parseTcx,
  geojson: parseGeoJson,
  csv: parseCsv,
};

/** The start of the text, one character for each byte, from the first that is not blank. */
function readFirstText(bytes: Uint8Array): string {
  const startIndex = bytes.findIndex((byte) => !BLANK_BYTES.has(byte));
  if (startIndex === -1) {
    throw new GeoFileError('empty', 'The file is empty');
  }
  return String.fromCharCode(...bytes.subarray(startIndex, startIndex + DETECTION_BYTE_COUNT));
}

function detectTextFormat(bytes: Uint8Array): keyof typeof TEXT_PARSERS {
  const text = readFirstText(bytes);
  if (JSON_START.test(text)) {
    return 'geojson';
  }
  if (!text.startsWith('<')) {
    return 'csv';
  }
  const rootName = new XmlReader(bytes).readRoot().name;
  if (rootName === 'TrainingCenterDatabase') {
    return 'tcx';
  }
  if (rootName !== 'gpx' && rootName !== 'kml') {
    const message = `The root element must be gpx, kml or TrainingCenterDatabase, received ${rootName}`;
    throw new GeoFileError('unsupported_format', message);
  }
  return rootName;
}

function* parseSingleFile(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork<GeoFileFormat> {
  if (isFitFile(bytes)) {
    yield* parseFit(bytes, builder);
    return 'fit';
  }
  const format = detectTextFormat(bytes);
  yield* TEXT_PARSERS[format](bytes, builder);
  return format;
}

function* parseArchive(archive: Uint8Array, builder: GeoFileBuilder): SlicedWork<GeoFileFormat> {
  let format: GeoFileFormat = 'kml';
  for (const bytes of yield* extractArchiveFiles(archive)) {
    format = yield* parseSingleFile(bytes, builder);
  }
  return format === 'kml' ? 'kmz' : format;
}

/**
 * Reads GPX, KML, GeoJSON, CSV, TCX or FIT, zipped or not. The content decides the format, because
 * messaging apps rename files. Throws a `GeoFileError`. See docs/formats/waypoint-files.md.
 */
export function* parseGeoFile(bytes: Uint8Array): SlicedWork<GeoFile> {
  if (bytes.length > MAXIMUM_GEO_FILE_BYTE_COUNT) {
    const message = `The file has ${bytes.length} bytes; the limit is ${MAXIMUM_GEO_FILE_BYTE_COUNT}`;
    throw new GeoFileError('too_large', message);
  }
  const builder = new GeoFileBuilder();
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const format = yield* isZip ? parseArchive(bytes, builder) : parseSingleFile(bytes, builder);
  return builder.buildFile(format);
}
