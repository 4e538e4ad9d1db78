import {
  computeCorrectionDeg,
  type LinePosition,
  locateOnLine,
} from '../../../core/guidance/bearingLine';
import { classifyAngle, classifyPosition } from '../../../core/guidance/certainty';
import {
  classifyAlignment,
  DEFAULT_COURSE_TOLERANCE,
  isWithinCourseTolerance,
  type Steering,
} from '../../../core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { formatSteeringSpeech } from '../../../runtime/destinations/describeTurn';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { selectCourseTolerance } from '../../../runtime/orientation/observeWalkerHeading';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { LockedBearing } from '../../../store/guidanceState';

export type LineProgress = LinePosition & Pick<Leg, 'distanceCertainty' | 'positionAccuracyM'>;

export interface BearingGuidance {
  readonly magneticBearingDeg: number;
  /** Null without a position or a line. */
  readonly progress: LineProgress | null;
  /** Added to the bearing to lead the user back to the line. 0 near the line. */
  readonly correctionDeg: number;
  /** Includes `correctionDeg` and the drift. Null while the direction that the user faces is unknown. */
  readonly steering: Steering | null;
}

function computeProgress(
  { line }: LockedBearing,
  { status, position }: PositionState,
): LineProgress | null {
  if (line === null || position === null) {
    return null;
  }
  return {
    ...locateOnLine(line, position),
    distanceCertainty: classifyPosition(position.accuracyM, status === 'active'),
    positionAccuracyM: position.accuracyM,
  };
}

function computeSteering(
  requiredHeadingDeg: number,
  heading: Heading | null,
  previous: Steering | null,
): Steering | null {
  const certainty = classifyAngle(heading?.errorDeg ?? Infinity);
  if (heading === null || certainty === 'unknown') {
    return null;
  }
  const turnDeg = normalizeSignedDegrees(requiredHeadingDeg - heading.magneticHeadingDeg);
  const wasAligned = previous !== null && previous.alignment !== 'turn';
  const isAligned = isWithinCourseTolerance(turnDeg, wasAligned, selectCourseTolerance(heading));
  return { turnDeg, alignment: classifyAlignment(isAligned, certainty) };
}

/**
 * `driftDeg` is that of `DriftEstimator`, which a compass heading must make up for. `previous` gives
 * the correction and the alignment their hysteresis.
 */
export function computeBearingGuidance(
  lock: LockedBearing,
  positionState: PositionState,
  heading: Heading | null,
  driftDeg: number,
  previous: BearingGuidance | null,
): BearingGuidance {
  const { magneticBearingDeg } = lock;
  const progress = computeProgress(lock, positionState);
  const correctionDeg =
    progress?.distanceCertainty === 'exact'
      ? computeCorrectionDeg(
          progress.offsetM,
          progress.positionAccuracyM,
          previous?.correctionDeg ?? 0,
          heading === null ? DEFAULT_COURSE_TOLERANCE : selectCourseTolerance(heading),
        )
      : 0;
  const magneticCourseDeg = magneticBearingDeg + correctionDeg;
  const requiredHeadingDeg = magneticCourseDeg - (heading?.source === 'compass' ? driftDeg : 0);
  const steering = computeSteering(requiredHeadingDeg, heading, previous?.steering ?? null);
  return { magneticBearingDeg, progress, correctionDeg, steering };
}

/** Whether the offset exceeds the error of the position, so that its side is known. */
export function isOffLine({ offsetM, positionAccuracyM }: LineProgress): boolean {
  return Math.abs(offsetM) > positionAccuracyM;
}

/** The distance along the line, which is 0 behind its start. */
export function formatWalkedDistance(
  { progressM, distanceCertainty }: LineProgress,
  localization: Localization,
): Quantity {
  return formatLegDistance({ distanceM: Math.max(0, progressM), distanceCertainty }, localization);
}

export function formatOffset(
  { offsetM, distanceCertainty }: LineProgress,
  localization: Localization,
): Quantity & { readonly side: 'left' | 'right' } {
  return {
    ...formatLegDistance({ distanceM: Math.abs(offsetM), distanceCertainty }, localization),
    side: offsetM < 0 ? 'left' : 'right',
  };
}

/** "12 m right of the line" during a correction, and otherwise "420 m walked". */
export function describeLineProgress(
  { progress, correctionDeg }: BearingGuidance,
  localization: Localization,
  form: 'text' | 'spokenText',
): string | null {
  const { t } = localization;
  if (progress === null) {
    return null;
  }
  if (correctionDeg === 0) {
    return t('compass.bearing.progress', {
      distance: formatWalkedDistance(progress, localization)[form],
    });
  }
  const offset = formatOffset(progress, localization);
  return t(`compass.bearing.offLine.${offset.side}`, { distance: offset[form] });
}

/** Such as "turn left 40 degrees. 10 metres right of the line". */
export function formatBearingSpeech(guidance: BearingGuidance, localization: Localization): string {
  const instruction = formatSteeringSpeech(guidance.steering, localization);
  const progress = describeLineProgress(guidance, localization, 'spokenText');
  return progress === null ? instruction : `${instruction}. ${progress}`;
}
