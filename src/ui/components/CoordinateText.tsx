import type { ReactElement } from 'react';

import { type CoordinateFormat, formatCoordinates } from '../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../core/geodesy/LatLon';
import { useLocalization } from '../hooks/useLocalization';
import { useSettings } from '../hooks/useSettings';
import { AppText, type AppTextProps } from './AppText';

interface CoordinateTextProps extends Omit<AppTextProps, 'children' | 'script'> {
  readonly position: LatLon;
  /** Defaults to the user's setting. */
  readonly format?: CoordinateFormat;
  /** For the `decimal` format. */
  readonly decimalCount?: number;
}

export function CoordinateText({
  position,
  format,
  decimalCount,
  ...textProps
}: CoordinateTextProps): ReactElement {
  const { formatter } = useLocalization();
  const { coordinateFormat } = useSettings();
  return (
    <AppText {...textProps} script="latin">
      {formatter.isolateText(formatCoordinates(position, format ?? coordinateFormat, decimalCount))}
    </AppText>
  );
}
