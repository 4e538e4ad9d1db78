import type { ReactElement } from 'react';

import {
  formatCoordinates,
  type MeasuredPosition,
} from '../../../core/coordinates/formatCoordinates';
import type { NumberFormatter } from '../../../i18n/formatters/NumberFormatter';
import { AppText } from '../../../ui/components/AppText';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';

/** Decimal degrees, with the latitude and the longitude on separate lines. */
export function formatPreciseCoordinates(
  position: MeasuredPosition,
  formatter: NumberFormatter,
): string {
  const [latitudeText, longitudeText] = formatCoordinates(position, 'decimal')
    .replaceAll('-', '')
    .split(', ');
  const lines = [
    `${latitudeText}° ${position.lat < 0 ? 'S' : 'N'}`,
    `${longitudeText}° ${position.lon < 0 ? 'W' : 'E'}`,
  ];
  return lines.map(formatter.isolateText).join('\n');
}

export function PreciseCoordinates({
  position,
}: {
  readonly position: MeasuredPosition;
}): ReactElement {
  const { formatter } = useLocalization();
  return (
    <AppText variant="bodyMedium" script="latin" align={useIsLargeText() ? 'start' : 'end'}>
      {formatPreciseCoordinates(position, formatter)}
    </AppText>
  );
}
