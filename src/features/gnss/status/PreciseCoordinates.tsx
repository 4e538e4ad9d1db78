import type { ReactElement } from 'react';

import { selectPreciseDecimalCount } from '../../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { NumberFormatter } from '../../../i18n/formatters/NumberFormatter';
import { AppText } from '../../../ui/components/AppText';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';

interface PreciseCoordinatesProps {
  readonly position: LatLon;
  readonly accuracyM: number;
}

/** Two lines of decimal degrees. The formats of the settings resolve only about a metre. */
export function formatPreciseCoordinates(
  { position: { lat, lon }, accuracyM }: PreciseCoordinatesProps,
  formatter: NumberFormatter,
): string {
  const decimalCount = selectPreciseDecimalCount(accuracyM);
  const lines = [
    `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? 'S' : 'N'}`,
    `${Math.abs(lon).toFixed(decimalCount)}° ${lon < 0 ? 'W' : 'E'}`,
  ];
  return lines.map(formatter.isolateText).join('\n');
}

export function PreciseCoordinates(props: PreciseCoordinatesProps): ReactElement {
  const { formatter } = useLocalization();
  return (
    <AppText
      variant="bodyMedium"
      color="onSurfaceVariant"
      script="latin"
      align={useIsLargeText() ? 'start' : 'end'}
    >
      {formatPreciseCoordinates(props, formatter)}
    </AppText>
  );
}
