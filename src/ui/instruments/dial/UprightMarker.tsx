import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { computePolarPoint } from '../polarGeometry';

interface UprightMarkerProps extends PropsWithChildren {
  readonly trueBearingDeg: number;
  readonly trueHeadingDeg: SharedValue<number>;
  /** From the centre of the dial to the centre of `children`, in dp. */
  readonly orbitRadius: number;
}

/** Keeps decorative `children` at a bearing on the dial without rotating them. */
export function UprightMarker({
  trueBearingDeg,
  trueHeadingDeg,
  orbitRadius,
  children,
}: UprightMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePolarPoint(trueBearingDeg - trueHeadingDeg.get(), orbitRadius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.marker, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
});
