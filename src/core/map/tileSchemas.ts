import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const TILE_SCHEMA_NAMES = ['protomaps', 'openmaptiles', 'raster'] as const;
export type TileSchemaName = (typeof TILE_SCHEMA_NAMES)[number];

/** Selects one kind of feature from a vector tile. */
export interface FeatureSelector {
  readonly 'source-layer': string;
  readonly filter: ExpressionSpecification;
}

function selectFeatures(layer: string, ...conditions: ExpressionSpecification[]): FeatureSelector {
  return { 'source-layer': layer, filter: ['all', ...conditions] };
}

function matchProperty(name: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', name], values, true, false];
}

function matchGeometry(type: 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

/** OpenMapTiles 3, which OpenFreeMap serves and Planetiler writes by default. */
const OPENMAPTILES_SCHEMA = {
  vegetation: selectFeatures('landcover', matchProperty('class', ['grass', 'wood'])),
  water: selectFeatures('water'),
  rivers: selectFeatures('waterway'),
  buildings: selectFeatures('building'),
  paths: selectFeatures(
    'transportation',
    matchProperty('class', ['path', 'track']),
    matchGeometry('LineString'),
  ),
  railways: selectFeatures('transportation', matchProperty('class', ['rail'])),
  minorRoads: selectFeatures('transportation', matchProperty('class', ['minor', 'service'])),
  majorRoads: selectFeatures(
    'transportation',
    matchProperty('class', ['motorway', 'trunk', 'primary', 'secondary', 'tertiary']),
  ),
  borders: selectFeatures(
    'boundary',
    ['==', ['get', 'admin_level'], 2],
    ['!=', ['get', 'maritime'], 1],
  ),
  roadNames: selectFeatures('transportation_name'),
  pointsOfInterest: selectFeatures('poi'),
  peaks: selectFeatures('mountain_peak'),
  districts: selectFeatures(
    'place',
    matchProperty('class', ['suburb', 'quarter', 'neighbourhood', 'hamlet']),
  ),
  towns: selectFeatures('place', matchProperty('class', ['city', 'town', 'village'])),
  countries: selectFeatures('place', matchProperty('class', ['country'])),
};

export type VectorSchema = typeof OPENMAPTILES_SCHEMA & {
  /** Absent from a schema that treats everything except water as land. */
  readonly land?: FeatureSelector;
};

/** Protomaps Basemap 4. */
const PROTOMAPS_SCHEMA: VectorSchema = {
  land: selectFeatures('earth', matchGeometry('Polygon')),
  vegetation: selectFeatures(
    'landuse',
    matchProperty('kind', ['park', 'garden', 'forest', 'wood', 'grass', 'meadow', 'scrub']),
  ),
  water: selectFeatures('water', matchGeometry('Polygon')),
  rivers: selectFeatures('water', matchGeometry('LineString')),
  buildings: selectFeatures('buildings', matchGeometry('Polygon')),
  paths: selectFeatures('roads', matchProperty('kind', ['path', 'other'])),
  railways: selectFeatures('roads', matchProperty('kind', ['rail'])),
  minorRoads: selectFeatures('roads', matchProperty('kind', ['minor_road'])),
  majorRoads: selectFeatures('roads', matchProperty('kind', ['highway', 'major_road'])),
  borders: selectFeatures('boundaries', matchProperty('kind', ['country'])),
  roadNames: selectFeatures(
    'roads',
    matchProperty('kind', ['highway', 'major_road', 'minor_road', 'path']),
  ),
  pointsOfInterest: selectFeatures('pois'),
  peaks: selectFeatures('pois', matchProperty('kind', ['peak'])),
  districts: selectFeatures('places', matchProperty('kind', ['macrohood', 'neighbourhood'])),
  towns: selectFeatures('places', matchProperty('kind', ['locality'])),
  countries: selectFeatures('places', matchProperty('kind', ['country'])),
};

export const VECTOR_SCHEMAS: Record<Exclude<TileSchemaName, 'raster'>, VectorSchema> = {
  openmaptiles: OPENMAPTILES_SCHEMA,
  protomaps: PROTOMAPS_SCHEMA,
};
