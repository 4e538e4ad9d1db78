import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import {
  BACKGROUND_COLOR,
  createCompassRose,
  VISIBLE_OFFSET,
  VISIBLE_SIZE,
  VISIBLE_VIEW_BOX,
} from '../../../core/icon/compassRose';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const MARK_SIZE = 120;
/** In the units of the view box. */
const BORDER_WIDTH = 0.6;

/** The launcher icon. The night theme draws its single-colour form in red. */
export function AppMark(): ReactElement {
  const { colors, isNight } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={VISIBLE_VIEW_BOX}>
        <Rect
          x={VISIBLE_OFFSET + BORDER_WIDTH / 2}
          y={VISIBLE_OFFSET + BORDER_WIDTH / 2}
          width={VISIBLE_SIZE - BORDER_WIDTH}
          height={VISIBLE_SIZE - BORDER_WIDTH}
          rx={16}
          fill={BACKGROUND_COLOR}
          stroke={colors.outlineVariant}
          strokeWidth={BORDER_WIDTH}
        />
        {createCompassRose().map(({ pathData, color, monochromeOpacity }) => (
          <Path
            key={pathData}
            d={pathData}
            fill={isNight ? colors.primary : color}
            fillOpacity={isNight ? monochromeOpacity : 1}
          />
        ))}
      </Svg>
    </View>
  );
}
