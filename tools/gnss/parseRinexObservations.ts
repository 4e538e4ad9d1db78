import {
  addSeconds,
  BEIDOU_TIME_OFFSET_S,
  convertCalendarToGpsTime,
  type GpsTime,
} from '../../src/core/gnss/model/GpsTime';
import type { Observation, ObservationEpoch } from '../../src/core/gnss/model/ObservationEpoch';
import {
  getConstellation,
  parseSatelliteId,
  type SatelliteId,
} from '../../src/core/gnss/model/SatelliteId';
import { getCarrierFrequencyHz, type SignalCode } from '../../src/core/gnss/model/signals';
import { type RinexFile, splitFields, splitRinexFile } from './splitRinexFile';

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
const EPOCH_FLAG_COLUMN = 31;

const CODE_OF_ZERO = '0'.charCodeAt(0);
const CODE_OF_POINT = '.'.charCodeAt(0);
const CODE_OF_MINUS = '-'.charCodeAt(0);

/** GPS time minus each time system. */
const TIME_SYSTEM_OFFSETS_S = new Map([
  ['GPS', 0],
  ['GAL', 0],
  ['QZS', 0],
  ['BDT', BEIDOU_TIME_OFFSET_S],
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

/** Returns the observation types, such as `C1C`, by constellation letter. */
function parseObservationTypes({ header }: RinexFile): Map<string, string[]> {
  const typesByLetter = new Map<string, string[]>();
  let types: string[] = [];
  for (const line of header.get('SYS / # / OBS TYPES') ?? []) {
    if (!line.startsWith(' ')) {
      types = [];
      typesByLetter.set(line.charAt(0), types);
    }
    types.push(...splitFields(line.slice(6)));
  }
  return typesByLetter;
}

function findGlonassChannel({ header }: RinexFile, satelliteId: SatelliteId): number | null {
  const fields = (header.get('GLONASS SLOT / FRQ #') ?? []).flatMap(splitFields);
  const index = fields.indexOf(satelliteId);
  return index < 0 ? null : Number(fields[index + 1]);
}

/** Returns no layouts for a satellite of an unsupported system. */
function createSignalLayouts(file: RinexFile, satelliteText: string): SignalLayout[] {
  const satelliteId = parseSatelliteId(satelliteText);
  if (satelliteId === null) {
    return [];
  }
  const constellation = getConstellation(satelliteId);
  const types = parseObservationTypes(file).get(satelliteId.charAt(0)) ?? [];
  function findColumn(type: string): number | null {
    return types.includes(type) ? SATELLITE_ID_WIDTH + types.indexOf(type) * FIELD_WIDTH : null;
  }
  const codes = new Set(
    types.filter((type) => /^[CL]\d[A-Z]$/.test(type)).map((type) => type.slice(1)),
  );
  return Array.from(codes, (code) => {
    // RINEX 3.02 named BeiDou B1I `1I`; the other versions name it `2I`.
    const signalCode = constellation === 'beidou' && code === '1I' ? '2I' : code;
    return {
      satelliteId,
      signalCode,
      frequencyHz: getCarrierFrequencyHz(
        constellation,
        signalCode,
        findGlonassChannel(file, satelliteId),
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
    cn0DbHz: readValue(line, layout.strengthColumn),
    hasCycleSlip: (lockFlags & 1) !== 0,
    hasHalfCycleAmbiguity: (lockFlags & 2) !== 0,
  };
}

function getTimeSystemOffsetS({ header }: RinexFile): number {
  const timeSystem = header.get('TIME OF FIRST OBS')?.[0].slice(48, 51).trim() || 'GPS';
  const offsetS = TIME_SYSTEM_OFFSETS_S.get(timeSystem);
  if (offsetS === undefined) {
    throw new Error(`the time system must be GPS, GAL, QZS or BDT, received ${timeSystem}`);
  }
  return offsetS;
}

function parseEpochTime(line: string): GpsTime {
  const time = convertCalendarToGpsTime(splitFields(line.slice(1, 29)).map(Number));
  if (!Number.isFinite(time.timeOfWeekS)) {
    throw new Error(`invalid epoch time in line "${line.trim()}"`);
  }
  return time;
}

export function parseRinexObservations(text: string): ObservationEpoch[] {
  const file = splitRinexFile(text);
  if (file.fileType !== 'O' || !(file.version >= 3)) {
    throw new Error(
      `expected RINEX 3 observations (type O), received version ${file.version}, type ${file.fileType}`,
    );
  }
  const timeOffsetS = getTimeSystemOffsetS(file);
  const layoutsBySatellite = new Map<string, SignalLayout[]>();
  const epochs: ObservationEpoch[] = [];
  let observations: Observation[] = [];
  for (const line of file.bodyLines) {
    if (line.startsWith('>')) {
      observations = [];
      // The other flags announce events, whose lines are not observations.
      if (['0', '1'].includes(line.charAt(EPOCH_FLAG_COLUMN))) {
        epochs.push({ time: addSeconds(parseEpochTime(line), timeOffsetS), observations });
      }
      continue;
    }
    const satelliteText = line.slice(0, SATELLITE_ID_WIDTH);
    let layouts = layoutsBySatellite.get(satelliteText);
    if (layouts === undefined) {
      layouts = createSignalLayouts(file, satelliteText);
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
