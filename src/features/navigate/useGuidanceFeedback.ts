import { useEffect, useEffectEvent, useRef } from 'react';

import { type GuidanceReading, isSignificantChange } from '../../core/guidance/isSignificantChange';
import type { Guidance } from '../../ui/guidance/Guidance';
import { useTickListener } from '../../ui/hooks/clockHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { describeGuidance } from './describeGuidance';

function getReading({ leg, turn }: Guidance): GuidanceReading {
  return {
    distanceM: leg?.distanceM ?? 0,
    turnDeg: turn === null || turn.isOnCourse ? 0 : turn.angleDeg,
  };
}

function isAnnouncementDue(announced: Guidance, current: Guidance): boolean {
  return (
    announced.hasArrived !== current.hasArrived ||
    announced.positionState.status !== current.positionState.status ||
    announced.notice !== current.notice ||
    announced.leg?.isFixStale !== current.leg?.isFixStale ||
    announced.turn?.isOnCourse !== current.turn?.isOnCourse ||
    isSignificantChange(getReading(announced), getReading(current))
  );
}

/** Plays the on-course and arrival haptics, and announces `guidance` to a screen reader. */
export function useGuidanceFeedback(guidance: Guidance): void {
  const { feedback } = useRuntime();
  const localization = useLocalization();
  const announcedGuidanceRef = useRef(guidance);
  const { hasArrived } = guidance;
  const isOnCourse = guidance.turn?.isOnCourse ?? false;

  // `announceGuidance` drops repeated text, so a call on each tick only retries a throttled one.
  function announceChanges(): void {
    if (isAnnouncementDue(announcedGuidanceRef.current, guidance)) {
      announcedGuidanceRef.current = guidance;
    }
    if (!hasArrived) {
      feedback.announceGuidance(describeGuidance(announcedGuidanceRef.current, localization));
    }
  }

  // Not throttled, because a user who cannot see the arrow would turn past the destination.
  const signalOnCourse = useEffectEvent(() => {
    feedback.playHaptic('doublePulse');
    announcedGuidanceRef.current = guidance;
    feedback.announceEvent(describeGuidance(guidance, localization));
  });
  const signalArrival = useEffectEvent(() => {
    feedback.playHaptic('longPulse');
    feedback.announceEvent(describeGuidance(guidance, localization));
  });

  useTickListener(announceChanges);
  useEffect(() => {
    if (hasArrived) {
      signalArrival();
    } else if (isOnCourse) {
      signalOnCourse();
    }
  }, [hasArrived, isOnCourse]);
}
