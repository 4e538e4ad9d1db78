import type { RouteGuidance } from '../../../../core/track/guidance/RouteGuidance';
import type { Maneuver, TurnSide } from './TrailGuidance';

/** Four steps. */
const IMMEDIATE_DISTANCE_M = 3;
/** A user who is this close to a corner and on course has already turned. */
const CORNER_RADIUS_M = 1;
const MINIMUM_REVERSAL_DEG = 150;

export function classifyTurn(angleDeg: number): TurnSide {
  if (Math.abs(angleDeg) >= MINIMUM_REVERSAL_DEG) {
    return 'around';
  }
  return angleDeg > 0 ? 'right' : 'left';
}

function snapDistance(distanceM: number): number {
  return distanceM <= IMMEDIATE_DISTANCE_M ? 0 : distanceM;
}

/** `offCourseDeg` is the turn toward the route, or null if the user faces it or has no heading. */
export function selectManeuver(guidance: RouteGuidance, offCourseDeg: number | null): Maneuver {
  const { status, nextTurn, nextFloorChange } = guidance;
  if (status === 'arrived') {
    return { kind: 'arrive' };
  }
  const floorManeuver = nextFloorChange && {
    kind: 'change_floor' as const,
    floorCount: nextFloorChange.floorCount,
    distanceM: snapDistance(nextFloorChange.distanceM),
  };
  if (status === 'off_trail') {
    return { kind: 'rejoin', distanceM: guidance.trailDistanceM };
  }
  if (floorManeuver?.distanceM === 0) {
    return floorManeuver;
  }
  if (offCourseDeg !== null) {
    return { kind: 'rotate', angleDeg: offCourseDeg };
  }
  if (
    nextTurn !== null &&
    nextTurn.distanceM > CORNER_RADIUS_M &&
    nextTurn.distanceM + IMMEDIATE_DISTANCE_M < (floorManeuver?.distanceM ?? Infinity)
  ) {
    const side = classifyTurn(nextTurn.angleDeg);
    return { kind: 'turn', side, distanceM: snapDistance(nextTurn.distanceM) };
  }
  return floorManeuver ?? { kind: 'continue' };
}
