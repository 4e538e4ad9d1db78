import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { listFeatureClasses, type PlaceKind } from '../places/MapPlace';
import { matchGeometry, matchProperty } from './expressions';

export const TILE_SCHEMA_NAMES = ['protomaps', 'openmaptiles', 'raster'] as const;
export type TileSchemaName = (typeof TILE_SCHEMA_NAMES)[number];

/** Selects one kind of feature from a vector tile. */
interface FeatureSelector {
  readonly 'source-layer': string;
  readonly filter: ExpressionSpecification;
}

const IS_LINE = matchGeometry('LineString');
const IS_POINT = matchGeometry('Point');
const IS_ABOVE_GROUND: ExpressionSpecification = ['!=', ['get', 'brunnel'], 'tunnel'];

function selectFeatures(layer: string, ...conditions: ExpressionSpecification[]): FeatureSelector {
  return { 'source-layer': layer, filter: ['all', ...conditions] };
}

function selectClasses(layer: string, ...classes: string[]): FeatureSelector {
  return selectFeatures(layer, matchProperty('class', classes));
}

function selectKinds(layer: string, ...kinds: string[]): FeatureSelector {
  return selectFeatures(layer, matchProperty('kind', kinds));
}

function matchClassOrSubclass(classes: string[]): ExpressionSpecification {
  return ['any', matchProperty('class', classes), matchProperty('subclass', classes)];
}

function selectWays(...classes: string[]): FeatureSelector {
  return selectFeatures('transportation', matchClassOrSubclass(classes), IS_LINE, IS_ABOVE_GROUND);
}

/** `rank` orders the points within a cell of a tile, most important first. */
function selectPoints(kinds: PlaceKind[], maximumRank = Number.MAX_SAFE_INTEGER): FeatureSelector {
  return selectFeatures(
    'poi',
    matchClassOrSubclass(listFeatureClasses(...kinds)),
    ['has', 'name'],
    ['<=', ['coalesce', ['get', 'rank'], 0], maximumRank],
  );
}

/** OpenMapTiles 3, which OpenFreeMap serves and Planetiler writes by default. */
const OPENMAPTILES_SCHEMA = {
  builtUpAreas: selectClasses('landuse', 'residential', 'commercial', 'industrial', 'retail'),
  grass: selectClasses('landcover', 'grass', 'wetland'),
  scrub: selectFeatures('landcover', matchProperty('subclass', ['scrub', 'park'])),
  forest: selectClasses('landcover', 'wood'),
  rock: selectClasses('landcover', 'rock', 'sand'),
  scree: selectFeatures('landcover', matchProperty('subclass', ['scree'])),
  ice: selectClasses('landcover', 'ice'),
  cliffs: selectClasses('mountain_peak', 'cliff'),
  streams: selectFeatures('waterway', matchProperty('class', ['stream', 'canal']), IS_ABOVE_GROUND),
  rivers: selectClasses('waterway', 'river'),
  water: selectFeatures('water', ['!=', ['get', 'class'], 'swimming_pool']),
  buildings: selectFeatures('building'),
  footways: selectWays('footway', 'steps', 'cycleway'),
  tracks: selectWays('track'),
  paths: selectFeatures(
    'transportation',
    matchProperty('subclass', ['path', 'bridleway']),
    IS_LINE,
  ),
  serviceRoads: selectWays('service', 'pedestrian'),
  minorRoads: selectWays('tertiary', 'minor'),
  majorRoads: selectWays('motorway', 'trunk', 'primary', 'secondary'),
  railways: selectWays('rail'),
  lifts: selectWays('aerialway'),
  borders: selectFeatures(
    'boundary',
    ['==', ['get', 'admin_level'], 2],
    ['!=', ['get', 'maritime'], 1],
  ),
  lakeNames: selectFeatures('water_name'),
  roadNames: selectFeatures('transportation_name'),
  pointsOfInterest: selectFeatures('poi', ['has', 'name']),
  amenities: selectPoints(['food', 'health', 'lodging', 'worship', 'park'], 12),
  sights: selectPoints(['sight']),
  landmarks: selectPoints(['food', 'health', 'sight', 'shelter', 'campsite'], 3),
  drinkingWater: selectFeatures('poi', matchProperty('subclass', ['drinking_water'])),
  stations: selectPoints(['station', 'lift'], 3),
  huts: selectPoints(['hut']),
  saddles: selectClasses('mountain_peak', 'saddle'),
  peaks: selectFeatures(
    'mountain_peak',
    matchProperty('class', ['peak', 'volcano']),
    ['has', 'name'],
    IS_POINT,
  ),
  hamlets: selectClasses('place', 'hamlet', 'neighbourhood', 'isolated_dwelling'),
  districts: selectClasses('place', 'suburb', 'quarter'),
  villages: selectClasses('place', 'village'),
  towns: selectClasses('place', 'town'),
  cities: selectClasses('place', 'city'),
  countries: selectClasses('place', 'country'),
};

export type FeatureKind = keyof typeof OPENMAPTILES_SCHEMA;
/** A kind that a schema does not distinguish is absent, and is not drawn. */
type VectorSchema = Partial<Record<FeatureKind, FeatureSelector>>;

function selectDetails(layer: string, ...details: string[]): FeatureSelector {
  return selectFeatures(layer, matchProperty('kind_detail', details));
}

/** Protomaps Basemap 4. */
const PROTOMAPS_SCHEMA: VectorSchema = {
  builtUpAreas: selectKinds('landuse', 'residential', 'commercial', 'industrial'),
  grass: selectKinds('landuse', 'grass', 'meadow', 'wetland'),
  scrub: selectKinds('landuse', 'park', 'garden', 'scrub'),
  forest: selectKinds('landuse', 'forest', 'wood'),
  rock: selectKinds('landuse', 'bare_rock', 'sand', 'beach'),
  ice: selectKinds('landuse', 'glacier'),
  streams: selectFeatures('water', IS_LINE, ['!=', ['get', 'kind'], 'river']),
  rivers: selectFeatures('water', IS_LINE, ['==', ['get', 'kind'], 'river']),
  water: selectFeatures('water', matchGeometry('Polygon')),
  buildings: selectFeatures('buildings', matchGeometry('Polygon')),
  footways: selectKinds('roads', 'path', 'other'),
  tracks: selectDetails('roads', 'track'),
  paths: selectDetails('roads', 'path', 'bridleway'),
  minorRoads: selectKinds('roads', 'minor_road'),
  majorRoads: selectKinds('roads', 'highway', 'major_road'),
  railways: selectKinds('roads', 'rail'),
  lifts: selectKinds('roads', 'aerialway'),
  borders: selectKinds('boundaries', 'country'),
  roadNames: selectKinds('roads', 'highway', 'major_road', 'minor_road', 'path'),
  pointsOfInterest: selectFeatures('pois', ['has', 'name']),
  sights: selectKinds('pois', ...listFeatureClasses('sight')),
  drinkingWater: selectKinds('pois', 'drinking_water'),
  huts: selectKinds('pois', ...listFeatureClasses('hut')),
  peaks: selectKinds('pois', 'peak'),
  districts: selectKinds('places', 'macrohood', 'neighbourhood'),
  towns: selectKinds('places', 'locality'),
  countries: selectKinds('places', 'country'),
};

export const VECTOR_SCHEMAS: Record<TileSchemaName, VectorSchema> = {
  openmaptiles: OPENMAPTILES_SCHEMA,
  protomaps: PROTOMAPS_SCHEMA,
  raster: {},
};
