import { useRef, useState } from 'react';

import type { RestingPose } from '../../../core/measure/inclination';
import type { Observable } from '../../../core/state/Observable';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { LevelState } from '../model/observeLevel';

/** A press rocks the phone on its camera bump. After this delay, the average excludes the press. */
const CAPTURE_DELAY_MS = 1000;

interface RestingCapture {
  readonly isCapturing: boolean;
  readonly startCapture: () => void;
}

/** After each `startCapture`, calls `onCapture` once, as soon as the phone is at rest. */
export function useRestingCapture(
  level: Observable<LevelState | null>,
  onCapture: (pose: RestingPose) => void,
): RestingCapture {
  const { clock } = useRuntime().services;
  const [isCapturing, setIsCapturing] = useState(false);
  const earliestTimestampMsRef = useRef(Infinity);

  useLiveListener(level, (state) => {
    if (state?.restingPose && state.timestampMs >= earliestTimestampMsRef.current) {
      earliestTimestampMsRef.current = Infinity;
      setIsCapturing(false);
      onCapture(state.restingPose);
    }
  });

  return {
    isCapturing,
    startCapture: () => {
      earliestTimestampMsRef.current = clock.getMonotonicTimeMs() + CAPTURE_DELAY_MS;
      setIsCapturing(true);
    },
  };
}
