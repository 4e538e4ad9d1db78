import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createCenteredViewBox } from '../instruments/polarGeometry';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';

const VIEW_BOX = createCenteredViewBox(204);
const LEFT_HALF_PATH = 'M0 39.6L-61.8 70.5A5 5 0 0 1 -68.65 64.2L-4.65 -97.8A5 5 0 0 1 0 -101';
const ARROW_PATH = `${LEFT_HALF_PATH}A5 5 0 0 1 4.65 -97.8L68.65 64.2A5 5 0 0 1 61.8 70.5Z`;
const SHADED_HALF_OPACITY = 0.8;

interface GuidanceArrowProps {
  /** The side of the square. The arrow stays inside it at any rotation about the centre. */
  readonly size: number;
  readonly color?: ColorToken;
}

/** A static arrow that points up. The parent rotates it. */
export function GuidanceArrow({ size, color = 'onSurface' }: GuidanceArrowProps): ReactElement {
  const fill = useAppTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={ARROW_PATH} fill={fill} fillOpacity={SHADED_HALF_OPACITY} />
      <Path d={LEFT_HALF_PATH} fill={fill} />
    </Svg>
  );
}
