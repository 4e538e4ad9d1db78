import type { Feature } from 'geojson';

import type { LatLon } from '../../geodesy/LatLon';
import { selectNearest } from '../../geodesy/selectNearest';
import { convertFromLngLat } from '../viewport';

/** The `subclass` or `class` values of OpenMapTiles, and `kind` values of Protomaps, of each kind. */
const FEATURE_CLASSES = {
  peak: ['peak', 'volcano'],
  saddle: ['saddle'],
  hut: ['alpine_hut', 'wilderness_hut'],
  shelter: ['shelter'],
  campsite: ['campsite', 'camp_site'],
  drinkingWater: ['drinking_water', 'spring'],
  lake: ['lake', 'bay', 'sea', 'ocean'],
  stream: ['river', 'stream', 'canal', 'ditch', 'drain'],
  city: ['city'],
  town: ['town', 'locality'],
  village: ['village', 'hamlet', 'isolated_dwelling'],
  district: ['suburb', 'quarter', 'neighbourhood', 'macrohood', 'borough'],
  street: [
    'motorway',
    'trunk',
    'primary',
    'secondary',
    'tertiary',
    'minor',
    'service',
    'pedestrian',
    'highway',
    'major_road',
    'minor_road',
  ],
  path: ['path', 'track'],
  lift: ['aerialway'],
  station: ['railway', 'bus_station', 'ferry_terminal'],
  stop: ['bus', 'bus_stop', 'tram_stop'],
  parking: ['parking'],
  food: ['restaurant', 'cafe', 'fast_food', 'bar', 'beer', 'ice_cream'],
  lodging: ['lodging', 'hotel'],
  health: ['hospital', 'pharmacy', 'doctors', 'dentist'],
  shop: ['shop', 'grocery', 'bakery', 'clothing_store', 'supermarket', 'alcohol_shop'],
  worship: ['place_of_worship'],
  sight: ['attraction', 'viewpoint', 'castle', 'monument', 'museum', 'zoo'],
  park: ['park', 'garden'],
  place: [],
} as const;

export type PlaceKind = keyof typeof FEATURE_CLASSES;

const KINDS_BY_CLASS = new Map<unknown, PlaceKind>(
  Object.entries(FEATURE_CLASSES).flatMap(([kind, classes]) =>
    classes.map((name) => [name, kind as PlaceKind] as const),
  ),
);

/** The filters of the search. */
export const PLACE_CATEGORIES = {
  peaks: ['peak'],
  huts: ['hut'],
  water: ['drinkingWater', 'lake'],
  towns: ['city', 'town', 'village'],
} as const satisfies Record<string, readonly PlaceKind[]>;
export type PlaceCategory = keyof typeof PLACE_CATEGORIES;

export type FeatureProperties = Readonly<Record<string, unknown>>;

/** A feature of the map. A line, such as a street, is represented by one of its points. */
export interface MapPlace extends LatLon {
  /** Empty for unnamed drinking water. */
  readonly name: string;
  readonly kind: PlaceKind;
  /** The surveyed height above mean sea level, which only peaks and saddles have. */
  readonly altitudeM: number | null;
}

export function listFeatureClasses(...kinds: PlaceKind[]): string[] {
  return kinds.flatMap((kind) => FEATURE_CLASSES[kind]);
}

function classifyFeature(properties: FeatureProperties): PlaceKind {
  return (
    KINDS_BY_CLASS.get(properties.subclass) ??
    KINDS_BY_CLASS.get(properties.class ?? properties.kind) ??
    'place'
  );
}

/** Whether users can search for and select the feature. */
export function isPlaceFeature(properties: FeatureProperties): boolean {
  return typeof properties.name === 'string' || classifyFeature(properties) === 'drinkingWater';
}

/** Without `language`, the place has its local name. */
export function createMapPlace(
  properties: FeatureProperties,
  { lat, lon }: LatLon,
  language?: string,
): MapPlace {
  const altitudeM = properties.ele ?? properties.elevation;
  return {
    name: String((language && properties[`name:${language}`]) ?? properties.name ?? ''),
    kind: classifyFeature(properties),
    lat,
    lon,
    altitudeM: typeof altitudeM === 'number' ? altitudeM : null,
  };
}

/** The place that a tap at `position` means: the nearest point of `features`, or else a line. */
export function selectPressedPlace(
  features: readonly Feature[],
  position: LatLon,
  language: string,
): MapPlace | null {
  const points: MapPlace[] = [];
  const lines: MapPlace[] = [];
  for (const { geometry, properties } of features) {
    if (properties === null || !isPlaceFeature(properties)) {
      continue;
    }
    if (geometry.type === 'Point') {
      const [longitudeDeg, latitudeDeg] = geometry.coordinates;
      points.push(
        createMapPlace(properties, convertFromLngLat([longitudeDeg, latitudeDeg]), language),
      );
    } else {
      lines.push(createMapPlace(properties, position, language));
    }
  }
  return selectNearest(position, points, 1).at(0)?.item ?? lines.at(0) ?? null;
}
