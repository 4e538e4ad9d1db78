import { useRef } from 'react';

import { computePlaneDistanceM } from '../../../core/math/planeVector';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { useTrackRecorder } from '../useTrackRecorder';

// The thresholds are design choices.
/** A smaller saving is not worth an interruption. */
const MINIMUM_SAVING_M = 100;
/** Farther from the end of the recording, the user did not come along the trail. */
const MAXIMUM_TRAIL_END_DISTANCE_M = 50;

/** How much shorter the straight line to the entrance is than the recorded way there. */
function measureSavingM({ entrance, position, progressM, route }: TrailGuidance): number {
  const trailEndDistanceM = computePlaneDistanceM(position, route.getPositionAt(0));
  return entrance === null || trailEndDistanceM > MAXIMUM_TRAIL_END_DISTANCE_M
    ? 0
    : progressM - entrance.distanceM;
}

/** Reports once that the guidance leaves the recorded trail, and offers to follow that instead. */
export function useShortcutToast(): void {
  const recorder = useTrackRecorder();
  const { feedback } = useRuntime();
  const { t, formatter } = useLocalization();
  const hasApproachedRef = useRef(false);
  useLiveListener(recorder.guidance, (guidance) => {
    if (guidance?.status !== 'approaching' || hasApproachedRef.current) {
      return;
    }
    hasApproachedRef.current = true;
    const savingM = measureSavingM(guidance);
    if (savingM >= MINIMUM_SAVING_M) {
      feedback.showToast({
        message: t('track.car.shortcut', { distance: formatter.formatDistance(savingM).text }),
        actions: [{ label: t('common.actions.undo'), onPress: () => recorder.cancelShortcut() }],
      });
    }
  });
}
