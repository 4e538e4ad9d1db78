import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import { computeFaceRadius, type InstrumentProps, LevelFace } from './LevelFace';

const FACE_RANGE_DEG = 6;
/** About half a dp on the face. */
const MINIMUM_CHANGE_DEG = 0.025;
const RING_ANGLES_DEG = [2, 4];
const CHECK_PATH = 'M-9 0L-3 6L9 -6';

/** For a flat phone. Like a real bubble, it moves toward the highest side. */
export const BubbleLevel = memo(function BubbleLevel({
  size,
  isLevel,
  source,
}: InstrumentProps): ReactElement {
  const { colors, isNight, fonts } = useAppTheme();
  const { formatter } = useLocalization();
  const [pitchDeg, setPitch] = useAnimatedAngle(MINIMUM_CHANGE_DEG);
  const [rollDeg, setRoll] = useAnimatedAngle(MINIMUM_CHANGE_DEG);
  useLiveListener(source, (reading) => {
    if (reading !== null) {
      setPitch(reading.pitchDeg);
      setRoll(reading.rollDeg);
    }
  });

  const faceRadius = computeFaceRadius(size);
  const bubbleRadius = 0.18 * faceRadius;
  const dpPerDeg = faceRadius / FACE_RANGE_DEG;
  const bubbleStyle = useAnimatedStyle(() => {
    const tiltDeg = Math.hypot(pitchDeg.get(), rollDeg.get());
    const limitedDpPerDeg = Math.min(dpPerDeg, (faceRadius - bubbleRadius) / tiltDeg);
    return {
      transform: [
        { translateX: -rollDeg.get() * limitedDpPerDeg },
        { translateY: -pitchDeg.get() * limitedDpPerDeg },
      ],
    };
  });
  const bubbleColor = isLevel ? colors.primary : colors.onSurface;
  const markColor = isNight ? bubbleColor : colors.background;

  return (
    <>
      <LevelFace size={size} isLevel={isLevel}>
        {RING_ANGLES_DEG.map((angleDeg) => (
          <G key={angleDeg}>
            <Circle r={angleDeg * dpPerDeg} fill="none" stroke={colors.outlineVariant} />
            <Text
              x={-angleDeg * dpPerDeg - 10}
              y={16}
              textAnchor="middle"
              fill={colors.onSurfaceVariant}
              fontFamily={fonts.bodyMedium.fontFamily}
              fontSize={12}
            >
              {formatter.formatAngle(angleDeg).text}
            </Text>
          </G>
        ))}
        <Circle r={bubbleRadius + 4} fill="none" stroke={colors.primary} strokeWidth={2} />
        <Path d="M-8 0H8M0 -8V8" stroke={colors.primary} strokeWidth={1.5} />
      </LevelFace>
      <Animated.View style={[StyleSheet.absoluteFill, bubbleStyle]}>
        <Svg viewBox={createCenteredViewBox(size)}>
          <Circle r={bubbleRadius + 8} fill={bubbleColor} opacity={0.1} />
          <Circle
            r={bubbleRadius}
            fill={isNight ? colors.primaryContainer : bubbleColor}
            stroke={bubbleColor}
            strokeWidth={NIGHT_OUTLINE_WIDTH}
          />
          {isLevel ? (
            <Path d={CHECK_PATH} fill="none" stroke={markColor} strokeWidth={3} />
          ) : (
            <Circle r={2.5} fill={markColor} />
          )}
        </Svg>
      </Animated.View>
    </>
  );
});
