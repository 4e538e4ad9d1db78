export const SATELLITE_SYSTEMS = ['gps', 'galileo', 'beidou', 'glonass', 'qzss'] as const;

export type SatelliteSystem = (typeof SATELLITE_SYSTEMS)[number];

/** The RINEX form: a system letter and two digits, such as `G05`. `J01` is QZSS PRN 193. */
export type SatelliteId = string;

const SYSTEM_LETTERS: Readonly<Record<SatelliteSystem, string>> = {
  gps: 'G',
  galileo: 'E',
  beidou: 'C',
  glonass: 'R',
  qzss: 'J',
};

const MAXIMUM_SATELLITE_NUMBERS: Readonly<Record<SatelliteSystem, number>> = {
  gps: 32,
  galileo: 36,
  beidou: 63,
  glonass: 27,
  qzss: 10,
};

const SYSTEMS_BY_LETTER = new Map(
  SATELLITE_SYSTEMS.map((system) => [SYSTEM_LETTERS[system], system]),
);

/** Returns null when `system` has no such `satelliteNumber`. Numbers start at 1. */
export function createSatelliteId(
  system: SatelliteSystem,
  satelliteNumber: number,
): SatelliteId | null {
  const isInRange =
    Number.isInteger(satelliteNumber) &&
    satelliteNumber >= 1 &&
    satelliteNumber <= MAXIMUM_SATELLITE_NUMBERS[system];
  return isInRange ? SYSTEM_LETTERS[system] + String(satelliteNumber).padStart(2, '0') : null;
}

/** Accepts `G05` and `G 5`. Returns null for other systems, such as SBAS and NavIC. */
export function parseSatelliteId(text: string): SatelliteId | null {
  const system = SYSTEMS_BY_LETTER.get(text.charAt(0));
  return system === undefined ? null : createSatelliteId(system, Number(text.slice(1)));
}

export function getSatelliteSystem(satelliteId: SatelliteId): SatelliteSystem {
  const system = SYSTEMS_BY_LETTER.get(satelliteId.charAt(0));
  if (system === undefined) {
    throw new RangeError(`satelliteId must start with G, E, C, R or J, received "${satelliteId}"`);
  }
  return system;
}

export function getSatelliteNumber(satelliteId: SatelliteId): number {
  return Number(satelliteId.slice(1));
}

/** These satellites have their own orbit algorithm and navigation message format. */
export function isBeidouGeostationary(satelliteId: SatelliteId): boolean {
  if (getSatelliteSystem(satelliteId) !== 'beidou') {
    return false;
  }
  const satelliteNumber = getSatelliteNumber(satelliteId);
  return satelliteNumber <= 5 || satelliteNumber >= 59;
}
