import { decodeHTML } from 'entities/lib/decode.js';

import type { SlicedWork } from '../state/SlicedWork';
import type { GeoPoint } from './GeoFile';
import type { FileEntry, GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';
import {
  createLineCounter,
  findChild,
  getChildText,
  type XmlElement,
  XmlReader,
} from './XmlReader';

/** Text such as "depth <3 m" or "<name@example.org>" has none of these tags, and stays as it is. */
const COMMON_TAG = /<\/?(?:a|b|br|div|em|font|h\d|html|i|img|li|p|span|strong|table|u)[\s/>]/i;
const HIDDEN_CONTENT = /<!--[^]*?(?:-->|$)|<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const BLOCK_TAG = /<\/?(?:br|div|h\d|hr|li|p|tr)\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const WEB_LINK = /<a\s[^<>]*?href="(https?:[^"<>]*)"[^<>]*>([^<]*)<\/a>/gi;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

const RECORD_NAMES = new Set(['Placemark', 'PhotoOverlay', 'NetworkLink']);
const GEOMETRY_NAMES = new Set(['Point', 'LineString', 'LinearRing', 'Track']);

/** Converts a KML description, which is HTML or plain text. A web link keeps its address. */
function convertHtmlToText(description: string): string {
  if (!COMMON_TAG.test(description)) {
    return description;
  }
  const text = description
    .replace(HIDDEN_CONTENT, '')
    .replace(/\s+/g, ' ')
    .replace(WEB_LINK, (_link, url, label) => (label === url ? url : `${label} (${url})`))
    .replace(BLOCK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(ANY_TAG, '');
  return decodeHTML(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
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

function findGroupName({ parent }: XmlElement): string {
  if (parent === null) {
    return '';
  }
  return parent.name === 'Folder' ? getChildText(parent, 'name') : findGroupName(parent);
}

/** A relative link refers to another entry of a KMZ, which is read as a file of its own. */
function hasRemoteLink(networkLink: XmlElement): boolean {
  return networkLink.children.some((child) => getChildText(child, 'href').includes('://'));
}

function listChildTexts(element: XmlElement, name: string): string[] {
  return element.children.filter((child) => child.name === name).map(({ text }) => text.trim());
}

/** Each tuple is "longitude,latitude[,altitude]". */
function listTuples(geometry: XmlElement): string[] {
  if (geometry.name === 'Track') {
    return listChildTexts(geometry, 'coord').map((tuple) => tuple.replace(/[\s,]+/g, ','));
  }
  // The standard allows no space inside a tuple, but Google Earth does.
  const text = getChildText(geometry, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  return text.split(' ');
}

function parseTuple(tuple: string, altitudeMode: string, timeText = ''): PointResult {
  if (tuple === '') {
    return 'missing_coordinates';
  }
  const values = tuple.split(',').map(parseDecimal);
  if (values.length < 2 || values.length > 3) {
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

function readWaypoint(placemark: XmlElement, geometry: XmlElement): PointResult {
  const tuples = listTuples(geometry);
  const timestamp = findChild(placemark, 'TimeStamp');
  const timeText = timestamp && getChildText(timestamp, 'when');
  return tuples.length === 1
    ? parseTuple(tuples[0], getChildText(geometry, 'altitudeMode'), timeText)
    : 'invalid_coordinates';
}

/** Reads KML 2.x. Each `LineString`, `LinearRing` and `gx:Track` is one track. */
export function* parseKml(text: string, builder: GeoFileBuilder): SlicedWork {
  const reader = new XmlReader(text);
  const getLineNumber = createLineCounter(text);

  function addSkippedRecord(entry: FileEntry, record: XmlElement): void {
    if (record.name !== 'NetworkLink') {
      builder.addWaypoint(entry, 'missing_coordinates');
    } else if (hasRemoteLink(record)) {
      builder.addWaypoint(entry, 'network_link');
    }
  }

  function* addTrack(entry: FileEntry, geometry: XmlElement): SlicedWork {
    const tuples = listTuples(geometry);
    const timeTexts = listChildTexts(geometry, 'when');
    const altitudeMode = getChildText(geometry, 'altitudeMode');
    const points: GeoPoint[] = [];
    for (let index = 0; index < tuples.length; index++) {
      const point = parseTuple(tuples[index], altitudeMode, timeTexts[index]);
      if (builder.acceptPoint(entry, point)) {
        points.push(point);
      }
      yield reader.getProgress();
    }
    const segments = points.length > 0 ? [points] : [];
    builder.tracks.push({ name: entry.name, note: entry.note, segments });
  }

  let record: XmlElement | null;
  while ((record = reader.readRecord(RECORD_NAMES)) !== null) {
    const entry: FileEntry = {
      entryNumber: getLineNumber(record.offset),
      name: getChildText(record, 'name'),
      note: convertHtmlToText(getChildText(record, 'description')),
      group: findGroupName(record),
    };
    const geometries = collectGeometries(record);
    if (geometries.length === 0) {
      addSkippedRecord(entry, record);
    }
    for (const geometry of geometries) {
      if (geometry.name === 'Point') {
        builder.addWaypoint(entry, readWaypoint(record, geometry));
      } else {
        yield* addTrack(entry, geometry);
      }
    }
    yield reader.getProgress();
  }
}
