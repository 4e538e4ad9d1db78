import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { MoonPhase } from '../../../core/astronomy/moonPhase';
import { BODY_COLORS, MOON_SHADOW_COLOR, useSceneColor } from './glyphColors';

export interface MoonView {
  readonly phase: Pick<MoonPhase, 'longitudeDeg' | 'illuminatedFraction'>;
  /** South of the equator, the Moon is drawn with its south pole up. */
  readonly latitudeDeg: number;
}

export const FULL_PHASE: MoonView['phase'] = { longitudeDeg: 180, illuminatedFraction: 1 };

/** The SVG arc from the south pole to the north pole of a disc around (0, 0), with north up. */
function createTerminatorArc(
  { longitudeDeg, illuminatedFraction }: MoonView['phase'],
  radius: number,
): string {
  const isWaxing = longitudeDeg < 180;
  const isGibbous = illuminatedFraction > 0.5;
  const minorRadius = (radius * Math.abs(2 * illuminatedFraction - 1)).toFixed(3);
  return `A${minorRadius} ${radius} 0 0 ${isWaxing === isGibbous ? 1 : 0} 0 ${-radius}`;
}

/** The SVG path of the sunlit part of a disc around (0, 0), with lunar north up. */
export function createSunlitPath(phase: MoonView['phase'], radius: number): string {
  const limb = `A${radius} ${radius} 0 0 ${phase.longitudeDeg < 180 ? 1 : 0} 0 ${radius}`;
  return `M0 ${-radius}${limb}${createTerminatorArc(phase, radius)}Z`;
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
