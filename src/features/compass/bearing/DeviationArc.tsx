import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { normalizeSignedDegrees } from '../../../core/math/angles';
import { Icon } from '../../../ui/components/Icon';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import type { RotatingPartProps } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing, UprightMarker } from '../../../ui/instruments/dial/DialLayer';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import {
  type AppTheme,
  getPinColors,
  type PinColors,
  useAppTheme,
} from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import { useBearingLock } from '../useBearingLock';

// Lengths are in dp.
const ARC_OFFSET = 3;
const ARC_WIDTH = 6;
const BAND_WIDTH = 20;
const PIN_SIZE = 26;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface LockedPartProps extends RotatingPartProps {
  readonly trueBearingDeg: number;
}

interface ArcProps extends LockedPartProps {
  readonly color: string;
  readonly width: number;
  readonly opacity?: number;
}

function Arc({
  radius,
  trueBearingDeg,
  trueHeadingDeg,
  color,
  width,
  opacity,
}: ArcProps): ReactElement {
  const pathProps = useAnimatedProps(() => {
    const deviationDeg = normalizeSignedDegrees(trueBearingDeg - trueHeadingDeg.get());
    const { x, y } = computePolarPoint(deviationDeg, radius);
    const sweepFlag = deviationDeg > 0 ? 1 : 0;
    return {
      d: `M0 ${-radius}A${radius} ${radius} 0 0 ${sweepFlag} ${x.toFixed(2)} ${y.toFixed(2)}`,
    };
  });
  return (
    <AnimatedPath
      animatedProps={pathProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
    />
  );
}

function selectLockColors(
  isOnCourse: boolean,
  theme: AppTheme,
): PinColors & { readonly line: string } {
  const { background, primary, warning } = theme.colors;
  const line = isOnCourse ? primary : warning;
  if (theme.isNight) {
    return { line, ...getPinColors(null, theme) };
  }
  // A fill in the warning colour of the light theme reads as brown.
  return theme.dark || isOnCourse
    ? { line, fill: line, outline: line, glyph: background }
    : { line: theme.targetColors.orange, ...getPinColors('orange', theme) };
}

/** The arc from the index to the locked bearing, which ends in the lock pin. */
export function DeviationArc({ radius, ...angles }: LockedPartProps): ReactElement {
  const theme = useAppTheme();
  const isOnCourse = useLiveReading(
    useBearingLock().guidance,
    (guidance) => guidance?.steering?.alignment === 'onCourse' && guidance.correctionDeg === 0,
  );
  const { line: color, fill, outline, glyph } = selectLockColors(isOnCourse, theme);
  const arcRadius = radius + ARC_OFFSET;
  const pinColors = { backgroundColor: fill, borderColor: outline };
  return (
    <>
      <DialDrawing radius={radius}>
        <Arc
          {...angles}
          radius={arcRadius - BAND_WIDTH / 2}
          color={color}
          width={BAND_WIDTH}
          opacity={0.22}
        />
        <Arc {...angles} radius={arcRadius} color={color} width={ARC_WIDTH} />
      </DialDrawing>
      <UprightMarker {...angles} orbitRadius={arcRadius}>
        <View testID="lock-pin" style={[styles.pin, pinColors]}>
          <Icon name="lock" size={16} tint={glyph} />
        </View>
      </UprightMarker>
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
