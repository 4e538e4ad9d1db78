import { type ReactElement, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { classifyHeadingAccuracy } from '../../../core/orientation/heading';
import { useAppTheme } from '../../theme/AppTheme';
import { computePolarPoint } from '../polarGeometry';
import { computeFaceRadius, type DialPartProps } from './dialGeometry';
import { DialDrawing } from './DialLayer';

/** Two arcs that meet at the top, because one SVG arc cannot span the 360° of a ±180° error. */
function createArcPath(errorDeg: number, arcRadius: number): string {
  const { x, y } = computePolarPoint(errorDeg, arcRadius);
  const arcCommand = `A${arcRadius} ${arcRadius} 0 0 1`;
  return `M${-x} ${y}${arcCommand} 0 ${-arcRadius}${arcCommand} ${x} ${y}`;
}

interface DialIndexProps extends DialPartProps {
  readonly errorDeg: number;
}

/** The fixed mark at the top of the dial, and the sector of ± `errorDeg` below it. */
export function DialIndex({ radius, errorDeg }: DialIndexProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const isPoor = classifyHeadingAccuracy(errorDeg) === 'poor';
  const color = isPoor ? colors.warning : colors.onSurface;
  const faceRadius = computeFaceRadius(radius);
  const arcPath = createArcPath(errorDeg, faceRadius);
  return (
    <DialDrawing radius={radius}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={faceRadius} gradientUnits="userSpaceOnUse">
          <Stop offset={0.15} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={isPoor ? 0.32 : 0.22} />
        </RadialGradient>
      </Defs>
      <Path d={`${arcPath}L0 0Z`} fill={`url(#${gradientId})`} />
      {isPoor && (
        <Path d={arcPath} fill="none" stroke={color} strokeWidth={2} strokeDasharray="4 4" />
      )}
      <Path d={`M0 ${-radius - 12}v28`} stroke={color} strokeWidth={3} strokeLinecap="round" />
    </DialDrawing>
  );
}
