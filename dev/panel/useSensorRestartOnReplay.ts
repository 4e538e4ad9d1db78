import { useEffect } from 'react';

import type { Simulator } from '../simulator/Simulator';

const BACKGROUND_DURATION_MS = 200;

/**
 * A log comes from another phone, so the sensor offsets that the orientation filter has learned do
 * not apply to it. A moment in the background, when a replay starts or ends, restarts the filter.
 */
export function useSensorRestartOnReplay(simulator: Simulator): void {
  useEffect(() => {
    let wasReplaying = false;
    return simulator.subscribeToTicks(() => {
      const isReplaying = simulator.replay.getProgress() !== null;
      if (isReplaying !== wasReplaying && simulator.getState().isForeground) {
        simulator.setState({ isForeground: false });
        setTimeout(() => simulator.setState({ isForeground: true }), BACKGROUND_DURATION_MS);
      }
      wasReplaying = isReplaying;
    });
  }, [simulator]);
}
