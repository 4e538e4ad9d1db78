import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { PIN_INSET } from '../../../core/compass/pinMetrics';
import type { SpreadPin } from '../../../core/compass/spreadPins';
import { toDegrees } from '../../../core/math/angles';
import { AppText } from '../../../ui/components/AppText';
import { DialLayer } from '../../../ui/instruments/dial/DialLayer';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { MINIMUM_TOUCH_SIZE } from '../../../ui/theme/metrics';
import type { DialItem } from './DialItem';
import { PinLeader } from './PinLeader';
import type { PlacementsById } from './usePinPlacements';
import { usePinPose } from './usePinPose';

export type PinContent = Pick<
  DialItem,
  'id' | 'badge' | 'label' | 'accessibilityLabel' | 'isStale'
>;

interface DialPinProps {
  readonly pin: PinContent & SpreadPin<DialItem>;
  readonly placements: SharedValue<PlacementsById>;
  readonly faceRadius: number;
  readonly trueHeadingDeg: SharedValue<number>;
  readonly onPress: () => void;
}

/** An upright badge with its label, and a leader for each of its items. */
export function DialPin({
  pin,
  placements,
  faceRadius,
  trueHeadingDeg,
  onPress,
}: DialPinProps): ReactElement {
  const pose = usePinPose(pin.id, placements, {
    bearingDeg: pin.spreadBearingDeg,
    radius: faceRadius - PIN_INSET,
    labelOffsetY: null,
  });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pose.get();
    const screenAngleDeg = toDegrees(Math.atan2(x, -y)) - trueHeadingDeg.get();
    const screenPoint = computePolarPoint(screenAngleDeg, Math.hypot(x, y));
    return { transform: [{ translateX: screenPoint.x }, { translateY: screenPoint.y }] };
  });
  const labelStyle = useAnimatedStyle(() => ({
    opacity: pose.get().labelOpacity,
    transform: [{ translateY: pose.get().labelOffsetY }],
  }));
  return (
    <>
      <DialLayer trueHeadingDeg={trueHeadingDeg}>
        {pin.items.map((item) => (
          <PinLeader key={item.id} item={item} faceRadius={faceRadius} pose={pose} />
        ))}
      </DialLayer>
      <Animated.View style={[styles.pin, positionStyle]}>
        <Pressable
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          {pin.badge}
          <Animated.View style={[styles.label, labelStyle]}>
            <AppText
              variant="labelMedium"
              align="center"
              color={pin.isStale ? 'onSurfaceVariant' : 'onSurface'}
              allowFontScaling={false}
            >
              {pin.label}
            </AppText>
          </Animated.View>
        </Pressable>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  // Above the leaders of later pins.
  pin: { position: 'absolute', zIndex: 1 },
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 0.88 }] },
  label: { position: 'absolute', width: 96, pointerEvents: 'none' },
});
