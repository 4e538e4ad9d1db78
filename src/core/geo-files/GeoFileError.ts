import { CodedError } from '../errors/CodedError';

/** Applies to the file, and to the unzipped content of an archive. */
export const MAXIMUM_GEO_FILE_BYTE_COUNT = 50_000_000;
/** The FIT decoder keeps every message in memory. A day at one record per second has about 3 MB. */
export const MAXIMUM_FIT_BYTE_COUNT = 5_000_000;
export const MAXIMUM_WAYPOINT_COUNT = 50_000;
/** Entries without a usable position. */
export const MAXIMUM_SKIPPED_COUNT = 200_000;
/** Tracks, track segments and routes together. */
export const MAXIMUM_POLYLINE_COUNT = 200_000;
/** Waypoints, track points, route points and skipped entries together. */
export const MAXIMUM_POINT_COUNT = 1_000_000;
/** Of XML elements, and of JSON arrays and objects. */
export const MAXIMUM_NESTING_DEPTH = 100;

/** docs/formats/waypoint-files.md states the condition of each code. */
export type GeoFileErrorCode =
  | 'too_large'
  | 'fit_too_large'
  | 'too_many_points'
  | 'too_complex'
  | 'too_deep'
  | 'empty'
  | 'not_utf8'
  | 'unsupported_format'
  | 'unsupported_crs'
  | 'missing_columns'
  | 'missing_zone'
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
