import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { PIN_INSET } from '../../../core/compass/pinMetrics';
import type { SpreadPin } from '../../../core/compass/spreadPins';
import { toDegrees } from '../../../core/math/angles';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Leg } from '../../../runtime/destinations/Leg';
import { AppText } from '../../../ui/components/AppText';
import { useGuardedPress } from '../../../ui/components/DoubleTapGuard';
import { getLegColor } from '../../../ui/guidance/Guidance';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DialLayer } from '../../../ui/instruments/dial/DialLayer';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { PinBadge } from './PinBadge';
import { PinLeader } from './PinLeader';
import type { PlacementsById } from './usePinPlacements';
import { usePinPose } from './usePinPose';

/** `id` and `distance` are those of the nearest destination of `items`. */
interface Pin extends SpreadPin<Leg> {
  readonly id: string;
  readonly distance: Quantity;
}

interface DialPinProps {
  readonly pin: Pin;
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
  const handlePress = useGuardedPress(onPress);
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const formatBearing = useBearingFormat();
  const [nearestLeg] = pin.items;
  const spokenText =
    pin.items.length > 1
      ? t('compass.pins.group', { count: pin.items.length })
      : t('compass.pins.spoken', {
          name: nearestLeg.destination.name,
          distance: pin.distance.spokenText,
          direction: formatBearing(nearestLeg.trueBearingDeg).spokenText,
        });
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
        {pin.items.map((leg) => (
          <PinLeader key={leg.destination.id} leg={leg} faceRadius={faceRadius} pose={pose} />
        ))}
      </DialLayer>
      <Animated.View style={[styles.pin, positionStyle]}>
        <Pressable
          role="button"
          aria-label={spokenText}
          onPress={handlePress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <PinBadge legs={pin.items} />
          <Animated.View style={[styles.label, labelStyle]}>
            <View style={styles.labelContent}>
              <View style={[styles.labelFill, { backgroundColor: colors.background }]} />
              <AppText
                variant="labelMedium"
                align="center"
                color={getLegColor(nearestLeg)}
                allowFontScaling={false}
              >
                {pin.distance.text}
              </AppText>
            </View>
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
  labelContent: { alignSelf: 'center', justifyContent: 'center' },
  // Hides a leader that passes under the label.
  labelFill: {
    position: 'absolute',
    start: -3,
    end: -3,
    height: 15,
    borderRadius: RADII.full,
    opacity: 0.8,
  },
});
