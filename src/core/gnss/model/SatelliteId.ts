export const CONSTELLATIONS = ['gps', 'galileo', 'beidou', 'glonass', 'qzss'] as const;

export type Constellation = (typeof CONSTELLATIONS)[number];

/** The RINEX form: a constellation letter and two digits, such as `G05`. `J01` is QZSS PRN 193. */
export type SatelliteId = string;

const LETTERS: Readonly<Record<Constellation, string>> = {
  gps: 'G',
  galileo: 'E',
  beidou: 'C',
  glonass: 'R',
  qzss: 'J',
};

const MAXIMUM_SATELLITE_NUMBERS: Readonly<Record<Constellation, number>> = {
  gps: 32,
  galileo: 36,
  beidou: 63,
  glonass: 27,
  qzss: 10,
};

const CONSTELLATIONS_BY_LETTER = new Map(
  CONSTELLATIONS.map((constellation) => [LETTERS[constellation], constellation]),
);

/** Returns null when `constellation` has no such `satelliteNumber`. Numbers start at 1. */
export function createSatelliteId(
  constellation: Constellation,
  satelliteNumber: number,
): SatelliteId | null {
  const isInRange =
    Number.isInteger(satelliteNumber) &&
    satelliteNumber >= 1 &&
    satelliteNumber <= MAXIMUM_SATELLITE_NUMBERS[constellation];
  return isInRange ? LETTERS[constellation] + String(satelliteNumber).padStart(2, '0') : null;
}

/** Accepts `G05` and `G 5`. Returns null for other systems, such as SBAS and NavIC. */
export function parseSatelliteId(text: string): SatelliteId | null {
  const constellation = CONSTELLATIONS_BY_LETTER.get(text.charAt(0));
  return constellation === undefined
    ? null
    : createSatelliteId(constellation, Number(text.slice(1)));
}

export function getConstellation(satelliteId: SatelliteId): Constellation {
  const constellation = CONSTELLATIONS_BY_LETTER.get(satelliteId.charAt(0));
  if (constellation === undefined) {
    throw new RangeError(`satelliteId must start with G, E, C, R or J, received "${satelliteId}"`);
  }
  return constellation;
}

export function getSatelliteNumber(satelliteId: SatelliteId): number {
  return Number(satelliteId.slice(1));
}

/** These satellites have their own orbit algorithm and navigation message format. */
export function isBeidouGeostationary(satelliteId: SatelliteId): boolean {
  if (getConstellation(satelliteId) !== 'beidou') {
    return false;
  }
  const satelliteNumber = getSatelliteNumber(satelliteId);
  return satelliteNumber <= 5 || satelliteNumber >= 59;
}
