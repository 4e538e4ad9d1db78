import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { GeoFile, GeoTrack, PointSequence, Waypoint } from '../../../core/geo-files/GeoFile';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import { truncateText } from '../../../core/text/unicode';
import { createThumbnail } from '../../../core/track/drawing/createThumbnail';
import { countPoints, importGeoSegments } from '../../../core/track/geoSegments';
import { Trail, type TrailPoint } from '../../../core/track/Trail';
import { encodePoints, type TrailChunk } from '../../../core/track/trailCodec';
import { type WaypointMatch, WaypointMatcher } from '../../../core/track/WaypointMatcher';
import { MS_PER_SECOND } from '../../../core/units/time';
import {
  type Checkpoint,
  createTrackMetadata,
  MAXIMUM_CHECKPOINT_COUNT,
  MAXIMUM_CHECKPOINT_LABEL_LENGTH,
  MAXIMUM_TRACK_NAME_LENGTH,
  type StoredTrack,
  summarizeTrail,
  type TrackMetadata,
} from '../../../store/tracks';

/** Per import. A file with more lines is a map layer, and each line would slow the app's start. */
export const MAXIMUM_IMPORTED_TRACK_COUNT = 1000;
/** Of waypoints times tracks. A file with more is a map layer, whose points belong to no one line. */
const MAXIMUM_WAYPOINT_PAIR_COUNT = 100_000;
const ID_BYTE_COUNT = 12;
const OUTLINE_POINT_COUNT = 10_000;
/** A thumbnail stores each segment, and startup parses it. More segments are joined. */
const MAXIMUM_OUTLINE_SEGMENT_COUNT = 200;

export interface TrackImportPlan {
  readonly newTracks: readonly StoredTrack[];
  /** Tracks that are in History already, or that the file repeats. */
  readonly duplicateTrackCount: number;
  /** The ID in History of the file's track, if it has exactly one, whether new or imported before. */
  readonly soleTrackId: string | null;
  /** Tracks after the first `MAXIMUM_IMPORTED_TRACK_COUNT` new ones. */
  readonly excessTrackCount: number;
}

export interface TrackImportContext {
  readonly savedTracks: readonly TrackMetadata[];
  /** For a track that has no name. If it is empty too, the first point's coordinates are used. */
  readonly defaultName: string;
  /** For a track that has no times. */
  readonly importUnixTimeMs: number;
}

function fitName(name: string, maximumLength: number): string {
  return truncateText(name.split(/\s+/, maximumLength).join(' '), maximumLength);
}

function createCheckpoints(
  trackId: string,
  matches: readonly WaypointMatch<Waypoint>[],
): Checkpoint[] {
  return matches.slice(0, MAXIMUM_CHECKPOINT_COUNT).map(({ waypoint, trailIndex }, index) => ({
    id: `${trackId}-${index}`,
    sessionId: trackId,
    index,
    pointRef: trailIndex,
    label: fitName(waypoint.name, MAXIMUM_CHECKPOINT_LABEL_LENGTH),
  }));
}

/** A sample of the points that `appendToOutline` receives, with the first and the last. */
function createOutline(segments: readonly PointSequence[]): {
  readonly outline: Trail;
  appendToOutline(point: TrailPoint): void;
} {
  const outline = new Trail();
  const pointCount = countPoints(segments);
  const stride = Math.ceil(pointCount / OUTLINE_POINT_COUNT);
  const keepsGaps = segments.length <= MAXIMUM_OUTLINE_SEGMENT_COUNT;
  let index = 0;
  function appendToOutline(point: TrailPoint): void {
    const isAfterGap = keepsGaps && point.isAfterGap;
    if (isAfterGap || index % stride === 0 || index === pointCount - 1) {
      outline.appendPoint(isAfterGap === point.isAfterGap ? point : { ...point, isAfterGap });
    }
    index += 1;
  }
  return { outline, appendToOutline };
}

