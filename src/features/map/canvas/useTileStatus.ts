import { type RefObject, useEffect, useState } from 'react';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { MapViewHandle, ViewRectangle } from '../../../services/media/MapRenderer';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import type { BaseMap } from './useBaseMap';

const POLL_INTERVALS_MS = { loading: 250, drawn: 1500, missing: 500 };
/** Consecutive polls without a tile after which tiles count as missing: 3 s and 0.75 s. */
const POLL_LIMITS = { expected: 12, cached: 3 };
/** A query returns every feature that it finds, so a larger area is tried only after a miss. */
const QUERY_SIZE_FRACTIONS = [0.05, 0.3, 1];

export type TileStatus = keyof typeof POLL_INTERVALS_MS;

async function hasTiles(
  mapView: MapViewHandle,
  layerIds: string[],
  { width, height }: ScreenSize,
): Promise<boolean> {
  for (const fraction of QUERY_SIZE_FRACTIONS) {
    const [start, end] = [(1 - fraction) / 2, (1 + fraction) / 2];
    const rectangle: ViewRectangle = [
      [start * width, start * height],
      [end * width, end * height],
    ];
    // A query rejects while the renderer replaces its style or surface.
    const features = await mapView.queryFeatures(layerIds, rectangle).catch(() => []);
    if (features.length > 0) {
      return true;
    }
  }
  return false;
}

/** Polls the renderer, because MapLibre React Native has no event for a tile that fails to load. */
export function useTileStatus(
  mapViewRef: RefObject<MapViewHandle | null>,
  { streetLayerIds, expectsTiles }: BaseMap,
  size: ScreenSize,
): TileStatus {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<TileStatus>('loading');
  const pollLimit = expectsTiles ? POLL_LIMITS.expected : POLL_LIMITS.cached;
  const [didExpectTiles, setDidExpectTiles] = useState(expectsTiles);
  if (expectsTiles !== didExpectTiles) {
    setDidExpectTiles(expectsTiles);
    // A view that has entered a downloaded area must not report a missing map while that loads.
    setStatus(expectsTiles && status === 'missing' ? 'loading' : status);
  }

  useEffect(() => {
    if (!isScreenActive || streetLayerIds === null || streetLayerIds.length === 0) {
      return undefined;
    }
    let isCancelled = false;
    let missCount = 0;
    let timer = setTimeout(() => void pollTiles(streetLayerIds), POLL_INTERVALS_MS.loading);

    async function pollTiles(layerIds: string[]): Promise<void> {
      const isDrawn =
        mapViewRef.current !== null && (await hasTiles(mapViewRef.current, layerIds, size));
      if (isCancelled) {
        return;
      }
      missCount = isDrawn ? 0 : missCount + 1;
      const statusAfterMiss = missCount >= pollLimit ? 'missing' : 'loading';
      const polledStatus = isDrawn ? 'drawn' : statusAfterMiss;
      // The last definite status stays while tiles load, so the grid does not flash during a pan.
      if (polledStatus !== 'loading') {
        setStatus(polledStatus);
      }
      timer = setTimeout(() => void pollTiles(layerIds), POLL_INTERVALS_MS[polledStatus]);
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isScreenActive, mapViewRef, pollLimit, size, streetLayerIds]);

  if (streetLayerIds === null) {
    return 'drawn';
  }
  return streetLayerIds.length === 0 ? 'missing' : status;
}
