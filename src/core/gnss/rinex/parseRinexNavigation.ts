import type { Vector3 } from '../../math/vector3';
import type { SlicedWork } from '../../state/SlicedWork';
import { METRES_PER_KILOMETRE } from '../../units/length';
import type {
  Ephemeris,
  GlonassEphemeris,
  IonosphereParameters,
  KeplerianEphemeris,
} from '../ephemeris/Ephemeris';
import {
  addSeconds,
  BEIDOU_TIME_OFFSET_S,
  convertCalendarToGpsTime,
  getLeapSecondCount,
  type GpsTime,
  resolveTimeOfWeek,
} from '../model/GpsTime';
import { getSatelliteSystem, parseSatelliteId, type SatelliteId } from '../model/SatelliteId';
import {
  findHeaderLines,
  parseRinexHeader,
  RinexError,
  type RinexHeader,
  splitFields,
} from './rinexHeader';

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

/** A day of all systems, merged from a worldwide network, has about 12 million characters. */
export const MAXIMUM_NAVIGATION_FILE_LENGTH = 64_000_000;
/** Bounds one slice of work. A record has at most 8 lines of 80 characters. */
const MAXIMUM_RECORD_LENGTH = 2000;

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
  const [firstLine = ''] = lines;
  const indentWidth = isVersion2 ? 3 : 4;
  const satelliteId = parseSatelliteId(
    (isVersion2 ? 'G' : '') + firstLine.slice(0, indentWidth - 1),
  );
  if (satelliteId === null) {
    return null;
  }
  const isGlonass = getSatelliteSystem(satelliteId) === 'glonass';
  const lineCount = isGlonass ? GLONASS_LINE_COUNT : KEPLERIAN_LINE_COUNT;
  // The last line of a GLONASS record starts with three orbit values; that of the others has none.
  const minimumLastLineLength = isGlonass ? indentWidth + 3 * VALUE_WIDTH : 0;
  if (lines.length < lineCount || lines[lineCount - 1].trimEnd().length < minimumLastLineLength) {
    return null;
  }
  const [year, ...monthToSecond] = splitFields(
    firstLine.slice(indentWidth, indentWidth + VALUE_WIDTH),
  ).map(Number);
  const century = year < 80 ? 2000 : 1900;
  const epoch = convertCalendarToGpsTime([isVersion2 ? century + year : year, ...monthToSecond]);
  const rows = lines
    .slice(0, lineCount)
    .map((line) => readFourValues(line, indentWidth, VALUE_WIDTH));
  rows[0][0] = 0;
  const isNumeric =
    Number.isFinite(epoch.timeOfWeekS) && rows.every((row) => row.every(Number.isFinite));
  return isNumeric ? { satelliteId, epoch, rows } : null;
}

/** Reads the record at `startOffset`: one line, and the indented or blank lines that follow it. */
function readRecordLines(
  text: string,
  startOffset: number,
): { lines: string[]; endOffset: number } {
  const lines: string[] = [];
  let offset = startOffset;
  while (offset < text.length && offset - startOffset < MAXIMUM_RECORD_LENGTH) {
    const newlineOffset = text.indexOf('\n', offset);
    const line = text.slice(offset, newlineOffset < 0 ? text.length : newlineOffset + 1);
    if (line.trim() !== '') {
      if (lines.length > 0 && !line.startsWith('   ')) {
        break;
      }
      lines.push(line);
    }
    offset += line.length;
  }
  return { lines, endOffset: offset };
}

function readIonosphereCoefficients(
  header: RinexHeader,
  version2Label: string,
  version3Type: string,
): number[] | null {
  const values =
    findHeaderLines(header, version2Label).at(0)?.slice(2) ??
    findHeaderLines(header, 'IONOSPHERIC CORR')
      .find((line) => line.startsWith(version3Type))
      ?.slice(5);
  const coefficients = readFourValues(values ?? '', 0, IONOSPHERE_VALUE_WIDTH);
  // Converters write zeros when they received no coefficients.
  return coefficients.every(Number.isFinite) && coefficients.some((value) => value !== 0)
    ? coefficients
    : null;
}

/** Some RINEX 3 writers replace the type N with the satellite system letter. */
function isNavigationFile({ version, fileType }: RinexHeader): boolean {
  const majorVersion = Math.floor(version);
  return majorVersion === 2 ? fileType === 'N' : majorVersion === 3 && /[NGRECJ]/.test(fileType);
}

/** Skips truncated and corrupt records. Throws a `RinexError` for a file that it cannot read. */
export function* parseRinexNavigation(text: string): SlicedWork<NavigationFile> {
  if (text.length > MAXIMUM_NAVIGATION_FILE_LENGTH) {
    throw new RinexError(
      'too_large',
      `text must have at most ${MAXIMUM_NAVIGATION_FILE_LENGTH} characters, received ${text.length}`,
    );
  }
  const header = parseRinexHeader(text);
  const { version, fileType } = header;
  if (!isNavigationFile(header)) {
    throw new RinexError(
      fileType === 'N' ? 'unsupported_version' : 'unsupported_format',
      `expected RINEX 2 or 3 navigation data (type N), received version ${version}, type ${fileType}`,
    );
  }
  const ephemerides: Ephemeris[] = [];
  let offset = header.bodyOffset;
  while (offset < text.length) {
    const { lines, endOffset } = readRecordLines(text, offset);
    const record = parseRecord(lines, version < 3);
    if (record !== null) {
      ephemerides.push(convertRecord(record));
    }
    offset = endOffset;
    yield offset / text.length;
  }
  const amplitudeCoefficients = readIonosphereCoefficients(header, 'ION ALPHA', 'GPSA');
  const periodCoefficients = readIonosphereCoefficients(header, 'ION BETA', 'GPSB');
  return {
    ephemerides,
    ionosphere: amplitudeCoefficients &&
      periodCoefficients && { amplitudeCoefficients, periodCoefficients },
  };
}
