import { useCallback, useEffect, useMemo, useState } from 'react';

import { subtractBounds } from '../../../core/map/coverage';
import {
  clipTilesToBounds,
  type DownloadArea,
  exceedsTileLimit,
  listStreetTiles,
  listTilesAtZoom,
  STREET_ZOOM,
} from '../../../core/map/tiles/downloadArea';
import { expandBounds } from '../../../core/map/tiles/tileGrid';
import type { MapBounds } from '../../../core/map/viewport';
import { TERRAIN_ZOOM } from '../../../core/terrain/terrainTiles';
import { TileError, type TileFailure } from '../../../services/network/TileDownloader';
import type { DownloadSize } from '../../../store/offlineMaps';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { estimateDownloadSize } from '../model/download/requestTiles';
import { type DownloadProgress, MAXIMUM_STREET_BYTE_COUNT } from '../model/download/writeMapFiles';
import { useMapModel } from '../useMapModel';

/** The map must rest this long before the estimate requests its sample. */
const ESTIMATE_DELAY_MS = 400;
/** Each change of the shade redraws the map, which takes processor time from the download. */
const SHADE_UPDATE_COUNT = 6;
const SHADED_MARGIN_M = 300_000;

export interface Estimate {
  readonly size: DownloadSize | null;
  readonly problem: TileFailure | 'too_large' | null;
}

export function useDownloadProgress(): DownloadProgress {
  return useLiveReading(useMapModel().downloader.progress, (progress) => progress);
}

/** Read whenever the screen becomes active, as after the user has freed space. Null until known. */
export function useFreeByteCount(): number | null {
  const { fileStorage } = useRuntime().services;
  const task = useCallback(
    async () => ({ byteCount: await fileStorage.getFreeByteCount() }),
    [fileStorage],
  );
  return useTask(useIsScreenActive() ? task : null).result?.byteCount ?? null;
}

/** Both fields are null while the size of the memoized `area` is being estimated. */
export function useEstimate(area: DownloadArea): Estimate & { readonly retryEstimate: () => void } {
  const { network, services } = useRuntime();
  const isOffline = useObservable(network)?.isOnline === false;
  const [result, setResult] = useState<(Estimate & { readonly area: DownloadArea }) | null>(null);
  const currentResult = result?.area === area ? result : null;
  const needsEstimate = currentResult === null && !isOffline;

  useEffect(() => {
    const source = services.mapRenderer.onlineSource;
    if (!needsEstimate || source === null) {
      return undefined;
    }
    const controller = new AbortController();

    async function estimateArea(onlineSource: NonNullable<typeof source>): Promise<Estimate> {
      if (exceedsTileLimit(area)) {
        return { size: null, problem: 'too_large' };
      }
      try {
        const size = await estimateDownloadSize(
          services.tileDownloader,
          onlineSource,
          area,
          controller.signal,
        );
        return {
          size,
          problem: size.streetByteCount > MAXIMUM_STREET_BYTE_COUNT ? 'too_large' : null,
        };
      } catch (error) {
        return { size: null, problem: error instanceof TileError ? error.code : 'http_error' };
      }
    }

    const timer = setTimeout(() => {
      void estimateArea(source).then((estimate) => {
        if (!controller.signal.aborted) {
          setResult({ ...estimate, area });
        }
      });
    }, ESTIMATE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [area, needsEstimate, services]);

  return {
    size: currentResult?.size ?? null,
    problem: isOffline ? 'unreachable' : (currentResult?.problem ?? null),
    retryEstimate: () => setResult(null),
  };
}

/** The surroundings of `area`, and its parts whose streets or terrain the download still lacks. */
export function useShadedAreas(area: DownloadArea): MapBounds[] {
  const hasTerrain = Boolean(useRuntime().services.mapRenderer.onlineSource?.terrainTileUrl);
  const streetTiles = useMemo(() => listStreetTiles(area), [area]);
  const terrainTiles = useMemo(
    () => (hasTerrain ? listTilesAtZoom(area, TERRAIN_ZOOM) : []),
    [area, hasTerrain],
  );
  const tilesPerUpdate = Math.ceil(streetTiles.length / SHADE_UPDATE_COUNT);
  const { streetTileCount, terrainTileCount } = useLiveReading(
    useMapModel().downloader.progress,
    (progress) => ({
      streetTileCount:
        progress.stage === 'streets'
          ? progress.streetTileCount - (progress.streetTileCount % tilesPerUpdate)
          : streetTiles.length,
      terrainTileCount: Math.min(progress.terrainTileCount, terrainTiles.length),
    }),
  );
  // The tiles are requested in the order of these lists.
  return useMemo(
    () => [
      ...subtractBounds(expandBounds(area.bounds, SHADED_MARGIN_M), area.bounds),
      ...clipTilesToBounds(streetTiles.slice(streetTileCount), STREET_ZOOM, area.bounds),
      ...clipTilesToBounds(terrainTiles.slice(terrainTileCount), TERRAIN_ZOOM, area.bounds),
    ],
    [area, streetTileCount, streetTiles, terrainTileCount, terrainTiles],
  );
}
