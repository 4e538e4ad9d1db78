import type { LatLon } from '../../core/geodesy/LatLon';
import type { CourseTolerance } from '../../core/guidance/onCourse';
import type { DestinationReading } from '../../core/watch-protocol/messages';
import type { TargetColour, TargetIcon } from '../../store/targets';
import type { PositionState } from '../position/PositionState';

const TARGET_ID_PREFIX = 'target:';

/** In the order in which a group assigns them. */
export const FRIEND_COLOURS = ['pink', 'blue', 'orange', 'violet', 'cyan', 'lime'] as const;
export type FriendColour = (typeof FRIEND_COLOURS)[number];
export type DestinationColour = TargetColour | FriendColour;

export interface DestinationAppearance {
  readonly name: string;
  /** Null selects the text colour of the theme. */
  readonly colour: DestinationColour | null;
  /** With null, the badge shows the initial of `name`. */
  readonly icon: TargetIcon | null;
  /** Set for a person, whose badge is a rounded square. `dashed` marks an outdated position. */
  readonly outline?: 'solid' | 'dashed';
}

/** Anything that the user can be guided to. Its texts are translated. */
export interface Destination extends DestinationAppearance {
  /** Unique across all kinds. The watch protocol carries it, so its format is fixed. */
  readonly id: string;
  readonly kind:
    'target' | 'landmark' | 'peer' | 'meeting-point' | 'car' | 'trail' | 'bearing' | 'qibla';
  readonly showOnCompass: boolean;
  readonly showOnWatch: boolean;
  /** Changes when another place takes over `id`, which restarts the guidance. */
  readonly revision?: number;
  /** Who provided the position, or when. */
  readonly caption?: string;
  /** Why the position may be outdated, in order of increasing age. */
  readonly warnings?: readonly string[];
  /** Defaults to `DEFAULT_COURSE_TOLERANCE`. */
  readonly tolerance?: CourseTolerance;
  /** For a destination that has no leg. Returns null if it needs the position and there is none. */
  readonly readGuidance?: (positionState: PositionState) => DestinationReading | null;
}

/** A point on the ground. An absent or null field is unknown. */
export interface Place extends LatLon {
  /** Height above mean sea level. */
  readonly altitudeM?: number | null;
  /** Horizontal accuracy of the coordinates, if they were measured. */
  readonly accuracyM?: number | null;
  /** False if the destination may have moved since the measurement. */
  readonly isCurrent?: boolean;
  /** Replaces "Here" if the coordinates are only those of the way in. */
  readonly hereLabel?: string;
}

export interface LocatedDestination extends Destination, Place {}

/** False for a peer that has no fix, and for a destination that has `readGuidance` instead. */
export function isLocated(destination: Destination): destination is LocatedDestination {
  return 'lat' in destination;
}

export interface DestinationPartition {
  readonly targets: readonly LocatedDestination[];
  readonly others: readonly LocatedDestination[];
}

/** Splits the located `destinations`, so that thousands of targets do not displace the others. */
export function partitionDestinations(destinations: readonly Destination[]): DestinationPartition {
  const locatedDestinations = destinations.filter(isLocated);
  return {
    targets: locatedDestinations.filter(({ kind }) => kind === 'target'),
    others: locatedDestinations.filter(({ kind }) => kind !== 'target'),
  };
}

export function formatTargetDestinationId(targetId: string): string {
  return TARGET_ID_PREFIX + targetId;
}

/** Null if `destinationId` does not name a target. */
export function parseTargetId(destinationId: string): string | null {
  return destinationId.startsWith(TARGET_ID_PREFIX)
    ? destinationId.slice(TARGET_ID_PREFIX.length)
    : null;
}
