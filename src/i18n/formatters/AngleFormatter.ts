import type { TFunction } from 'i18next';

import { normalizeDegrees } from '../../core/math/angles';
import type { NumberFormatter, Quantity } from './NumberFormatter';

export interface AngleFormatter {
  /** "48°". The degree sign is part of `value`, and `unit` is empty. */
  formatAngle(angleDeg: number, fractionDigitCount?: number): Quantity;
  /** "62° ENE". `value` is in 0° to 359°, and `unit` is the compass point. */
  formatBearing(bearingDeg: number): Quantity;
}

/** `pointList` has comma-separated names of equal sectors, clockwise from north. */
function selectCompassPoint(pointList: string, bearingDeg: number): string {
  const points = pointList.split(',');
  return points[Math.round((bearingDeg / 360) * points.length) % points.length];
}

export function createAngleFormatter(
  t: TFunction,
  { formatQuantity, isolateText }: NumberFormatter,
): AngleFormatter {
  function formatAngle(angleDeg: number, fractionDigitCount = 0): Quantity {
    const { value, unit, spokenText } = formatQuantity(angleDeg, 'degree', { fractionDigitCount });
    const text = isolateText(value + unit);
    return { value: text, unit: '', text, spokenText };
  }

  return {
    formatAngle,
    formatBearing(bearingDeg) {
      const roundedBearingDeg = normalizeDegrees(Math.round(bearingDeg));
      const angle = formatAngle(roundedBearingDeg);
      const point = selectCompassPoint(t('units.compassPoints'), roundedBearingDeg);
      const spokenPoint = selectCompassPoint(t('units.spokenCompassPoints'), roundedBearingDeg);
      return {
        value: angle.value,
        unit: point,
        text: `${angle.value}\u00A0${point}`,
        spokenText: `${angle.spokenText} ${spokenPoint}`,
      };
    },
  };
}
