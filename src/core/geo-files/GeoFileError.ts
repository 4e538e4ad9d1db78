import { CodedError } from '../errors/CodedError';

/** Applies to the file, and to the unzipped KML of a KMZ. */
export const MAXIMUM_GEO_FILE_BYTE_COUNT = 50_000_000;
export const MAXIMUM_WAYPOINT_COUNT = 50_000;
/** Waypoints, track points, route points and skipped entries together. */
export const MAXIMUM_POINT_COUNT = 1_000_000;
/** Of XML elements and of GeoJSON geometry collections. */
export const MAXIMUM_NESTING_DEPTH = 100;

/** docs/formats/waypoint-files.md states the condition of each code. */
export type GeoFileErrorCode =
  | 'too_large'
  | 'too_many_points'
  | 'too_deep'
  | 'empty'
  | 'not_utf8'
  | 'unsupported_format'
  | 'unsupported_crs'
  | 'missing_columns'
  | 'duplicate_columns'
  | 'unclosed_quote'
  | 'malformed';

/** The whole file is refused. */
export class GeoFileError extends CodedError<GeoFileErrorCode> {
  constructor(
    code: GeoFileErrorCode,
    message: string,
    /** From 1: the line or CSV row that has the fault. */
    readonly lineNumber: number | null = null,
  ) {
    super(code, message);
  }
}
