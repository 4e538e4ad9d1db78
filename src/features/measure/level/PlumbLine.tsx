import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getUprightAngleDeg, type RestingSide } from '../../../core/measure/inclination';
import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { createCenteredViewBox, createTickPath } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import { computeFaceRadius, type InstrumentProps, LevelFace } from './LevelFace';

const BOB_HEIGHT = 46;
/** Relative commands, starting at the tip. */
const BOB_PATH = 'l-14 -30q0 -10 10 -11v-5h8v5q10 1 10 11Z';

interface PlumbLineProps extends InstrumentProps {
  readonly side: RestingSide;
}

/** For a phone on its edge. The bob and the horizon meet the three marks when it is level. */
export const PlumbLine = memo(function PlumbLine({
  size,
  isLevel,
  source,
  side,
}: PlumbLineProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const [upAngleDeg, setUpAngle] = useAnimatedAngle();
  useLiveListener(source, (reading) => {
    if (reading !== null) {
      setUpAngle(getUprightAngleDeg(reading.side) - reading.rollDeg);
    }
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${upAngleDeg.get()}deg` }],
  }));

  const radius = computeFaceRadius(size);
  const markAnglesDeg = [90, 180, 270].map((angleDeg) => getUprightAngleDeg(side) + angleDeg);
  const color = isLevel ? colors.primary : colors.onSurface;
  return (
    <>
      <LevelFace size={size} isLevel={isLevel}>
        <Path
          d={createTickPath(markAnglesDeg, size / 2 - 4, size / 2 - 4 - radius)}
          stroke={colors.primary}
          strokeWidth={3}
        />
      </LevelFace>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg viewBox={createCenteredViewBox(size)}>
          <Path
            d={`M${-radius} 0A${radius} ${radius} 0 0 0 ${radius} 0Z`}
            fill={color}
            opacity={0.08}
          />
          <Path d={`M${-radius} 0H${radius}`} stroke={color} strokeOpacity={0.6} />
          <Path d={`M0 ${-radius}V${radius - BOB_HEIGHT}`} stroke={color} strokeWidth={2} />
          <Path
            d={`M0 ${radius - 2}${BOB_PATH}`}
            fill={isNight ? colors.primaryContainer : color}
            stroke={color}
            strokeWidth={NIGHT_OUTLINE_WIDTH}
            strokeLinejoin="round"
          />
          <Circle r={5} fill={colors.background} stroke={color} strokeWidth={2} />
        </Svg>
      </Animated.View>
    </>
  );
});
