import { computeSearchRadiusM } from '../../core/guidance/arrival';
import type { Localization } from '../../i18n/Localization';
import { describeTurn } from '../../ui/guidance/describeTurn';
import type { Guidance, Turn } from '../../ui/guidance/Guidance';

function describeDirection(turn: Turn | null, localization: Localization): string {
  if (turn === null) {
    return localization.t('guidance.spokenNoHeading');
  }
  return turn.isOnCourse
    ? localization.t('guidance.spokenOnCourse')
    : describeTurn(turn.angleDeg, localization).spokenText;
}

/** The screen-reader sentence, such as "Parked car, 240 metres, turn right 48 degrees". */
export function describeGuidance(guidance: Guidance, localization: Localization): string {
  const { t, formatter } = localization;
  const { destination, leg, turn, hasArrived, notice } = guidance;
  const { name } = destination;
  if (leg === null) {
    const { status } = guidance.positionState;
    return status === 'checking' || status === 'active'
      ? t('guidance.noPosition')
      : `${t('guidance.noPosition')}. ${t(`common.location.${status}.title`)}`;
  }
  if (hasArrived) {
    const distance = formatter.formatDistance(computeSearchRadiusM(leg)).spokenText;
    return `${t('guidance.arrival.title')}. ${t('guidance.arrival.message', { name, distance })}`;
  }
  const summary = t(leg.isFixStale ? 'guidance.staleSummary' : 'guidance.summary', {
    name,
    distance: formatter.formatDistance(leg.distanceM).spokenText,
    instruction: describeDirection(turn, localization),
  });
  return notice === null ? summary : `${summary}. ${t(`guidance.${notice}.title`)}`;
}
