import type {
  GeoPoint,
  GeoRoute,
  GeoTrack,
  ParsedWaypoint,
  SkippedEntry,
  SkipReason,
} from './GeoFile';
import { GeoFileError, MAXIMUM_POINT_COUNT, MAXIMUM_WAYPOINT_COUNT } from './GeoFileError';

/** A GPX point, KML placemark, GeoJSON feature or CSV row, without its geometry. */
export type FileEntry = Omit<ParsedWaypoint, keyof GeoPoint>;

/** A point, or the reason why its source has none. */
export type PointResult = GeoPoint | SkipReason;

/** Collects what a parser finds, and enforces the limits on counts. */
export class GeoFileBuilder {
  readonly waypoints: ParsedWaypoint[] = [];
  readonly tracks: GeoTrack[] = [];
  readonly routes: GeoRoute[] = [];
  readonly skippedEntries: SkippedEntry[] = [];
  private pointCount = 0;

  addWaypoint(entry: FileEntry, result: PointResult): void {
    if (!this.acceptPoint(entry, result)) {
      return;
    }
    if (this.waypoints.length === MAXIMUM_WAYPOINT_COUNT) {
      throw new GeoFileError('too_many_points', `More than ${MAXIMUM_WAYPOINT_COUNT} waypoints`);
    }
    const { entryNumber, name, note, group } = entry;
    const { lat, lon, alt, unixTimeMs } = result;
    this.waypoints.push({ entryNumber, name, note, group, lat, lon, alt, unixTimeMs });
  }

  /** Returns whether `result` is a point. A skip reason is recorded for `entry`. */
  acceptPoint(entry: Omit<SkippedEntry, 'reason'>, result: PointResult): result is GeoPoint {
    this.pointCount += 1;
    if (this.pointCount > MAXIMUM_POINT_COUNT) {
      throw new GeoFileError('too_many_points', `More than ${MAXIMUM_POINT_COUNT} points`);
    }
    if (typeof result === 'string') {
      const { entryNumber, name } = entry;
      this.skippedEntries.push({ entryNumber, name, reason: result });
      return false;
    }
    return true;
  }
}
