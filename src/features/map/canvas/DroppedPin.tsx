import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TargetColour } from '../../../store/targets';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';

const MARKER_SIZE = 92;
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-5 -7 -15 -18 -15 -28A15 15 0 0 1 15 -28C15 -18 5 -7 0 0Z';

export function DroppedPin({ colour }: { readonly colour: TargetColour }): ReactElement {
  const { colors, isNight, targetColors } = useAppTheme();
  const pinColor = targetColors[colour];
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={createCenteredViewBox(MARKER_SIZE)}>
      <Circle r={26} fill={pinColor} fillOpacity={0.16} />
      <Path
        d={PIN_PATH}
        fill={isNight ? colors.background : pinColor}
        stroke={isNight ? pinColor : colors.background}
        strokeWidth={NIGHT_OUTLINE_WIDTH}
      />
      <Circle cy={-28} r={5.5} fill={isNight ? pinColor : colors.background} />
    </Svg>
  );
}
