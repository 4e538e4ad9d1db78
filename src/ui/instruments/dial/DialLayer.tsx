import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BearingRotation } from '../BearingRotation';
import { createCenteredViewBox } from '../polarGeometry';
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

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
