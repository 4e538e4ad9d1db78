import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { OUTERMOST_MARGIN, TERRAIN_TILE_SIZE_PX, TERRAIN_ZOOM } from '../../terrain/terrainTiles';
import { interpolateLinearly } from './expressions';
import { type LayerTemplate, listLandcoverLayers, listWaterAndWayLayers } from './groundLayers';
import { FONT_STACK_NAME, listLabelLayers, type StyleAppearance } from './labelLayers';
import type { MapPalette } from './MapPalette';
import { createContourLayers, createHillshadeLayer } from './terrainLayers';
import { type TileSchemaName, VECTOR_SCHEMAS } from './tileSchemas';

/** The URLs are templates with `{z}`, `{x}` and `{y}`. MapLibre keys its cache by template. */
export interface OnlineMapSource {
  /** Vector tiles in the OpenMapTiles schema up to zoom 14, which the app's own styles draw. */
  readonly tileUrl: string;
  /** Terrarium heights as WebP tiles of 512 pixels, up to zoom 12. Null omits the terrain. */
  readonly terrainTileUrl: string | null;
  /** Hosted MapLibre styles. Each replaces the app's own style of its theme while it loads. */
  readonly styleUrls: Readonly<Partial<Record<'dark' | 'light' | 'night', string>>>;
  /** Plain text, shown on the map. */
  readonly attribution: string;
}

/** Both phone projects bundle `assets/map`, and MapLibre Native reads it through this scheme. */
const ASSET_URL = 'asset://map';
export const LATIN_FONT_FILE_NAME = 'IBMPlexSans-Medium.ttf';
const WORLD_SOURCE_ID = 'world';
const TERRAIN_SOURCE_ID = 'terrain';
/** The world outline is accurate to a few kilometres, so it would mislead above zoom 10. */
const WORLD_MAXIMUM_ZOOM = 10;
const WORLD_OPACITY = interpolateLinearly({ [WORLD_MAXIMUM_ZOOM - 2]: 1, [WORLD_MAXIMUM_ZOOM]: 0 });

/** An invisible layer above the world outline and below the tiles. */
export const UNDERLAY_ANCHOR_ID = 'underlay-anchor';

/** A `pmtiles://` archive, or a URL template. */
export type TileLocation = { readonly url: string } | { readonly tiles: string[] };

export interface TileSource {
  readonly id: string;
  readonly location: TileLocation;
  readonly schema: TileSchemaName;
  readonly maximumZoom: number;
  /** From `createFootprint`. Null for a source of the whole world. */
  readonly footprint: FeatureCollection | null;
  readonly contours: TileLocation | null;
}

export interface StyleSources {
  readonly tiles: readonly TileSource[];
  /** Only one, because overlapping hillshades would add up. */
  readonly terrain: TileLocation | null;
}

function createWorldLayers(palette: MapPalette): LayerSpecification[] {
  const commonFields = { source: WORLD_SOURCE_ID, maxzoom: WORLD_MAXIMUM_ZOOM };
  return [
    { id: 'background', type: 'background', paint: { 'background-color': palette.background } },
    {
      ...commonFields,
      id: 'world-land',
      type: 'fill',
      paint: { 'fill-color': palette.land, 'fill-opacity': WORLD_OPACITY },
    },
    {
      ...commonFields,
      id: 'world-outline',
      type: 'line',
      paint: { 'line-color': palette.border, 'line-width': 0.6, 'line-opacity': WORLD_OPACITY },
    },
    { id: UNDERLAY_ANCHOR_ID, type: 'background', layout: { visibility: 'none' } },
  ];
}

