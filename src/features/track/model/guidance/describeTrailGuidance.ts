import type { Localization } from '../../../../i18n/Localization';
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

/** Returns the name of the next checkpoint, or else of the destination. */
export function getLegName(guidance: TrailGuidance, localization: Localization): string {
  return guidance.nextCheckpoint === null
    ? localization.t(`track.destination.${guidance.direction}`)
    : getCheckpointName(guidance.nextCheckpoint, localization);
}

/** Such as "Turn left in 10 m". */
export function describeManeuver(
  { maneuver, searchRadiusM }: TrailGuidance,
  { t, formatter }: Localization,
  form: TextForm = 'text',
): string {
  const formatDistance = (distanceM: number): string => formatter.formatDistance(distanceM)[form];
  const addDistance = (action: string, distanceM: number): string =>
    distanceM === 0
      ? action
      : t('track.maneuver.inDistance', { action, distance: formatDistance(distanceM) });

  switch (maneuver.kind) {
    case 'arrive':
      return t('track.maneuver.search', { distance: formatDistance(searchRadiusM) });
    case 'continue':
      return t('guidance.turn.ahead');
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
  if (nextFloorChange === null || maneuver.kind === 'change_floor') {
    return null;
  }
  const { floorCount } = nextFloorChange;
  return t(`track.maneuver.${floorCount > 0 ? 'thenUp' : 'thenDown'}`, {
    count: Math.abs(floorCount),
  });
}

/** The screen-reader equivalent of the arrow and its texts, with the instruction first. */
export function describeTrailGuidance(guidance: TrailGuidance, localization: Localization): string {
  const { t, formatter } = localization;
  const { status, turnDeg, isOnCourse, isPositionUncertain } = guidance;
  const sentences = [describeManeuver(guidance, localization, 'spokenText')];
  if (status === 'arrived') {
    sentences.unshift(t('guidance.arrived.title'));
  } else if (status === 'off_trail' && turnDeg !== null) {
    sentences.push(
      isOnCourse ? t('guidance.turn.ahead') : describeRotation(turnDeg, localization, 'spokenText'),
    );
  } else {
    const distance = formatter.formatDistance(guidance.legDistanceM).spokenText;
    sentences.push(t('track.spokenLeg', { distance, name: getLegName(guidance, localization) }));
  }
  if (isPositionUncertain) {
    sentences.push(t('track.uncertain.spoken'));
  }
  return sentences.join('. ');
}
