import {
  computePolylineLengthM,
  computeSegmentLengthM,
  listSegments,
} from '../../../core/measure/polyline';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { Measurement } from '../../../store/measurements';
import { formatMeasurement, formatSavedLength, formatTilt } from '../formatMeasurement';

interface MeasurementProperty {
  readonly label: string;
  readonly value: Quantity;
}

export function listSegmentLengthsM({ points, kind }: Measurement): number[] {
  return listSegments(points, kind === 'area').map(computeSegmentLengthM);
}

export function getPerimeterM({ perimeterM, points }: Measurement): number {
  return perimeterM ?? computePolylineLengthM(points, true);
}

/** Everything but the name, the main value and the date. */
export function listProperties(
  measurement: Measurement,
  localization: Localization,
): MeasurementProperty[] {
  const { t, formatter } = localization;
  const { kind, pitchDeg, rollDeg, accuracyM } = measurement;
  if (pitchDeg !== null && rollDeg !== null) {
    return [
      { label: t('measure.level.pitch'), value: formatTilt(pitchDeg, formatter) },
      { label: t('measure.level.roll'), value: formatTilt(rollDeg, formatter) },
    ];
  }
  const sides = listSegmentLengthsM(measurement).map((lengthM, index) => ({
    label: t('measure.detail.side', { number: index + 1 }),
    value: formatSavedLength(lengthM, measurement, localization),
  }));
  if (kind === 'area') {
    const perimeter = formatSavedLength(getPerimeterM(measurement), measurement, localization);
    const accuracy =
      accuracyM === undefined
        ? []
        : [
            {
              label: t('measure.detail.accuracy'),
              value: formatter.formatPreciseAccuracy(accuracyM),
            },
          ];
    return [{ label: t('measure.detail.perimeter'), value: perimeter }, ...accuracy, ...sides];
  }
  return sides.length > 1 ? sides : [];
}

export function createShareText(measurement: Measurement, localization: Localization): string {
  const quantity = formatMeasurement(measurement, localization);
  return [
    { label: measurement.name, value: quantity },
    ...listProperties(measurement, localization),
  ]
    .map(({ label, value }) => label + localization.t('measure.detail.separator') + value.text)
    .join('\n');
}
