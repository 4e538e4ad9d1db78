import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { GeoFile, ParsedWaypoint } from '../../../core/geo-files/GeoFile';
import { parseGeoFile } from '../../../core/geo-files/parseGeoFile';
import { findIsolatedPoints } from '../../../core/geodesy/findIsolatedPoints';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import { truncateText } from '../../../core/text/unicode';
import { MAXIMUM_COLLECTION_NAME_LENGTH } from '../../../store/collections';
import {
  MAXIMUM_NOTE_LENGTH,
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
} from '../../../store/targets';
import {
  planTrackImport,
  type TrackImportContext,
  type TrackImportPlan,
} from '../../track/model/planTrackImport';

/** A file with more groups uses that field for something else, such as an identifier. */
const MAXIMUM_GROUP_COUNT = 200;
/** Line breaks with the indentation after them, tabs, and the NULs of fixed-width exports. */
const CONTROL_CHARACTERS = /[^ -\uffff][^!-\uffff]*/g;
const FULL_TURN_UNITS = 360e7;

/** What an import would add. Nothing is stored until `commitImport`. */
export interface ImportPlan
  extends Omit<GeoFile, 'waypoints' | 'tracks' | 'routes'>, TrackImportPlan {
  /** Their names, notes and groups are valid for targets and collections. */
  readonly newWaypoints: readonly ParsedWaypoint[];
  /** Waypoints that are targets already, or that the file repeats. */
  readonly duplicateCount: number;
  /** The new waypoints that are far from all others, as after a shifted cell or a lost sign. */
  readonly isolatedWaypoints: readonly ParsedWaypoint[];
}

function joinLines(text: string): string {
  // Longer text makes its waypoint a skipped entry, and could have millions of line breaks.
  return text.length > MAXIMUM_NOTE_LENGTH ? text : text.replace(CONTROL_CHARACTERS, ' ').trim();
}

/** A name or group that does not fit is shortened, and its whole text goes into the note. */
function fitWaypoint(waypoint: ParsedWaypoint, hasUsableGroups: boolean): ParsedWaypoint {
  // The same in every language, so that a second import finds the first.
  const fullName = joinLines(waypoint.name) || formatCoordinates(waypoint, 'decimal');
  const fullGroup = joinLines(waypoint.group);
  const name = truncateText(fullName, MAXIMUM_TARGET_NAME_LENGTH);
  const group = hasUsableGroups ? truncateText(fullGroup, MAXIMUM_COLLECTION_NAME_LENGTH) : '';
  if (name === waypoint.name && group === waypoint.group) {
    return waypoint;
  }
  const noteLines = [name === fullName ? '' : fullName, group === fullGroup ? '' : fullGroup];
  const note = [...noteLines, waypoint.note].filter((line) => line !== '').join('\n');
  return { ...waypoint, name, group, note };
}

/** Units of 1e-7°, about 1 cm. Rounding to GPX's nine decimals first makes an export match. */
function quantizeAngle(angleDeg: number): number {
  return Math.round(Math.round(angleDeg * 1e9) / 100);
}

function createPlaceKey({ name, lat, lon }: LatLon & { readonly name: string }): string {
  // Longitudes -180 and 180 are equal.
  return `${quantizeAngle(lat)} ${(quantizeAngle(lon) + FULL_TURN_UNITS) % FULL_TURN_UNITS} ${name}`;
}

/** Parses `bytes` and compares the result with `savedTargets`. Throws a `GeoFileError`. */
export function* planImport(
  bytes: Uint8Array,
  savedTargets: readonly Target[],
  trackContext: TrackImportContext,
): SlicedWork<ImportPlan> {
  const { waypoints, tracks, routes, ...file } = yield* parseGeoFile(bytes);
  const savedPlaceKeys = new Set<string>();
  for (const target of savedTargets) {
    savedPlaceKeys.add(createPlaceKey(target));
    yield 1;
  }

  const hasUsableGroups = new Set(waypoints.map(({ group }) => group)).size <= MAXIMUM_GROUP_COUNT;
  const newWaypointsByKey = new Map<string, ParsedWaypoint>();
  const skippedEntries = [...file.skippedEntries];
  let duplicateCount = 0;
  for (const parsedWaypoint of waypoints) {
    const waypoint = fitWaypoint(parsedWaypoint, hasUsableGroups);
    const placeKey = createPlaceKey(waypoint);
    // Two entries of one file that differ in any text are both kept.
    const entryKey = `${placeKey}\n${waypoint.group}\n${waypoint.note}`;
    if (savedPlaceKeys.has(placeKey) || newWaypointsByKey.has(entryKey)) {
      duplicateCount += 1;
    } else if (waypoint.note.length > MAXIMUM_NOTE_LENGTH) {
      const { entryNumber } = parsedWaypoint;
      skippedEntries.push({ entryNumber, name: waypoint.name, reason: 'note_too_long' });
    } else {
      newWaypointsByKey.set(entryKey, waypoint);
    }
    yield 1;
  }
  const newWaypoints = [...newWaypointsByKey.values()];
  const isolatedPoints = yield* findIsolatedPoints(waypoints);
  const isolatedWaypoints = isolatedPoints
    .map((waypoint) => fitWaypoint(waypoint, hasUsableGroups))
    .filter((waypoint) => !savedPlaceKeys.has(createPlaceKey(waypoint)));
  const trackPlan = yield* planTrackImport({ tracks, routes, waypoints }, trackContext);
  return { ...file, ...trackPlan, newWaypoints, isolatedWaypoints, duplicateCount, skippedEntries };
}
