import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { normalizeSignedDegrees } from '../../core/math/angles';
import { computePolarPoint, createTickPath } from '../instruments/polarGeometry';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { GuidanceArrow } from './GuidanceArrow';

// The parts of the guidance ring that follow `turnDeg` on the UI thread.

export const TICK_STEP_DEG = 3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TurnTicksProps {
  readonly turnDeg: SharedValue<number>;
  readonly radius: number;
  readonly length: number;
  readonly color: ColorToken;
}

/** The emphasized ticks from the index to the destination. The parent is an `Svg`. */
export function TurnTicks({ turnDeg, radius, length, color }: TurnTicksProps): ReactElement {
  const { colors } = useAppTheme();
  // A separate value, so that the path is rebuilt only when a tick is added or removed.
  const signedTickCount = useDerivedValue(() =>
    Math.trunc(normalizeSignedDegrees(turnDeg.get()) / TICK_STEP_DEG),
  );
  const pathProps = useAnimatedProps(() => {
    const stepDeg = Math.sign(signedTickCount.get()) * TICK_STEP_DEG;
    const tickCount = Math.abs(signedTickCount.get()) + 1;
    const anglesDeg = Array.from({ length: tickCount }, (_, index) => index * stepDeg);
    return { d: createTickPath(anglesDeg, radius, length) };
  });
  return <AnimatedPath animatedProps={pathProps} stroke={colors[color]} strokeWidth={2} />;
}

interface TurnArrowProps {
  readonly turnDeg: SharedValue<number>;
  readonly size: number;
  readonly color: ColorToken;
}

export function TurnArrow({ turnDeg, size, color }: TurnArrowProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnDeg.get()}deg` }],
  }));
  return (
    <Animated.View testID="guidance-arrow" style={rotationStyle}>
      <GuidanceArrow size={size} color={color} />
    </Animated.View>
  );
}

interface TurnBadgeProps extends PropsWithChildren {
  readonly turnDeg: SharedValue<number>;
  readonly radius: number;
  readonly scale: number;
}

/** Moves `children` along the ring and keeps them upright. The parent centres it. */
export function TurnBadge({ turnDeg, radius, scale, children }: TurnBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePolarPoint(turnDeg.get(), radius);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[styles.badge, { backgroundColor: colors.background }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', padding: 4, borderRadius: RADII.full },
});
