import { useMemo } from 'react';

import { MS_PER_SECOND } from '../../../core/units/time';
import type { PositionState } from '../../../runtime/position/PositionState';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useLinkSession } from '../../link/useLinkSession';
import {
  findNearbyLandmarks,
  listLandmarkItems,
  listLinkItems,
  listSkyItems,
  listTargetItems,
} from './listItems';
import type { OverlayItem, OverlayLayer } from './OverlayItem';

/** The sky turns by 0.13° in this time. */
const SKY_INTERVAL_MS = 30 * MS_PER_SECOND;

/** In order of label priority, with the selected item first. Empty without a position. */
export function useOverlayItems(
  { status, position }: PositionState,
  hiddenLayers: readonly OverlayLayer[],
  selectedItemId: string | null,
): readonly OverlayItem[] {
  const { store } = useRuntime();
  const link = useLinkSession();
  const localization = useLocalization();
  const targets = useLiveValue(store.targets);
  const peers = useLiveValue(link.peers);
  const meetingPoint = useLiveValue(link.meetingPoint);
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
    if (position === null) {
      return [];
    }
    const viewpoint = { position, isFixLost: status !== 'active' };
    const shownTargets = hiddenLayers.includes('target') ? [] : targets;
    const targetItems = listTargetItems(viewpoint, shownTargets, selectedItemId);
    const items = [
      ...listLinkItems(viewpoint, peers, meetingPoint),
      ...targetItems,
      ...skyItems,
      ...listLandmarkItems(viewpoint, landmarks, targetItems),
    ].filter(({ kind }) => !hiddenLayers.includes(kind));
    return [
      ...items.filter(({ id }) => id === selectedItemId),
      ...items.filter(({ id }) => id !== selectedItemId),
    ];
  }, [
    position,
    status,
    targets,
    peers,
    meetingPoint,
    landmarks,
    skyItems,
    hiddenLayers,
    selectedItemId,
  ]);
}
