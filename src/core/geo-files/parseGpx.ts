import type { SlicedWork } from '../state/SlicedWork';
import type { GeoLabels, GeoPoint } from './GeoFile';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';
import {
  createLineCounter,
  getChildText,
  parseAttributes,
  type XmlElement,
  XmlReader,
} from './XmlReader';

const RECORD_NAMES = new Set(['wpt', 'rtept', 'rte', 'trkpt', 'trkseg', 'trk']);

/** GPSBabel and Garmin devices copy the name into an empty `desc` and `cmt`. */
function readLabels(element: XmlElement): GeoLabels {
  const name = getChildText(element, 'name');
  const description = getChildText(element, 'desc');
  const comment = getChildText(element, 'cmt');
  const notes = comment === description ? [description] : [description, comment];
  return { name, note: notes.filter((note) => note !== '' && note !== name).join('\n') };
}

function readPoint(element: XmlElement): PointResult {
  const attributes = parseAttributes(element);
  const latitudeText = attributes.get('lat');
  const longitudeText = attributes.get('lon');
  if (!latitudeText || !longitudeText) {
    return 'missing_coordinates';
  }
  return createPoint(
    parseDecimal(latitudeText),
    parseDecimal(longitudeText),
    parseDecimal(getChildText(element, 'ele')),
    parseUnixTimeMs(getChildText(element, 'time')),
  );
}

/** Reads GPX 1.0 and 1.1. */
export function* parseGpx(text: string, builder: GeoFileBuilder): SlicedWork {
  const reader = new XmlReader(text);
  const getLineNumber = createLineCounter(text);
  // A child ends before its parent, so these hold the content of the open route or track.
  const points: GeoPoint[] = [];
  const segments: GeoPoint[][] = [];

  function endSegment(): void {
    if (points.length > 0) {
      segments.push(points.splice(0));
    }
  }

  function addRecord(record: XmlElement): void {
    if (record.name === 'wpt') {
      const { name, note } = readLabels(record);
      const group = getChildText(record, 'type');
      const entryNumber = getLineNumber(record.offset);
      builder.addWaypoint({ entryNumber, name, note, group }, readPoint(record));
    } else if (record.name === 'rte') {
      builder.routes.push({ ...readLabels(record), points: points.splice(0) });
    } else if (record.name === 'trkseg') {
      endSegment();
    } else if (record.name === 'trk') {
      endSegment();
      builder.tracks.push({ ...readLabels(record), segments: segments.splice(0) });
    } else {
      const entry = {
        entryNumber: getLineNumber(record.offset),
        name: getChildText(record, 'name'),
      };
      const point = readPoint(record);
      if (builder.acceptPoint(entry, point)) {
        points.push(point);
      }
    }
  }

  let record: XmlElement | null;
  while ((record = reader.readRecord(RECORD_NAMES)) !== null) {
    addRecord(record);
    yield reader.getProgress();
  }
}
