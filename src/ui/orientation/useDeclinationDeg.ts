import { useMemo } from 'react';

import type { LatLon } from '../../core/geodesy/LatLon';
import { computeMagneticField } from '../../core/geodesy/magneticField';
import { useRuntime } from '../hooks/useRuntime';

/** Today's magnetic declination at sea level at a place, east positive. */
export function useDeclinationDeg({ lat, lon }: LatLon): number {
  const { clock } = useRuntime().services;
  return useMemo(
    () => computeMagneticField({ lat, lon }, 0, clock.getUnixTimeMs()).declinationDeg,
    [clock, lat, lon],
  );
}
