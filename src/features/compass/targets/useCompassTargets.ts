import { useMemo } from 'react';

import { selectCompassItemsByPriority } from '../../../core/compass/selectCompassItems';
import { isFixInaccurate } from '../../../core/position/fixQuality';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { PositionState } from '../../../runtime/position/PositionState';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useLinkSession } from '../../link/useLinkSession';
import { type CompassPlace, listFixedPlaces, listPeerPlaces } from './CompassPlace';

export interface CompassTarget {
  readonly place: CompassPlace;
  /** Clockwise from true north. */
  readonly bearingDeg: number;
  readonly distanceM: number;
  readonly distance: Quantity;
  /** Within the position error, so `bearingDeg` is meaningless. */
  readonly isHere: boolean;
  /** Measured from a lost or inaccurate position, or to the outdated position of a peer. */
  readonly isStale: boolean;
}

/** The targets, peers and meeting point on the compass, nearest first. Empty without a position. */
export function useCompassTargets({ status, position }: PositionState): readonly CompassTarget[] {
  const { formatter } = useLocalization();
  const { store } = useRuntime();
  const link = useLinkSession();
  const targets = useLiveValue(store.targets);
  const peers = useLiveValue(link.peers);
  const meetingPoint = useLiveValue(link.meetingPoint);
  const { targetPlaces, meetingPlaces } = useMemo(
    () => listFixedPlaces(targets, meetingPoint),
    [meetingPoint, targets],
  );
  return useMemo(() => {
    if (position === null) {
      return [];
    }
    const linkPlaces = [...meetingPlaces, ...listPeerPlaces(peers)];
    const { hereItems, pinnedItems } = selectCompassItemsByPriority(
      position,
      linkPlaces,
      targetPlaces,
    );
    const isOriginStale = status !== 'active' || isFixInaccurate(position);
    return [...hereItems, ...pinnedItems].map(({ item: place, bearingDeg, distanceM }, index) => {
      const { source } = place;
      const isStale = isOriginStale || (source.type === 'peer' && !source.peer.fix.isCurrent);
      const positivePrefix = isStale ? '~' : undefined;
      const distance = formatter.formatDistance(distanceM, { positivePrefix });
      return { place, bearingDeg, distanceM, distance, isHere: index < hereItems.length, isStale };
    });
  }, [formatter, meetingPlaces, peers, position, status, targetPlaces]);
}
