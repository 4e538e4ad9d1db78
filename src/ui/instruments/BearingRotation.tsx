import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface BearingRotationProps extends PropsWithChildren {
  readonly trueBearingDeg: number;
  /** From `useAnimatedTrueHeading`, which a list calls once for all of its rows. */
  readonly trueHeadingDeg: SharedValue<number>;
  readonly style?: StyleProp<ViewStyle>;
}

/** Rotates `children`, which point up, toward `trueBearingDeg` as the phone turns. */
export function BearingRotation({
  trueBearingDeg,
  trueHeadingDeg,
  style,
  children,
}: BearingRotationProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${trueBearingDeg - trueHeadingDeg.get()}deg` }],
  }));
  return <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>;
}
