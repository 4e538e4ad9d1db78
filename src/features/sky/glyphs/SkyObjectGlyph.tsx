import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { computeMoonPhase } from '../../../core/astronomy/moonPhase';
import type { BodyId, SkyObject } from '../../../core/astronomy/SkyObject';
import { BodyShape } from './BodyShape';
import { ConstellationShape } from './ConstellationShape';
import { DeepSkyShape } from './DeepSkyShape';
import { Glow } from './Glow';
import { selectStarColor, STARLIGHT_COLOR, useSceneColor } from './glyphColors';
import { GlyphFrame } from './GlyphFrame';
import { MoonShape } from './MoonShape';
import { SatelliteShape } from './SatelliteShape';

const BODY_RADII: Record<BodyId, number> = {
  sun: 11,
  moon: 15,
  mercury: 8,
  venus: 12,
  mars: 11,
  jupiter: 15,
  saturn: 10,
  uranus: 12,
  neptune: 12,
};
const SPARKLE_PATH = 'M0 -15L1.5 -1.5L15 0L1.5 1.5L0 15L-1.5 1.5L-15 0L-1.5 -1.5Z';

interface SkyObjectShapeProps {
  readonly object: SkyObject;
  /** With `latitudeDeg`, it selects the phase and orientation of the Moon. */
  readonly unixTimeMs: number;
  readonly latitudeDeg: number;
}

/** A picture of `object` within 20 units of (0, 0), inside an `Svg`. */
export function SkyObjectShape({
  object,
  unixTimeMs,
  latitudeDeg,
}: SkyObjectShapeProps): ReactElement {
  const mapColor = useSceneColor();
  switch (object.kind) {
    case 'body':
      return object.id === 'moon' ? (
        <MoonShape
          phase={computeMoonPhase(unixTimeMs)}
          latitudeDeg={latitudeDeg}
          radius={BODY_RADII.moon}
        />
      ) : (
        <BodyShape bodyId={object.id} radius={BODY_RADII[object.id]} />
      );
    case 'star':
      return (
        <>
          <Glow color={selectStarColor(object.colorIndex)} radius={16} opacity={0.8} />
          <Path d={SPARKLE_PATH} fill={mapColor(selectStarColor(object.colorIndex))} />
          <Circle r={2.6} fill={mapColor(STARLIGHT_COLOR)} />
        </>
      );
    case 'deepSky':
      return <DeepSkyShape type={object.type} />;
    case 'constellation':
      return <ConstellationShape constellation={object} />;
    case 'satellite':
      return <SatelliteShape satellite={object} />;
  }
}

export function SkyObjectGlyph({
  size,
  ...shapeProps
}: SkyObjectShapeProps & { readonly size?: number }): ReactElement {
  return (
    <GlyphFrame size={size}>
      <SkyObjectShape {...shapeProps} />
    </GlyphFrame>
  );
}
