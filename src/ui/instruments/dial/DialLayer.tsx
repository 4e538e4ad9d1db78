import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { BearingRotation } from '../BearingRotation';
import { computePolarPoint, createCenteredViewBox } from '../polarGeometry';
import { computeDialSize, type DialPartProps, type RotatingPartProps } from './dialGeometry';

/** A static SVG drawing that covers the dial, in dp from its centre. */
export function DialDrawing({ radius, children }: PropsWithChildren<DialPartProps>): ReactElement {
  const size = computeDialSize(radius);
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        {children}
      </Svg>
    </View>
  );
}

interface DialLayerProps extends PropsWithChildren, Pick<RotatingPartProps, 'trueHeadingDeg'> {
  readonly trueBearingDeg?: number;
}

/** Covers the dial and keeps its top toward `trueBearingDeg`. Its children are centred. */
export function DialLayer({ trueBearingDeg = 0, ...props }: DialLayerProps): ReactElement {
  return <BearingRotation {...props} trueBearingDeg={trueBearingDeg} style={styles.layer} />;
}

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
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: { position: 'absolute', pointerEvents: 'none' },
});
