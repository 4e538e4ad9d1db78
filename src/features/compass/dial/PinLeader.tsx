import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Leg } from '../../../runtime/destinations/Leg';
import { getDestinationColor } from '../../../ui/components/DestinationBadge';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import type { PinPose } from './usePinPose';

/** The line is scaled from this length, so that moving it needs no layout pass. */
const UNSCALED_LINE_LENGTH = 32;

interface PinLeaderProps {
  readonly leg: Leg;
  readonly faceRadius: number;
  readonly pose: DerivedValue<PinPose>;
}

/** The dot at a leg's exact bearing and the line to its pin. A child of a north-up `DialLayer`. */
export function PinLeader({ leg, faceRadius, pose }: PinLeaderProps): ReactElement {
  const theme = useAppTheme();
  const color = getDestinationColor(leg.destination, theme);
  const { x: dotX, y: dotY } = computePolarPoint(leg.trueBearingDeg, faceRadius);
  const lineStyle = useAnimatedStyle(() => {
    const { x, y } = pose.get();
    return {
      transform: [
        { translateX: (x + dotX) / 2 },
        { translateY: (y + dotY) / 2 },
        { rotate: `${Math.atan2(y - dotY, x - dotX)}rad` },
        { scaleX: Math.hypot(x - dotX, y - dotY) / UNSCALED_LINE_LENGTH },
      ],
    };
  });
  const dotStyle = {
    backgroundColor: color,
    borderColor: theme.colors.background,
    transform: [{ translateX: dotX }, { translateY: dotY }],
  };
  return (
    <>
      <Animated.View style={[styles.line, { backgroundColor: color }, lineStyle]} />
      <View style={[styles.dot, dotStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: UNSCALED_LINE_LENGTH, height: 1.5 },
  dot: { position: 'absolute', width: 9, height: 9, borderRadius: RADII.full, borderWidth: 1 },
});
