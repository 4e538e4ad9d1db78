import { useMemo } from 'react';

import { isFixInaccurate } from '../../../core/compass/fixQuality';
import { selectCompassItems } from '../../../core/compass/selectCompassItems';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export interface CompassTarget {
  readonly target: Target;
  /** Clockwise from true north. */
  readonly bearingDeg: number;
  readonly distanceM: number;
  readonly distance: Quantity;
  /** Within the position error, so `bearingDeg` is meaningless. */
  readonly isHere: boolean;
  /** Measured from a lost or inaccurate position. */
  readonly isStale: boolean;
}

/** The targets on the compass, nearest first. Empty without a position. */
export function useCompassTargets({ status, position }: PositionState): readonly CompassTarget[] {
  const { formatter } = useLocalization();
  const targets = useLiveValue(useRuntime().store.targets);
  return useMemo(() => {
    if (position === null) {
      return [];
    }
    const visibleTargets = targets.filter(({ showOnCompass }) => showOnCompass);
    const { hereItems, pinnedItems } = selectCompassItems(position, visibleTargets);
    const isStale = status !== 'active' || isFixInaccurate(position);
    return [...hereItems, ...pinnedItems].map(({ item, bearingDeg, distanceM }, index) => ({
      target: item,
      bearingDeg,
      distanceM,
      distance: formatter.formatDistance(distanceM, { positivePrefix: isStale ? '~' : undefined }),
      isHere: index < hereItems.length,
      isStale,
    }));
  }, [formatter, position, status, targets]);
}
