import { useCallback } from 'react';

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { useLiveValue } from './useLiveValue';
import { useLocalization } from './useLocalization';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

/** Returns a function that formats a true bearing in the user's north reference. */
export function useBearingFormat(): (trueBearingDeg: number) => Quantity {
  const { formatter } = useLocalization();
  const { northRef } = useSettings();
  const magneticField = useLiveValue(useRuntime().magneticField);
  const offsetDeg = northRef === 'magnetic' ? (magneticField?.declinationDeg ?? 0) : 0;
  return useCallback(
    (trueBearingDeg) => formatter.formatBearing(trueBearingDeg - offsetDeg),
    [formatter, offsetDeg],
  );
}
