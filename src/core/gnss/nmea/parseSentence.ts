import type { LatLon } from '../../geodesy/LatLon';
import { createSatelliteId, type SatelliteId, type SatelliteSystem } from '../model/SatelliteId';
import type { FixType } from '../model/Solution';

// A value is null when its field is empty or malformed.

export interface GgaFix extends LatLon {
  readonly fixType: FixType;
  /** The altitude plus the receiver's geoid separation. */
  readonly ellipsoidHeightM: number | null;
  /** Some receivers limit the count to 12. */
  readonly usedSatelliteCount: number | null;
  readonly horizontalDilution: number | null;
  readonly correctionAgeS: number | null;
}

/** The standard deviations of a position. */
export interface PositionDeviations {
  readonly northM: number;
  readonly eastM: number;
  readonly upM: number | null;
}

export interface GroundVelocity {
  readonly speedMps: number | null;
  /** Clockwise from true north. */
  readonly courseDeg: number | null;
}

/** One signal of a satellite that the receiver tracks. */
export interface SatelliteSignal {
  readonly satelliteId: SatelliteId;
  readonly elevationDeg: number | null;
  /** Clockwise from true north. */
  readonly azimuthDeg: number | null;
  readonly cn0DbHz: number;
}

/** `timeOfDayS` is in UTC. */
export type Sentence =
  | { readonly type: 'GGA'; readonly timeOfDayS: number | null; readonly fix: GgaFix | null }
  | {
      readonly type: 'GST';
      readonly timeOfDayS: number | null;
      readonly deviations: PositionDeviations | null;
    }
  | { readonly type: 'RMC'; readonly timeOfDayS: number | null; readonly velocity: GroundVelocity }
  | { readonly type: 'VTG'; readonly velocity: GroundVelocity }
  | { readonly type: 'GSA'; readonly usedSatelliteIds: readonly SatelliteId[] }
  | { readonly type: 'GSV'; readonly signals: readonly SatelliteSignal[] };

const MPS_PER_KNOT = 1852 / 3600;
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TIME_OF_DAY = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d*)?)$/;
const DEGREES_AND_MINUTES = /^(\d{1,3})([0-5]\d(?:\.\d*)?)$/;

/**
 * 2 and 9 are differential code positions, which are accurate to about a metre. The other values
 * are not measurements: 0 is invalid, 6 dead reckoning, 7 manual input and 8 simulation.
 */
const FIX_TYPES_BY_QUALITY = new Map<string, FixType>([
  ['1', 'single'],
  ['2', 'single'],
  ['3', 'single'],
  ['4', 'fixed'],
  ['5', 'float'],
  ['9', 'single'],
]);

const SYSTEMS_BY_TALKER = new Map<string, SatelliteSystem>([
  ['GL', 'glonass'],
  ['GA', 'galileo'],
  ['GB', 'beidou'],
  ['BD', 'beidou'],
  ['GQ', 'qzss'],
  ['QZ', 'qzss'],
]);
/** The last field of GSA, from NMEA 4.10 on. */
const TALKERS_BY_SYSTEM_ID = new Map([
  ['2', 'GL'],
  ['3', 'GA'],
  ['4', 'GB'],
  ['5', 'GQ'],
  ['6', 'GI'],
]);
/** These talkers list satellites of any system, each with its `NUMBER_OFFSETS` entry added. */
const MIXED_TALKERS = ['GP', 'GN'];
const NUMBER_OFFSETS: readonly { system: SatelliteSystem; offset: number }[] = [
  { system: 'beidou', offset: 400 },
  { system: 'galileo', offset: 300 },
  { system: 'beidou', offset: 200 },
  { system: 'qzss', offset: 192 },
  { system: 'glonass', offset: 64 },
  { system: 'gps', offset: 0 },
];

function parseNumber(field = ''): number | null {
  return DECIMAL_NUMBER.test(field) ? Number(field) : null;
}

/** Receivers write 0 for an error estimate that they do not have. */
function parsePositiveNumber(field?: string): number | null {
  const value = parseNumber(field);
  return value !== null && value > 0 ? value : null;
}

function parseTimeOfDayS(field = ''): number | null {
  const match = TIME_OF_DAY.exec(field);
  return match && Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
}

/** Reads `ddmm.mm` or `dddmm.mm`. Returns NaN for any other `field`. */
function parseAngleDeg(field = ''): number {
  const match = DEGREES_AND_MINUTES.exec(field);
  return match === null ? NaN : Number(match[1]) + Number(match[2]) / 60;
}

