import type { SlicedWork } from '../state/SlicedWork';
import { decodeUtf8 } from '../text/unicode';
import { extractKmlFiles } from './extractKmlFiles';
import type { GeoFile, GeoFileFormat } from './GeoFile';
import { GeoFileBuilder } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_GEO_FILE_BYTE_COUNT } from './GeoFileError';
import { parseCsv } from './parseCsv';
import { parseGeoJson } from './parseGeoJson';
import { parseGpx } from './parseGpx';
import { parseKml } from './parseKml';
import { XmlReader } from './XmlReader';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** A CSV file can also start with a bracket, as in the header "[Site]". */
const JSON_START = /^\s*(?:\{|\[\s*[[\]{])/;
const TEXT_PARSERS = { gpx: parseGpx, kml: parseKml, geojson: parseGeoJson, csv: parseCsv };

/** Every line ending becomes a line feed. */
function decodeText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new GeoFileError('not_utf8', 'The file is not valid UTF-8');
  }
}

function detectTextFormat(text: string): keyof typeof TEXT_PARSERS {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) {
    throw new GeoFileError('empty', 'The file is empty');
  }
  if (JSON_START.test(text)) {
    return 'geojson';
  }
  if (firstCharacter !== '<') {
    return 'csv';
  }
  const rootName = new XmlReader(text).readRootName();
  if (rootName !== 'gpx' && rootName !== 'kml') {
    const message = `The root element must be gpx or kml, received ${rootName}`;
    throw new GeoFileError('unsupported_format', message);
  }
  return rootName;
}

function* parseTextFile(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork<GeoFileFormat> {
  const text = decodeText(bytes);
  const format = detectTextFormat(text);
  yield* TEXT_PARSERS[format](text, builder);
  return format;
}

function* parseKmz(archive: Uint8Array, builder: GeoFileBuilder): SlicedWork<GeoFileFormat> {
  for (const kmlBytes of yield* extractKmlFiles(archive)) {
    yield* parseTextFile(kmlBytes, builder);
  }
  return 'kmz';
}

/**
 * Reads GPX, KML, KMZ, GeoJSON or CSV. The content decides the format, because messaging apps
 * rename files. Throws a `GeoFileError`. See docs/formats/waypoint-files.md.
 */
export function* parseGeoFile(bytes: Uint8Array): SlicedWork<GeoFile> {
  if (bytes.length > MAXIMUM_GEO_FILE_BYTE_COUNT) {
    const message = `The file has ${bytes.length} bytes; the limit is ${MAXIMUM_GEO_FILE_BYTE_COUNT}`;
    throw new GeoFileError('too_large', message);
  }
  const builder = new GeoFileBuilder();
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const format = yield* isZip ? parseKmz(bytes, builder) : parseTextFile(bytes, builder);
  const { waypoints, tracks, routes, skippedEntries } = builder;
  return { format, waypoints, tracks, routes, skippedEntries };
}
