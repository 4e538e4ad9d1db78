import type { BearingLine } from '../core/guidance/bearingLine';
import { MS_PER_HOUR } from '../core/units/time';

/** Design value: guidance that started more than 12 h ago belongs to another outing. */
const MAXIMUM_RESUMABLE_AGE_MS = 12 * MS_PER_HOUR;

interface ResumableGuidance {
  readonly startUnixTimeMs: number;
}

export interface ActiveGuidance extends ResumableGuidance {
  readonly destinationId: string;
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
