import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ORRERY_PLANET_IDS, type OrreryPlanetId } from '../../../core/astronomy/ephemeris';
import { AppText } from '../../../ui/components/AppText';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { BodyShape } from '../glyphs/BodyShape';
import { BODY_COLORS, useSceneColor } from '../glyphs/glyphColors';
import { GlyphFrame } from '../glyphs/GlyphFrame';
import { type OrreryScene, PLANET_METRICS } from './orreryScene';

const TRAIL_ANGLE_DEG = 50;

interface PartProps {
  readonly planetId: OrreryPlanetId;
  readonly scene: SharedValue<OrreryScene>;
}

/** An arc that fades behind the planet, which shows the direction of travel. */
export function PlanetTrail({
  planetId,
  scene,
  orbitRadius,
}: PartProps & { readonly orbitRadius: number }): ReactElement {
  const color = useSceneColor()(BODY_COLORS[planetId]);
  const gradientId = useId();
  const index = ORRERY_PLANET_IDS.indexOf(planetId);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-scene.get().longitudesDeg[index]}deg` }],
  }));
  const size = 2 * (orbitRadius + 1);
  const tail = computePolarPoint(90 + TRAIL_ANGLE_DEG, orbitRadius);
  return (
    <Animated.View style={[styles.part, rotationStyle]}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0.85} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M${orbitRadius} 0A${orbitRadius} ${orbitRadius} 0 0 1 ${tail.x} ${tail.y}`}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={1.5}
        />
      </Svg>
    </Animated.View>
  );
}

export function PlanetMarker({ planetId, scene }: PartProps): ReactElement {
  const index = ORRERY_PLANET_IDS.indexOf(planetId);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = scene.get().positions[index];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID={`orrery-${planetId}`} style={[styles.part, positionStyle]}>
      <GlyphFrame>
        <BodyShape bodyId={planetId} radius={PLANET_METRICS[planetId].radius} />
      </GlyphFrame>
    </Animated.View>
  );
}

export function PlanetLabel({
  planetId,
  scene,
  name,
}: PartProps & { readonly name: string }): ReactElement {
  const { colors, isNight } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const label = scene.get().labels.find(({ request }) => request.id === planetId);
    const { x, y } = label?.request.candidates[label.candidateIndex] ?? { x: 0, y: 0 };
    return { opacity: label ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      style={[styles.part, styles.label, { backgroundColor: colors.background }, positionStyle]}
    >
      <AppText
        variant="labelMedium"
        style={{ color: isNight ? colors.onSurface : BODY_COLORS[planetId] }}
        allowFontScaling={false}
      >
        {name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The parent centres each part, and the transform moves it from there.
  part: { position: 'absolute' },
  label: { paddingHorizontal: 2, borderRadius: 8 },
});
