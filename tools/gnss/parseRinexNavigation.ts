import type {
  Ephemeris,
  GlonassEphemeris,
  IonosphereParameters,
  KeplerianEphemeris,
} from '../../src/core/gnss/ephemeris/Ephemeris';
import {
  addSeconds,
  BEIDOU_TIME_OFFSET_S,
  convertCalendarToGpsTime,
  getLeapSecondCount,
  type GpsTime,
  resolveTimeOfWeek,
} from '../../src/core/gnss/model/GpsTime';
import {
  getSatelliteSystem,
  parseSatelliteId,
  type SatelliteId,
} from '../../src/core/gnss/model/SatelliteId';
import type { Vector3 } from '../../src/core/math/vector3';
import { METRES_PER_KILOMETRE } from '../../src/core/units/length';
import { findHeaderLines, type RinexFile, splitFields, splitRinexFile } from './splitRinexFile';

// RINEX 3.04, tables A5 to A14, and the GPS navigation file of RINEX 2.11.

export interface NavigationFile {
  readonly ephemerides: readonly Ephemeris[];
  readonly ionosphere: IonosphereParameters | null;
}

interface NavigationRecord {
  readonly satelliteId: SatelliteId;
  /** The record's date and time, in its satellite system's time scale. */
  readonly epoch: GpsTime;
  /** Four values a line. The first value of the first line is unused: the epoch occupies it. */
  readonly rows: readonly (readonly number[])[];
}

const VALUE_WIDTH = 19;
const IONOSPHERE_VALUE_WIDTH = 12;
const GLONASS_LINE_COUNT = 4;
const KEPLERIAN_LINE_COUNT = 8;
const GALILEO_FNAV_SOURCE_FLAG = 0b10;

/** Reads Fortran numbers, whose exponent letter may be D. A blank value is 0. */
function readFourValues(line: string, firstColumn: number, width: number): number[] {
  return [0, 1, 2, 3].map((index) => {
    const column = firstColumn + index * width;
    return Number(line.slice(column, column + width).replace(/d/i, 'e'));
  });
}

function convertGlonassRecord({ satelliteId, epoch, rows }: NavigationRecord): GlonassEphemeris {
  const [clockRow, xRow, yRow, zRow] = rows;
  function readKilometres(index: number): Vector3 {
    return {
      x: xRow[index] * METRES_PER_KILOMETRE,
      y: yRow[index] * METRES_PER_KILOMETRE,
      z: zRow[index] * METRES_PER_KILOMETRE,
    };
  }
  return {
    kind: 'glonass',
    satelliteId,
    referenceTime: addSeconds(epoch, getLeapSecondCount(epoch)),
    clockBiasS: clockRow[1],
    clockDriftSPerS: clockRow[2],
    positionM: readKilometres(0),
    velocityMps: readKilometres(1),
    lunisolarAccelerationMps2: readKilometres(2),
    health: xRow[3],
    frequencyChannel: yRow[3],
  };
}

/** Reads the GPS layout. Galileo and BeiDou differ from it in a few fields. */
function convertKeplerianRecord({
  satelliteId,
  epoch,
  rows,
}: NavigationRecord): KeplerianEphemeris {
  const [, clockBiasS, clockDriftSPerS, clockDriftRateSPerS2] = rows[0];
  const [issueOfData, radiusSineM, meanMotionCorrectionRadPerS, meanAnomalyRad] = rows[1];
  const [latitudeCosineRad, eccentricity, latitudeSineRad, sqrtSemiMajorAxis] = rows[2];
  const [referenceTimeOfWeekS, inclinationCosineRad, ascendingNodeRad, inclinationSineRad] =
    rows[3];
  const [inclinationRad, radiusCosineM, argumentOfPerigeeRad, ascendingNodeRateRadPerS] = rows[4];
  const [inclinationRateRadPerS] = rows[5];
  const [rangeAccuracyM, health, groupDelayS, clockIssueOfData] = rows[6];
  return {
    kind: 'keplerian',
    satelliteId,
    referenceTime: resolveTimeOfWeek(referenceTimeOfWeekS, epoch),
    clockReferenceTime: epoch,
    clockBiasS,
    clockDriftSPerS,
    clockDriftRateSPerS2,
    issueOfData,
    radiusSineM,
    meanMotionCorrectionRadPerS,
    meanAnomalyRad,
    latitudeCosineRad,
    eccentricity,
    latitudeSineRad,
    sqrtSemiMajorAxis,
    inclinationCosineRad,
    ascendingNodeRad,
    inclinationSineRad,
    inclinationRad,
    radiusCosineM,
    argumentOfPerigeeRad,
    ascendingNodeRateRadPerS,
    inclinationRateRadPerS,
    rangeAccuracyM,
    health,
    groupDelayS,
    clockIssueOfData,
    secondGroupDelayS: 0,
  };
}

