import { useState } from 'react';

import { useUnixTimeMs } from '../../../../ui/hooks/clockHooks';
import type { StackRoutes } from '../../../../ui/navigation/routes';

/** The time that the map shows in place of the present, or null. New `routeParams` reset it. */
export function useChosenTime(
  routeParams: StackRoutes['SkyMap'],
): [number | null, (unixTimeMs: number | null) => void] {
  const routeTimeMs = routeParams?.unixTimeMs ?? null;
  const [choice, setChoice] = useState({ routeParams, unixTimeMs: routeTimeMs });
  return [
    choice.routeParams === routeParams ? choice.unixTimeMs : routeTimeMs,
    (unixTimeMs) => setChoice({ routeParams, unixTimeMs }),
  ];
}

/** `chosenTimeMs`, or while that is null the wall-clock time at `resolutionMs`. */
export function useMapTimeMs(chosenTimeMs: number | null, resolutionMs: number): number {
  const unixTimeMs = useUnixTimeMs(resolutionMs);
  return chosenTimeMs ?? unixTimeMs;
}
