import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { ORRERY_PLANET_IDS } from '../../../core/astronomy/ephemeris';
import type { Observable } from '../../../core/state/Observable';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { BodyShape } from '../glyphs/BodyShape';
import { Glow } from '../glyphs/Glow';
import { BODY_COLORS } from '../glyphs/glyphColors';
import { PlanetLabel, PlanetMarker, PlanetTrail } from './orreryParts';
import { computeOrbitRadius, computeOrreryScene, SUN_RADIUS } from './orreryScene';

interface OrreryProps {
  readonly timeMs: Observable<number>;
  /** A change of it, or of the language, needs a new `key`. */
  readonly size: number;
}

/** Follows `timeMs` through a shared value, with no render. */
export const Orrery = memo(function Orrery({ timeMs, size }: OrreryProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const names = useMemo(() => ORRERY_PLANET_IDS.map((id) => t(`skyObjects.bodies.${id}`)), [t]);
  const [initialScene] = useState(() => computeOrreryScene(timeMs.getValue(), size, names, []));
  const scene = useSharedValue(initialScene);
  const labelsRef = useRef(initialScene.labels);
  useLiveListener(timeMs, (unixTimeMs) => {
    const nextScene = computeOrreryScene(unixTimeMs, size, names, labelsRef.current);
    labelsRef.current = nextScene.labels;
    scene.set(nextScene);
  });

  return (
    <View aria-hidden style={[styles.orrery, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        {ORRERY_PLANET_IDS.map((id) => (
          <Circle
            key={id}
            r={computeOrbitRadius(id, size)}
            fill="none"
            stroke={colors.outlineVariant}
          />
        ))}
        <Glow color={BODY_COLORS.sun} radius={3.6 * SUN_RADIUS} opacity={0.5} />
        <BodyShape bodyId="sun" radius={SUN_RADIUS} />
      </Svg>
      {ORRERY_PLANET_IDS.map((id) => (
        <PlanetTrail
          key={id}
          planetId={id}
          scene={scene}
          orbitRadius={computeOrbitRadius(id, size)}
        />
      ))}
      {ORRERY_PLANET_IDS.map((id) => (
        <PlanetMarker key={id} planetId={id} scene={scene} />
      ))}
      {ORRERY_PLANET_IDS.map((id, index) => (
        <PlanetLabel key={id} planetId={id} scene={scene} name={names[index]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  orrery: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
