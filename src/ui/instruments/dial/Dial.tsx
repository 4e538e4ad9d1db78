import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G } from 'react-native-svg';

import { useAppTheme } from '../../theme/AppTheme';
import { computeDialSize, computeFaceRadius, type DialPartProps } from './dialGeometry';
import { DialDrawing } from './DialLayer';

/** The bezel and face. `children` are the other parts, which it centres and stacks in order. */
export function Dial({ radius, children }: PropsWithChildren<DialPartProps>): ReactElement {
  const { colors } = useAppTheme();
  const size = computeDialSize(radius);
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <DialDrawing radius={radius}>
        <G stroke={colors.outlineVariant}>
          <Circle r={radius + 3} fill={colors.surface} />
          <Circle r={computeFaceRadius(radius)} fill={colors.background} />
        </G>
      </DialDrawing>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of a rotated layer would otherwise extend beyond the dial.
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
