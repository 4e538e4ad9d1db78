import { useMemo } from 'react';

import { MS_PER_SECOND } from '../../../core/units/time';
import { partitionDestinations } from '../../../runtime/destinations/Destination';
import type { PositionState } from '../../../runtime/position/PositionState';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import {
  findNearbyLandmarks,
  listGroundItems,
  listLandmarkItems,
  listSkyItems,
  listTargetItems,
  type OverlayItem,
  type OverlayLayer,
} from './overlayItems';

/** The sky turns by 0.13° in this time. */
const SKY_INTERVAL_MS = 30 * MS_PER_SECOND;

/** In order of label priority, with the selected item first. Empty without a position. */
export function useOverlayItems(
  positionState: PositionState,
  hiddenLayers: readonly OverlayLayer[],
  selectedItemId: string | null,
): readonly OverlayItem[] {
  const { destinations, store } = useRuntime();
  const localization = useLocalization();
  const destinationList = useLiveValue(destinations);
  const { targets, others } = useMemo(
    () => partitionDestinations(destinationList),
    [destinationList],
  );
  const unixTimeMs = useUnixTimeMs(SKY_INTERVAL_MS);
  // It changes once per kilometre, so these two searches do not run for each fix.
  const coarsePosition = useObservable(store.lastKnownPosition);
  const landmarks = useMemo(
    () => (coarsePosition ? findNearbyLandmarks(coarsePosition, localization.language) : []),
    [coarsePosition, localization],
  );
  const skyItems = useMemo(
    () => (coarsePosition ? listSkyItems(coarsePosition, unixTimeMs, localization) : []),
    [coarsePosition, unixTimeMs, localization],
  );

  return useMemo(() => {
    if (positionState.position === null) {
      return [];
    }
    const shownOthers = others.filter(({ showOnCompass }) => showOnCompass);
    const shownTargets = hiddenLayers.includes('target') ? [] : targets;
    const targetItems = listTargetItems(positionState, shownTargets, selectedItemId);
    const items = [
      ...listGroundItems('link', positionState, shownOthers),
      ...targetItems,
      ...skyItems,
      ...listLandmarkItems(positionState, landmarks, targetItems),
    ].filter(({ kind }) => !hiddenLayers.includes(kind));
    return [
      ...items.filter(({ id }) => id === selectedItemId),
      ...items.filter(({ id }) => id !== selectedItemId),
    ];
  }, [positionState, targets, others, landmarks, skyItems, hiddenLayers, selectedItemId]);
}
