import type { SlicedWork } from '../state/SlicedWork';
import { GPX_CREATOR } from './formatGpx';
import type { GeoLabels, Survey } from './GeoFile';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { parsePoint } from './pointFields';
import { parseSurvey, SURVEY_FIELD_NAMES } from './surveyFields';
import { findChild, getChildText, parseAttributes, type XmlElement } from './XmlElement';
import { XmlReader } from './XmlReader';

const RECORD_NAMES = new Set(['wpt', 'rtept', 'rpt', 'rte', 'trkpt', 'trkseg', 'trk']);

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
  return parsePoint(
    attributes.get('lat') ?? '',
    attributes.get('lon') ?? '',
    getChildText(element, 'ele'),
    getChildText(element, 'time'),
  );
}

function readSurvey(element: XmlElement): Survey | undefined {
  const extensions = findChild(element, 'extensions');
  const survey = extensions && findChild(extensions, 'survey');
  return survey && parseSurvey((field) => getChildText(survey, SURVEY_FIELD_NAMES[field]));
}

/** An extension can reuse a GPX name, as a geocache log does with `wpt`. */
function isInExtension({ parent }: XmlElement): boolean {
  return (
    parent !== null &&
    (parent.name === 'extensions' || parent.name === 'wpt' || isInExtension(parent))
  );
}

/** `metadata/name` in GPX 1.1, `name` in GPX 1.0. */
function readListName(root: XmlElement): string {
  return getChildText(findChild(root, 'metadata') ?? root, 'name');
}

/** Reads GPX 1.0 and 1.1. */
export function* parseGpx(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  const reader = new XmlReader(bytes);
  const root = reader.readRoot();
  const isOwnExport = parseAttributes(root).get('creator') === GPX_CREATOR;
  builder.hasExplicitGroups ||= isOwnExport;
  let listName = isOwnExport ? '' : null;
  let lastRoutePoint: XmlElement | null = null;

  function addWaypoint(element: XmlElement): void {
    listName ??= readListName(root);
    const { name, note } = readLabels(element);
    const group = getChildText(element, 'type') || listName;
    const entryNumber = element.lineNumber;
    builder.addWaypoint(
      { entryNumber, name, note, group, survey: readSurvey(element) },
      readPoint(element),
    );
  }

  function addPolylinePoint(element: XmlElement): void {
    const entry = {
      entryNumber: element.lineNumber,
      name: getChildText(element, 'name'),
    };
    builder.addPolylinePoint(entry, readPoint(element));
  }

  function addRoutePointOnce(element: XmlElement): void {
    if (element !== lastRoutePoint) {
      lastRoutePoint = element;
      addPolylinePoint(element);
    }
  }

  /** Garmin's `rtept/extensions/RoutePointExtension/rpt` is the road after that route point. */
  function addShapePoint(element: XmlElement): void {
    const routePoint = element.parent?.parent?.parent;
    if (routePoint?.name === 'rtept') {
      addRoutePointOnce(routePoint);
      addPolylinePoint(element);
    }
  }

  const recordHandlers: Record<string, (element: XmlElement) => void> = {
    wpt: addWaypoint,
    rtept: addRoutePointOnce,
    rpt: addShapePoint,
    rte: (element) => builder.endRoute(readLabels(element)),
    trkpt: addPolylinePoint,
    trkseg: () => builder.endSegment(),
    trk: (element) => builder.endTrack(readLabels(element)),
  };

  let record: XmlElement | null;
  while ((record = reader.readRecord(RECORD_NAMES)) !== null) {
    if (record.name === 'rpt' || !isInExtension(record)) {
      recordHandlers[record.name](record);
    }
    yield reader.getProgress();
  }
  for (const element of reader.listOpenElements()) {
    builder.isTruncated = true;
    if (element.name === 'rte' || element.name === 'trk') {
      recordHandlers[element.name](element);
    }
  }
}
