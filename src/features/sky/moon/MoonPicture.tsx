import {
  BlurMask,
  Canvas,
  ColorMatrix,
  DiscretePathEffect,
  FractalNoise,
  Group,
  Path,
  RadialGradient,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useSceneColor } from '../glyphs/glyphColors';
import { createTerminatorArc, type MoonView } from '../glyphs/MoonShape';
import { CRATERS_PATH, DISC_RADIUS, MARIA_PATH } from './lunarSurface';

const COLORS = { highlands: '#D5D2C8', maria: '#7B7D81', craters: '#F7F5EE', shadow: '#05070A' };
const LIMB_COLORS = ['#00000000', '#00000055'];
const DISC_PATH = `M0 ${-DISC_RADIUS}a1 1 0 0 0 0 ${2 * DISC_RADIUS}a1 1 0 0 0 0 ${-2 * DISC_RADIUS}Z`;
/** Copies the red channel to the others, and makes the noise opaque. */
const GRAY_NOISE_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 1];
/** Sets green and blue to 0.5, which a soft-light blend leaves unchanged. */
const RED_NOISE_MATRIX = [1, 0, 0, 0, 0, 0, 0, 0, 0, 0.5, 0, 0, 0, 0, 0.5, 0, 0, 0, 0, 1];

/** Extends past the limb, so that the blur softens only the terminator. */
function createShadowPath(phase: MoonView['phase']): string {
  const extent = 1.2 * DISC_RADIUS;
  const darkSideX = phase.longitudeDeg < 180 ? -extent : extent;
  return `M0 ${DISC_RADIUS}${createTerminatorArc(phase, DISC_RADIUS)}V${-extent}H${darkSideX}V${extent}H0Z`;
}

/** The near side of the Moon with its maria and its phase. */
export function MoonPicture({
  phase,
  latitudeDeg,
  size,
}: MoonView & { readonly size: number }): ReactElement {
  const mapColor = useSceneColor();
  const { isNight } = useAppTheme();
  const transform = [
    { translateX: size / 2 },
    { translateY: size / 2 },
    { scale: size / (2 * DISC_RADIUS) },
    { rotate: latitudeDeg < 0 ? Math.PI : 0 },
  ];
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Canvas style={{ width: size, height: size }}>
        <Group transform={transform}>
          <Group clip={DISC_PATH}>
            <Group layer>
              <Path path={DISC_PATH} color={mapColor(COLORS.highlands)} />
              {[1, 2, 3].map((seed) => (
                <Path key={seed} path={MARIA_PATH} color={mapColor(COLORS.maria)} opacity={0.36}>
                  <DiscretePathEffect length={7} deviation={2.4 * seed} seed={seed} />
                  <BlurMask blur={0.7 * seed ** 2} />
                </Path>
              ))}
              {[5, 0.8].map((blur) => (
                <Path
                  key={blur}
                  path={CRATERS_PATH}
                  color={mapColor(COLORS.craters)}
                  opacity={0.75}
                >
                  <BlurMask blur={blur} />
                </Path>
              ))}
              {[0.05, 0.22].map((frequency) => (
                <Path key={frequency} path={DISC_PATH} blendMode="softLight" opacity={0.55}>
                  <FractalNoise freqX={frequency} freqY={frequency} octaves={3} />
                  <ColorMatrix matrix={isNight ? RED_NOISE_MATRIX : GRAY_NOISE_MATRIX} />
                </Path>
              ))}
              <Path path={DISC_PATH}>
                <RadialGradient
                  c={{ x: 0, y: 0 }}
                  r={DISC_RADIUS}
                  colors={LIMB_COLORS}
                  positions={[0.72, 1]}
                />
              </Path>
              <Path path={createShadowPath(phase)} color={mapColor(COLORS.shadow)} opacity={0.89}>
                <BlurMask blur={2.5} />
              </Path>
            </Group>
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}
