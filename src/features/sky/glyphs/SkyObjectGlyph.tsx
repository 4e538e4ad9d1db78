import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { computePlanetAspect } from '../../../core/astronomy/appearance';
import { computeMoonPhase } from '../../../core/astronomy/moonPhase';
import type { BodyId, SkyObject } from '../../../core/astronomy/SkyObject';
import { MoonSphere } from '../moon/MoonPicture';
import { BodyShape } from './BodyShape';
import { ConstellationShape } from './ConstellationShape';
import { DeepSkyShape } from './DeepSkyShape';
import { Glow } from './Glow';
import { selectStarColor, STARLIGHT_COLOR, useSceneColor } from './glyphColors';
import { GlyphFrame } from './GlyphFrame';
import { PHOTOGRAPHS } from './photographs';
import { SatelliteShape } from './SatelliteShape';
import { RoundSceneImage } from './SceneImage';

const BODY_RADII: Record<BodyId, number> = {
  sun: 11,
  moon: 15,
  mercury: 10,
  venus: 12,
  mars: 12,
  jupiter: 15,
  saturn: 8.7,
  uranus: 12,
  neptune: 12,
};
const SPARKLE_PATH = 'M0 -15L1.5 -1.5L15 0L1.5 1.5L0 15L-1.5 1.5L-15 0L-1.5 -1.5Z';

interface SkyObjectShapeProps {
  readonly object: SkyObject;
  /** With `latitudeDeg`, it selects the phase and orientation of a body. */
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
        <MoonSphere
          phase={computeMoonPhase(unixTimeMs)}
          latitudeDeg={latitudeDeg}
          radius={BODY_RADII.moon}
        />
      ) : (
        <G transform={`rotate(${latitudeDeg < 0 ? 180 : 0})`}>
          <BodyShape
            bodyId={object.id}
            radius={BODY_RADII[object.id]}
            aspect={object.id === 'sun' ? undefined : computePlanetAspect(object.id, unixTimeMs)}
          />
        </G>
      );
    case 'star':
      return (
        <>
          <Glow color={selectStarColor(object.colorIndex)} radius={16} opacity={0.8} />
          <Path d={SPARKLE_PATH} fill={mapColor(selectStarColor(object.colorIndex))} />
          <Circle r={2.6} fill={mapColor(STARLIGHT_COLOR)} />
        </>
      );
    case 'deepSky': {
      const photograph = PHOTOGRAPHS[object.id];
      return photograph ? (
        <RoundSceneImage asset={photograph.thumbnailAsset} radius={20} />
      ) : (
        <DeepSkyShape type={object.type} />
      );
    }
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
