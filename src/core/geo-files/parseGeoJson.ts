import type { SlicedWork } from '../state/SlicedWork';
import { parseLocationCell } from './csv/parseCells';
import type { Survey } from './GeoFile';
import type { FileEntry, GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError } from './GeoFileError';
import { indexJson } from './indexJson';
import { JsonReader, LazyArray } from './JsonReader';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';
import { parseSurvey, SURVEY_FIELD_NAMES } from './surveyFields';

type JsonObject = Readonly<Record<string, unknown>>;

interface FeatureContext {
  readonly builder: GeoFileBuilder;
  readonly entry: FileEntry;
  readonly properties: JsonObject;
  readonly reader: JsonReader;
}

// Property names in lower case, most specific first.
const NAME_KEYS = ['name', 'title', 'label', 'nom', 'nombre', 'الاسم'];
const NOTE_KEYS = ['description', 'desc', 'note', 'notes', 'comment', 'cmt', 'address'];
const GROUP_KEYS = ['collection', 'group', 'folder'];
const TIME_KEYS = ['time', 'timestamp'];

const WGS84_NAME = /CRS:?84h?$|\b(?:4326|4979)$/i;

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toArray(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

function isList(value: unknown): value is Iterable<unknown> {
  return Array.isArray(value) || value instanceof LazyArray;
}

/** For an array that can be large. */
function toList(value: unknown): Iterable<unknown> {
  return isList(value) ? value : [];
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
  const timeIterator = toList(times)[Symbol.iterator]();
  for (const position of toList(line)) {
    const point = readPosition(position, timeIterator.next().value);
    context.builder.addPolylinePoint(context.entry, point);
    yield context.reader.getProgress();
  }
}

function* addRoutes(lines: unknown, times: unknown, context: FeatureContext): SlicedWork {
  for (const line of toList(lines)) {
    yield* addPositions(line, times, context);
    context.builder.endRoute(context.entry);
  }
}

function* addTracks(lines: unknown, times: unknown, context: FeatureContext): SlicedWork {
  const timeIterator = toList(times)[Symbol.iterator]();
  for (const line of toList(lines)) {
    yield* addPositions(line, timeIterator.next().value, context);
    context.builder.endTrack(context.entry);
  }
}

function* addGeometry(geometry: JsonObject, context: FeatureContext): SlicedWork {
  const { coordinates } = geometry;
  const { coordtimes, coordinateproperties } = context.properties;
  const times = coordtimes ?? toObject(coordinateproperties).times;
  yield context.reader.getProgress();
  switch (geometry.type) {
    case 'Point':
      return addWaypoint(coordinates, context);
    case 'MultiPoint':
      for (const position of toList(coordinates)) {
        yield* addGeometry({ type: 'Point', coordinates: position }, context);
      }
      return;
    case 'LineString':
      return yield* addRoutes([coordinates], times, context);
    case 'MultiLineString':
      return yield* addTracks(coordinates, times, context);
    case 'Polygon':
      return yield* addRoutes(coordinates, null, context);
    case 'MultiPolygon':
      for (const rings of toList(coordinates)) {
        yield* addGeometry({ type: 'Polygon', coordinates: rings }, context);
      }
      return;
    case 'GeometryCollection':
      for (const member of toList(geometry.geometries)) {
        yield* addGeometry(toObject(member), context);
      }
      return;
    default:
      return context.builder.addWaypoint(context.entry, 'missing_coordinates');
  }
}

/** `object` is a feature collection, a feature or a geometry. */
function listFeatures(object: JsonObject): Iterable<unknown> {
  const crsName = findText(toObject(toObject(object.crs).properties), ['name', 'code', 'href']);
  if (crsName !== '' && !WGS84_NAME.test(crsName)) {
    throw new GeoFileError('unsupported_crs', `crs must be WGS 84, received "${crsName}"`);
  }
  if (isList(object.features)) {
    return object.features;
  }
  if (object.type === 'Feature') {
    return [object];
  }
  if ('type' in object && ('coordinates' in object || 'geometries' in object)) {
    return [{ geometry: object }];
  }
  throw new GeoFileError('unsupported_format', 'The JSON document is not GeoJSON');
}

/** GDAL and QGIS write the layer's name in the feature collection. */
function readListName([firstDocument, secondDocument]: Iterable<unknown>): string {
  const { type, name } = toObject(firstDocument);
  return type === 'FeatureCollection' && secondDocument === undefined ? toText(name) : '';
}

/**
 * Reads RFC 7946: one document, an array of them, or one on each line. As in GPSBabel, a
 * `LineString` and each ring of a polygon is a route, and each line of a `MultiLineString` a track.
 */
export function* parseGeoJson(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  const reader = new JsonReader(bytes);
  const documents = reader.readArray(yield* indexJson(bytes));
  const listName = readListName(documents);
  let featureCount = 0;

  function addFeature(feature: JsonObject): SlicedWork {
    const properties = readProperties(feature);
    featureCount += 1;
    const entry: FileEntry = {
      entryNumber: featureCount,
      name: findText(properties, NAME_KEYS),
      note: findText(properties, NOTE_KEYS),
      group: findText(properties, GROUP_KEYS) || listName,
      survey: readSurvey(properties),
    };
    builder.hasExplicitGroups ||= 'collection' in properties;
    return addGeometry(toObject(feature.geometry), { builder, entry, properties, reader });
  }

  for (const document of documents) {
    for (const object of isList(document) ? document : [document]) {
      for (const feature of listFeatures(toObject(object))) {
        yield* addFeature(toObject(feature));
      }
      yield reader.getProgress();
    }
  }
}
