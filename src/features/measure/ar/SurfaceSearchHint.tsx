import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../ui/components/Icon';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { RADII } from '../../../ui/theme/metrics';
import { useOverlayColors } from './useOverlayColors';

const SWEEP_PERIOD_MS = 3000;
const SWEEP_AMPLITUDE_DP = 16;

/** Replaces the reticle with a phone that sweeps sideways. Under reduced motion it stays centred. */
export function SurfaceSearchHint(): ReactElement {
  const { background, onSurface } = useOverlayColors();
  const phaseRad = useSharedValue(0);
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const sweep = withTiming(2 * Math.PI, { duration: SWEEP_PERIOD_MS, easing: Easing.linear });
    phaseRad.set(withRepeat(sweep, -1));
    return () => phaseRad.set(0);
  }, [isScreenActive, phaseRad]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SWEEP_AMPLITUDE_DP * Math.sin(phaseRad.get()) }],
  }));
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: background, borderColor: onSurface }]} />
      <Animated.View style={sweepStyle}>
        <Icon name="cellphone" size={40} tint={onSurface} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    width: 96,
    height: 96,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    opacity: 0.6,
  },
});
