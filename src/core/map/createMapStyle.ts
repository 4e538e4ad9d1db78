import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '../locale/Language';
import { createStreetLayers, type MapPalette, TILE_SOURCE_ID } from './createStreetLayers';
import { type TileSchemaName, VECTOR_SCHEMAS } from './tileSchemas';

export interface OnlineMapSource {
  /** TileJSON of vector tiles in the OpenMapTiles schema, which the app's own styles draw. */
  readonly tileJsonUrl: string;
  /** Hosted MapLibre styles. Each replaces the app's own style of its theme while it loads. */
  readonly styleUrls: Readonly<Partial<Record<'dark' | 'light' | 'night', string>>>;
  /** Plain text, shown on the map. */
  readonly attribution: string;
}

/** Both phone projects bundle `assets/map`, and MapLibre Native reads it through this scheme. */
const ASSET_URL = 'asset://map';
const WORLD_SOURCE_ID = 'world';
/** The world outline is accurate to a few kilometres, so it would mislead above zoom 10. */
const WORLD_MAXIMUM_ZOOM = 10;
const WORLD_OPACITY: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  WORLD_MAXIMUM_ZOOM - 2,
  1,
  WORLD_MAXIMUM_ZOOM,
  0,
];

/** An invisible layer above the world outline and below the tiles. */
export const UNDERLAY_ANCHOR_ID = 'underlay-anchor';

export interface TileSource {
  /** A TileJSON or `pmtiles://` URL. */
  readonly url: string;
  readonly schema: TileSchemaName;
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

function createTileSource({ url, schema }: TileSource): SourceSpecification {
  return schema === 'raster' ? { type: 'raster', url, tileSize: 256 } : { type: 'vector', url };
}

function createTileLayers(
  { schema }: TileSource,
  palette: MapPalette,
  language: Language,
): LayerSpecification[] {
  return schema === 'raster'
    ? [{ id: 'raster', type: 'raster', source: TILE_SOURCE_ID }]
    : createStreetLayers(VECTOR_SCHEMAS[schema], palette, language);
}

/** The bundled world outline below the tiles of `tileSource`. Only those tiles can be remote. */
export function createMapStyle(
  tileSource: TileSource | null,
  palette: MapPalette,
  language: Language,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${ASSET_URL}/{fontstack}/{range}.pbf`,
    sources: {
      [WORLD_SOURCE_ID]: {
        type: 'geojson',
        data: `${ASSET_URL}/world.json`,
        maxzoom: WORLD_MAXIMUM_ZOOM,
      },
      ...(tileSource && { [TILE_SOURCE_ID]: createTileSource(tileSource) }),
    },
    layers: [
      ...createWorldLayers(palette),
      ...(tileSource ? createTileLayers(tileSource, palette, language) : []),
    ],
  };
}

/** The layers of `style` that draw vector tiles. */
export function listStreetLayerIds(style: StyleSpecification): string[] {
  return style.layers.filter((layer) => 'source-layer' in layer).map((layer) => layer.id);
}