/** `segments` has at least one point. The track's ID is a hash of the points, so equal tracks have equal IDs. */
function* convertTrack(
  { name, segments }: GeoTrack,
  waypoints: readonly Waypoint[],
  { defaultName, importUnixTimeMs }: TrackImportContext,
): SlicedWork<StoredTrack> {
  const [origin] = segments[0];
  const originText = formatCoordinates(origin, 'decimal');
  const hash = sha256.create().update(utf8ToBytes(originText));
  const matcher = new WaypointMatcher(origin, waypoints);
  const chunks: TrailChunk[] = [];
  const { outline, appendToOutline } = createOutline(segments);
  const state = yield* importGeoSegments(segments, origin, (points) => {
    const bytes = encodePoints(points);
    hash.update(bytes);
    matcher.appendPoints(points);
    points.forEach(appendToOutline);
    chunks.push({ chunkIndex: chunks.length, bytes });
  });
  const startTimeMs = outline.getPoint(0).unixTimeMs;
  const endTimeMs = outline.getLastPoint().unixTimeMs;
  const metadata = createTrackMetadata({
    id: bytesToHex(hash.digest().subarray(0, ID_BYTE_COUNT)),
    name: fitName(name || defaultName || originText, MAXIMUM_TRACK_NAME_LENGTH),
    state: 'finished',
    isImported: true,
    startedAt: new Date(startTimeMs ?? importUnixTimeMs).toISOString(),
    endedAt: new Date(endTimeMs ?? importUnixTimeMs).toISOString(),
    durationMs: startTimeMs === null || endTimeMs === null ? 0 : Math.abs(endTimeMs - startTimeMs),
    thumbnail: createThumbnail(outline),
    ...summarizeTrail(outline, state),
    pointCount: countPoints(segments),
  });
  return { metadata, checkpoints: createCheckpoints(metadata.id, matcher.listMatches()), chunks };
}

function isExportOf(imported: TrackMetadata, recorded: TrackMetadata): boolean {
  return (
    imported.pointCount === recorded.pointCount &&
    Math.abs(Date.parse(imported.startedAt) - Date.parse(recorded.startedAt)) <= MS_PER_SECOND
  );
}

/**
 * Converts the tracks and routes of a file and compares them with `savedTracks`. The named waypoints
 * along each become its checkpoints.
 */
export function* planTrackImport(
  { tracks, routes, waypoints }: Pick<GeoFile, 'tracks' | 'routes' | 'waypoints'>,
  context: TrackImportContext,
): SlicedWork<TrackImportPlan> {
  const { savedTracks } = context;
  const geoTracks = [
    ...tracks.filter(({ segments }) => segments.length > 0),
    ...routes
      .filter(({ points }) => points.length > 0)
      .map(({ points, ...labels }) => ({ ...labels, segments: [points] })),
  ];
  const isMapLayer = waypoints.length * geoTracks.length > MAXIMUM_WAYPOINT_PAIR_COUNT;
  const namedWaypoints = isMapLayer ? [] : waypoints.filter(({ name }) => name !== '');
  const knownIds = new Set(savedTracks.map(({ id }) => id));
  const recordedTracks = savedTracks.filter(({ isImported }) => !isImported);
  const newTracks: StoredTrack[] = [];
  const trackIds = new Set<string>();
  let duplicateTrackCount = 0;
  for (const geoTrack of geoTracks) {
    if (newTracks.length === MAXIMUM_IMPORTED_TRACK_COUNT) {
      break;
    }
    const track = yield* convertTrack(geoTrack, namedWaypoints, context);
    if (
      knownIds.has(track.metadata.id) ||
      recordedTracks.some((recorded) => isExportOf(track.metadata, recorded))
    ) {
      duplicateTrackCount += 1;
    } else {
      knownIds.add(track.metadata.id);
      newTracks.push(track);
    }
    if (knownIds.has(track.metadata.id)) {
      trackIds.add(track.metadata.id);
    }
  }
  const excessTrackCount = geoTracks.length - newTracks.length - duplicateTrackCount;
  const soleTrackId = trackIds.size === 1 ? [...trackIds][0] : null;
  return { newTracks, duplicateTrackCount, soleTrackId, excessTrackCount };
}
