import { useEffect, useEffectEvent, useState } from 'react';

import { GuidanceAnnouncer } from '../../runtime/guidance/GuidanceAnnouncer';
import type { SpokenGuidance } from '../../runtime/guidance/GuidanceCue';
import { useTickListener } from '../hooks/clockHooks';
import { useRuntime } from '../hooks/useRuntime';

/** Announces the changes of `guidance`, and each new `event` without a delay. */
export function useSpokenGuidance(
  guidance: SpokenGuidance,
  event: 'onCourse' | 'arrival' | null = null,
): void {
  const { feedback } = useRuntime();
  const [announcer] = useState(() => new GuidanceAnnouncer(feedback));
  const announceEvent = useEffectEvent(() => announcer.announceEvent(guidance));
  useEffect(() => {
    if (event !== null) {
      announceEvent();
    }
  }, [event]);
  useTickListener(() => announcer.announceChange(guidance));
}
