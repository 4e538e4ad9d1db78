import type { SlicedWork } from '../state/SlicedWork';
import type { GeoLabels } from './GeoFile';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { parsePoint } from './pointFields';
import { findChild, getChildText, type XmlElement } from './XmlElement';
import { XmlReader } from './XmlReader';

const TRACK_NAMES = ['Activity', 'Course'];
const RECORD_NAMES = new Set(['Trackpoint', 'CoursePoint', ...TRACK_NAMES]);

function readLabels(element: XmlElement): GeoLabels {
  return { name: getChildText(element, 'Name'), note: getChildText(element, 'Notes') };
}

function readPoint(element: XmlElement): PointResult {
  const position = findChild(element, 'Position');
  if (position === undefined) {
    return 'missing_coordinates';
  }
  return parsePoint(
    getChildText(position, 'LatitudeDegrees'),
    getChildText(position, 'LongitudeDegrees'),
    getChildText(element, 'AltitudeMeters'),
    getChildText(element, 'Time'),
  );
}

/** Reads Training Center XML. Each activity or course is a track, and each course point a waypoint. */
export function* parseTcx(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  const reader = new XmlReader(bytes);
  let record: XmlElement | null;
  while ((record = reader.readRecord(RECORD_NAMES)) !== null) {
    if (TRACK_NAMES.includes(record.name)) {
      builder.endTrack(readLabels(record));
    } else if (record.name === 'CoursePoint') {
      const entryNumber = record.lineNumber;
      builder.addWaypoint({ ...readLabels(record), entryNumber, group: '' }, readPoint(record));
    } else if (findChild(record, 'Position') !== undefined) {
      // A track point without a position is a sample of another sensor, such as the heart rate.
      builder.addPolylinePoint({ entryNumber: record.lineNumber, name: '' }, readPoint(record));
    }
    yield reader.getProgress();
  }
  for (const element of reader.listOpenElements()) {
    builder.isTruncated = true;
    if (TRACK_NAMES.includes(element.name)) {
      builder.endTrack(readLabels(element));
    }
  }
}