function convertRecord(record: NavigationRecord): Ephemeris {
  const system = getSatelliteSystem(record.satelliteId);
  if (system === 'glonass') {
    return convertGlonassRecord(record);
  }
  const { rows } = record;
  const ephemeris = convertKeplerianRecord(record);
  if (system === 'galileo') {
    return {
      ...ephemeris,
      clockIssueOfData: ephemeris.issueOfData,
      secondGroupDelayS: rows[6][3],
      galileoMessage: (rows[5][1] & GALILEO_FNAV_SOURCE_FLAG) === 0 ? 'inav' : 'fnav',
    };
  }
  if (system === 'beidou') {
    return {
      ...ephemeris,
      referenceTime: addSeconds(ephemeris.referenceTime, BEIDOU_TIME_OFFSET_S),
      clockReferenceTime: addSeconds(ephemeris.clockReferenceTime, BEIDOU_TIME_OFFSET_S),
      clockIssueOfData: rows[7][1],
      secondGroupDelayS: rows[6][3],
    };
  }
  return ephemeris;
}

/** Returns null for a satellite of an unsupported system, and for a truncated or corrupt record. */
function parseRecord(lines: readonly string[], isVersion2: boolean): NavigationRecord | null {
  const [firstLine] = lines;
  const indentWidth = isVersion2 ? 3 : 4;
  const satelliteId = parseSatelliteId(
    (isVersion2 ? 'G' : '') + firstLine.slice(0, indentWidth - 1),
  );
  if (satelliteId === null) {
    return null;
  }
  const [year, ...monthToSecond] = splitFields(
    firstLine.slice(indentWidth, indentWidth + VALUE_WIDTH),
  ).map(Number);
  const century = year < 80 ? 2000 : 1900;
  const epoch = convertCalendarToGpsTime([isVersion2 ? century + year : year, ...monthToSecond]);
  const rows = lines.map((line) => readFourValues(line, indentWidth, VALUE_WIDTH));
  rows[0][0] = 0;
  const lineCount =
    getSatelliteSystem(satelliteId) === 'glonass' ? GLONASS_LINE_COUNT : KEPLERIAN_LINE_COUNT;
  const isNumeric =
    Number.isFinite(epoch.timeOfWeekS) &&
    rows.slice(0, lineCount).every((row) => row.every(Number.isFinite));
  return rows.length >= lineCount && isNumeric ? { satelliteId, epoch, rows } : null;
}

/** A record starts with a satellite number; its other lines are indented. */
function groupRecordLines(bodyLines: readonly string[]): string[][] {
  const records: string[][] = [];
  for (const line of bodyLines.filter((bodyLine) => bodyLine.trim() !== '')) {
    if (line.startsWith('   ')) {
      records.at(-1)?.push(line);
    } else {
      records.push([line]);
    }
  }
  return records;
}

function readIonosphereCoefficients(
  { headerLines }: RinexFile,
  version2Label: string,
  version3Type: string,
): number[] | null {
  const values =
    findHeaderLines(headerLines, version2Label).at(0)?.slice(2) ??
    findHeaderLines(headerLines, 'IONOSPHERIC CORR')
      .find((line) => line.startsWith(version3Type))
      ?.slice(5);
  const coefficients = readFourValues(values ?? '', 0, IONOSPHERE_VALUE_WIDTH);
  // Converters write zeros when they received no coefficients.
  return coefficients.every(Number.isFinite) && coefficients.some((value) => value !== 0)
    ? coefficients
    : null;
}

/** Some RINEX 3 writers replace the type N with the satellite system letter. */
function isNavigationFile({ version, fileType }: RinexFile): boolean {
  const majorVersion = Math.floor(version);
  return majorVersion === 2 ? fileType === 'N' : majorVersion === 3 && /[NGRECJ]/.test(fileType);
}

export function parseRinexNavigation(text: string): NavigationFile {
  const file = splitRinexFile(text);
  const { version, fileType } = file;
  if (!isNavigationFile(file)) {
    throw new Error(
      `expected RINEX 2 or 3 navigation data (type N), received version ${version}, type ${fileType}`,
    );
  }
  const amplitudeCoefficients = readIonosphereCoefficients(file, 'ION ALPHA', 'GPSA');
  const periodCoefficients = readIonosphereCoefficients(file, 'ION BETA', 'GPSB');
  return {
    ephemerides: groupRecordLines(file.bodyLines)
      .flatMap((lines) => parseRecord(lines, version < 3) ?? [])
      .map(convertRecord),
    ionosphere: amplitudeCoefficients &&
      periodCoefficients && { amplitudeCoefficients, periodCoefficients },
  };
}
