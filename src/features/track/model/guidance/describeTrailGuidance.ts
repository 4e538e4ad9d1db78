import type { Quantity } from '../../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../../i18n/Localization';
import { formatLegDistance } from '../../../../runtime/destinations/Leg';
import type { Checkpoint } from '../../../../store/tracks';
import { classifyTurn } from './selectManeuver';
import type { TrailGuidance } from './TrailGuidance';

/** `text` abbreviates units, and `spokenText` spells them out. */
type TextForm = 'text' | 'spokenText';

/** A rotation is not estimated or performed more precisely than this. */
const ANGLE_RESOLUTION_DEG = 5;

export function getCheckpointName({ label, index }: Checkpoint, { t }: Localization): string {
  return label === '' ? t('track.checkpoint.defaultName', { number: index + 1 }) : label;
}

function getDestinationName(
  { destinationName, direction }: TrailGuidance,
  { t }: Localization,
): string {
  return destinationName ?? t(`track.destination.${direction}`);
}

/** Returns the name of `legTarget`. */
export function getLegName(guidance: TrailGuidance, localization: Localization): string {
  if (guidance.legTarget === 'entrance') {
    return localization.t('track.destination.entrance');
  }
  return guidance.nextCheckpoint === null
    ? getDestinationName(guidance, localization)
    : getCheckpointName(guidance.nextCheckpoint, localization);
}

/** Marks `distanceM` with "~" unless the position on the route is exact. */
export function formatTrailDistance(
  distanceM: number,
  { certainty }: TrailGuidance,
  localization: Localization,
): Quantity {
  const distanceCertainty = certainty === 'exact' ? 'exact' : 'approximate';
  return formatLegDistance({ distanceM, distanceCertainty }, localization);
}

/** For the maneuver `arrive`. */
export function describeArrival({ status }: TrailGuidance, { t }: Localization): string {
  return t(status === 'arrived' ? 'guidance.arrived.title' : 'guidance.nearby.title');
}

export function describeCourse({ turnCertainty }: TrailGuidance, { t }: Localization): string {
  return t(turnCertainty === 'exact' ? 'guidance.turn.ahead' : 'guidance.roughlyOnCourse');
}

/** Such as "Go to Lift, 3 floors above the start". */
function describeResumePoint(
  guidance: TrailGuidance,
  checkpoint: Checkpoint | null,
  localization: Localization,
): string {
  const { t } = localization;
  const { direction, progressM, remainingFloorCount } = guidance;
  const isAtBeginning = direction === 'to_end' && progressM === 0;
  const action = checkpoint
    ? t('track.maneuver.goTo', { name: getCheckpointName(checkpoint, localization) })
    : t(isAtBeginning ? 'track.maneuver.goToBeginning' : 'track.maneuver.goToStop');
  if (direction === 'to_end' || !remainingFloorCount) {
    return action;
  }
  const reference = guidance.destinationName === null ? 'floors' : 'car';
  const floor = t(`track.${reference}.${remainingFloorCount < 0 ? 'above' : 'below'}`, {
    count: Math.abs(remainingFloorCount),
  });
  return t('track.maneuver.onFloor', { action, floor });
}

/** Such as "Turn left in 10 m". */
export function describeManeuver(
  guidance: TrailGuidance,
  localization: Localization,
  form: TextForm = 'text',
): string {
  const { maneuver, searchRadiusM } = guidance;
  const { t, formatter } = localization;
  const formatDistance = (distanceM: number): string => formatter.formatDistance(distanceM)[form];
  const addDistance = (action: string, distanceM: number): string =>
    distanceM === 0
      ? action
      : t('track.maneuver.inDistance', { action, distance: formatDistance(distanceM) });

  switch (maneuver.kind) {
    case 'arrive':
      return t('track.maneuver.search', { distance: formatDistance(searchRadiusM) });
    case 'continue':
      return describeCourse(guidance, localization);
    case 'walk':
      return t('track.maneuver.walk');
    case 'locate':
      return describeResumePoint(guidance, maneuver.checkpoint, localization);
    case 'find_floor':
      return t(`track.maneuver.${guidance.isFloorUncertain ? 'checkFloor' : 'findFloor'}`);
    case 'rejoin':
      return t('track.maneuver.rejoin', { distance: formatDistance(maneuver.distanceM) });
    case 'rotate':
      return describeRotation(maneuver.angleDeg, { t, formatter }, form);
    case 'turn':
      return addDistance(t(`track.maneuver.${maneuver.side}`), maneuver.distanceM);
    case 'change_floor': {
      const { floorCount, distanceM } = maneuver;
      const count = Math.abs(floorCount);
      return addDistance(
        t(`track.maneuver.${floorCount > 0 ? 'up' : 'down'}`, { count }),
        distanceM,
      );
    }
  }
}

function describeRotation(
  angleDeg: number,
  { t, formatter }: Pick<Localization, 't' | 'formatter'>,
  form: TextForm,
): string {
  const side = classifyTurn(angleDeg);
  const roundedDeg = Math.round(Math.abs(angleDeg) / ANGLE_RESOLUTION_DEG) * ANGLE_RESOLUTION_DEG;
  return side === 'around'
    ? t('track.maneuver.around')
    : t(`guidance.turn.${side}`, { angle: formatter.formatAngle(roundedDeg)[form] });
}

/** Such as "Then go up 2 floors". Null if no floor change follows the current maneuver. */
export function describeLaterFloorChange(
  { maneuver, nextFloorChange }: TrailGuidance,
  { t }: Localization,
): string | null {
  if (
    nextFloorChange === null ||
    ['change_floor', 'find_floor', 'locate'].includes(maneuver.kind)
  ) {
    return null;
  }
  const { floorCount } = nextFloorChange;
  if (floorCount === null) {
    return t('track.unknownFloor.title');
  }
  return t(`track.maneuver.${floorCount > 0 ? 'thenUp' : 'thenDown'}`, {
    count: Math.abs(floorCount),
  });
}

/** The screen-reader equivalent of the arrow and its texts, with the instruction first. */
export function describeTrailGuidance(guidance: TrailGuidance, localization: Localization): string {
  const { t } = localization;
  const { maneuver, turnDeg, isOnCourse } = guidance;
  const instruction = describeManeuver(guidance, localization, 'spokenText');
  if (maneuver.kind === 'arrive') {
    return `${describeArrival(guidance, localization)}. ${instruction}`;
  }
  if (maneuver.kind === 'locate') {
    return `${instruction}. ${t('track.uncertain.spoken')}`;
  }
  if (maneuver.kind === 'find_floor') {
    return `${instruction}. ${t(`track.${guidance.isFloorUncertain ? 'uncertainFloor' : 'unknownFloor'}.spoken`)}`;
  }
  if (maneuver.kind === 'rejoin') {
    if (turnDeg === null) {
      return `${instruction}. ${t('track.maneuver.walk')}`;
    }
    const turn = isOnCourse
      ? describeCourse(guidance, localization)
      : describeRotation(turnDeg, localization, 'spokenText');
    return `${instruction}. ${turn}`;
  }
  const distance = formatTrailDistance(guidance.legDistanceM, guidance, localization).spokenText;
  return `${instruction}. ${t('track.spokenLeg', { distance, name: getLegName(guidance, localization) })}`;
}
