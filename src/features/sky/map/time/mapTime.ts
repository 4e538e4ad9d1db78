import { useState } from 'react';

import { computeDayInterval, computeEpochDay } from '../../../../core/astronomy/civilTime';
import { useUnixTimeMs } from '../../../../ui/hooks/clockHooks';
import type { StackRoutes } from '../../../../ui/navigation/routes';

/**
 * Returns the time of day of `unixTimeMs` on `epochDay`. It is measured back from the end of the
 * day, so that a daylight-saving change in the early morning does not shift an evening time.
 */
export function moveToEpochDay(unixTimeMs: number, epochDay: number, timeZone: string): number {
  const sourceDay = computeDayInterval(computeEpochDay(unixTimeMs, timeZone), timeZone);
  const { startTimeMs, endTimeMs } = computeDayInterval(epochDay, timeZone);
  return Math.max(startTimeMs, endTimeMs - (sourceDay.endTimeMs - unixTimeMs));
}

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
