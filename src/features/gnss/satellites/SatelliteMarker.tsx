import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SatelliteSystem } from '../../../core/gnss/model/SatelliteId';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** Circle, triangle, square, diamond and inverted triangle, centred on (0, 0). */
const MARKER_PATHS: Readonly<Record<SatelliteSystem, string>> = {
  gps: 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z',
  galileo: 'M0 -5L5 4L-5 4Z',
  beidou: 'M-4 -4H4V4H-4Z',
  glonass: 'M0 -5.8L5.8 0L0 5.8L-5.8 0Z',
  qzss: 'M0 5L5 -4L-5 -4Z',
};

interface SatelliteMarkerProps {
  readonly system: SatelliteSystem;
  readonly variant: 'used' | 'unused' | 'key';
}

/** An element of an `Svg`. */
export function SatelliteMarker({ system, variant }: SatelliteMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const color = variant === 'used' ? colors.primary : colors.onSurfaceVariant;
  return (
    <Path
      d={MARKER_PATHS[system]}
      fill={variant === 'unused' ? colors.background : color}
      stroke={color}
      strokeWidth={1.25}
    />
  );
}

/** A marker for a legend. */
export function MarkerIcon(props: SatelliteMarkerProps): ReactElement {
  return (
    <Svg width={11} height={11} viewBox={createCenteredViewBox(14)}>
      <SatelliteMarker {...props} />
    </Svg>
  );
}
