import { useEffect, useMemo, useState } from 'react';

import {
  createMapStyle,
  listStreetLayerIds,
  type TileSource,
} from '../../../core/map/createMapStyle';
import { selectOfflineMap } from '../../../core/map/selectOfflineMap';
import type { TileSchemaName } from '../../../core/map/tileSchemas';
import type { MapBounds } from '../../../core/map/viewport';
import type { MapViewProps } from '../../../services/media/MapRenderer';
import { getOfflineMapPath, type OfflineMap } from '../../../store/offlineMaps';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MAP_PALETTES } from './mapPalettes';

const LOAD_TIMEOUT_MS = 4000;

interface HostedStyle {
  readonly url: string;
  readonly markLoaded: () => void;
  readonly markFailed: () => void;
}

export type MissingTileCause = 'offline' | 'slow' | 'uncovered';

export interface BaseMap {
  readonly mapStyle: MapViewProps['mapStyle'];
  readonly hostedStyle: HostedStyle | null;
  /** Null without a tile source, and for a hosted style. */
  readonly schema: TileSchemaName | null;
  /** Null when the renderer cannot be asked whether tiles are drawn: raster or a hosted style. */
  readonly streetLayerIds: string[] | null;
  readonly attribution: string;
  /** Applies while no tile is drawn. */
  readonly missingTileCause: MissingTileCause;
}

/** Null without `url`, and once it has failed or timed out: a map draws nothing without a style. */
function useHostedStyle(url: string | undefined): HostedStyle | null {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();

  useEffect(() => {
    if (url === undefined || url === loadedUrl) {
      return undefined;
    }
    const timer = setTimeout(() => setFailedUrl(url), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadedUrl, url]);

  if (url === undefined || url === failedUrl) {
    return null;
  }
  return { url, markLoaded: () => setLoadedUrl(url), markFailed: () => setFailedUrl(url) };
}

/** Chooses the tiles for `visibleBounds`: an offline map, else the server or its cache. */
export function useBaseMap(visibleBounds: MapBounds, forcedMap?: OfflineMap): BaseMap {
  const { network, services, store } = useRuntime();
  const {
    fileStorage,
    mapRenderer: { onlineSource },
  } = services;
  const { language } = useLocalization();
  const themeName = useAppTheme().name;
  const isOffline = useObservable(network)?.isOnline === false;
  const hasOnlineTiles = onlineSource !== null && !isOffline;
  const offlineMaps = useObservable(store.offlineMaps);
  const offlineMap = forcedMap ?? selectOfflineMap(offlineMaps, visibleBounds, hasOnlineTiles);
  const usesServer = hasOnlineTiles && offlineMap === null;
  const hostedStyle = useHostedStyle(usesServer ? onlineSource.styleUrls[themeName] : undefined);
  const styleUrl = hostedStyle?.url;

  const styleFields = useMemo(() => {
    if (styleUrl !== undefined) {
      return { mapStyle: styleUrl, schema: null, streetLayerIds: null };
    }
    const tileSource: TileSource | null = offlineMap
      ? {
          url: `pmtiles://${fileStorage.getUri(getOfflineMapPath(offlineMap.id))}`,
          schema: offlineMap.schema,
        }
      : onlineSource && { url: onlineSource.tileJsonUrl, schema: 'openmaptiles' };
    const mapStyle = createMapStyle(tileSource, MAP_PALETTES[themeName], language);
    const schema = tileSource?.schema ?? null;
    return {
      mapStyle,
      schema,
      streetLayerIds: schema === 'raster' ? null : listStreetLayerIds(mapStyle),
    };
  }, [fileStorage, language, offlineMap, onlineSource, styleUrl, themeName]);

  const causeWhileOnline = usesServer ? 'slow' : 'uncovered';
  return {
    ...styleFields,
    hostedStyle,
    attribution: (offlineMap ?? onlineSource)?.attribution ?? '',
    missingTileCause: isOffline ? 'offline' : causeWhileOnline,
  };
}
