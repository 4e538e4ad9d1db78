import { type VectorTileFeature, VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { computeSphericalDistanceM } from '../../geodesy/distance';
import type { LatLon } from '../../geodesy/LatLon';
import { LANGUAGES } from '../../locale/Language';
import { STREET_ZOOM } from '../tiles/downloadArea';
import { type TileAddress, unprojectFromTile } from '../tiles/tileGrid';
import { LAYER_FIELD, LAYER_FIELDS } from '../tiles/vectorTileFormat';
import { createMapPlace, type FeatureProperties, isPlaceFeature, type PlaceKind } from './MapPlace';
import type { IndexedPlace } from './PlaceIndex';

/** OpenMapTiles layers. */
const PEAK_LAYER_NAMES = ['mountain_peak'];
const NAMED_LAYER_NAMES = [
  ...PEAK_LAYER_NAMES,
  'place',
  'poi',
  'water_name',
  'waterway',
  'transportation_name',
  'aerodrome_label',
];

/** Features of one name and kind within this distance are one place, such as a street's segments. */
const MERGE_DISTANCES_M: Partial<Record<PlaceKind, number>> = {
  street: 2000,
  path: 2000,
  lift: 2000,
  lake: 2000,
  stream: 4000,
  stop: 300,
  drinkingWater: 20,
};
const DEFAULT_MERGE_DISTANCE_M = 100;

/** Parses only `layerNames`, because most of a tile is buildings, roads and house numbers. */
function readLayers(tileBytes: Uint8Array, layerNames: readonly string[]): VectorTileLayer[] {
  return new PbfReader(tileBytes).readFields<VectorTileLayer[]>((field, layers, reader) => {
    const layerBytes = field === LAYER_FIELD ? reader.readBytes() : null;
    if (layerBytes !== null && layerNames.includes(readLayerName(layerBytes))) {
      layers.push(new VectorTileLayer(new PbfReader(layerBytes)));
    }
  }, []);
}

function readLayerName(layerBytes: Uint8Array): string {
  const reader = new PbfReader(layerBytes);
  while (reader.pos < reader.length) {
    const tag = reader.readVarint();
    if (tag >> 3 === LAYER_FIELDS.name) {
      return reader.readString();
    }
    reader.skip(tag);
  }
  return '';
}

/** The middle vertex. Null for a copy in the tile's buffer, which a neighbouring tile contains. */
function locateFeature(feature: VectorTileFeature, tile: TileAddress): LatLon | null {
  const { extent } = feature;
  const vertices = feature.loadGeometry().at(0) ?? [];
  const innerVertices = vertices.filter(({ x, y }) => x >= 0 && y >= 0 && x < extent && y < extent);
  if (innerVertices.length === 0) {
    return null;
  }
  const { x, y } = innerVertices[Math.floor(innerVertices.length / 2)];
  return unprojectFromTile({ zoom: tile.zoom, x: tile.x + x / extent, y: tile.y + y / extent });
}

const TRANSLATION_KEYS = [...LANGUAGES, 'latin'].map((language) => `name:${language}`);

function readTranslations(properties: FeatureProperties): IndexedPlace['translations'] {
  const keys = TRANSLATION_KEYS.filter(
    (key) => properties[key] !== undefined && properties[key] !== properties.name,
  );
  return keys.length === 0
    ? undefined
    : Object.fromEntries(keys.map((key) => [key, String(properties[key])]));
}

/** Reads the places of vector tiles, and omits the duplicates of those that it has returned. */
export class PlaceExtractor {
  private readonly positionsByKindAndName = new Map<string, LatLon[]>();

  /** A tile below `STREET_ZOOM` gives only its peaks. */
  extractNewPlaces(tile: TileAddress, bytes: Uint8Array): IndexedPlace[] {
    const layerNames = tile.zoom < STREET_ZOOM ? PEAK_LAYER_NAMES : NAMED_LAYER_NAMES;
    const places: IndexedPlace[] = [];
    for (const layer of readLayers(bytes, layerNames)) {
      for (let index = 0; index < layer.length; index++) {
        const place = this.extractNewPlace(layer.feature(index), tile);
        if (place !== null) {
          places.push(place);
        }
      }
    }
    return places;
  }

  private extractNewPlace(feature: VectorTileFeature, tile: TileAddress): IndexedPlace | null {
    const { properties } = feature;
    const position = isPlaceFeature(properties) ? locateFeature(feature, tile) : null;
    if (position === null) {
      return null;
    }
    const place = createMapPlace(properties, position);
    const key = `${place.kind} ${place.name}`;
    const positions = this.positionsByKindAndName.get(key) ?? [];
    const mergeDistanceM = MERGE_DISTANCES_M[place.kind] ?? DEFAULT_MERGE_DISTANCE_M;
    if (positions.some((other) => computeSphericalDistanceM(position, other) <= mergeDistanceM)) {
      return null;
    }
    positions.push(position);
    this.positionsByKindAndName.set(key, positions);
    return Object.assign(place, { translations: readTranslations(properties) });
  }
}
