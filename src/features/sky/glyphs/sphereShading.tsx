import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { clampToRange } from '../../../core/math/numbers';
import { createSunlitPath, type MoonView } from './MoonShape';

const SHADOW_COLOR = '#000000';
/** Shifts of the illuminated fraction at half phase. One translucent layer each softens the edge. */
const TERMINATOR_OFFSETS = [-0.07, -0.055, -0.04, -0.028, -0.017, -0.008, 0, 0.007, 0.014, 0.02];
const LAYER_OPACITY = 0.18;

/** Darkens a disc around (0, 0) toward its edge, up to `opacity`. */
export function LimbShading({
  radius,
  opacity,
}: {
  readonly radius: number;
  readonly opacity: number;
}): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.35} stopColor={SHADOW_COLOR} stopOpacity={0} />
          <Stop offset={0.7} stopColor={SHADOW_COLOR} stopOpacity={0.22 * opacity} />
          <Stop offset={0.9} stopColor={SHADOW_COLOR} stopOpacity={0.58 * opacity} />
          <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={opacity} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** The night side of a sphere around (0, 0), with north up. */
export function PhaseShading({
  phase,
  radius,
}: Pick<MoonView, 'phase'> & { readonly radius: number }): ReactElement {
  const darkFraction = 1 - phase.illuminatedFraction;
  // The terminator is foreshortened near the limb.
  const offsetScale = 2 * Math.sqrt(darkFraction * phase.illuminatedFraction);
  return (
    <G fill={SHADOW_COLOR} fillOpacity={LAYER_OPACITY}>
      {TERMINATOR_OFFSETS.map((offset) => {
        // The night side has the shape of the sunlit side of the opposite phase.
        const oppositePhase = {
          longitudeDeg: (phase.longitudeDeg + 180) % 360,
          illuminatedFraction: clampToRange(darkFraction - offset * offsetScale, 0, 1),
        };
        return <Path key={offset} d={createSunlitPath(oppositePhase, radius)} />;
      })}
    </G>
  );
}
