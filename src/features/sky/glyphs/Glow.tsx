import { type ReactElement, useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useSceneColor } from './glyphColors';

interface GlowProps {
  readonly color: string;
  readonly radius: number;
  /** Makes an ellipse. */
  readonly verticalRadius?: number;
  readonly x?: number;
  readonly y?: number;
  readonly opacity?: number;
}

/** An SVG disc that fades toward its edge. */
export function Glow({
  color,
  radius,
  verticalRadius = radius,
  x = 0,
  y = 0,
  opacity = 1,
}: GlowProps): ReactElement {
  const gradientId = useId();
  const stopColor = useSceneColor()(color);
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={stopColor} stopOpacity={opacity * 0.36} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radius} ry={verticalRadius} fill={`url(#${gradientId})`} />
    </>
  );
}
