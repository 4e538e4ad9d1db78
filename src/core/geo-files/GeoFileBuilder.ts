import { truncateText } from '../text/unicode';
import type {
  CsvColumn,
  GeoFile,
  GeoFileFormat,
  GeoLabels,
  GeoPoint,
  GeoRoute,
  GeoTrack,
  ParsedWaypoint,
  PointSequence,
  SkippedEntry,
  SkipReason,
} from './GeoFile';
import {
  GeoFileError,
  MAXIMUM_GEO_FILE_BYTE_COUNT,
  MAXIMUM_POINT_COUNT,
  MAXIMUM_POLYLINE_COUNT,
  MAXIMUM_SKIPPED_COUNT,
  MAXIMUM_WAYPOINT_COUNT,
} from './GeoFileError';
import { PointBuffer } from './PointBuffer';

/** A GPX point, KML placemark, GeoJSON feature or CSV row, without its geometry. */
export type FileEntry = Omit<ParsedWaypoint, keyof GeoPoint>;

/** A point, or the reason why its source has none. */
export type PointResult = GeoPoint | SkipReason;

/** Of all waypoints, at two bytes per character. A shared label can multiply a file's text. */
const MAXIMUM_LABEL_CHARACTER_COUNT = MAXIMUM_GEO_FILE_BYTE_COUNT / 2;

/** Of a polyline or a skipped entry. The app shows no more. */
const SHORT_LABEL_LENGTH = 60;

/** A substring can share, and so retain, the whole chunk of text that it comes from. */
function copyText(text: string): string {
  return text === '' ? text : JSON.parse(JSON.stringify(text));
}

function shortenLabel(text: string): string {
  return copyText(truncateText(text, SHORT_LABEL_LENGTH));
}

/** Collects what a parser finds, and enforces the limits on counts. */
export class GeoFileBuilder {
  columns: readonly CsvColumn[] = [];
  isTruncated = false;
  hasExplicitGroups = false;
  private readonly waypoints: ParsedWaypoint[] = [];
  private readonly tracks: GeoTrack[] = [];
  private readonly routes: GeoRoute[] = [];
  private readonly skippedEntries: SkippedEntry[] = [];
  private readonly polylinePoints = new PointBuffer();
  private readonly openSegments: PointSequence[] = [];
  private pointCount = 0;
  private polylineCount = 0;
  private labelCharacterCount = 0;

  addWaypoint(entry: FileEntry, result: PointResult): void {
    if (!this.acceptPoint(entry, result)) {
      return;
    }
    if (this.waypoints.length === MAXIMUM_WAYPOINT_COUNT) {
      throw new GeoFileError('too_many_points', `More than ${MAXIMUM_WAYPOINT_COUNT} waypoints`);
    }
    const { entryNumber, name, note, group, survey } = entry;
    this.labelCharacterCount += name.length + note.length + group.length;
    if (this.labelCharacterCount > MAXIMUM_LABEL_CHARACTER_COUNT) {
      throw new GeoFileError(
        'too_large',
        `Labels exceed ${MAXIMUM_LABEL_CHARACTER_COUNT} characters`,
      );
    }
    const { lat, lon, alt, unixTimeMs } = result;
    this.waypoints.push({
      entryNumber,
      name: copyText(name),
      note: copyText(note),
      group: copyText(group),
      lat,
      lon,
      alt,
      unixTimeMs,
      survey,
    });
  }

  /** Appends to the polyline that the next `endSegment`, `endTrack` or `endRoute` completes. */
  addPolylinePoint(entry: Omit<SkippedEntry, 'reason'>, result: PointResult): void {
    if (this.acceptPoint(entry, result)) {
      this.polylinePoints.appendPoint(result);
    }
  }

  endSegment(): void {
    const points = this.polylinePoints.endSequence();
    if (points.length > 0) {
      this.countPolyline();
      this.openSegments.push(points);
    }
  }

  endTrack({ name, note }: GeoLabels): void {
    this.endSegment();
    this.countPolyline();
    this.tracks.push({
      name: shortenLabel(name),
      note: shortenLabel(note),
      segments: this.openSegments.splice(0),
    });
  }

  endRoute({ name, note }: GeoLabels): void {
    this.countPolyline();
    this.routes.push({
      name: shortenLabel(name),
      note: shortenLabel(note),
      points: this.polylinePoints.endSequence(),
    });
  }

  buildFile(format: GeoFileFormat): GeoFile {
    const { waypoints, tracks, routes, skippedEntries, columns, isTruncated, hasExplicitGroups } =
      this;
    if (isTruncated && this.pointCount === skippedEntries.length) {
      throw new GeoFileError('malformed', 'The file ends before its first complete point');
    }
    return {
      format,
      waypoints,
      tracks,
      routes,
      skippedEntries,
      columns,
      isTruncated,
      hasExplicitGroups,
    };
  }

  /** Returns whether `result` is a point. A skip reason is recorded for `entry`. */
  private acceptPoint(
    entry: Omit<SkippedEntry, 'reason'>,
    result: PointResult,
  ): result is GeoPoint {
    this.pointCount += 1;
    if (this.pointCount > MAXIMUM_POINT_COUNT) {
      throw new GeoFileError('too_many_points', `More than ${MAXIMUM_POINT_COUNT} points`);
    }
    if (typeof result === 'string') {
      const name = shortenLabel(entry.name);
      const { entryNumber } = entry;
      if (this.skippedEntries.push({ entryNumber, name, reason: result }) > MAXIMUM_SKIPPED_COUNT) {
        throw new GeoFileError('too_complex', `More than ${MAXIMUM_SKIPPED_COUNT} skipped entries`);
      }
      return false;
    }
    return true;
  }

  private countPolyline(): void {
    this.polylineCount += 1;
    if (this.polylineCount > MAXIMUM_POLYLINE_COUNT) {
      throw new GeoFileError('too_complex', `More than ${MAXIMUM_POLYLINE_COUNT} polylines`);
    }
  }
}
