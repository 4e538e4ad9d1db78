import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees } from '../../math/angles';
import {
  projectPolarStereographic,
  projectTransverseMercator,
  unprojectPolarStereographic,
  unprojectTransverseMercator,
} from './projections';

export interface UtmCoordinates {
  /** 1 to 60, or `POLAR_ZONE`. */
  readonly zone: number;
  readonly isNorth: boolean;
  readonly eastingM: number;
  readonly northingM: number;
}

/** Universal Polar Stereographic (UPS): from 84° N and south of 80° S. */
export const POLAR_ZONE = 0;
const UPS_FALSE_ORIGIN_M = 2_000_000;
export const ZONE_COUNT = 60;
export const SOUTH_FALSE_NORTHING_M = 10_000_000;
export const SOUTH_LIMIT_DEG = -80;
export const NORTH_LIMIT_DEG = 84;

const FALSE_EASTING_M = 500_000;
const ZONE_WIDTH_DEG = 6;
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEG = 8;

/** South-west Norway and Svalbard. Limits are in degrees; `north` and `east` are exclusive. */
const ZONE_EXCEPTIONS = [
  { zone: 32, south: 56, north: 64, west: 3, east: 12 },
  { zone: 31, south: 72, north: 84, west: 0, east: 9 },
  { zone: 33, south: 72, north: 84, west: 9, east: 21 },
  { zone: 35, south: 72, north: 84, west: 21, east: 33 },
  { zone: 37, south: 72, north: 84, west: 33, east: 42 },
];

function findZone({ lat, lon }: LatLon): number {
  if (lat < SOUTH_LIMIT_DEG || lat >= NORTH_LIMIT_DEG) {
    return POLAR_ZONE;
  }
  const exception = ZONE_EXCEPTIONS.find(
    ({ south, north, west, east }) => lat >= south && lat < north && lon >= west && lon < east,
  );
  return exception?.zone ?? Math.floor((normalizeSignedDegrees(lon) + 180) / ZONE_WIDTH_DEG) + 1;
}

function getCentralMeridianDeg(zone: number): number {
  return (zone - 0.5) * ZONE_WIDTH_DEG - 180;
}

export function convertToUtm(position: LatLon): UtmCoordinates {
  const zone = findZone(position);
  const isNorth = position.lat >= 0;
  if (zone === POLAR_ZONE) {
    const { xM, yM } = projectPolarStereographic(position);
    return { zone, isNorth, eastingM: xM + UPS_FALSE_ORIGIN_M, northingM: yM + UPS_FALSE_ORIGIN_M };
  }
  const { xM, yM } = projectTransverseMercator(position, getCentralMeridianDeg(zone));
  const northingM = isNorth ? yM : yM + SOUTH_FALSE_NORTHING_M;
  return { zone, isNorth, eastingM: xM + FALSE_EASTING_M, northingM };
}

export function convertFromUtm({ zone, isNorth, eastingM, northingM }: UtmCoordinates): LatLon {
  if (zone === POLAR_ZONE) {
    const point = { xM: eastingM - UPS_FALSE_ORIGIN_M, yM: northingM - UPS_FALSE_ORIGIN_M };
    return unprojectPolarStereographic(point, isNorth);
  }
  const xM = eastingM - FALSE_EASTING_M;
  const yM = isNorth ? northingM : northingM - SOUTH_FALSE_NORTHING_M;
  return unprojectTransverseMercator({ xM, yM }, getCentralMeridianDeg(zone));
}

/** C to X in UTM. In UPS, the west and east halves are A and B (south) or Y and Z (north). */
export function getBandLetter(latitudeDeg: number, coordinates: UtmCoordinates): string {
  if (coordinates.zone === POLAR_ZONE) {
    const [westLetter, eastLetter] = coordinates.isNorth ? 'YZ' : 'AB';
    return coordinates.eastingM < UPS_FALSE_ORIGIN_M ? westLetter : eastLetter;
  }
  const bandIndex = Math.floor(latitudeDeg / BAND_HEIGHT_DEG) - SOUTH_LIMIT_DEG / BAND_HEIGHT_DEG;
  // The limit keeps 80° to 84° N in band X, and a latitude that underflows to -0 in band M.
  const lastIndex = BAND_LETTERS.indexOf(coordinates.isNorth ? 'X' : 'M');
  return BAND_LETTERS[Math.min(bandIndex, lastIndex)];
}

export function isNorthernBand(bandLetter: string): boolean {
  return bandLetter >= 'N';
}

export function isPolarBand(bandLetter: string): boolean {
  return 'ABYZ'.includes(bandLetter);
}

/** Whether `latitudeDeg` is within `marginDeg` of the band. False for the letters I and O. */
export function isInBand(latitudeDeg: number, bandLetter: string, marginDeg: number): boolean {
  if (isPolarBand(bandLetter)) {
    return isNorthernBand(bandLetter)
      ? latitudeDeg >= NORTH_LIMIT_DEG - marginDeg
      : latitudeDeg <= SOUTH_LIMIT_DEG + marginDeg;
  }
  const bandIndex = BAND_LETTERS.indexOf(bandLetter);
  const southDeg = SOUTH_LIMIT_DEG + bandIndex * BAND_HEIGHT_DEG;
  const northDeg = bandLetter === 'X' ? NORTH_LIMIT_DEG : southDeg + BAND_HEIGHT_DEG;
  return (
    bandIndex >= 0 && latitudeDeg >= southDeg - marginDeg && latitudeDeg <= northDeg + marginDeg
  );
}

/** For example `31U 448252 5411955`, or `Z 2106113 1398202` in UPS. Rounded to 1 m. */
export function formatUtm(position: LatLon, decimalCount = 0): string {
  const coordinates = convertToUtm(position);
  const bandLetter = getBandLetter(position.lat, coordinates);
  // Band S (32° to 40° N) also reads as "south", so it is written as its hemisphere, N.
  const letter = bandLetter === 'S' ? 'N' : bandLetter;
  const zoneText = coordinates.zone === POLAR_ZONE ? '' : coordinates.zone;
  const { eastingM, northingM } = coordinates;
  return `${zoneText}${letter} ${eastingM.toFixed(decimalCount)} ${northingM.toFixed(decimalCount)}`;
}
