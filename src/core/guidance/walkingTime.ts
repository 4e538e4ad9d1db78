import { MS_PER_HOUR, MS_PER_MINUTE } from '../units/time';

// Naismith's rule: 3 miles per hour, plus one hour per 2,000 feet of ascent.
const WALKING_SPEED_M_PER_HOUR = 4800;
const ASCENT_RATE_M_PER_HOUR = 600;
const MAXIMUM_WALKING_DISTANCE_M = 100_000;

/** Time for a straight walk, at least one minute. Null when `distanceM` exceeds 100 km. */
export function estimateWalkingTimeMs(
  distanceM: number,
  heightDifferenceM: number | null,
): number | null {
  if (distanceM > MAXIMUM_WALKING_DISTANCE_M) {
    return null;
  }
  const ascentM = Math.max(0, heightDifferenceM ?? 0);
  const hourCount = distanceM / WALKING_SPEED_M_PER_HOUR + ascentM / ASCENT_RATE_M_PER_HOUR;
  return Math.max(MS_PER_MINUTE, hourCount * MS_PER_HOUR);
}
