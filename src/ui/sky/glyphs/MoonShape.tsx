import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { MoonPhase } from '../../../core/astronomy/moonPhase';
import { useSceneColor } from '../useSceneColor';
import { BODY_COLORS, MOON_SHADOW_COLOR } from './glyphPalette';

export interface MoonView {
  readonly phase: Pick<MoonPhase, 'longitudeDeg' | 'illuminatedFraction'>;
  /** South of the equator, the Moon is drawn with its south pole up. */
  readonly latitudeDeg: number;
}

/** The SVG path of the sunlit part of a disc around (0, 0), with lunar north up. */
export function createSunlitPath(
  { longitudeDeg, illuminatedFraction }: MoonView['phase'],
  radius: number,
): string {
  const isWaxing = longitudeDeg < 180;
  const isGibbous = illuminatedFraction > 0.5;
  const terminatorRadius = (radius * Math.abs(2 * illuminatedFraction - 1)).toFixed(3);
  const limb = `A${radius} ${radius} 0 0 ${isWaxing ? 1 : 0} 0 ${radius}`;
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${isWaxing === isGibbous ? 1 : 0} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}

export function MoonShape({
  phase,
  latitudeDeg,
  radius,
}: MoonView & { readonly radius: number }): ReactElement {
  const mapColor = useSceneColor();
  return (
    <G transform={`rotate(${latitudeDeg < 0 ? 180 : 0})`}>
      <Circle r={radius} fill={mapColor(MOON_SHADOW_COLOR)} />
      <Path
        testID="moon-sunlit-part"
        d={createSunlitPath(phase, radius)}
        fill={mapColor(BODY_COLORS.moon)}
      />
    </G>
  );
}
