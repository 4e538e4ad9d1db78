import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { DeepSkyType } from '../../../core/astronomy/SkyObject';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { Glow } from './Glow';
import { STARLIGHT_COLOR, useSceneColor } from './glyphColors';

const COLORS = { hydrogen: '#E77FB0', dust: '#7FA2F0', oxygen: '#6FD6D0', oldStars: '#FFE9C4' };
const GOLDEN_ANGLE_DEG = 137.5;

interface StarFieldProps {
  readonly starCount: number;
  readonly fieldRadius: number;
  readonly starRadius: number;
}

/** Decorative stars of three sizes, on a spiral around (0, 0). */
export function StarField({ starCount, fieldRadius, starRadius }: StarFieldProps): ReactElement {
  const mapColor = useSceneColor();
  return (
    <G fill={mapColor(STARLIGHT_COLOR)}>
      {Array.from({ length: starCount }, (_, index) => {
        const distance = fieldRadius * Math.sqrt((index + 0.5) / starCount);
        const { x, y } = computePolarPoint((index + 1) * GOLDEN_ANGLE_DEG, distance);
        return <Circle key={index} cx={x} cy={y} r={starRadius * (1 - 0.22 * (index % 3))} />;
      })}
    </G>
  );
}

/** The symbol of a type of deep-sky object, within 20 units of (0, 0). */
export function DeepSkyShape({ type }: { readonly type: DeepSkyType }): ReactElement {
  const mapColor = useSceneColor();
  switch (type) {
    case 'galaxy':
      return (
        <G transform="rotate(-32)">
          <Glow color={COLORS.dust} radius={21} verticalRadius={10} />
          <Glow color={COLORS.oldStars} radius={13} verticalRadius={5.5} />
          <Glow color={STARLIGHT_COLOR} radius={4} />
        </G>
      );
    case 'nebula':
    case 'supernovaRemnant':
      return (
        <>
          <Glow color={COLORS.hydrogen} radius={18} x={-2} y={2} opacity={0.85} />
          <Glow color={COLORS.dust} radius={13} x={5} y={-5} opacity={0.8} />
          <StarField starCount={4} fieldRadius={9} starRadius={1.2} />
        </>
      );
    case 'planetaryNebula':
      return (
        <>
          <Glow color={COLORS.oxygen} radius={17} opacity={0.8} />
          <Circle
            r={10}
            fill="none"
            stroke={mapColor(COLORS.hydrogen)}
            strokeWidth={3}
            opacity={0.6}
          />
          <Glow color={STARLIGHT_COLOR} radius={3} />
        </>
      );
    case 'globularCluster':
    case 'starCloud':
      return (
        <>
          <Glow color={COLORS.oldStars} radius={16} opacity={0.9} />
          <StarField starCount={26} fieldRadius={13} starRadius={0.85} />
        </>
      );
    default:
      return (
        <>
          <Glow color={COLORS.dust} radius={19} opacity={0.55} />
          <StarField
            starCount={{ openCluster: 8, asterism: 4, doubleStar: 2 }[type]}
            fieldRadius={13}
            starRadius={1.8}
          />
        </>
      );
  }
}
