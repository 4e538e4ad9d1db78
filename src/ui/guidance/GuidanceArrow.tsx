import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { ARROW_PATH, ARROW_VIEW_BOX, LEFT_HALF_PATH } from './arrowGeometry';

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
    <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
      <Path d={ARROW_PATH} fill={fill} fillOpacity={SHADED_HALF_OPACITY} />
      <Path d={LEFT_HALF_PATH} fill={fill} />
    </Svg>
  );
}
