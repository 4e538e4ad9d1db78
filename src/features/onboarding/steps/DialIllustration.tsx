import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  computePolarPoint,
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';

const DIAL_SIZE = 524;
/** The part of the dial, from its top, that the illustration shows. */
const VISIBLE_HEIGHT = 216;
const BEZEL_RADIUS = 252;
const FACE_RADIUS = 174;
const TICK_RADIUS = 246;
const LABEL_RADIUS = 200;
const MINOR_TICK_PATH = createTickPath(listTickAngles(2, 10), TICK_RADIUS, 6);
const MEDIUM_TICK_PATH = createTickPath(listTickAngles(10, 30), TICK_RADIUS, 10);
const MAJOR_TICK_PATH = createTickPath(listTickAngles(30, 360), TICK_RADIUS, 14);
const NUMERAL_ANGLES_DEG = [330, 30];
const PINS = [
  { angleDeg: -37, size: 36, target: { name: '', colour: 'blue', icon: 'car' } },
  { angleDeg: 0, size: 44, target: { name: '', colour: 'orange', icon: 'tower' } },
  { angleDeg: 37, size: 36, target: { name: '', colour: 'violet', icon: 'tent' } },
] as const;
const PIN_RADIUS = 137;

function createPolarStyle(angleDeg: number, radius: number): ViewStyle {
  const { x, y } = computePolarPoint(angleDeg, radius);
  return { position: 'absolute', transform: [{ translateX: x }, { translateY: y }] };
}

function DialFace(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg viewBox={createCenteredViewBox(DIAL_SIZE)} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="illustrationSector" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.02} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.34} />
        </LinearGradient>
        <LinearGradient id="illustrationFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.15} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Circle r={BEZEL_RADIUS} fill={colors.surface} stroke={colors.outlineVariant} />
      <Circle r={FACE_RADIUS} fill={colors.background} stroke={colors.outlineVariant} />
      <Path d="M0 0L-48 -167A174 174 0 0 1 48 -167Z" fill="url(#illustrationSector)" />
      <Path d={MINOR_TICK_PATH} stroke={colors.outline} />
      <Path d={MEDIUM_TICK_PATH} stroke={colors.onSurfaceVariant} strokeWidth={1.25} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.onSurface} strokeWidth={2} />
      <Path d="M0 -248L8.5 -231H-8.5Z" fill={colors.primary} />
      <Path d="M0 -260V-253" stroke={colors.onSurface} strokeWidth={3} strokeLinecap="round" />
      <Rect
        x={-DIAL_SIZE / 2}
        y={-102}
        width={DIAL_SIZE}
        height={364}
        fill="url(#illustrationFade)"
      />
    </Svg>
  );
}

/** The top of a compass dial with three pins. It scales to the free height of its parent. */
export function DialIllustration(): ReactElement {
  const { t } = useLocalization();
  const [height, setHeight] = useState(VISIBLE_HEIGHT);
  return (
    <View
      aria-hidden
      style={styles.viewport}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.dial, { transform: [{ scale: height / VISIBLE_HEIGHT }] }]}>
        <DialFace />
        <View style={createPolarStyle(0, LABEL_RADIUS)}>
          <AppText variant="titleLarge" weight={600} color="primary" allowFontScaling={false}>
            {t('units.cardinals.north')}
          </AppText>
        </View>
        {NUMERAL_ANGLES_DEG.map((angleDeg) => (
          <View key={angleDeg} style={createPolarStyle(angleDeg, LABEL_RADIUS)}>
            <AppText variant="labelMedium" color="onSurfaceVariant" allowFontScaling={false}>
              {angleDeg}
            </AppText>
          </View>
        ))}
        {PINS.map(({ angleDeg, size, target }) => (
          <View key={angleDeg} style={createPolarStyle(angleDeg, PIN_RADIUS)}>
            <DestinationBadge destination={target} size={size} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    minHeight: 120,
    marginHorizontal: -SCREEN_MARGIN,
    alignItems: 'center',
    overflow: 'hidden',
  },
  dial: {
    position: 'absolute',
    top: 0,
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    transformOrigin: 'top',
  },
});
