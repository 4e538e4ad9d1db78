import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { PlanetId } from '../../../core/astronomy/SkyObject';
import { Glow } from './Glow';
import { BODY_COLORS, NIGHT_SKY_COLOR, useSceneColor } from './glyphColors';

export const BELT_COLOR = '#B9825A';
export const RING_COLOR = '#BFA877';
/** The top and bottom of each of Jupiter's belts, in radii from the centre. */
const JUPITER_BELTS = [
  [-0.72, -0.6],
  [-0.38, -0.14],
  [0.14, 0.38],
  [0.6, 0.7],
];

interface BodyShapeProps {
  readonly bodyId: PlanetId | 'sun' | 'earth';
  /** The Sun's glow and Saturn's rings extend to 1.9 times this. */
  readonly radius: number;
}

function createBeltPath([top, bottom]: number[], radius: number): string {
  const [topX, bottomX] = [top, bottom].map((height) => radius * Math.sqrt(1 - height * height));
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${-topX} ${top * radius}H${topX}${arc} ${bottomX} ${bottom * radius}H${-bottomX}${arc} ${-topX} ${top * radius}Z`;
}

/** The SVG path of Jupiter's belts on a disc around (0, 0). */
export function createBeltsPath(radius: number): string {
  return JUPITER_BELTS.map((belt) => createBeltPath(belt, radius)).join('');
}

/** The Sun or a planet around (0, 0), inside an `Svg`. */
export function BodyShape({ bodyId, radius }: BodyShapeProps): ReactElement {
  const mapColor = useSceneColor();
  const shadeId = useId();
  const disc = <Circle r={radius} fill={mapColor(BODY_COLORS[bodyId])} />;
  if (bodyId === 'sun') {
    return (
      <>
        <Glow color={BODY_COLORS.sun} radius={radius * 1.9} />
        {disc}
      </>
    );
  }
  const ring = { rx: radius * 1.8, ry: radius * 0.52 };
  const ringStyle = { fill: 'none', stroke: mapColor(RING_COLOR), strokeWidth: radius * 0.22 };
  return (
    <G transform={`rotate(${bodyId === 'saturn' ? -18 : 0})`}>
      <Defs>
        <RadialGradient id={shadeId} cx="38%" cy="35%" fx="38%" fy="35%" r="72%">
          <Stop offset={0.45} stopColor={mapColor(NIGHT_SKY_COLOR)} stopOpacity={0} />
          <Stop offset={1} stopColor={mapColor(NIGHT_SKY_COLOR)} stopOpacity={0.55} />
        </RadialGradient>
      </Defs>
      {bodyId === 'saturn' && <Ellipse {...ring} {...ringStyle} />}
      {disc}
      {bodyId === 'jupiter' && <Path d={createBeltsPath(radius)} fill={mapColor(BELT_COLOR)} />}
      <Circle r={radius} fill={`url(#${shadeId})`} />
      {bodyId === 'saturn' && (
        <Path d={`M${-ring.rx} 0A${ring.rx} ${ring.ry} 0 0 0 ${ring.rx} 0`} {...ringStyle} />
      )}
    </G>
  );
}
