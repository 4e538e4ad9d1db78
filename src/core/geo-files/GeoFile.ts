import type { LatLon } from '../geodesy/LatLon';
import type { FixType } from '../gnss/model/Solution';

export interface GeoPoint extends LatLon {
  /** Metres above mean sea level. */
  readonly alt: number | null;
  readonly unixTimeMs: number | null;
}

/** An array of points, or a range of a `PointBuffer`. */
export interface PointSequence extends Iterable<GeoPoint> {
  readonly length: number;
}

/** Plain, trimmed text. A field that the file lacks is empty. */
export interface GeoLabels {
  readonly name: string;
  readonly note: string;
}

/** How a point was measured. A null field is unknown. */
export interface Survey {
  /** Horizontal radius of 68% confidence. */
  readonly accuracyM: number | null;
  readonly fixType: FixType | null;
  /** ISO 8601, in UTC. */
  readonly measuredAt: string | null;
  /** The count of positions in the average. */
  readonly readingCount: number | null;
  /** From the point to the antenna. It is already subtracted from the altitude. */
  readonly poleHeightM: number | null;
}

export interface Waypoint extends GeoPoint, GeoLabels {
  /** The GPX `type`, the KML `Folder` or the CSV `collection`; otherwise the name of the list. */
  readonly group: string;
  readonly survey?: Survey;
}

export interface GeoTrack extends GeoLabels {
  /** No segment is empty, but a track can have no segment. */
  readonly segments: readonly PointSequence[];
}

export interface GeoRoute extends GeoLabels {
  readonly points: PointSequence;
}

/** docs/formats/waypoint-files.md states the condition of each reason. */
export type SkipReason =
  | 'missing_coordinates'
  | 'viewport_only'
  | 'invalid_coordinates'
  | 'ambiguous_coordinates'
  | 'missing_hemisphere'
  | 'latitude_out_of_range'
  | 'longitude_out_of_range'
  | 'invalid_altitude'
  | 'extra_cells'
  | 'network_link'
  | 'note_too_long';

export interface SkippedEntry {
  /** From 1: the line of a GPX or KML file, the row of a CSV file, or the GeoJSON feature. */
  readonly entryNumber: number;
  readonly name: string;
  readonly reason: SkipReason;
}

export interface ParsedWaypoint extends Waypoint, Pick<SkippedEntry, 'entryNumber'> {}

export type GeoFileFormat = 'gpx' | 'kml' | 'kmz' | 'geojson' | 'csv' | 'tcx' | 'fit';

export interface CsvColumn {
  readonly header: string;
  readonly use:
    | 'name'
    | 'latitude'
    | 'longitude'
    | 'position'
    | 'altitude'
    | 'time'
    | 'group'
    | 'note'
    | 'survey'
    | 'unused';
}

export interface GeoFile {
  readonly format: GeoFileFormat;
  readonly waypoints: readonly ParsedWaypoint[];
  readonly tracks: readonly GeoTrack[];
  readonly routes: readonly GeoRoute[];
  readonly skippedEntries: readonly SkippedEntry[];
  /** The titled columns of a CSV file's first table. Empty for other formats. */
  readonly columns: readonly CsvColumn[];
  /** The file ends early. Its complete points were read. */
  readonly isTruncated: boolean;
  /** The file states every waypoint's collection, as this app's exports do: an empty group is none. */
  readonly hasExplicitGroups: boolean;
}
