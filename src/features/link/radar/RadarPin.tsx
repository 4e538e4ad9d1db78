import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Destination } from '../../../runtime/destinations/Destination';
import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge, getDestinationColor } from '../../../ui/components/DestinationBadge';
import { Touchable } from '../../../ui/components/Touchable';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE } from '../../../ui/theme/metrics';
import type { RadarPoint } from './radarLayout';

const HIGHLIGHTED_PIN_SIZE = 40;
const HALO_RADII = [31, 42];
const HALO_SIZE = 86;

interface RadarPinProps {
  readonly destination: Destination;
  readonly point: RadarPoint;
  readonly trueHeadingDeg: SharedValue<number>;
  readonly size: number;
  readonly hasLabel: boolean;
  /** The ID of the destination that has sent an unread signal. Every other pin is dimmed. */
  readonly highlightedId: string | null;
}

/** The list below the radar offers the same action to screen readers and keyboards. */
export function RadarPin({
  destination,
  point,
  trueHeadingDeg,
  size,
  hasLabel,
  highlightedId,
}: RadarPinProps): ReactElement {
  const navigation = useAppNavigation();
  const theme = useAppTheme();
  const color = getDestinationColor(destination, theme);
  const isHighlighted = highlightedId === destination.id;
  const isDimmed = highlightedId !== null && !isHighlighted;
  const isOutdated = (destination.warnings ?? []).length > 0;
  const { trueBearingDeg, radius } = point;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePolarPoint(trueBearingDeg - trueHeadingDeg.get(), radius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.pin, positionStyle]}>
      <Touchable
        borderless={false}
        testID="radar-pin"
        tabIndex={-1}
        onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
        style={[styles.target, isDimmed && styles.dimmed]}
      >
        {isHighlighted && (
          <View style={styles.halo}>
            <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox={createCenteredViewBox(HALO_SIZE)}>
              {HALO_RADII.map((haloRadius) => (
                <Circle key={haloRadius} r={haloRadius} fill={color} fillOpacity={0.18} />
              ))}
            </Svg>
          </View>
        )}
        <DestinationBadge
          destination={isOutdated ? { ...destination, outline: 'dashed' } : destination}
          size={isHighlighted ? HIGHLIGHTED_PIN_SIZE : size}
        />
        {hasLabel && highlightedId === null && (
          <View style={styles.label}>
            <AppText
              variant="labelMedium"
              color={isOutdated ? 'onSurfaceVariant' : 'onSurface'}
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.labelText, { backgroundColor: theme.colors.background }]}
            >
              {destination.name}
            </AppText>
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  target: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.5 },
  halo: { position: 'absolute', pointerEvents: 'none' },
  label: { position: 'absolute', top: 41, width: 68, alignItems: 'center', pointerEvents: 'none' },
  labelText: {
    fontSize: 11,
    lineHeight: 15,
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
