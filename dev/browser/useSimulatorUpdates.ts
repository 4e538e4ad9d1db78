import { useEffect, useReducer } from 'react';

import type { Simulator } from '../simulator/Simulator';

const REFRESH_INTERVAL_MS = 250;

/** Renders again after each state change, and periodically for the clock and the event log. */
export function useSimulatorUpdates(simulator: Simulator): void {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const unsubscribe = simulator.subscribeToState((state) => state, requestRender);
    const intervalId = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [simulator]);
}
