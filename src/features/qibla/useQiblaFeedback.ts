import { useEffect } from 'react';

import type { Localization } from '../../i18n/Localization';
import { describeTurn } from '../../runtime/destinations/describeTurn';
import { useSpokenGuidance } from '../../ui/guidance/useSpokenGuidance';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { QiblaGuidance } from './useQiblaGuidance';

const PULSE_INTERVAL_MS = 2000;

function describeInstruction(
  { bearingDeg, northRef, turn, alignment }: QiblaGuidance,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  if (turn === null) {
    const bearing = formatter.formatBearing(bearingDeg).spokenText;
    return t(`qibla.spokenBearing.${northRef}`, { bearing });
  }
  return alignment === 'none'
    ? t('qibla.spokenTurn', { instruction: describeTurn(turn.angleDeg, localization).spokenText })
    : t(`qibla.${alignment}.title`);
}

/** The screen-reader sentence, such as "Qibla: turn right 32 degrees". */
export function describeQibla(guidance: QiblaGuidance, localization: Localization): string {
  const { t, formatter } = localization;
  const { qibla, headingProblem, isUsingCourse, place } = guidance;
  if (qibla.singularity !== null) {
    return t(`qibla.${qibla.singularity}.title`);
  }
  const sentences = [
    describeInstruction(guidance, localization),
    headingProblem && t(`compass.banners.${headingProblem}.title`),
    isUsingCourse && t('guidance.course.title'),
    place && t('qibla.place.last', { name: place.name, age: formatter.formatAge(place.ageMs) }),
  ];
  return sentences.filter(Boolean).join('. ');
}

/** Pulses while the user faces the Qibla, and announces the turn to a screen reader. */
export function useQiblaFeedback(guidance: QiblaGuidance): void {
  const { feedback } = useRuntime();
  const localization = useLocalization();
  const { qibla, turn, alignment, headingProblem } = guidance;
  const isPulsing = useIsScreenActive() && alignment === 'confirmed';

  useSpokenGuidance(
    {
      stateKey: [qibla.singularity, turn && alignment, headingProblem].join(),
      turnDeg: turn === null || turn.isOnCourse ? 0 : turn.angleDeg,
      formatText: () => describeQibla(guidance, localization),
    },
    isPulsing ? 'onCourse' : null,
  );

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    feedback.playHaptic('pulse');
    const timer = setInterval(() => feedback.playHaptic('pulse'), PULSE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [feedback, isPulsing]);
}
