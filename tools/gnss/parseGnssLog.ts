import type {
  RawClock,
  RawEpoch,
  RawMeasurement,
  RawNavigationMessage,
} from '../../src/core/gnss/android/RawMeasurement';

// The text log of Google's GnssLogger app. The browser preview imports this file, so it uses no Node API.

export type GnssLogEvent =
  | { readonly kind: 'epoch'; readonly epoch: RawEpoch }
  | { readonly kind: 'navigation-message'; readonly message: RawNavigationMessage };

/** Matches `# Raw,utcTimeMillis,TimeNanos`, and the header of a CSV file of `Raw` rows. */
const RAW_HEADER_PATTERN = /(Raw|MessageType),.*\bTimeNanos\b/;
const NAVIGATION_HEADER_PATTERN = /#\s*Nav,/;
const NAVIGATION_DATA_COLUMN = 'Data(Bytes)';
const INTEGER_PATTERN = /^-?\d+$/;

/** One line, with the column order that the log's own header declares. */
class LogRow {
  private readonly cells: readonly string[];
  private readonly columnIndices: ReadonlyMap<string, number>;

  constructor(cells: readonly string[], columnIndices: ReadonlyMap<string, number>) {
    this.cells = cells;
    this.columnIndices = columnIndices;
  }

  /** Returns null for an empty or absent cell. */
  getText(column: string): string | null {
    return this.cells[this.columnIndices.get(column) ?? this.cells.length]?.trim() || null;
  }

  /** Returns decimal digits, also for a cell such as `-1.3E18`, which a spreadsheet export has. */
  getIntegerText(column: string): string | null {
    const text = this.getText(column);
    if (text === null || INTEGER_PATTERN.test(text)) {
      return text;
    }
    const value = Math.round(Number(text));
    return Number.isFinite(value) ? BigInt(value).toString() : null;
  }

  getOptionalNumber(column: string): number | null {
    const value = this.getNumber(column);
    return Number.isNaN(value) ? null : value;
  }

  /** Returns NaN for an empty or absent cell. */
  getNumber(column: string): number {
    return Number(this.getText(column) ?? NaN);
  }

  getNumbersFrom(column: string): number[] {
    return this.cells.slice(this.columnIndices.get(column)).map(Number);
  }
}

function parseClock(row: LogRow): RawClock {
  return {
    timeNanos: row.getIntegerText('TimeNanos') ?? '',
    fullBiasNanos: row.getIntegerText('FullBiasNanos'),
    biasNanos: row.getOptionalNumber('BiasNanos'),
    biasUncertaintyNanos: row.getOptionalNumber('BiasUncertaintyNanos'),
    leapSecond: row.getOptionalNumber('LeapSecond'),
    hardwareClockDiscontinuityCount: row.getOptionalNumber('HardwareClockDiscontinuityCount') ?? 0,
  };
}

function parseMeasurement(row: LogRow): RawMeasurement {
  return {
    constellationType: row.getNumber('ConstellationType'),
    svid: row.getNumber('Svid'),
    timeOffsetNanos: row.getOptionalNumber('TimeOffsetNanos') ?? 0,
    state: row.getNumber('State'),
    receivedSvTimeNanos: row.getNumber('ReceivedSvTimeNanos'),
    receivedSvTimeUncertaintyNanos: row.getOptionalNumber('ReceivedSvTimeUncertaintyNanos') ?? 0,
    cn0DbHz: row.getNumber('Cn0DbHz'),
    pseudorangeRateMetersPerSecond: row.getNumber('PseudorangeRateMetersPerSecond'),
    pseudorangeRateUncertaintyMetersPerSecond:
      row.getOptionalNumber('PseudorangeRateUncertaintyMetersPerSecond') ?? 0,
    accumulatedDeltaRangeState: row.getNumber('AccumulatedDeltaRangeState'),
    accumulatedDeltaRangeMeters: row.getNumber('AccumulatedDeltaRangeMeters'),
    carrierFrequencyHz: row.getOptionalNumber('CarrierFrequencyHz'),
    codeType: row.getText('CodeType'),
  };
}

/** A duty-cycled hardware clock can restart in every epoch, and repeat its time. */
function getEpochKey(row: LogRow): string {
  return `${row.getText('HardwareClockDiscontinuityCount')}:${row.getText('TimeNanos')}`;
}

function findColumnIndices(
  lines: readonly string[],
  headerPattern: RegExp,
): Map<string, number> | null {
  const headerLine = lines.find((line) => headerPattern.test(line));
  return headerLine === undefined
    ? null
    : new Map(headerLine.split(',').map((name, index) => [name.trim(), index]));
}

/** Returns the `Raw` rows, grouped into epochs, and the `Nav` rows, in the order of the log. */
export function parseGnssLog(text: string): GnssLogEvent[] {
  const lines = text.split('\n');
  const rawColumns = findColumnIndices(lines, RAW_HEADER_PATTERN);
  const navigationColumns = findColumnIndices(lines, NAVIGATION_HEADER_PATTERN);
  if (rawColumns === null) {
    throw new Error('a GnssLogger log must have a "# Raw," header line');
  }
  const events: GnssLogEvent[] = [];
  let measurements: RawMeasurement[] = [];
  let epochKey: string | null = null;
  for (const line of lines) {
    if (line.startsWith('Raw,')) {
      const row = new LogRow(line.split(','), rawColumns);
      if (getEpochKey(row) !== epochKey) {
        epochKey = getEpochKey(row);
        measurements = [];
        events.push({ kind: 'epoch', epoch: { clock: parseClock(row), measurements } });
      }
      measurements.push(parseMeasurement(row));
    } else if (line.startsWith('Nav,') && navigationColumns !== null) {
      const row = new LogRow(line.split(','), navigationColumns);
      const data = row.getNumbersFrom(NAVIGATION_DATA_COLUMN);
      events.push({
        kind: 'navigation-message',
        message: { type: row.getNumber('Type'), svid: row.getNumber('Svid'), data },
      });
    }
  }
  return events;
}
