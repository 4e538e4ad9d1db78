import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import type { ScreenPoint } from '../../../core/projection/screenGeometry';
import { BASELINE_OFFSET } from '../../../ui/instruments/SkyGrid';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { getFontFamily, TYPE_SCALE } from '../../../ui/theme/typography';
import { NIGHT_SKY_COLOR, useSceneColor } from './glyphColors';

interface SceneCaptionProps {
  readonly text: string;
  readonly center: ScreenPoint;
  /** The night theme replaces it with its text colour, because a dim red is illegible. */
  readonly color: string;
}

/** A label inside an `Svg`, with a dark halo that separates it from lines and stars. */
export function SceneCaption({ text, center, color }: SceneCaptionProps): ReactElement {
  const { colors, isNight, script } = useAppTheme();
  const mapColor = useSceneColor();
  const textProps = {
    x: center.x,
    y: center.y + BASELINE_OFFSET,
    textAnchor: 'middle',
    fontFamily: getFontFamily(script, 500),
    fontSize: TYPE_SCALE.labelMedium.fontSize,
  } as const;
  return (
    <>
      <SvgText
        {...textProps}
        stroke={mapColor(NIGHT_SKY_COLOR)}
        strokeWidth={3}
        strokeOpacity={0.7}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={isNight ? colors.onSurface : color}>
        {text}
      </SvgText>
    </>
  );
}
