import { SAME_FLOOR_TOLERANCE_M } from '../elevators';
import type { TrackStatus } from '../TrackEstimator';
import type { TrackState } from '../TrackState';
import { COLD_START_DISTANCE_M } from './findSuspectedFloorChange';
import type { GuideState } from './GuideState';
import { getLevelHeightM, type RouteLayout } from './RouteLayout';
import type { Match } from './RouteMatcher';
import { getTransition } from './Transition';

/** An interval in which the user's height did not change. */
interface LevelInterval {
  readonly startUnixTimeMs: number;
  readonly heightM: number;
  errorSumM: number;
  sampleCount: number;
}

// The thresholds are design choices.
// A walk on a ramp of 10%, the slowest floor change, climbs more than 0.6 m in 7 s.
const MAXIMUM_LEVEL_CHANGE_M = 0.6;
const MINIMUM_LEVEL_DURATION_MS = 7000;
/** Noise and weather leave less than this between two measurements of one floor. */
const MAXIMUM_FLOOR_ERROR_M = 0.8;
/** The lowest floors are 2.5 m apart, so a clearly smaller error is not another floor. */
const MINIMUM_OTHER_FLOOR_ERROR_M = 2;
/** The pressure changes when the car's door opens, which is noticed within 8 m of walking. */
const DOOR_DISTANCE_M = 8;
/** A question is due this far before its point, so that it precedes an arrival there. */
const QUESTION_LEAD_M = 6;

/** Returns the user's height above the nearer of their level and the next one. */
function computeFloorErrorM(layout: RouteLayout, match: Match): number {
  const { level, progressM, heightErrorM, status, isOnWrongFloor } = match;
  const exit = getTransition(layout, level.index);
  const userHeightM = getLevelHeightM(layout, level, progressM) + heightErrorM;
  const nextErrorM = exit === null ? Infinity : userHeightM - exit.startHeightM - exit.riseM;
  if (Math.abs(nextErrorM) < Math.abs(heightErrorM)) {
    return nextErrorM;
  }
  const canBeTerrain = level.outdoorSection !== null && !(isOnWrongFloor && status === 'on_trail');
  return canBeTerrain ? 0 : heightErrorM;
}

/** Returns the progress of the last ambiguous height that was recorded indoors, or null. */
function findRecordedAmbiguityM(
  { route, levels, entrance }: RouteLayout,
  trailIndices: readonly number[],
): number | null {
  const hasNoFix = levels.every(({ outdoorSection }) => outdoorSection === null);
  const startM = entrance?.progressM ?? (hasNoFix ? 0 : Infinity);
  const endM = Math.max(route.getLengthM() - DOOR_DISTANCE_M, levels[levels.length - 1].startM);
  const progressesM = trailIndices
    .map((trailIndex) => route.getProgressM(route.convertToVertexIndex(trailIndex)))
    .filter((progressM) => progressM >= startM && progressM <= endM);
  return progressesM.length === 0 ? null : Math.max(...progressesM);
}

/**
 * A fix anchors the height to the level wherever the user is. If a route that ends indoors rises or
 * falls after its last fix, a user with a fix can therefore be on the street above its end.
 */
function findGentleRampEndM(layout: RouteLayout): number | null {
  const level = layout.levels[layout.levels.length - 1];
  const lastFixM = level.outdoorSection?.endM ?? level.endM;
  const riseM =
    getLevelHeightM(layout, level, level.endM) - getLevelHeightM(layout, level, lastFixM);
  const endsIndoors = layout.endsIndoors || level.endM - lastFixM > COLD_START_DISTANCE_M;
  return endsIndoors && Math.abs(riseM) >= SAME_FLOOR_TOLERANCE_M ? level.endM : null;
}

/** Decides whether the barometer can tell the destination's floor from its neighbours. */
export class FloorVerifier {
  private interval: LevelInterval | null = null;
  private wasBetweenFloors = false;

  constructor(private readonly getGuideState: () => GuideState) {}

  /** Returns whether the floor is uncertain. That lasts until a fix or `floorConfirmationIndex`. */
  addMatch(layout: RouteLayout, match: Match, status: TrackStatus): boolean {
    if (!layout.hasHeights || match.isLost) {
      this.clearMeasurements();
      return false;
    }
    this.measureFloorError(layout, match, status);
    return (
      this.wasBetweenFloors ||
      this.isCurrentHeightAmbiguous(status.state) ||
      this.hasReachedRecordedAmbiguity(layout, match, status)
    );
  }

  clearMeasurements(): void {
    this.interval = null;
    this.wasBetweenFloors = false;
  }

  /** Nobody stays between two floors, so such a height shows a pressure step on one of the walks. */
  private measureFloorError(layout: RouteLayout, match: Match, status: TrackStatus): void {
    if (match.isAnchored) {
      this.clearMeasurements();
      return;
    }
    const heightM = status.position.heightM ?? 0;
    const unixTimeMs = status.state.unixTimeMs ?? 0;
    if (
      this.interval === null ||
      Math.abs(heightM - this.interval.heightM) > MAXIMUM_LEVEL_CHANGE_M
    ) {
      this.interval = { startUnixTimeMs: unixTimeMs, heightM, errorSumM: 0, sampleCount: 0 };
    }
    const { interval } = this;
    interval.errorSumM += computeFloorErrorM(layout, match);
    interval.sampleCount++;
    const errorM = Math.abs(interval.errorSumM / interval.sampleCount);
    this.wasBetweenFloors ||=
      unixTimeMs - interval.startUnixTimeMs >= MINIMUM_LEVEL_DURATION_MS &&
      errorM > MAXIMUM_FLOOR_ERROR_M &&
      errorM < MINIMUM_OTHER_FLOOR_ERROR_M;
  }

  private isCurrentHeightAmbiguous({ ambiguousHeightIndices, lastFixIndex }: TrackState): boolean {
    const { lastIndex, floorConfirmationIndex } = this.getGuideState();
    const verifiedIndex = Math.max(lastIndex, lastFixIndex ?? 0, floorConfirmationIndex ?? 0);
    return (ambiguousHeightIndices?.at(-1) ?? 0) > verifiedIndex;
  }

  /** Until there, the recorded height is the best guess and still leads the user. */
  private hasReachedRecordedAmbiguity(
    layout: RouteLayout,
    match: Match,
    { state, hasFreshFix }: TrackStatus,
  ): boolean {
    const { lastIndex, floorConfirmationIndex } = this.getGuideState();
    if (
      floorConfirmationIndex !== undefined ||
      match.level.index < layout.levels.length - 1 ||
      match.status === 'approaching'
    ) {
      return false;
    }
    const trailIndices = state.ambiguousHeightIndices?.filter((index) => index <= lastIndex) ?? [];
    const ambiguityM =
      findRecordedAmbiguityM(layout, trailIndices) ??
      (hasFreshFix ? findGentleRampEndM(layout) : null);
    return ambiguityM !== null && match.progressM >= ambiguityM - QUESTION_LEAD_M;
  }
}
