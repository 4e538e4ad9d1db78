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

const NAVIGATION_DATA_COLUMN = 'Data(Bytes)';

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
    timeNanos: row.getText('TimeNanos') ?? '',
    fullBiasNanos: row.getText('FullBiasNanos'),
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
    receivedSvTimeUncertaintyNanos: row.getNumber('ReceivedSvTimeUncertaintyNanos'),
    cn0DbHz: row.getNumber('Cn0DbHz'),
    pseudorangeRateMetersPerSecond: row.getNumber('PseudorangeRateMetersPerSecond'),
    pseudorangeRateUncertaintyMetersPerSecond: row.getNumber(
      'PseudorangeRateUncertaintyMetersPerSecond',
    ),
    accumulatedDeltaRangeState: row.getNumber('AccumulatedDeltaRangeState'),
    accumulatedDeltaRangeMeters: row.getNumber('AccumulatedDeltaRangeMeters'),
    carrierFrequencyHz: row.getOptionalNumber('CarrierFrequencyHz'),
    codeType: row.getText('CodeType'),
  };
}

/** Reads a header line such as `# Raw,utcTimeMillis,TimeNanos`. */
function findColumnIndices(lines: readonly string[], rowType: string): Map<string, number> | null {
  const headerPattern = new RegExp(`#\\s*${rowType},`);
  const headerLine = lines.find((line) => headerPattern.test(line));
  return headerLine === undefined
    ? null
    : new Map(headerLine.split(',').map((name, index) => [name.trim(), index]));
}

/** Returns the `Raw` rows, grouped into epochs, and the `Nav` rows, in the order of the log. */
export function parseGnssLog(text: string): GnssLogEvent[] {
  const lines = text.split('\n');
  const rawColumns = findColumnIndices(lines, 'Raw');
  const navigationColumns = findColumnIndices(lines, 'Nav');
  if (rawColumns === null) {
    throw new Error('a GnssLogger log must have a "# Raw," header line');
  }
  const events: GnssLogEvent[] = [];
  let measurements: RawMeasurement[] = [];
  let epochTimeNanos: string | null = null;
  for (const line of lines) {
    if (line.startsWith('Raw,')) {
      const row = new LogRow(line.split(','), rawColumns);
      if (row.getText('TimeNanos') !== epochTimeNanos) {
        epochTimeNanos = row.getText('TimeNanos');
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
