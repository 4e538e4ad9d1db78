import { MEAN_EARTH_RADIUS_M } from '../../geodesy/earthModel';
import { convertEcefToGeodetic } from '../../geodesy/ecef';
import type { LatLon } from '../../geodesy/LatLon';
import type { LibraryPlace } from '../../library/LibraryPlace';
import { listLibraryPlacesNear } from '../../library/nearbyPlaces';
import type { Language } from '../../locale/Language';
import {
  addVectors,
  computeDotProduct,
  computeNorm,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector3';
import type { SlicedWork } from '../../state/SlicedWork';
import { METRES_PER_KILOMETRE } from '../../units/length';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../units/time';
import { computeLineOfSightKm, createSite } from '../frames';
import { computeNaturalEcefKm } from '../horizontalPosition';
import { getBody } from '../SkyObject';
import { computeIntervalFraction, createIntervalAround } from '../timeSearch';
import { isCentralPhase } from './computeLocalSolarEclipse';

/** The shadow's axis crosses the Earth in less than four hours. */
const SEARCH_RADIUS_MS = 2 * MS_PER_HOUR;
/** A city whose central phase is shorter than this can be missed. */
const STEP_MS = MS_PER_MINUTE;
const CANDIDATE_RADIUS_M = 400_000;

/** Where the line from the Sun through the Moon meets a spherical Earth. Both inputs are ECEF. */
function findShadowCenter(sunKm: Vector3, moonKm: Vector3): LatLon | null {
  const axis = normalizeVector(subtractVectors(moonKm, sunKm));
  const moonM = scaleVector(moonKm, METRES_PER_KILOMETRE);
  const nearestPointM = subtractVectors(moonM, scaleVector(axis, computeDotProduct(moonM, axis)));
  const squaredDepthM2 = MEAN_EARTH_RADIUS_M ** 2 - computeNorm(nearestPointM) ** 2;
  return squaredDepthM2 < 0
    ? null
    : convertEcefToGeodetic(
        addVectors(nearestPointM, scaleVector(axis, -Math.sqrt(squaredDepthM2))),
      );
}

/** The library cities that see the eclipse at `greatestTimeMs` as total or annular, in time order. */
export function* traceCentralPath(
  greatestTimeMs: number,
  language: Language,
): SlicedWork<LibraryPlace[]> {
  const interval = createIntervalAround(greatestTimeMs, SEARCH_RADIUS_MS);
  const citiesById = new Map<string, LibraryPlace>();
  for (let timeMs = interval.startTimeMs; timeMs < interval.endTimeMs; timeMs += STEP_MS) {
    const sunKm = computeNaturalEcefKm(getBody('sun'), timeMs);
    const moonKm = computeNaturalEcefKm(getBody('moon'), timeMs);
    const center = findShadowCenter(sunKm, moonKm);
    const cities = center
      ? listLibraryPlacesNear(center, CANDIDATE_RADIUS_M, ['city'], language)
      : [];
    for (const city of cities) {
      const site = createSite(city);
      const sunEnuKm = computeLineOfSightKm(site, sunKm);
      if (sunEnuKm.z > 0 && isCentralPhase(sunEnuKm, computeLineOfSightKm(site, moonKm))) {
        citiesById.set(city.id, city);
      }
    }
    yield computeIntervalFraction(interval, timeMs);
  }
  return Array.from(citiesById.values());
}
