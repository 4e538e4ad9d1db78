import { type CsvCell, formatCsv } from '../../../core/geo-files/csvText';
import { roundToDecimals } from '../../../core/math/numbers';
import type { Measurement } from '../../../store/measurements';
import { getPerimeterM, listSegmentLengthsM } from './describeMeasurement';

const HEADER = [
  'name',
  'kind',
  'value',
  'unit',
  'perimeter_m',
  'segments_m',
  'pitch_deg',
  'roll_deg',
  'created_at',
];

/** Four digits resolve 0.1 mm. */
function roundValue(value: number): number {
  return roundToDecimals(value, 4);
}

function createRow(measurement: Measurement): CsvCell[] {
  const { name, kind, value, unit, pitchDeg, rollDeg, createdAt } = measurement;
  const perimeterM = kind === 'area' ? roundValue(getPerimeterM(measurement)) : null;
  const segmentsM = listSegmentLengthsM(measurement).map(roundValue).join(' ');
  return [name, kind, roundValue(value), unit, perimeterM, segmentsM, pitchDeg, rollDeg, createdAt];
}

export function formatMeasurementsCsv(measurements: readonly Measurement[]): string {
  return formatCsv([HEADER, ...measurements.map(createRow)]);
}
