import type { SlicedWork } from '../state/SlicedWork';
import { convertHtmlToText } from './convertHtmlToText';
import type { FileEntry, GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';
import { TextList } from './TextList';
import { findChild, getChildText, getText, iterateTextParts, type XmlElement } from './XmlElement';
import { XmlReader } from './XmlReader';

const FEATURE_NAMES = ['Placemark', 'PhotoOverlay', 'NetworkLink'];
/** A `gx:Track` has one of each per point, so only their texts are retained. */
const SERIES_NAMES = ['coord', 'when'] as const;
type SeriesName = (typeof SERIES_NAMES)[number];
/** Numerous and unused. As records, they are not retained. */
const DISCARDED_NAMES = [
  'Style',
  'StyleMap',
  'CascadingStyle',
  'GroundOverlay',
  'Folder',
  'angles',
  'value',
];
const RECORD_NAMES = new Set([...FEATURE_NAMES, ...SERIES_NAMES, ...DISCARDED_NAMES]);
const GEOMETRY_NAMES = new Set(['Point', 'LineString', 'LinearRing', 'Track']);

/** The standard allows no space inside a tuple, but Google Earth does. */
const TUPLE = /[^\s,]+(?:\s*,\s*[^\s,]*){0,999}/g;
/** Only this much of a tuple at the end of a chunk is kept. A valid one is far shorter. */
const MAXIMUM_TUPLE_LENGTH = 1000;
/** Some apps append a zoom level. The decimal points rule out the decimal commas of "2,29,48,85". */
const TUPLE_WITH_ZOOM = /^(?:[^,.]*\.[^,]*,){2}[^,]*,\s*\d+$/;

/** The texts of the `coord` and `when` children of the elements of one feature. */
class SeriesTexts {
  private readonly textsByParent = {
    coord: new WeakMap<XmlElement, TextList>(),
    when: new WeakMap<XmlElement, TextList>(),
  };

  addElement(name: SeriesName, element: XmlElement): void {
    if (element.parent !== null) {
      const texts = this.textsByParent[name].get(element.parent) ?? new TextList();
      texts.appendText(getText(element).slice(0, MAXIMUM_TUPLE_LENGTH));
      this.textsByParent[name].set(element.parent, texts);
    }
  }

  listTexts(parent: XmlElement, name: SeriesName): Iterable<string> {
    return this.textsByParent[name].get(parent) ?? [];
  }
}

/** Descends through `MultiGeometry`, `gx:MultiTrack` and the boundaries of a `Polygon`. */
function collectGeometries(element: XmlElement, geometries: XmlElement[] = []): XmlElement[] {
  for (const child of element.children) {
    if (GEOMETRY_NAMES.has(child.name)) {
      geometries.push(child);
    } else {
      collectGeometries(child, geometries);
    }
  }
  return geometries;
}

/** The name of the innermost named `Folder` or `Document`. `cache` avoids a scan per placemark. */
function findGroupName({ parent }: XmlElement, cache: WeakMap<XmlElement, string>): string {
  if (parent === null) {
    return '';
  }
  // Google Earth names a document after its file.
  const groupName =
    cache.get(parent) ??
    (getChildText(parent, 'name').replace(/\.km[lz]$/i, '') || findGroupName(parent, cache));
  cache.set(parent, groupName);
  return groupName;
}

/** A relative link refers to another entry of a KMZ, which is read as a file of its own. */
function hasRemoteLink(networkLink: XmlElement): boolean {
  return networkLink.children.some((child) => getChildText(child, 'href').includes('://'));
}

/** The last tuple of a part can continue in the next. */
function* splitTuples(textParts: Iterable<string>): Generator<string> {
  let remainder = '';
  for (const part of textParts) {
    const text = remainder + part;
    const tuples = text.match(TUPLE) ?? [];
    const lastTuple = tuples.pop();
    const lastIndex = lastTuple === undefined ? text.length : text.lastIndexOf(lastTuple);
    remainder = text.slice(lastIndex, lastIndex + MAXIMUM_TUPLE_LENGTH);
    yield* tuples;
  }
  yield* remainder.match(TUPLE) ?? [];
}

/** Each tuple is "longitude,latitude[,altitude]". They are not listed, as there can be millions. */
function* iterateTuples(geometry: XmlElement, series: SeriesTexts): Generator<string> {
  for (const coordinateText of series.listTexts(geometry, 'coord')) {
    yield coordinateText.split(/[\s,]+/, 4).join(',');
  }
  const coordinates = findChild(geometry, 'coordinates');
  if (coordinates !== undefined) {
    yield* splitTuples(iterateTextParts(coordinates));
  }
}

function parseTuple(tuple: string, altitudeMode: string, timeText = ''): PointResult {
  if (tuple === '') {
    return 'missing_coordinates';
  }
  const values = tuple.split(',', 4).map(parseDecimal);
  if (values.length < 2 || (values.length > 3 && !TUPLE_WITH_ZOOM.test(tuple))) {
    return 'invalid_coordinates';
  }
  const altitudeM = values[2] ?? NaN;
  // In the default mode, editors write 0 for "on the ground" and recorders write the real altitude.
  const isAboveSeaLevel =
    altitudeMode === 'absolute' || (!altitudeMode.startsWith('relative') && altitudeM !== 0);
  return createPoint(
    values[1],
    values[0],
    isAboveSeaLevel ? altitudeM : NaN,
    parseUnixTimeMs(timeText),
  );
}

function readWaypoint(
  placemark: XmlElement,
  geometry: XmlElement,
  series: SeriesTexts,
): PointResult {
  const [tuple = '', secondTuple] = iterateTuples(geometry, series);
  const timestamp = findChild(placemark, 'TimeStamp');
  const [timeText] = timestamp ? series.listTexts(timestamp, 'when') : [];
  return secondTuple === undefined
    ? parseTuple(tuple, getChildText(geometry, 'altitudeMode'), timeText)
    : 'invalid_coordinates';
}

/** Reads KML 2.x. Each `LineString`, `LinearRing` and `gx:Track` is one track. */
export function* parseKml(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  const reader = new XmlReader(bytes);
  const groupNames = new WeakMap<XmlElement, string>();
  let series = new SeriesTexts();

  function addSkippedFeature(entry: FileEntry, feature: XmlElement): void {
    if (feature.name !== 'NetworkLink') {
      builder.addWaypoint(entry, 'missing_coordinates');
    } else if (hasRemoteLink(feature)) {
      builder.addWaypoint(entry, 'network_link');
    }
  }

  function* addTrack(entry: FileEntry, geometry: XmlElement): SlicedWork {
    const timeTexts = series.listTexts(geometry, 'when')[Symbol.iterator]();
    const altitudeMode = getChildText(geometry, 'altitudeMode');
    let tupleCount = 0;
    for (const tuple of iterateTuples(geometry, series)) {
      builder.addPolylinePoint(entry, parseTuple(tuple, altitudeMode, timeTexts.next().value));
      tupleCount += 1;
      yield reader.getProgress();
    }
    if (tupleCount === 0) {
      builder.addPolylinePoint(entry, 'missing_coordinates');
    }
    builder.endTrack(entry);
  }

  function* addFeature(feature: XmlElement): SlicedWork {
    const entry: FileEntry = {
      entryNumber: feature.lineNumber,
      name: getChildText(feature, 'name'),
      note: convertHtmlToText(getChildText(feature, 'description')),
      group: findGroupName(feature, groupNames),
    };
    const geometries = collectGeometries(feature);
    if (geometries.length === 0) {
      addSkippedFeature(entry, feature);
    }
    for (const geometry of geometries) {
      if (geometry.name === 'Point') {
        builder.addWaypoint(entry, readWaypoint(feature, geometry, series));
      } else {
        yield* addTrack(entry, geometry);
      }
    }
  }

  let record: XmlElement | null;
  while ((record = reader.readRecord(RECORD_NAMES)) !== null) {
    if (record.name === 'coord' || record.name === 'when') {
      series.addElement(record.name, record);
    } else if (FEATURE_NAMES.includes(record.name)) {
      yield* addFeature(record);
      series = new SeriesTexts();
    }
    yield reader.getProgress();
  }
  builder.isTruncated ||= reader.listOpenElements().length > 0;
}
