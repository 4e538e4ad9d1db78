import { computeSearchRadiusM } from '../../../core/guidance/arrival';
import type { Localization } from '../../../i18n/Localization';
import { describeTurn } from '../../../runtime/destinations/describeTurn';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import type { Guidance } from './Guidance';

function describeDirection({ phase, turnDeg }: Guidance, localization: Localization): string {
  if (turnDeg === null) {
    return localization.t('guidance.spokenNoHeading');
  }
  if (phase === 'turn') {
    return describeTurn(turnDeg, localization).spokenText;
  }
  return localization.t(
    phase === 'onCourse' ? 'guidance.spokenOnCourse' : 'guidance.spokenRoughlyOnCourse',
  );
}

function describeLeg(guidance: Guidance, leg: Leg, localization: Localization): string {
  const { t } = localization;
  const { destination, positionState, notice } = guidance;
  const isFollowingSteps =
    positionState.status === 'searching' && positionState.position?.isFollowingSteps;
  const outdatedKey = isFollowingSteps ? 'guidance.stepSummary' : 'guidance.staleSummary';
  const summary = t(leg.isCurrent ? 'guidance.summary' : outdatedKey, {
    name: destination.name,
    distance: formatLegDistance(leg, localization).spokenText,
    instruction: describeDirection(guidance, localization),
  });
  return notice === null ? summary : `${summary}. ${t(`guidance.${notice}.title`)}`;
}

/** The screen-reader sentence, such as "Parked car, 240 metres, turn right 48 degrees". */
export function describeGuidance(guidance: Guidance, localization: Localization): string {
  const { t, formatter } = localization;
  const { phase, destination, positionState, leg } = guidance;
  if (leg === null) {
    const { status } = positionState;
    return status === 'checking' || status === 'active'
      ? t('guidance.noPosition')
      : `${t('guidance.noPosition')}. ${t(`common.location.${status}.title`)}`;
  }
  if (phase === 'arrived' || phase === 'nearby' || phase === 'noSignal') {
    const distance = formatter.formatDistance(computeSearchRadiusM(leg)).spokenText;
    const message = t(`guidance.${phase}.message`, { name: destination.name, distance });
    return `${t(`guidance.${phase}.title`)}. ${message}`;
  }
  return describeLeg(guidance, leg, localization);
}
