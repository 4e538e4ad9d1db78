import { normalizeDegrees } from '../../../core/math/angles';
import {
  type CompassObservable,
  selectHeadingDeg,
} from '../../../runtime/orientation/observeCompassState';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useSettings } from '../../../ui/hooks/useSettings';

/** The heading from the user's north reference, 0 to 359. */
export function useRoundedHeadingDeg(compass: CompassObservable): number | null {
  const { northRef } = useSettings();
  return useLiveReading(
    compass,
    (state) => state && normalizeDegrees(Math.round(selectHeadingDeg(state, northRef))),
  );
}
