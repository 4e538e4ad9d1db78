import { type ReactElement, useId } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import type { CameraCommands } from './CameraButtons';

export const CONE_RADIUS = 64;
const MARKER_SIZE = 2 * CONE_RADIUS;
/** A sector of 60° that points up. */
const CONE_PATH = 'M0 0L-32 -55.4A64 64 0 0 1 32 -55.4Z';
const ARROW_PATH = 'M0 -8.5L6.5 7L0 3.8L-6.5 7Z';

/** The user. The arrow and cone appear only while the true heading is known. */
export function PositionMarker(): ReactElement {
  return <HeadingMarker headingDeg={useAnimatedTrueHeading()} />;
}

/** A `PositionMarker` that turns with the map, because markers stay upright on the screen. */
export function MapPositionMarker({
  upBearingDeg,
}: Pick<CameraCommands, 'upBearingDeg'>): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-upBearingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <PositionMarker />
    </Animated.View>
  );
}

interface HeadingMarkerProps {
  /** Clockwise from the top of the screen. Null draws a dot. */
  readonly headingDeg: Pick<SharedValue<number>, 'get'> | null;
  readonly coneColor?: 'primary' | 'onSurface';
}

export function HeadingMarker({
  headingDeg,
  coneColor = 'primary',
}: HeadingMarkerProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const gradientId = useId();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg?.get() ?? 0}deg` }],
  }));
  const [discColor, glyphColor] = isNight
    ? [colors.background, colors.onSurface]
    : [colors.onSurface, colors.background];
  return (
    <Animated.View style={rotationStyle}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={createCenteredViewBox(MARKER_SIZE)}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            r={CONE_RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0.2} stopColor={colors[coneColor]} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors[coneColor]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {headingDeg && <Path d={CONE_PATH} fill={`url(#${gradientId})`} />}
        <Circle r={16.5} fill={colors.background} />
        <Circle
          r={13}
          fill={discColor}
          stroke={colors.onSurface}
          strokeWidth={NIGHT_OUTLINE_WIDTH}
        />
        {headingDeg ? (
          <Path d={ARROW_PATH} fill={glyphColor} />
        ) : (
          <Circle r={5} fill={glyphColor} />
        )}
      </Svg>
    </Animated.View>
  );
}
