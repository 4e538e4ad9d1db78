import type { Localization } from '../../../../i18n/Localization';
import {
  describeArrival,
  describeCourse,
  describeLaterFloorChange,
  describeManeuver,
  formatTrailDistance,
  getLegName,
} from './describeTrailGuidance';
import { classifyTurn, isImmediate } from './selectManeuver';
import type { TrailGuidance, TurnSide } from './TrailGuidance';

/** A smaller correction is no corner, and "Turn" would make the user look for one. */
const MINIMUM_FULL_TURN_DEG = 50;

export interface TurnCardNote {
  readonly subject: TurnSide | 'floors' | 'car';
  readonly text: string;
}

/** The three lines of the turn card. */
export interface TurnCardContent {
  /** `primary` confirms that the user is on course or has arrived. */
  readonly tone: 'neutral' | 'primary' | 'warning';
  /** What to do now. */
  readonly headline: string;
  readonly detail: string;
  /** What comes next. */
  readonly note: TurnCardNote | null;
}

/** Whether the user is known to do the right thing, which is all that the accent colour may state. */
export function isGuidanceConfirmed(guidance: TrailGuidance): boolean {
  const { status, isOnCourse, turnCertainty, nextFloorChange } = guidance;
  const isWalking =
    (status === 'on_trail' || status === 'approaching') && nextFloorChange?.distanceM !== 0;
  return status === 'arrived' || (isWalking && isOnCourse && turnCertainty === 'exact');
}

function describeDirection(guidance: TrailGuidance, localization: Localization): string {
  const { t } = localization;
  const { turnDeg, isOnCourse } = guidance;
  if (turnDeg === null) {
    return t('track.maneuver.walk');
  }
  if (isOnCourse) {
    return describeCourse(guidance, localization);
  }
  const side = classifyTurn(turnDeg);
  return side !== 'around' && Math.abs(turnDeg) < MINIMUM_FULL_TURN_DEG
    ? t(`track.maneuver.slight.${side}`)
    : t(`track.maneuver.${side}`);
}

function describeNextStep(
  guidance: TrailGuidance,
  localization: Localization,
): TurnCardNote | null {
  const { t, formatter } = localization;
  const { maneuver, nextTurn } = guidance;
  if (nextTurn !== null && nextTurn.distanceM > 0) {
    const side = classifyTurn(nextTurn.angleDeg);
    const distance = formatter.formatDistance(nextTurn.distanceM).text;
    return { subject: side, text: t(`track.maneuver.next.${side}`, { distance }) };
  }
  const text =
    maneuver.kind === 'change_floor' && maneuver.distanceM > 0
      ? describeManeuver(guidance, localization)
      : describeLaterFloorChange(guidance, localization);
  return text === null ? null : { subject: 'floors', text };
}

/** At the stairs or the elevator, the entrance is reached, so the destination replaces it. */
function describeLeg(guidance: TrailGuidance, localization: Localization): string {
  const { destinationName, legTarget, nextFloorChange } = guidance;
  const isAtEntrance =
    destinationName !== null && legTarget === 'entrance' && nextFloorChange?.distanceM === 0;
  const distanceM = isAtEntrance ? guidance.remainingDistanceM : guidance.legDistanceM;
  return localization.t('track.spokenLeg', {
    distance: formatTrailDistance(distanceM, guidance, localization).text,
    name: isAtEntrance ? destinationName : getLegName(guidance, localization),
  });
}

export function describeTurnCard(
  guidance: TrailGuidance,
  localization: Localization,
): TurnCardContent {
  const { t } = localization;
  const { destinationName, maneuver } = guidance;
  const tone = isGuidanceConfirmed(guidance) ? 'primary' : 'neutral';
  const instruction = describeManeuver(guidance, localization);
  if (maneuver.kind === 'arrive') {
    return {
      tone,
      headline: describeArrival(guidance, localization),
      detail: instruction,
      note: destinationName === null ? null : { subject: 'car', text: destinationName },
    };
  }
  if (maneuver.kind === 'locate') {
    return { tone, headline: instruction, detail: t('guidance.noPosition'), note: null };
  }
  const direction = describeDirection(guidance, localization);
  if (maneuver.kind === 'rejoin') {
    return { tone: 'warning', headline: direction, detail: instruction, note: null };
  }
  return {
    tone,
    headline: isImmediate(maneuver) ? instruction : direction,
    detail: describeLeg(guidance, localization),
    note: describeNextStep(guidance, localization),
  };
}
