import { useEffect } from 'react';

import { computeSearchRadiusM } from '../../core/guidance/arrival';
import type { Localization } from '../../i18n/Localization';
import { formatLegDistance } from '../../runtime/destinations/Leg';
import { describeTurn } from '../../ui/guidance/describeTurn';
import type { Guidance, Turn } from '../../ui/guidance/Guidance';
import { useSpokenGuidance } from '../../ui/guidance/useSpokenGuidance';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';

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
  const summary = t(leg.quality === 'stale' ? 'guidance.staleSummary' : 'guidance.summary', {
    name,
    distance: formatLegDistance(leg, localization).spokenText,
    instruction: describeDirection(turn, localization),
  });
  return notice === null ? summary : `${summary}. ${t(`guidance.${notice}.title`)}`;
}

const EVENT_HAPTICS = { onCourse: 'doublePulse', arrival: 'longPulse' } as const;

/** Plays the on-course and arrival haptics, and announces `guidance` to a screen reader. */
export function useGuidanceFeedback(guidance: Guidance): void {
  const { feedback } = useRuntime();
  const localization = useLocalization();
  const { positionState, leg, turn, hasArrived, notice } = guidance;
  const courseEvent = turn?.isOnCourse ? 'onCourse' : null;
  const event = hasArrived ? 'arrival' : courseEvent;
  const formatText = (): string => describeGuidance(guidance, localization);
  // The value is constant after arrival, so nothing more is announced.
  const spokenGuidance = hasArrived
    ? { stateKey: 'arrival', turnDeg: 0, formatText }
    : {
        stateKey: [positionState.status, leg?.quality === 'stale', notice, event].join(),
        turnDeg: turn === null || turn.isOnCourse ? 0 : turn.angleDeg,
        distanceM: leg?.distanceM,
        formatText,
      };

  useSpokenGuidance(spokenGuidance, event);
  useEffect(() => {
    if (event !== null) {
      feedback.playHaptic(EVENT_HAPTICS[event]);
    }
  }, [event, feedback]);
}
