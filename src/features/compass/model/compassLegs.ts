import { MAXIMUM_PIN_COUNT } from '../../../core/compass/pinMetrics';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import {
  type Destination,
  type DestinationPartition,
  partitionDestinations,
} from '../../../runtime/destinations/Destination';
import { includesPlace, type Leg, selectNearestLegs } from '../../../runtime/destinations/Leg';
import type { PositionState } from '../../../runtime/position/PositionState';

/** The destinations that can have a pin. A meeting point has none where a target has one. */
export function selectPinCandidates(destinations: readonly Destination[]): DestinationPartition {
  const { targets, others } = partitionDestinations(
    destinations.filter(({ showOnCompass }) => showOnCompass),
  );
  return {
    targets,
    others: others.filter(
      (other) => other.kind !== 'meeting-point' || !includesPlace(targets, other),
    ),
  };
}

/** The legs on the dial, shortest first. `targets` get only the pins that `others` leave. */
export function selectCompassLegs(
  positionState: PositionState,
  { targets, others }: DestinationPartition,
): Leg[] {
  const otherLegs = selectNearestLegs(positionState, others, MAXIMUM_PIN_COUNT);
  const freePinCount = MAXIMUM_PIN_COUNT - otherLegs.filter(({ isHere }) => !isHere).length;
  const targetLegs = selectNearestLegs(positionState, targets, freePinCount);
  return [...otherLegs, ...targetLegs].sort((first, second) => first.distanceM - second.distanceM);
}

/** The leg that needs the smallest turn from `trueHeadingDeg`; the first one in a tie. */
export function findClosestToHeading(
  legs: readonly Leg[],
  trueHeadingDeg: number,
): Leg | undefined {
  const turnsDeg = legs.map(({ trueBearingDeg }) =>
    Math.abs(normalizeSignedDegrees(trueBearingDeg - trueHeadingDeg)),
  );
  return legs[turnsDeg.indexOf(Math.min(...turnsDeg))];
}