function createSources({ tiles, terrain }: StyleSources): Record<string, SourceSpecification> {
  const sources: Record<string, SourceSpecification> = {
    [WORLD_SOURCE_ID]: {
      type: 'geojson',
      data: `${ASSET_URL}/world.json`,
      maxzoom: WORLD_MAXIMUM_ZOOM,
    },
  };
  for (const { id, location, schema, maximumZoom, footprint, contours } of tiles) {
    sources[id] =
      schema === 'raster'
        ? { type: 'raster', ...location, tileSize: 256 }
        : { type: 'vector', ...location, maxzoom: maximumZoom };
    if (footprint) {
      sources[`${id}-footprint`] = { type: 'geojson', data: footprint };
    }
    if (contours) {
      sources[`${id}-contours`] = { type: 'vector', ...contours };
    }
  }
  if (terrain) {
    // MapLibre Native reads `encoding` and `tileSize` only from the style.
    sources[TERRAIN_SOURCE_ID] = {
      type: 'raster-dem',
      ...terrain,
      encoding: 'terrarium',
      tileSize: TERRAIN_TILE_SIZE_PX,
      minzoom: OUTERMOST_MARGIN.zoom,
      maxzoom: TERRAIN_ZOOM,
    };
  }
  return sources;
}

/** A picture, or the land below vector tiles. Either hides the grid and less detailed maps. */
function createOpaqueLayers(
  { id, schema, maximumZoom, footprint }: TileSource,
  palette: MapPalette,
): LayerSpecification[] {
  if (schema === 'raster') {
    return [{ id, type: 'raster', source: id }];
  }
  const landLayer: LayerSpecification = {
    id: `${id}-land`,
    type: 'fill',
    source: `${id}-footprint`,
    filter: ['==', ['get', 'zoom'], ['min', ['floor', ['zoom']], maximumZoom]],
    paint: { 'fill-color': palette.land, 'fill-antialias': false },
  };
  return footprint ? [landLayer] : [];
}

/** Draws each template for all `sources` before the next, so that adjacent areas form one map. */
function applyTemplates(
  templates: readonly LayerTemplate[],
  sources: readonly TileSource[],
): LayerSpecification[] {
  return templates.flatMap(({ kind, ...appearance }, index) =>
    sources.flatMap(({ id, schema }) => {
      const selector = VECTOR_SCHEMAS[schema][kind];
      return selector
        ? {
            ...appearance,
            ...selector,
            id: `${id}-${kind}-${appearance.type}-${index}`,
            source: id,
          }
        : [];
    }),
  );
}

function createTileLayers(
  { tiles, terrain }: StyleSources,
  appearance: StyleAppearance,
): LayerSpecification[] {
  const { palette } = appearance;
  const zooms = [...new Set(tiles.map(({ maximumZoom }) => maximumZoom))].sort(
    (first, second) => first - second,
  );
  return zooms.flatMap((zoom) => {
    const sources = tiles.filter(({ maximumZoom }) => maximumZoom === zoom);
    const hasHillshade = terrain !== null && zoom === zooms.at(-1);
    return [
      ...sources.flatMap((source) => createOpaqueLayers(source, palette)),
      ...applyTemplates(listLandcoverLayers(palette), sources),
      ...(hasHillshade ? [createHillshadeLayer(TERRAIN_SOURCE_ID, palette)] : []),
      ...sources.flatMap(({ id, contours }) =>
        contours ? createContourLayers(`${id}-contours`, appearance) : [],
      ),
      ...applyTemplates(listWaterAndWayLayers(palette), sources),
      ...applyTemplates(listLabelLayers(appearance), sources),
    ];
  });
}

/** The bundled world outline below `sources`, of which the most detailed are on top. */
export function createMapStyle(
  sources: StyleSources,
  appearance: StyleAppearance,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${ASSET_URL}/{fontstack}/{range}.pbf`,
    'font-faces': {
      [FONT_STACK_NAME]: [
        { url: `${ASSET_URL}/${LATIN_FONT_FILE_NAME}`, 'unicode-range': ['U+0020-017F'] },
      ],
    },
    sprite: `${ASSET_URL}/sprites/${appearance.palette.spriteName}`,
    sources: createSources(sources),
    layers: [...createWorldLayers(appearance.palette), ...createTileLayers(sources, appearance)],
  };
}

/** The layers of `style` that draw the vector tiles of `sources`. */
export function listStreetLayers(
  style: StyleSpecification,
  sources: readonly TileSource[],
): LayerSpecification[] {
  return style.layers.filter(
    (layer) => 'source-layer' in layer && sources.some(({ id }) => id === layer.source),
  );
}
