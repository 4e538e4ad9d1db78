import { computeSearchRadiusM } from '../../../core/guidance/arrival';
import type { Localization } from '../../../i18n/Localization';
import { describeSteering, formatSteeringSpeech } from '../../../runtime/destinations/describeTurn';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import { describeMissingPosition } from '../../../runtime/destinations/readDestination';
import { type Guidance, selectSteering } from './Guidance';

/** Appends the age of an outdated destination to `text`, such as "Last seen 20 min ago". */
function appendWarnings(text: string, { destination: { warnings = [] } }: Guidance): string {
  return warnings.length === 0 ? text : [text.replace(/\.$/, ''), ...warnings].join('. ');
}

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
  const summary = t(positionState.status === 'active' ? 'guidance.summary' : outdatedKey, {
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
    return appendWarnings(`${t(`guidance.${phase}.title`)}. ${message}`, guidance);
  }
  return appendWarnings(describeLeg(guidance, leg, localization), guidance);
}

/** The text of the app's own voice, such as "turn right 50 degrees. Parked car, 240 metres". */
export function formatGuidanceSpeech(guidance: Guidance, localization: Localization): string {
  const { phase, destination, positionState, leg } = guidance;
  const steering = selectSteering(guidance);
  const needsWalk = phase === 'bearing' && positionState.status === 'active';
  if (leg === null || (steering === null && !needsWalk)) {
    return describeGuidance(guidance, localization);
  }
  const speech = localization.t('guidance.speech', {
    instruction: formatSteeringSpeech(steering, localization),
    name: destination.name,
    distance: formatLegDistance(leg, localization).spokenText,
  });
  return appendWarnings(speech, guidance);
}

/** The distance, or the state that replaces it, such as "No signal" or "Lina has no position". */
export function describeProgress(
  guidance: Guidance | null,
  destinationName: string,
  localization: Localization,
): string {
  if (guidance === null) {
    return localization.t('link.follow.noFix.title', { name: destinationName });
  }
  const { phase, positionState, leg } = guidance;
  if (leg === null) {
    return describeMissingPosition(positionState, localization);
  }
  return phase === 'arrived' || phase === 'nearby' || phase === 'noSignal'
    ? localization.t(`guidance.${phase}.title`)
    : formatLegDistance(leg, localization).text;
}
