import type { LatLon } from '../core/geodesy/LatLon';
import type { BearingLine } from '../core/guidance/bearingLine';
import { MS_PER_HOUR } from '../core/units/time';
import type { TargetIcon } from './targets';

/** Design value: guidance that started more than 12 h ago belongs to another outing. */
const MAXIMUM_RESUMABLE_AGE_MS = 12 * MS_PER_HOUR;

interface ResumableGuidance {
  readonly startUnixTimeMs: number;
}

export interface ActiveGuidance extends ResumableGuidance {
  readonly destinationId: string;
}

/** A place of the map that the user navigates to without saving it as a target. */
export interface UnsavedDestination extends LatLon {
  readonly name: string;
  readonly caption?: string;
  readonly icon: TargetIcon | null;
  /** Height above mean sea level. */
  readonly altitudeM?: number | null;
  /** Differs from that of the place that it replaced. */
  readonly revision: number;
}

export interface LockedBearing extends ResumableGuidance {
  /** From magnetic north, so that it needs no position. */
  readonly magneticBearingDeg: number;
  /** Null until the first exact position. */
  readonly line: BearingLine | null;
}

/** Whether guidance continues when the app starts at `unixTimeMs`. */
export function isResumable({ startUnixTimeMs }: ResumableGuidance, unixTimeMs: number): boolean {
  return unixTimeMs - startUnixTimeMs <= MAXIMUM_RESUMABLE_AGE_MS;
}
