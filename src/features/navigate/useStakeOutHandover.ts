import { useEffect } from 'react';

import { isSurveyGrade } from '../../core/guidance/arrival';
import type { Leg } from '../../runtime/destinations/Leg';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useGuidanceSession } from './useGuidanceSession';

/** Design value: the distance at which guidance with a phone's own fix ends. */
const HANDOVER_DISTANCE_M = 5;

/** Replaces the screen with stake-out once a survey-grade position is near the target. */
export function useStakeOutHandover(targetId: string | undefined, leg: Leg | null): void {
  const navigation = useAppNavigation();
  const session = useGuidanceSession();
  const isDue =
    leg !== null && leg.isCurrent && isSurveyGrade(leg) && leg.distanceM <= HANDOVER_DISTANCE_M;
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isDue && isScreenActive && targetId !== undefined) {
      session.endGuidance();
      navigation.replace('StakeOut', { targetId });
    }
  }, [isDue, isScreenActive, navigation, session, targetId]);
}
