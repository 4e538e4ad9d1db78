import { useState } from 'react';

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