function parsePosition([
  latitude,
  northOrSouth,
  longitude,
  eastOrWest,
]: readonly string[]): LatLon | null {
  const latitudeDeg = parseAngleDeg(latitude);
  const longitudeDeg = parseAngleDeg(longitude);
  const isValid =
    latitudeDeg <= 90 && longitudeDeg <= 180 && /^[NS],[EW]$/.test(`${northOrSouth},${eastOrWest}`);
  if (!isValid) {
    return null;
  }
  return {
    lat: northOrSouth === 'S' ? -latitudeDeg : latitudeDeg,
    lon: eastOrWest === 'W' ? -longitudeDeg : longitudeDeg,
  };
}

function parseGgaFix(fields: readonly string[]): GgaFix | null {
  const position = parsePosition(fields.slice(1, 5));
  const [quality, satelliteCount, dilution, altitude, , separation, , age] = fields.slice(5);
  const fixType = FIX_TYPES_BY_QUALITY.get(quality);
  if (position === null || fixType === undefined) {
    return null;
  }
  const altitudeM = parseNumber(altitude);
  const separationM = parseNumber(separation);
  return {
    ...position,
    fixType,
    ellipsoidHeightM: altitudeM === null || separationM === null ? null : altitudeM + separationM,
    usedSatelliteCount: parseNumber(satelliteCount),
    horizontalDilution: parsePositiveNumber(dilution),
    correctionAgeS: parseNumber(age),
  };
}

function parseDeviations(fields: readonly string[]): PositionDeviations | null {
  const northM = parsePositiveNumber(fields[5]);
  const eastM = parsePositiveNumber(fields[6]);
  return northM === null || eastM === null
    ? null
    : { northM, eastM, upM: parsePositiveNumber(fields[7]) };
}

function parseVelocity(speedField?: string, courseField?: string): GroundVelocity {
  const speedKnots = parseNumber(speedField);
  return {
    speedMps: speedKnots === null ? null : speedKnots * MPS_PER_KNOT,
    courseDeg: parseNumber(courseField),
  };
}

/** Returns null for an empty `field`, and for other systems, such as SBAS and NavIC. */
function identifySatellite(talker: string, field: string): SatelliteId | null {
  const satelliteNumber = Number(field);
  const talkerSystem = SYSTEMS_BY_TALKER.get(talker);
  const range = NUMBER_OFFSETS.find(({ offset }) => satelliteNumber > offset);
  if (range !== undefined && (range.system === talkerSystem || MIXED_TALKERS.includes(talker))) {
    return createSatelliteId(range.system, satelliteNumber - range.offset);
  }
  return talkerSystem === undefined ? null : createSatelliteId(talkerSystem, satelliteNumber);
}

function parseUsedSatelliteIds(talker: string, fields: readonly string[]): SatelliteId[] {
  const systemTalker = TALKERS_BY_SYSTEM_ID.get(fields[17]) ?? talker;
  return fields.slice(2, 14).flatMap((field) => identifySatellite(systemTalker, field) ?? []);
}

/** After three counts, GSV has four fields for each satellite. One without C/N0 is not tracked. */
function parseSignals(talker: string, fields: readonly string[]): SatelliteSignal[] {
  const signals: SatelliteSignal[] = [];
  for (let index = 3; index + 4 <= fields.length; index += 4) {
    const satelliteId = identifySatellite(talker, fields[index]);
    const cn0DbHz = parsePositiveNumber(fields[index + 3]);
    if (satelliteId !== null && cn0DbHz !== null) {
      signals.push({
        satelliteId,
        elevationDeg: parseNumber(fields[index + 1]),
        azimuthDeg: parseNumber(fields[index + 2]),
        cn0DbHz,
      });
    }
  }
  return signals;
}

/** `body` is the text between `$` and `*`. Returns null for a type that the app does not use. */
export function parseSentence(body: string): Sentence | null {
  const [address, ...fields] = body.split(',');
  if (address.startsWith('P')) {
    // A proprietary address can end like a standard one, as Garmin's PGRMC does.
    return null;
  }
  const talker = address.slice(0, 2);
  const type = address.slice(2);
  switch (type) {
    case 'GGA':
      return { type, timeOfDayS: parseTimeOfDayS(fields[0]), fix: parseGgaFix(fields) };
    case 'GST':
      return { type, timeOfDayS: parseTimeOfDayS(fields[0]), deviations: parseDeviations(fields) };
    case 'RMC':
      return {
        type,
        timeOfDayS: parseTimeOfDayS(fields[0]),
        velocity: parseVelocity(fields[6], fields[7]),
      };
    case 'VTG':
      return { type, velocity: parseVelocity(fields[4], fields[0]) };
    case 'GSA':
      return { type, usedSatelliteIds: parseUsedSatelliteIds(talker, fields) };
    case 'GSV':
      return { type, signals: parseSignals(talker, fields) };
    default:
      return null;
  }
}
