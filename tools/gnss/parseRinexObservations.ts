import {
  addSeconds,
  BEIDOU_TIME_OFFSET_S,
  convertCalendarToGpsTime,
  getLeapSecondCount,
  type GpsTime,
  subtractTimes,
} from '../../src/core/gnss/model/GpsTime';
import type { Observation, ObservationEpoch } from '../../src/core/gnss/model/ObservationEpoch';
import {
  getSatelliteSystem,
  parseSatelliteId,
  type SatelliteId,
} from '../../src/core/gnss/model/SatelliteId';
import { getCarrierFrequencyHz, type SignalCode } from '../../src/core/gnss/model/signals';
import {
  findHeaderLines,
  parseRinexHeader,
  type RinexHeader,
  splitFields,
} from '../../src/core/gnss/rinex/rinexHeader';

// RINEX 3.04, tables A2 and A3.

/** Where the measurements of one signal start in a satellite's line. Null when not recorded. */
interface SignalLayout {
  readonly satelliteId: SatelliteId;
  readonly signalCode: SignalCode;
  readonly frequencyHz: number | null;
  readonly pseudorangeColumn: number | null;
  readonly phaseColumn: number | null;
  readonly dopplerColumn: number | null;
  readonly strengthColumn: number | null;
}

const SATELLITE_ID_WIDTH = 3;
const VALUE_WIDTH = 14;
/** A value, a loss-of-lock digit and a signal strength digit. */
const FIELD_WIDTH = 16;
const EPOCH_FLAG_FIELD_INDEX = 6;

const CODE_OF_ZERO = '0'.charCodeAt(0);
const CODE_OF_POINT = '.'.charCodeAt(0);
const CODE_OF_MINUS = '-'.charCodeAt(0);

const FIRST_B1C_VERSION = 3.04;
/** The signal strength digit n stands for 6n to 6n + 5 dB-Hz. */
const DB_HZ_PER_STRENGTH_DIGIT = 6;

/** Each function returns GPS time minus the time system. */
const TIME_SYSTEM_OFFSETS_S = new Map<string, (time: GpsTime) => number>([
  ['GPS', () => 0],
  ['GAL', () => 0],
  ['QZS', () => 0],
  ['BDT', () => BEIDOU_TIME_OFFSET_S],
  ['GLO', getLeapSecondCount],
]);

/**
 * Returns null for a blank, zero or truncated value. A file has millions of values, and this is
 * several times faster than `Number(line.slice(...))`.
 */
function readValue(line: string, column: number | null): number | null {
  if (column === null || line.length < column + VALUE_WIDTH) {
    return null;
  }
  let digits = 0;
  let divisor = 1;
  let isFraction = false;
  for (let index = column; index < column + VALUE_WIDTH; index++) {
    const code = line.charCodeAt(index);
    if (code > CODE_OF_ZERO + 9) {
      return null;
    } else if (code >= CODE_OF_ZERO) {
      digits = digits * 10 + (code - CODE_OF_ZERO);
      divisor *= isFraction ? 10 : 1;
    } else if (code === CODE_OF_POINT) {
      isFraction = true;
    } else if (code === CODE_OF_MINUS) {
      divisor = -1;
    }
  }
  return digits === 0 ? null : digits / divisor;
}

/** The coarse C/N0 after a value, for a file without `S` observations. Returns null when blank or 0. */
function readStrengthDigitDbHz(line: string, column: number | null): number | null {
  const digit = column === null ? 0 : Number(line.charAt(column + FIELD_WIDTH - 1));
  return digit > 0 ? (digit + 0.5) * DB_HZ_PER_STRENGTH_DIGIT : null;
}

/** Returns the observation types, such as `C1C`, by satellite system letter. */
function parseObservationTypes(header: RinexHeader): Map<string, string[]> {
  const typesByLetter = new Map<string, string[]>();
  let types: string[] = [];
  for (const line of findHeaderLines(header, 'SYS / # / OBS TYPES')) {
    if (!line.startsWith(' ')) {
      types = [];
      typesByLetter.set(line.charAt(0), types);
    }
    types.push(...splitFields(line.slice(6)));
  }
  return typesByLetter;
}

function findGlonassChannel(header: RinexHeader, satelliteId: SatelliteId): number | null {
  const fields = findHeaderLines(header, 'GLONASS SLOT / FRQ #').flatMap(splitFields);
  const index = fields.indexOf(satelliteId);
  return index < 0 ? null : Number(fields[index + 1]);
}

/** RINEX 3.02 has BeiDou B1I in band 1. Later versions have it in band 2, and use `1X` for B1C. */
function convertBeidouCode(code: SignalCode, version: number): SignalCode {
  const isB1i = code === '1I' || code === '1Q' || (code === '1X' && version < FIRST_B1C_VERSION);
  return isB1i ? `2${code.charAt(1)}` : code;
}

