// The ways in which a hypothesis leaves its section of the route: a climb, a jump and an entry.

import { clampToRange } from '../../math/numbers';
import {
  computeLengthM,
  computePlaneDistanceM,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../../math/planeVector';
import { SAME_FLOOR_TOLERANCE_M } from '../elevators';
import { hasFix } from '../Trail';
import { isAfterStop } from './findSuspectedFloorChange';
import {
  anchorHeight,
  classifyOffset,
  computeAbsoluteErrorM,
  computeDistanceCost,
  computeHeightErrorM,
  CORRIDOR_DEVIATION_M,
  getUserPosition,
  type Hypothesis,
  isAnchored,
  isLocatable,
  isOnWrongFloor,
  type Observation,
  WRONG_FLOOR_COST,
} from './Hypothesis';
import {
  computeCrossingCost,
  computeJumpCost,
  computeReversalCost,
  MINIMUM_JUMP_COST_FRACTION,
} from './jumpCosts';
import type { Level, RouteLayout, RoutePoint } from './RouteLayout';
import {
  findPasses,
  type ProjectionRequest,
  projectOntoRoute,
  type RouteSection,
} from './searchRoute';
import { getTransition, listNearbyTransitions, type Transition } from './Transition';

// The parameters are design choices.
/** A user has left a level at half of the lowest floor height, 2.5 m. */
const MINIMUM_CLIMB_M = 1.25;
/** A steeper transition is ridden. Stairs are flatter, because their steps count at full length. */
const MAXIMUM_WALKED_SLOPE = 0.5;
/** The barometer lags by about 2 m of walking, both on the way out and on the way back. */
const BAROMETER_LAG_DISTANCE_M = 4;
/** The error of a height difference between two walks. */
const HEIGHT_ERROR_M = 0.5;

// A floor change that only the user confirms has an error of at least 5 m, and of 60% of the way by
// which it moves them, because it may be another one than that of the route.
const CONFIRMED_CLIMB_ERROR_M = 5;
const CONFIRMED_CLIMB_ERROR_FRACTION = 0.6;

/** A fix this far from its level can be on any outdoor level, because the terrain is unknown. */
const OTHER_TERRAIN_DISTANCE_M = 100;
/** Without a fix, another level must also be within 20 m plus twice the position error. */
const OTHER_LEVEL_DISTANCE_M = 20;
/** One fix has the weight of 8 m of travel. */
const ENTRY_EVIDENCE_M = 8;

/** Puts the user at the point of `transition` that has their height. */
function moveOntoTransition(
  hypothesis: Hypothesis,
  { from, to, startHeightM, riseM, slope }: Transition,
  observation: Observation,
): Hypothesis {
  const fraction = (observation.heightM - hypothesis.heightOffsetM - startHeightM) / riseM;
  const leadM = slope <= MAXIMUM_WALKED_SLOPE ? BAROMETER_LAG_DISTANCE_M : 0;
  const isComplete = fraction > 0.5 && (1 - fraction) * Math.abs(riseM) < SAME_FLOOR_TOLERANCE_M;
  return {
    level: isComplete ? to : from,
    progressM: clampToRange(
      from.endM + fraction * (to.startM - from.endM) + leadM,
      from.endM,
      to.startM,
    ),
    courseCosine: 0,
    offset: ZERO_PLANE_VECTOR,
    removedDrift: ZERO_PLANE_VECTOR,
    heightOffsetM: hypothesis.heightOffsetM,
    errorM: Math.hypot(CORRIDOR_DEVIATION_M, HEIGHT_ERROR_M / slope),
    status: 'on_trail',
    cost: hypothesis.cost + (fraction < 0 || fraction > 1 ? WRONG_FLOOR_COST : 0),
  };
}

/** A user who has passed their floor is beyond the transition, whose way says nothing about theirs. */
function hasEnteredTransition(
  { level, heightOffsetM }: Hypothesis,
  { from, startHeightM, riseM }: Transition,
  observation: Observation,
): boolean {
  const climbedM = Math.sign(riseM) * (observation.heightM - heightOffsetM - startHeightM);
  return (level === from ? climbedM : Math.abs(riseM) - climbedM) >= MINIMUM_CLIMB_M;
}

/** For a changing height: a user who has left the level near a transition is on that transition. */
export function listClimbs(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): Hypothesis[] {
  if (Math.abs(computeHeightErrorM(layout, hypothesis, observation)) < MINIMUM_CLIMB_M) {
    return [];
  }
  const position = getUserPosition(layout, hypothesis);
  return listNearbyTransitions(layout, hypothesis, position)
    .filter((transition) => hasEnteredTransition(hypothesis, transition, observation))
    .map((transition) => {
      const climb = moveOntoTransition(hypothesis, transition, observation);
      const distanceM = computePlaneDistanceM(position, getUserPosition(layout, climb));
      return { ...climb, cost: climb.cost + computeDistanceCost(distanceM, hypothesis.errorM) };
    });
}

/** A ride with the height of the route's next elevator locates a lost user. Returns null for any other climb. */
export function findElevatorRider(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
  climbM: number,
): Hypothesis | null {
  const elevator = getTransition(layout, hypothesis.level.index);
  if (elevator === null || elevator.slope <= MAXIMUM_WALKED_SLOPE) {
    return null;
  }
  const rider = moveOntoTransition(hypothesis, elevator, observation);
  const distanceM = computePlaneDistanceM(
    getUserPosition(layout, hypothesis),
    getUserPosition(layout, rider),
  );
  // The whole height at once is a change during the gap, which can have happened anywhere.
  const wasObserved = climbM < Math.abs(elevator.riseM) / 2;
  // A sloping street can have the height of the floor below, without any ride.
  const hasRidden = isOnWrongFloor(layout, hypothesis, observation);
  const hasReachedFloor =
    rider.level === elevator.to && !isOnWrongFloor(layout, rider, observation);
  const isNear = distanceM <= observation.estimate.accuracyM;
  return wasObserved && hasRidden && hasReachedFloor && isNear ? rider : null;
}

/** Returns a copy of `parent` for each time that `section` of `level` passes `position`. */
function listPasses(
  { route }: RouteLayout,
  level: Level,
  parent: Hypothesis,
  request: ProjectionRequest,
  section: RouteSection = level,
): Hypothesis[] {
  const { position, deviationM } = request;
  const previousStatus = parent.status === 'on_trail' ? 'on_trail' : 'off_trail';
  return findPasses(route, section, position).map((pass) => {
    const projection = projectOntoRoute(route, pass, request);
    const offset = subtractPlaneVectors(position, route.getPositionAt(projection.progressM));
    return {
      ...parent,
      ...projection,
      level,
      offset,
      status: classifyOffset(offset, deviationM, previousStatus),
      cost: parent.cost + computeJumpCost(parent, projection.progressM),
    };
  });
}

/** Returns where the user of `parent` is once they state that they have reached the next `level`. */
export function locateOnConfirmedLevel(
  layout: RouteLayout,
  parent: Hypothesis,
  level: Level,
): RoutePoint & Partial<Hypothesis> {
  const position = getUserPosition(layout, parent);
  if (layout.hasHeights || isAfterStop(layout.route, level.firstVertexIndex)) {
    const shiftM = computePlaneDistanceM(position, layout.route.getPositionAt(level.startM));
    // Without heights, the recorded stop may be no elevator, and then it does not locate the user.
    const mismatchM = layout.hasHeights ? shiftM : Math.hypot(shiftM, parent.errorM);
    const errorM = Math.max(CONFIRMED_CLIMB_ERROR_M, CONFIRMED_CLIMB_ERROR_FRACTION * mismatchM);
    return { level, progressM: level.startM, errorM };
  }
  // The flights of a stairwell overlap, and the user has passed all of them.
  const request = { position, course: ZERO_PLANE_VECTOR, deviationM: parent.errorM };
  const passes = listPasses(layout, level, parent, request);
  const nearestM = Math.min(...passes.map(({ offset }) => computeLengthM(offset)));
  const nearPasses = passes.filter(
    ({ offset }) => computeLengthM(offset) <= nearestM + parent.errorM,
  );
  // The `errorM` of a match already includes its drift.
  return { ...nearPasses[nearPasses.length - 1], removedDrift: ZERO_PLANE_VECTOR };
}

/**
 * The other parts of the route that the user of `parent` may have moved to, by a shortcut or by
 * turning back. A fix excludes the indoor levels, and another level must have the user's height.
 */
export function listJumps(
  layout: RouteLayout,
  parent: Hypothesis,
  observation: Observation,
): Hypothesis[] {
  const position = getUserPosition(layout, parent);
  const usesFix = isAnchored(layout, parent, observation);
  const isOnOtherTerrain = usesFix && computeLengthM(parent.offset) > OTHER_TERRAIN_DISTANCE_M;
  const deviationM = usesFix ? parent.errorM : CORRIDOR_DEVIATION_M;

  function isReachable(jump: Hypothesis): boolean {
    if (jump.level === parent.level) {
      return parent.status !== 'approaching';
    }
    const hasSameHeight = layout.hasHeights && !isOnWrongFloor(layout, jump, observation);
    return hasFix(observation.estimate)
      ? isLocatable(layout, jump) && (hasSameHeight || isOnOtherTerrain)
      : hasSameHeight && computeLengthM(jump.offset) <= OTHER_LEVEL_DISTANCE_M + 2 * parent.errorM;
  }

  return layout.levels
    .flatMap((level) =>
      listPasses(layout, level, parent, { position, course: observation.course, deviationM }),
    )
    .filter(isReachable)
    .map((jump) => ({
      ...jump,
      cost:
        jump.cost + computeCrossingCost(layout, parent, jump) + computeReversalCost(parent, jump),
    }));
}

/** Declares that the user is at the estimate, and with a fix also on the level of `hypothesis`. */
export function moveToEstimate(
  layout: RouteLayout,
  hypothesis: Hypothesis,
  observation: Observation,
): Hypothesis {
  const { estimate } = observation;
  const moved = {
    ...hypothesis,
    offset: subtractPlaneVectors(estimate, layout.route.getPositionAt(hypothesis.progressM)),
    removedDrift: ZERO_PLANE_VECTOR,
    errorM: computeAbsoluteErrorM(layout, hypothesis, observation),
  };
  return hasFix(estimate) ? anchorHeight(layout, moved, observation) : moved;
}

/** The outdoor points from `minimumProgressM` on at which a user last seen at `parent` may join the route. */
export function listEntries(
  layout: RouteLayout,
  parent: Hypothesis,
  observation: Observation,
  minimumProgressM: number,
): Hypothesis[] {
  const { estimate } = observation;
  const request = { position: estimate, course: ZERO_PLANE_VECTOR, deviationM: estimate.accuracyM };

  /** If the nearest parts of `level` are poorly located, the part between its fixes replaces them. */
  function listLocatablePasses(level: Level): Hypothesis[] {
    const sections = (level.outdoorSection === null ? [] : [level, level.outdoorSection])
      .map(({ startM, endM }) => ({ startM: Math.max(startM, minimumProgressM), endM }))
      .filter(({ startM, endM }) => startM <= endM);
    for (const section of sections) {
      const passes = listPasses(layout, level, parent, request, section).filter((pass) =>
        isLocatable(layout, pass),
      );
      if (passes.length > 0) {
        return passes;
      }
    }
    return [];
  }

  return layout.levels.flatMap(listLocatablePasses).map((pass) => {
    const entry = moveToEstimate(layout, pass, observation);
    const distanceM = computeLengthM(entry.offset);
    // A level with another height, such as a roof, counts as being that far away.
    const isOtherFloor = pass.level !== parent.level && isOnWrongFloor(layout, pass, observation);
    const misfit = computeDistanceCost(
      distanceM + (isOtherFloor ? OTHER_TERRAIN_DISTANCE_M : 0),
      entry.errorM,
    );
    return {
      ...entry,
      status: classifyOffset(entry.offset, entry.errorM, 'on_trail'),
      cost: MINIMUM_JUMP_COST_FRACTION * entry.cost + ENTRY_EVIDENCE_M * misfit,
    };
  });
}
