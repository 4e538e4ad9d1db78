import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { computeImportance } from '../importance';
import { EXTENTS_M, parseCountryCode, type Place } from '../Place';
import {
  computeOsmImportance,
  getAddress,
  getFeatureName,
  getLocalizedNames,
  listAlternateNames,
  LOCALITY_TYPES,
} from './osmTags';
import type { OsmTags } from './readOsmElements';

/** An element with its position and its surroundings. */
export interface OsmFeature extends LatLon {
  readonly tags: OsmTags;
  readonly districtTags: OsmTags | null;
  readonly settlementTags: OsmTags | null;
  /** From the GeoNames place that is nearest to the feature's settlement, or to the feature. */
  readonly region: {
    readonly countryCode: string | null;
    readonly labelAreas: string[];
    readonly areaWords: string;
  } | null;
}

type Surroundings = Pick<Place, 'labelAreas' | 'qualifiers' | 'countryCode' | 'isCountryInLabel'>;

const REGION_PLACE_VALUES = ['country', 'state', 'region', 'province', 'county', 'sea'];

function describeSurroundings(feature: OsmFeature): Surroundings {
  const { tags, region } = feature;
  const localityType = LOCALITY_TYPES.get(tags.place ?? '');
  const isSettlementOrLarger =
    localityType?.isDistrict === false || REGION_PLACE_VALUES.includes(tags.place ?? '');
  const districtTags = isSettlementOrLarger || localityType ? {} : (feature.districtTags ?? {});
  const settlementTags = isSettlementOrLarger ? {} : (feature.settlementTags ?? {});
  const settlementName = tags['addr:city'] ?? settlementTags.name;
  const outerAreas = settlementName === undefined ? (region?.labelAreas ?? []) : [settlementName];
  return {
    labelAreas: districtTags.name === undefined ? outerAreas : [districtTags.name, ...outerAreas],
    qualifiers: [
      tags['addr:street'],
      tags['addr:postcode'],
      settlementTags.name,
      region?.areaWords,
      ...Object.values(getLocalizedNames(districtTags)),
      ...Object.values(getLocalizedNames(settlementTags)),
    ].filter((qualifier) => qualifier !== undefined),
    countryCode: parseCountryCode(tags['addr:country']) ?? region?.countryCode ?? null,
    isCountryInLabel: settlementName === undefined || localityType !== undefined,
  };
}

function getExtentM(tags: OsmTags): number {
  if (tags.place) {
    return EXTENTS_M.locality;
  }
  return tags.highway ? EXTENTS_M.street : EXTENTS_M.feature;
}

/** A feature gives a place for its name and another for its address. */
export function createOsmPlaces(feature: OsmFeature): Place[] {
  const { tags, lat, lon } = feature;
  const name = getFeatureName(tags);
  const address = getAddress(tags);
  const location = { lat, lon, ...describeSurroundings(feature) };
  const places: Place[] = [];
  if (name) {
    places.push({
      ...location,
      primaryNames: [name],
      alternateNames: listAlternateNames(tags),
      localizedNames: getLocalizedNames(tags),
      importance: computeOsmImportance(tags),
      extentM: getExtentM(tags),
      isAddress: false,
    });
  }
  if (address) {
    places.push({
      ...location,
      primaryNames: [address],
      alternateNames: [],
      localizedNames: {},
      importance: computeImportance(0),
      extentM: EXTENTS_M.feature,
      isAddress: true,
    });
  }
  return places;
}
