import { useMemo } from 'react';

import type { Quaternion } from '../../../core/math/quaternion';
import type { Observable } from '../../../core/state/Observable';
import { isBelowSkyline } from '../../../core/terrain/Horizon';
import { MS_PER_SECOND } from '../../../core/units/time';
import { partitionDestinations } from '../../../runtime/destinations/Destination';
import type { PositionState } from '../../../runtime/position/PositionState';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { TerrainView } from '../../map/model/TerrainViewLoader';
import { useViewAzimuthDeg } from '../terrain/useCameraHeading';
import { useVisiblePeaks } from '../terrain/useVisiblePeaks';
import {
  applyTerrainHeight,
  findNearbyLandmarks,
  listGroundItems,
  listLandmarkItems,
  listPeakItems,
  listSkyItems,
  listTargetItems,
  type OverlayItem,
  type OverlayLayer,
  selectPeaksInSector,
} from './overlayItems';

/** The sky turns by 0.13° in this time. */
const SKY_INTERVAL_MS = 30 * MS_PER_SECOND;
/** A summit shows hundreds of peaks, so only a sector has labels. It turns in these steps. */
const PEAK_SECTOR_STEP_DEG = 20;

interface OverlayInputs {
  readonly positionState: PositionState;
  readonly hiddenLayers: readonly OverlayLayer[];
  /** The destination that the view was opened for. */
  readonly destinationId: string | undefined;
  readonly selectedItemId: string | null;
  readonly terrainView: TerrainView | null;
  readonly rotation: Observable<Quaternion | null>;
}

/** In order of label priority, with the selected item first. Empty without a position. */
export function useOverlayItems({
  positionState,
  hiddenLayers,
  destinationId,
  selectedItemId,
  terrainView,
  rotation,
}: OverlayInputs): readonly OverlayItem[] {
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
  const visiblePeaks = useVisiblePeaks(terrainView);
  const sectorAzimuthDeg = useViewAzimuthDeg(rotation, PEAK_SECTOR_STEP_DEG);
  const peaks = useMemo(
    () => selectPeaksInSector(visiblePeaks, sectorAzimuthDeg, selectedItemId),
    [visiblePeaks, sectorAzimuthDeg, selectedItemId],
  );

  return useMemo(() => {
    if (positionState.position === null) {
      return [];
    }
    const shownOthers = others.filter(
      ({ id, showOnCompass }) => showOnCompass || id === destinationId,
    );
    const shownTargets = hiddenLayers.includes('target') ? [] : targets;
    const targetItems = listTargetItems(positionState, shownTargets, selectedItemId);
    // With terrain, the visible peaks replace the library's mountains, which may be hidden.
    const shownLandmarks = landmarks.filter(
      ({ icon }) => terrainView === null || icon !== 'mountain',
    );
    const items = [
      ...listGroundItems('link', positionState, shownOthers),
      ...targetItems,
      ...skyItems.filter(
        (item) => terrainView === null || !isBelowSkyline(terrainView.horizon, item),
      ),
      ...listLandmarkItems(positionState, shownLandmarks, targetItems),
      ...listPeakItems(positionState, peaks, targetItems),
    ]
      .filter(({ kind }) => !hiddenLayers.includes(kind))
      .map((item) =>
        terrainView === null || item.kind === 'sky'
          ? item
          : applyTerrainHeight(item, terrainView.viewpoint),
      );
    return [
      ...items.filter(({ id }) => id === selectedItemId),
      ...items.filter(({ id }) => id !== selectedItemId),
    ];
  }, [
    positionState,
    targets,
    others,
    landmarks,
    peaks,
    skyItems,
    terrainView,
    hiddenLayers,
    destinationId,
    selectedItemId,
  ]);
}
