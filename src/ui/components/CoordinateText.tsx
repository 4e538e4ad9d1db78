import type { ReactElement } from 'react';

import {
  type CoordinateFormat,
  formatCoordinates,
  type MeasuredPosition,
} from '../../core/coordinates/formatCoordinates';
import { useLocalization } from '../hooks/useLocalization';
import { useSettings } from '../hooks/useSettings';
import { AppText, type AppTextProps } from './AppText';

interface CoordinateTextProps extends Omit<AppTextProps, 'children' | 'script'> {
  readonly position: MeasuredPosition;
  /** Defaults to the user's setting. */
  readonly format?: CoordinateFormat;
}

export function CoordinateText({
  position,
  format,
  ...textProps
}: CoordinateTextProps): ReactElement {
  const { formatter } = useLocalization();
  const { coordinateFormat } = useSettings();
  return (
    <AppText {...textProps} script="latin">
      {formatter.isolateText(formatCoordinates(position, format ?? coordinateFormat))}
    </AppText>
  );
}
