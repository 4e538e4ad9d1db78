// The evidence that a hypothesis needs to move to another part of the route. See `Hypothesis.cost`.

import { isRadiusExact } from '../../guidance/certainty';
import { clampToRange } from '../../math/numbers';
import { computeLengthM, computePlaneDistanceM } from '../../math/planeVector';
import type { Hypothesis } from './Hypothesis';
import type { RouteLayout } from './RouteLayout';

// The parameters are design choices.
// A jump costs 6 + 8 ln(1 + length / 20 m): 12 for 20 m of the route, and 37 for 1 km.
const JUMP_BASE_COST = 6;
const JUMP_COST_FACTOR = 8;
const JUMP_SCALE_M = 20;
// From twice the position error off the trail, the user is more likely to join it elsewhere.
const OFF_TRAIL_JUMP_ERROR_FACTOR = 2;
export const MINIMUM_JUMP_COST_FRACTION = 0.4;
// Skipping or repeating more than 200 m from within 60 m of the trail needs about 30 m more of evidence.
const MINIMUM_CROSSING_LOOP_M = 200;
const MAXIMUM_CROSSING_DISTANCE_M = 60;
const CROSSING_COST = 80;
// Skipping more than 60 m by walking backward needs 12 m more of evidence, so at least 30 m.
const MINIMUM_REVERSAL_SKIP_M = 60;
const REVERSAL_COST = 12;
/** A user turns back within 25° of the route. At a wider angle, they leave it on a detour. */
const MAXIMUM_BACKWARD_COSINE = -0.9;
// Two parts of a route are the same path if they are within 25 m of each other after 40 m and
// after 80 m. One of those distances alone can be that of a crossing.
const RETRACE_LENGTHS_M = [40, 80];
const MAXIMUM_RETRACE_SEPARATION_M = 25;

export function computeJumpCost(parent: Hypothesis, progressM: number): number {
  const lengthM = Math.abs(progressM - parent.progressM);
  const cost = JUMP_BASE_COST + JUMP_COST_FACTOR * Math.log(1 + lengthM / JUMP_SCALE_M);
  const nearness = (OFF_TRAIL_JUMP_ERROR_FACTOR * parent.errorM) / computeLengthM(parent.offset);
  return cost * clampToRange(nearness, MINIMUM_JUMP_COST_FRACTION, 1);
}

/** Whether the user walks backward where the route after `jump` retraces their way so far. */
function isTurningBack({ route }: RouteLayout, parent: Hypothesis, jump: Hypothesis): boolean {
  const separationsM = RETRACE_LENGTHS_M.map((lengthM) =>
    computePlaneDistanceM(
      route.getPositionAt(parent.progressM - lengthM),
      route.getPositionAt(jump.progressM + lengthM),
    ),
  );
  return (
    parent.status === 'on_trail' &&
    parent.courseCosine < MAXIMUM_BACKWARD_COSINE &&
    Math.max(...separationsM) < MAXIMUM_RETRACE_SEPARATION_M
  );
}

/** Where a route crosses itself, a user who strays near the other branch has not left their own. */
export function computeCrossingCost(
  layout: RouteLayout,
  parent: Hypothesis,
  jump: Hypothesis,
): number {
  const isCrossing =
    jump.level === parent.level &&
    Math.abs(jump.progressM - parent.progressM) > MINIMUM_CROSSING_LOOP_M &&
    computeLengthM(parent.offset) < MAXIMUM_CROSSING_DISTANCE_M;
  return isCrossing && !isTurningBack(layout, parent, jump) ? CROSSING_COST : 0;
}

/** A user who walks back a few metres, as for a dropped glove, has not given up the rest of the way. */
export function computeReversalCost(parent: Hypothesis, jump: Hypothesis): number {
  const isWalkingBackward = parent.status === 'on_trail' && parent.courseCosine < 0;
  const isLongSkip = jump.progressM - parent.progressM > MINIMUM_REVERSAL_SKIP_M;
  return isWalkingBackward && isLongSkip ? REVERSAL_COST : 0;
}

/** The first of `entries` from `parent` on that the user may be at, given the error of a first fix. */
export function findEarliestEntry(
  parent: Hypothesis,
  entries: readonly Hypothesis[],
): Hypothesis | undefined {
  return entries
    .filter(({ progressM }) => progressM >= parent.progressM)
    .filter(({ offset }) => isRadiusExact(computeLengthM(offset)))
    .sort((a, b) => a.progressM - b.progressM)
    .at(0);
}

/** A user near a crossing does not skip the loop that starts there, at `earliestEntry`. */
export function addLoopSkipCosts(
  layout: RouteLayout,
  earliestEntry: Hypothesis | undefined,
  entries: readonly Hypothesis[],
): Hypothesis[] {
  return entries.map((entry) =>
    earliestEntry !== undefined && entry.progressM > earliestEntry.progressM
      ? { ...entry, cost: entry.cost + computeCrossingCost(layout, earliestEntry, entry) }
      : entry,
  );
}
