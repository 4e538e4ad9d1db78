import { detectArrival } from '../../../core/guidance/arrival';
import {
  type Certainty,
  classifyAngle,
  combineCertainties,
  isRadiusExact,
} from '../../../core/guidance/certainty';
import {
  classifyAlignment,
  isWithinCourseTolerance,
  type Steering,
} from '../../../core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { LocatedDestination } from '../../../runtime/destinations/Destination';
import { isNearby, type Leg } from '../../../runtime/destinations/Leg';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { selectCourseTolerance } from '../../../runtime/orientation/observeWalkerHeading';
import type { PositionState } from '../../../runtime/position/PositionState';

/**
 * What the user is told.
 * - `noPosition`: there has been no fix, or the location is off.
 * - `noSignal`: the user may have moved farther than the destination since the last fix.
 * - `nearby`: the destination is within an error that is too large to confirm an arrival.
 * - `bearing`: the heading is unknown, so there is a bearing but no turn.
 * - `roughlyOnCourse`: the turn is within the tolerance, but too uncertain to confirm.
 */
export type GuidancePhase =
  | 'noPosition'
  | 'noSignal'
  | 'nearby'
  | 'bearing'
  | 'turn'
  | 'roughlyOnCourse'
  | 'onCourse'
  | 'arrived';

/** A condition that limits the arrow. `course`: it is relative to the direction of travel. */
export type GuidanceNotice =
  'poorFix' | 'poorDestination' | 'noCompass' | 'carried' | 'poorCompass' | 'course';

export interface Guidance {
  readonly phase: GuidancePhase;
  readonly destination: LocatedDestination;
  readonly positionState: PositionState;
  /** Null in the phase `noPosition`. */
  readonly leg: Leg | null;
  /** Positive to the right. Null except in the phases `turn`, `roughlyOnCourse` and `onCourse`. */
  readonly turnDeg: number | null;
  readonly turnCertainty: Certainty;
  readonly notice: GuidanceNotice | null;
}

interface GuidanceInputs extends Pick<Guidance, 'destination' | 'positionState' | 'leg'> {
  readonly heading: Heading | null;
  readonly hasMagnetometer: boolean;
  /** Whether the phone has a heading, even if that is not the user's. */
  readonly hasPhoneHeading: boolean;
}

type Instruction = Pick<Guidance, 'phase' | 'turnDeg' | 'turnCertainty'>;

const NO_TURN = { turnDeg: null, turnCertainty: 'unknown' } as const;

function selectNotice({
  leg,
  heading,
  hasMagnetometer,
  hasPhoneHeading,
}: GuidanceInputs): GuidanceNotice | null {
  if (leg === null || !leg.isCurrent) {
    return null;
  }
  if (leg.distanceCertainty !== 'exact') {
    return isRadiusExact(leg.positionAccuracyM) ? 'poorDestination' : 'poorFix';
  }
  if (heading === null && hasPhoneHeading) {
    return 'carried';
  }
  if (heading === null) {
    return hasMagnetometer ? null : 'noCompass';
  }
  if (heading.source === 'course') {
    return 'course';
  }
  return classifyAngle(heading.errorDeg) === 'exact' ? null : 'poorCompass';
}

function selectInstruction(
  { positionState, leg, heading }: GuidanceInputs,
  previousPhase: GuidancePhase | undefined,
): Instruction {
  if (leg === null) {
    return { phase: 'noPosition', ...NO_TURN };
  }
  if (detectArrival(leg, previousPhase === 'arrived')) {
    return { phase: 'arrived', ...NO_TURN };
  }
  if (leg.bearingCertainty === 'unknown') {
    return { phase: isNearby(leg, positionState) ? 'nearby' : 'noSignal', ...NO_TURN };
  }
  const turnCertainty = combineCertainties(
    leg.bearingCertainty,
    classifyAngle(heading?.errorDeg ?? Infinity),
  );
  if (heading === null || heading.trueHeadingDeg === null || turnCertainty === 'unknown') {
    return { phase: 'bearing', ...NO_TURN };
  }
  // Both angles refer to true north, so the `northRef` setting has no effect on the turn.
  const turnDeg = normalizeSignedDegrees(leg.trueBearingDeg - heading.trueHeadingDeg);
  const wasAligned = previousPhase === 'onCourse' || previousPhase === 'roughlyOnCourse';
  const isAligned = isWithinCourseTolerance(turnDeg, wasAligned, selectCourseTolerance(heading));
  return { phase: classifyAlignment(isAligned, turnCertainty), turnDeg, turnCertainty };
}

/** `previousPhase` gives arrival and alignment their hysteresis. */
export function computeGuidance(inputs: GuidanceInputs, previousPhase?: GuidancePhase): Guidance {
  const { destination, positionState, leg } = inputs;
  return {
    destination,
    positionState,
    leg,
    ...selectInstruction(inputs, previousPhase),
    notice: selectNotice(inputs),
  };
}

export function selectSteering({ phase, turnDeg, turnCertainty }: Guidance): Steering | null {
  return turnDeg === null
    ? null
    : { turnDeg, alignment: classifyAlignment(phase !== 'turn', turnCertainty) };
}
