import { getErrorMessage } from '../errors/getErrorMessage';
import type { SlicedWork } from '../state/SlicedWork';
import { findExceededJsonLimit, type JsonLimits } from '../text/findExceededJsonLimit';
import { parseLocationCell } from './csv/parseCells';
import type { Survey } from './GeoFile';
import type { FileEntry, GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_NESTING_DEPTH } from './GeoFileError';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';
import { parseSurvey, SURVEY_FIELD_NAMES } from './surveyFields';

type JsonObject = Readonly<Record<string, unknown>>;

interface FeatureContext {
  readonly builder: GeoFileBuilder;
  readonly entry: FileEntry;
  readonly properties: JsonObject;
  readonly progress: number;
}

// Property names in lower case, most specific first.
const NAME_KEYS = ['name', 'title', 'label', 'nom', 'nombre', 'الاسم'];
const NOTE_KEYS = ['description', 'desc', 'note', 'notes', 'comment', 'cmt', 'address'];
const GROUP_KEYS = ['collection', 'group', 'folder'];
const TIME_KEYS = ['time', 'timestamp'];

/** About 750,000 positions, or 50,000 features with 15 properties each. */
const JSON_LIMITS: JsonLimits = { depth: MAXIMUM_NESTING_DEPTH, memoryByteCount: 80_000_000 };
const DOCUMENT_BOUNDARY = /\}(?:\r\n?|\n)\{/g;

const WGS84_NAME = /CRS:?84h?$|\b(?:4326|4979)$/i;

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toArray(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function toNumber(value: unknown): number {
  return typeof value === 'number' ? value : parseDecimal(toText(value));
}

/** Lowers the case of the keys. Google Takeout nests the name and the address in `location`. */
function readProperties(feature: JsonObject): JsonObject {
  const properties = toObject(feature.properties);
  const entries = Object.entries({ ...toObject(properties.location), ...properties });
  return Object.fromEntries(entries.map(([key, value]) => [key.toLowerCase(), value]));
}

function findText(properties: JsonObject, keys: readonly string[]): string {
  const key = keys.find((candidate) => toText(properties[candidate]) !== '');
  return key === undefined ? '' : toText(properties[key]);
}

function readSurvey(properties: JsonObject): Survey | undefined {
  return SURVEY_FIELD_NAMES.accuracyM in properties
    ? parseSurvey((field) => toText(properties[SURVEY_FIELD_NAMES[field]]))
    : undefined;
}

function readPosition(position: unknown, time: unknown): PointResult {
  const values = toArray(position);
  if (values.length === 0) {
    return 'missing_coordinates';
  }
  const unixTimeMs = parseUnixTimeMs(toText(time));
  return createPoint(toNumber(values[1]), toNumber(values[0]), toNumber(values[2]), unixTimeMs);
}

function readLinkPosition(url: unknown): PointResult {
  const position = parseLocationCell(toText(url));
  return typeof position === 'string'
    ? position
    : createPoint(position.lat, position.lon, NaN, NaN);
}

function addWaypoint(position: unknown, { builder, entry, properties }: FeatureContext): void {
  // Google Takeout writes [0, 0] for a dropped pin or an address. The link may have the position.
  const isPlaceholder =
    'google_maps_url' in properties && toArray(position).every((value) => value === 0);
  const point = readPosition(position, findText(properties, TIME_KEYS));
  builder.addWaypoint(entry, isPlaceholder ? readLinkPosition(properties.google_maps_url) : point);
}

function* addPositions(line: unknown, times: unknown, context: FeatureContext): SlicedWork {
  const positions = toArray(line);
  for (let index = 0; index < positions.length; index++) {
    const point = readPosition(positions[index], toArray(times)[index]);
    context.builder.addPolylinePoint(context.entry, point);
    yield context.progress;
  }
}

function* addRoutes(
  lines: readonly unknown[],
  times: unknown,
  context: FeatureContext,
): SlicedWork {
  for (const line of lines) {
    yield* addPositions(line, times, context);
    context.builder.endRoute(context.entry);
  }
}

function* addTracks(
  lines: readonly unknown[],
  times: unknown,
  context: FeatureContext,
): SlicedWork {
  for (let index = 0; index < lines.length; index++) {
    yield* addPositions(lines[index], toArray(times)[index], context);
    context.builder.endTrack(context.entry);
  }
}

function* addGeometry(geometry: JsonObject, context: FeatureContext): SlicedWork {
  const coordinates = toArray(geometry.coordinates);
  const { coordtimes, coordinateproperties } = context.properties;
  const times = coordtimes ?? toObject(coordinateproperties).times;
  switch (geometry.type) {
    case 'Point':
      return addWaypoint(coordinates, context);
    case 'MultiPoint':
      return coordinates.forEach((position) => addWaypoint(position, context));
    case 'LineString':
      return yield* addRoutes([coordinates], times, context);
    case 'MultiLineString':
      return yield* addTracks(coordinates, times, context);
    case 'Polygon':
      return yield* addRoutes(coordinates, null, context);
    case 'MultiPolygon':
      return yield* addRoutes(coordinates.flat(), null, context);
    case 'GeometryCollection':
      for (const member of toArray(geometry.geometries)) {
        yield* addGeometry(toObject(member), context);
      }
      return;
    default:
      return context.builder.addWaypoint(context.entry, 'missing_coordinates');
  }
}

/** One document, or one per line in newline-delimited GeoJSON. */
function* parseDocuments(text: string): SlicedWork<unknown[]> {
  const exceededLimit = yield* findExceededJsonLimit(text, JSON_LIMITS);
  if (exceededLimit !== null) {
    const message = `The JSON exceeds the ${exceededLimit} limit of ${JSON_LIMITS[exceededLimit]}`;
    throw new GeoFileError(exceededLimit === 'depth' ? 'too_deep' : 'too_complex', message);
  }
  try {
    return text.search(DOCUMENT_BOUNDARY) === -1
      ? [JSON.parse(text)]
      : JSON.parse(`[${text.replace(DOCUMENT_BOUNDARY, '},{')}]`);
  } catch (error) {
    throw new GeoFileError('malformed', `Invalid JSON: ${getErrorMessage(error)}`);
  }
}

/** Each document is a feature collection, a feature, a geometry, or an array of these. */
function listFeatures(documents: readonly unknown[]): unknown[] {
  const objects = documents.flat().map(toObject);
  return objects.flatMap((object) => {
    const crsName = findText(toObject(toObject(object.crs).properties), ['name', 'code', 'href']);
    if (crsName !== '' && !WGS84_NAME.test(crsName)) {
      throw new GeoFileError('unsupported_crs', `crs must be WGS 84, received "${crsName}"`);
    }
    if (Array.isArray(object.features)) {
      return object.features;
    }
    if (object.type === 'Feature') {
      return [object];
    }
    if ('type' in object && ('coordinates' in object || 'geometries' in object)) {
      return [{ geometry: object }];
    }
    throw new GeoFileError('unsupported_format', 'The JSON document is not GeoJSON');
  });
}

/**
 * Reads RFC 7946. As in GPSBabel, a `LineString` and each ring of a polygon is a route, and each
 * line of a `MultiLineString` is a track.
 */
export function* parseGeoJson(text: string, builder: GeoFileBuilder): SlicedWork {
  const documents = yield* parseDocuments(text);
  const features = listFeatures(documents);
  // GDAL and QGIS write the layer's name in the feature collection.
  const { type, name } = toObject(documents[0]);
  const listName = type === 'FeatureCollection' && documents.length === 1 ? toText(name) : '';
  for (let index = 0; index < features.length; index++) {
    const feature = toObject(features[index]);
    const properties = readProperties(feature);
    const entry: FileEntry = {
      entryNumber: index + 1,
      name: findText(properties, NAME_KEYS),
      note: findText(properties, NOTE_KEYS),
      group: findText(properties, GROUP_KEYS) || listName,
      survey: readSurvey(properties),
    };
    builder.hasExplicitGroups ||= 'collection' in properties;
    const progress = index / features.length;
    yield* addGeometry(toObject(feature.geometry), { builder, entry, properties, progress });
    yield progress;
  }
}
