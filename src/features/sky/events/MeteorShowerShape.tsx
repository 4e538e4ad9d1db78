import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { MeteorShower } from '../../../core/astronomy/events/SkyEvent';
import { ConstellationShape } from '../glyphs/ConstellationShape';
import { Glow } from '../glyphs/Glow';
import { STARLIGHT_COLOR, useSceneColor } from '../glyphs/glyphColors';

const TRAIL_COLOR = '#8FB8FF';
/** Decorative. `start` and `end` are distances from the radiant. */
const TRAILS = [
  { angleDeg: 20, start: 8, end: 19.5 },
  { angleDeg: 68, start: 10, end: 18 },
  { angleDeg: 112, start: 9, end: 19 },
  { angleDeg: 165, start: 10, end: 16 },
  { angleDeg: 232, start: 9, end: 18 },
  { angleDeg: 290, start: 10, end: 17 },
  { angleDeg: 335, start: 9, end: 18 },
];

interface MeteorShowerShapeProps {
  readonly shower: MeteorShower;
  /** A large drawing has finer trails, around the figure of the radiant's constellation. */
  readonly isLarge: boolean;
}

/** Trails that diverge from (0, 0), within 20 units of it, inside an `Svg`. */
export function MeteorShowerShape({ shower, isLarge }: MeteorShowerShapeProps): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  const headRadius = isLarge ? 0.45 : 1.1;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset={0} stopColor={mapColor(TRAIL_COLOR)} stopOpacity={0.2} />
          <Stop offset={1} stopColor={mapColor(STARLIGHT_COLOR)} />
        </LinearGradient>
      </Defs>
      <Glow color={TRAIL_COLOR} radius={20} opacity={0.3} />
      {isLarge && (
        <G transform="scale(0.45)">
          <ConstellationShape constellation={shower.radiant} />
        </G>
      )}
      {TRAILS.map(({ angleDeg, start, end }) => (
        <Path
          key={angleDeg}
          d={`M0 ${isLarge ? start : start / 3}L${headRadius} ${end - headRadius}a${headRadius} ${headRadius} 0 0 1 ${-2 * headRadius} 0Z`}
          fill={`url(#${gradientId})`}
          transform={`rotate(${angleDeg})`}
        />
      ))}
    </>
  );
}
