import { normalizeSignedDegrees } from '../../../../core/math/angles';
import type {
  RouteGuidance,
  UpcomingFloorChange,
} from '../../../../core/track/guidance/RouteGuidance';
import type { Checkpoint } from '../../../../store/tracks';
import type { Maneuver, TrailGuidance, TurnSide } from './TrailGuidance';

const MINIMUM_REVERSAL_DEG = 150;
/** A user whose turn to the route is within 25° of the corner's angle has not turned yet. */
const UNTURNED_TOLERANCE_DEG = 25;

interface UserState extends Pick<TrailGuidance, 'turnDeg' | 'isOnCourse'> {
  /** The checkpoint at the user's assumed position. */
  readonly localCheckpoint: Checkpoint | null;
}

export function classifyTurn(angleDeg: number): TurnSide {
  if (Math.abs(angleDeg) >= MINIMUM_REVERSAL_DEG) {
    return 'around';
  }
  return angleDeg > 0 ? 'right' : 'left';
}

export function isImmediate(maneuver: Maneuver): boolean {
  return maneuver.kind === 'find_floor' || ('distanceM' in maneuver && maneuver.distanceM === 0);
}

/** A floor change of unknown height is no maneuver until the user is there. */
function createFloorManeuver({ floorCount, distanceM }: UpcomingFloorChange): Maneuver {
  if (floorCount === null) {
    return { kind: distanceM === 0 ? 'find_floor' : 'continue' };
  }
  return { kind: 'change_floor', floorCount, distanceM };
}

function selectCorrection({ nextTurn }: RouteGuidance, turnDeg: number): Maneuver {
  const isBeforeDueTurn =
    nextTurn?.distanceM === 0 &&
    Math.abs(normalizeSignedDegrees(turnDeg - nextTurn.angleDeg)) <= UNTURNED_TOLERANCE_DEG;
  return isBeforeDueTurn
    ? { kind: 'turn', side: classifyTurn(nextTurn.angleDeg), distanceM: 0 }
    : { kind: 'rotate', angleDeg: turnDeg };
}

export function selectManeuver(
  guidance: RouteGuidance,
  { turnDeg, isOnCourse, localCheckpoint }: UserState,
): Maneuver {
  const { status, nextTurn, nextFloorChange } = guidance;
  if (guidance.isPositionUncertain) {
    return { kind: 'locate', checkpoint: localCheckpoint };
  }
  if (status === 'arrived' || status === 'nearby') {
    return { kind: 'arrive' };
  }
  if (nextFloorChange?.distanceM === 0) {
    return createFloorManeuver(nextFloorChange);
  }
  if (status === 'off_trail') {
    return { kind: 'rejoin', distanceM: guidance.trailDistanceM };
  }
  if (turnDeg === null) {
    return { kind: 'walk' };
  }
  if (!isOnCourse) {
    return selectCorrection(guidance, turnDeg);
  }
  if (nextTurn !== null && nextTurn.distanceM > 0) {
    return { kind: 'turn', side: classifyTurn(nextTurn.angleDeg), distanceM: nextTurn.distanceM };
  }
  return nextFloorChange === null || status === 'approaching'
    ? { kind: 'continue' }
    : createFloorManeuver(nextFloorChange);
}

/** Returns why the user may need `confirmFloor`, or null if no floor change is due. */
export function selectFloorQuestion(
  guidance: TrailGuidance | null,
): 'unknownFloor' | 'uncertainFloor' | 'dueFloor' | null {
  if (guidance?.maneuver.kind === 'find_floor') {
    return guidance.isFloorUncertain ? 'uncertainFloor' : 'unknownFloor';
  }
  return guidance?.maneuver.kind === 'change_floor' && isImmediate(guidance.maneuver)
    ? 'dueFloor'
    : null;
}
