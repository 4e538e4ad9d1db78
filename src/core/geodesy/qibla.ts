import { computeInitialBearingDeg } from './bearing';
import type { LatLon } from './LatLon';

export const KAABA_POSITION: LatLon = { lat: 21.4225, lon: 39.8262 };

/** Great-circle bearing to the Kaaba in [0, 360), clockwise from true north. */
export function computeQiblaBearingDeg(from: LatLon): number {
  return computeInitialBearingDeg(from, KAABA_POSITION);
}
