import { computeSearchRadiusM } from '../../../core/guidance/arrival';
import type { Localization } from '../../../i18n/Localization';
import { describeSteering, formatSteeringSpeech } from '../../../runtime/destinations/describeTurn';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import { type Guidance, selectSteering } from './Guidance';

function describeDirection(guidance: Guidance, localization: Localization): string {
  const steering = selectSteering(guidance);
  return steering === null
    ? localization.t('guidance.spokenNoHeading')
    : describeSteering(steering, localization).spokenText;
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

/** The text of the app's own voice, such as "turn right 50 degrees. Parked car, 240 metres". */
export function formatGuidanceSpeech(guidance: Guidance, localization: Localization): string {
  const { phase, destination, leg } = guidance;
  const steering = selectSteering(guidance);
  const needsWalk = phase === 'bearing' && leg?.isCurrent === true;
  if (leg === null || (steering === null && !needsWalk)) {
    return describeGuidance(guidance, localization);
  }
  return localization.t('guidance.speech', {
    instruction: formatSteeringSpeech(steering, localization),
    name: destination.name,
    distance: formatLegDistance(leg, localization).spokenText,
  });
}

/** The distance, or the state that replaces it, such as "No signal". */
export function describeProgress(guidance: Guidance | null, localization: Localization): string {
  if (guidance === null || guidance.leg === null) {
    return localization.t('guidance.noPosition');
  }
  const { phase, leg } = guidance;
  return phase === 'arrived' || phase === 'nearby' || phase === 'noSignal'
    ? localization.t(`guidance.${phase}.title`)
    : formatLegDistance(leg, localization).text;
}
