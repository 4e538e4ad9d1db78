import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { RotatingPartProps } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing, DialLayer, UprightMarker } from '../../../ui/instruments/dial/DialLayer';
import {
  CARDINALS,
  computePolarPoint,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';

export const BEZEL_WIDTH = 20;
export const RING_FRACTIONS = [1 / 3, 2 / 3, 1];
const CONE_HALF_ANGLE_DEG = 30;
const USER_ARROW_PATH = 'M0 -7.5L5.5 6L0 3.2L-5.5 6Z';

interface RadarFaceProps extends RotatingPartProps {
  /** Without a heading, north is up and nothing marks the direction of the phone. */
  readonly hasHeading: boolean;
  readonly isSharing: boolean;
}

/** Everything of the radar but its pins and ring labels. `radius` is that of the bezel. */
export const RadarFace = memo(function RadarFace({
  radius,
  trueHeadingDeg,
  hasHeading,
  isSharing,
}: RadarFaceProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const { t } = useLocalization();
  const gradientId = useId();
  const faceRadius = radius - BEZEL_WIDTH;
  const coneColor = isSharing ? colors.primary : colors.outline;
  const { x, y } = computePolarPoint(CONE_HALF_ANGLE_DEG, faceRadius);
  const userGlyphColor = isNight ? colors.onSurface : colors.background;
  return (
    <>
      <DialDrawing radius={radius}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            r={faceRadius}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={coneColor} stopOpacity={0.42} />
            <Stop offset={1} stopColor={coneColor} stopOpacity={0.03} />
          </RadialGradient>
        </Defs>
        <G stroke={colors.outlineVariant} fill="none">
          <Circle r={radius} fill={colors.surface} />
          <Circle r={faceRadius} fill={colors.background} />
          <Circle r={faceRadius * RING_FRACTIONS[1]} />
          <Circle r={faceRadius * RING_FRACTIONS[0]} />
        </G>
        {hasHeading && (
          <>
            <Path
              d={`M0 0L${-x} ${y}A${faceRadius} ${faceRadius} 0 0 1 ${x} ${y}Z`}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={`M0 ${-radius - 5}v9`}
              stroke={colors.onSurface}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </>
        )}
        <Circle
          r={13}
          fill={isNight ? colors.background : colors.onSurface}
          stroke={colors.onSurface}
        />
        {hasHeading ? (
          <Path d={USER_ARROW_PATH} fill={userGlyphColor} />
        ) : (
          <Circle r={4} fill={userGlyphColor} />
        )}
      </DialDrawing>
      <DialLayer trueHeadingDeg={trueHeadingDeg}>
        <DialDrawing radius={radius}>
          <Path d={createTickPath(listTickAngles(5, 30), radius - 4, 4)} stroke={colors.outline} />
          <Path
            d={createTickPath(listTickAngles(30, 90), radius - 4, 9)}
            stroke={colors.onSurfaceVariant}
            strokeWidth={1.5}
          />
        </DialDrawing>
      </DialLayer>
      {CARDINALS.map((cardinal, index) => (
        <UprightMarker
          key={cardinal}
          trueBearingDeg={90 * index}
          trueHeadingDeg={trueHeadingDeg}
          orbitRadius={radius - BEZEL_WIDTH / 2}
        >
          <AppText
            variant="labelMedium"
            weight={600}
            color={cardinal === 'north' ? 'primary' : 'onSurfaceVariant'}
            allowFontScaling={false}
          >
            {t(`units.cardinals.${cardinal}`)}
          </AppText>
        </UprightMarker>
      ))}
    </>
  );
});
