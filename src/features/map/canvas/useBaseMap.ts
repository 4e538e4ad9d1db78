import { useEffect, useMemo, useState } from 'react';

import { createFootprint, isViewCovered, selectVisibleMaps } from '../../../core/map/coverage';
import {
  createMapStyle,
  listStreetLayers,
  type TileLocation,
  type TileSource,
} from '../../../core/map/style/createMapStyle';
import { STREET_ZOOM } from '../../../core/map/tiles/downloadArea';
import type { MapBounds } from '../../../core/map/viewport';
import type { MapViewProps } from '../../../services/media/MapRenderer';
import type { FileStorage } from '../../../services/storage/FileStorage';
import { getOfflineMapPath, type OfflineMap } from '../../../store/offlineMaps';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { MissingTileCause } from './MapContent';
import { MAP_PALETTES } from './mapPalettes';

const LOAD_TIMEOUT_MS = 4000;

interface HostedStyle {
  readonly url: string;
  readonly markLoaded: () => void;
  readonly markFailed: () => void;
}

export interface BaseMap {
  readonly mapStyle: MapViewProps['mapStyle'];
  readonly hostedStyle: HostedStyle | null;
  readonly hasRasterTiles: boolean;
  /** Whether drawn tiles mean that online tiles fill the view, so that no grid is needed. */
  readonly needsLandUnderlay: boolean;
  /** Null when the renderer cannot be asked whether tiles are drawn: raster or a hosted style. */
  readonly streetLayerIds: string[] | null;
  readonly labelLayerIds: string[];
  readonly attribution: string;
  /** The server or an offline map should have tiles for the view, which take time to load. */
  readonly expectsTiles: boolean;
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

function locateArchive(fileStorage: FileStorage, path: string): TileLocation {
  return { url: `pmtiles://${fileStorage.getUri(path)}` };
}

function createOfflineSource(fileStorage: FileStorage, map: OfflineMap): TileSource {
  return {
    id: `map-${map.id}`,
    location: locateArchive(fileStorage, getOfflineMapPath(map.id)),
    schema: map.schema,
    maximumZoom: map.maximumZoom,
    footprint: createFootprint(map),
    contours: map.hasTerrain
      ? locateArchive(fileStorage, getOfflineMapPath(map.id, 'contours'))
      : null,
  };
}

function createOnlineSource(tileUrl: string): TileSource {
  return {
    id: 'online',
    location: { tiles: [tileUrl] },
    schema: 'openmaptiles',
    maximumZoom: STREET_ZOOM,
    footprint: null,
    contours: null,
  };
}

/**
 * Draws every offline map in `visibleBounds`, and the server or its cache where they leave a gap.
 * Terrain tiles are large, so they are requested only with `allowsOnlineTerrain`.
 */
export function useBaseMap(
  visibleBounds: MapBounds,
  zoom: number,
  allowsOnlineTerrain: boolean,
): BaseMap {
  const { network, services, store } = useRuntime();
  const { fileStorage, mapRenderer } = services;
  const { language, units } = useLocalization();
  const themeName = useAppTheme().name;
  const isOffline = useObservable(network)?.isOnline === false;
  const offlineMaps = useObservable(store.offlineMaps);
  const visibleMaps = selectVisibleMaps(offlineMaps, visibleBounds);
  const onlineSource = isViewCovered(visibleMaps, visibleBounds, zoom)
    ? null
    : mapRenderer.onlineSource;
  const usesServer = onlineSource !== null && !isOffline;
  const hostedStyle = useHostedStyle(
    usesServer && visibleMaps.length === 0 ? onlineSource.styleUrls[themeName] : undefined,
  );

  // A new style reloads the map, so it depends on primitive values that most pans leave unchanged.
  const styleUrl = hostedStyle?.url;
  const tileUrl = onlineSource?.tileUrl;
  const visibleMapIds = visibleMaps
    .map(({ id }) => id)
    .sort()
    .join();
  const terrainMapId = visibleMaps.find(({ hasTerrain }) => hasTerrain)?.id;
  const terrainTileUrl = allowsOnlineTerrain ? onlineSource?.terrainTileUrl : null;
  const styleFields = useMemo(() => {
    if (styleUrl !== undefined) {
      return { mapStyle: styleUrl, hasRasterTiles: false, streetLayerIds: null, labelLayerIds: [] };
    }
    const tiles = [
      ...(tileUrl === undefined ? [] : [createOnlineSource(tileUrl)]),
      ...offlineMaps
        .filter(({ id }) => visibleMapIds.split(',').includes(id))
        .map((map) => createOfflineSource(fileStorage, map)),
    ];
    const onlineTerrain = terrainTileUrl ? { tiles: [terrainTileUrl] } : null;
    const terrain =
      terrainMapId === undefined
        ? onlineTerrain
        : locateArchive(fileStorage, getOfflineMapPath(terrainMapId, 'terrain'));
    const mapStyle = createMapStyle(
      { tiles, terrain },
      { palette: MAP_PALETTES[themeName], language, units },
    );
    const streetLayers = listStreetLayers(mapStyle, tiles);
    const hasRasterTiles = tiles.some(({ schema }) => schema === 'raster');
    return {
      mapStyle,
      hasRasterTiles,
      streetLayerIds: hasRasterTiles ? null : streetLayers.map(({ id }) => id),
      labelLayerIds: streetLayers.filter(({ type }) => type === 'symbol').map(({ id }) => id),
    };
  }, [
    fileStorage,
    language,
    offlineMaps,
    styleUrl,
    terrainMapId,
    terrainTileUrl,
    themeName,
    tileUrl,
    units,
    visibleMapIds,
  ]);

  const attributions = [...visibleMaps, ...(onlineSource ? [onlineSource] : [])].map(
    ({ attribution }) => attribution,
  );
  const causeWhileOnline = usesServer ? 'slow' : 'uncovered';
  return {
    ...styleFields,
    hostedStyle,
    needsLandUnderlay: hostedStyle === null && (usesServer || visibleMaps.length === 0),
    attribution: [...new Set(attributions)].join(' '),
    expectsTiles: usesServer || visibleMaps.length > 0,
    missingTileCause: isOffline ? 'offline' : causeWhileOnline,
  };
}