/** Returns no layouts for a satellite of an unsupported system. */
function createSignalLayouts(header: RinexHeader, satelliteText: string): SignalLayout[] {
  const satelliteId = parseSatelliteId(satelliteText);
  if (satelliteId === null) {
    return [];
  }
  const system = getSatelliteSystem(satelliteId);
  const types = parseObservationTypes(header).get(satelliteId.charAt(0)) ?? [];
  function findColumn(type: string): number | null {
    return types.includes(type) ? SATELLITE_ID_WIDTH + types.indexOf(type) * FIELD_WIDTH : null;
  }
  const codes = new Set(
    types.filter((type) => /^[CL]\d[A-Z]$/.test(type)).map((type) => type.slice(1)),
  );
  return Array.from(codes, (code) => {
    const signalCode = system === 'beidou' ? convertBeidouCode(code, header.version) : code;
    return {
      satelliteId,
      signalCode,
      frequencyHz: getCarrierFrequencyHz(
        system,
        signalCode,
        findGlonassChannel(header, satelliteId),
      ),
      pseudorangeColumn: findColumn(`C${code}`),
      phaseColumn: findColumn(`L${code}`),
      dopplerColumn: findColumn(`D${code}`),
      strengthColumn: findColumn(`S${code}`),
    };
  });
}

function parseObservation(line: string, layout: SignalLayout): Observation | null {
  const pseudorangeM = readValue(line, layout.pseudorangeColumn);
  const carrierPhaseCycles = readValue(line, layout.phaseColumn);
  if (pseudorangeM === null && carrierPhaseCycles === null) {
    return null;
  }
  const lockFlags =
    layout.phaseColumn === null ? 0 : Number(line.charAt(layout.phaseColumn + VALUE_WIDTH));
  return {
    satelliteId: layout.satelliteId,
    signalCode: layout.signalCode,
    frequencyHz: layout.frequencyHz,
    pseudorangeM,
    carrierPhaseCycles,
    dopplerHz: readValue(line, layout.dopplerColumn),
    cn0DbHz:
      readValue(line, layout.strengthColumn) ?? readStrengthDigitDbHz(line, layout.phaseColumn),
    hasCycleSlip: (lockFlags & 1) !== 0,
    hasHalfCycleAmbiguity: (lockFlags & 2) !== 0,
  };
}

function findTimeSystemOffset(header: RinexHeader): (time: GpsTime) => number {
  const firstTimeLine = findHeaderLines(header, 'TIME OF FIRST OBS').at(0);
  const timeSystem = firstTimeLine?.match(/[A-Z]{3}/)?.[0] ?? 'GPS';
  const getOffsetS = TIME_SYSTEM_OFFSETS_S.get(timeSystem);
  if (getOffsetS === undefined) {
    throw new Error(`the time system must be GPS, GAL, QZS, BDT or GLO, received ${timeSystem}`);
  }
  return getOffsetS;
}

/** Returns null for an event, whose lines are not observations. Phone apps misalign the fields. */
function parseEpochTime(line: string): GpsTime | null {
  const fields = splitFields(line.slice(1));
  // A count of 100 or more satellites follows the flag without a space.
  const flag = fields.at(EPOCH_FLAG_FIELD_INDEX)?.charAt(0);
  if (flag !== '0' && flag !== '1') {
    return null;
  }
  const time = convertCalendarToGpsTime(fields.map(Number));
  if (!Number.isFinite(time.timeOfWeekS)) {
    throw new Error(`invalid epoch time in line "${line.trim()}"`);
  }
  return time;
}

function isRepeatedTime(time: GpsTime, previousTime: GpsTime | null): boolean {
  return previousTime !== null && subtractTimes(time, previousTime) === 0;
}

export function parseRinexObservations(text: string): ObservationEpoch[] {
  const header = parseRinexHeader(text);
  if (header.fileType !== 'O' || !(header.version >= 3)) {
    throw new Error(
      `expected RINEX 3 observations (type O), received version ${header.version}, type ${header.fileType}`,
    );
  }
  const getTimeOffsetS = findTimeSystemOffset(header);
  const layoutsBySatellite = new Map<string, SignalLayout[]>();
  const epochs: ObservationEpoch[] = [];
  let observations: Observation[] = [];
  let previousTime: GpsTime | null = null;
  for (const line of text.slice(header.bodyOffset).split('\n')) {
    if (line.startsWith('>')) {
      observations = [];
      const time = parseEpochTime(line);
      if (time !== null && !isRepeatedTime(time, previousTime)) {
        previousTime = time;
        epochs.push({ time: addSeconds(time, getTimeOffsetS(time)), observations });
      }
      continue;
    }
    const satelliteText = line.slice(0, SATELLITE_ID_WIDTH);
    let layouts = layoutsBySatellite.get(satelliteText);
    if (layouts === undefined) {
      layouts = createSignalLayouts(header, satelliteText);
      layoutsBySatellite.set(satelliteText, layouts);
    }
    for (const layout of layouts) {
      const observation = parseObservation(line, layout);
      if (observation !== null) {
        observations.push(observation);
      }
    }
  }
  return epochs;
}
