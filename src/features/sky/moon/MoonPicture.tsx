import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import moonAsset from '../../../../assets/sky/pictures/moon.jpg';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import type { MoonView } from '../glyphs/MoonShape';
import { RoundSceneImage } from '../glyphs/SceneImage';
import { LimbShading, PhaseShading } from '../glyphs/sphereShading';

/** The photographed near side of the Moon with its phase, around (0, 0), inside an `Svg`. */
export function MoonSphere({
  phase,
  latitudeDeg,
  radius,
}: MoonView & { readonly radius: number }): ReactElement {
  return (
    <G transform={`rotate(${latitudeDeg < 0 ? 180 : 0})`}>
      <RoundSceneImage asset={moonAsset} radius={radius} />
      <LimbShading radius={radius} opacity={0.25} />
      <PhaseShading phase={phase} radius={radius} />
    </G>
  );
}

export function MoonPicture({ size, ...view }: MoonView & { readonly size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        <MoonSphere {...view} radius={size / 2} />
      </Svg>
    </View>
  );
}
