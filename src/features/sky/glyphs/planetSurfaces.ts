import type { OrreryPlanetId } from '../../../core/astronomy/ephemeris';

/** A soft ellipse. Lengths are in radii of the planet, with y down. */
type Marking = readonly [x: number, y: number, radiusX: number, radiusY: number, color: string];

interface PlanetSurface {
  /** Colours at equal steps from the north pole to the south pole. */
  readonly bandColors: readonly string[];
  readonly markings: readonly Marking[];
}

function createSurface(bandColorList: string, markings: readonly Marking[] = []): PlanetSurface {
  return { bandColors: bandColorList.split(' '), markings };
}

/** Illustrations: the markings do not follow a planet's rotation. */
export const PLANET_SURFACES: Readonly<Record<OrreryPlanetId, PlanetSurface>> = {
  mercury: createSurface('#B5AEA4 #C9C1B5 #A9A299', [
    [-0.3, -0.25, 0.55, 0.4, '#7D7770'],
    [0.35, 0.2, 0.45, 0.5, '#857E76'],
    [-0.2, 0.45, 0.16, 0.16, '#F1ECE3'],
  ]),
  venus: createSurface('#EFE2C0 #F9EFD2 #EBD6A4 #FBF0D0 #EED9A8 #F7EBCB #EADBB6'),
  earth: createSurface('#E9F4FA #3F8FE0 #2F7AD6 #3F8FE0 #E9F4FA', [
    [-0.1, -0.1, 0.7, 0.55, '#5CEBBB'],
  ]),
  mars: createSurface('#D08A5E #E8925E #EE9A62 #D9804F #C98058', [
    [0.24, -0.02, 0.3, 0.46, '#5E463E'],
    [0.46, 0.24, 0.44, 0.24, '#684A3F'],
    [-0.26, 0.24, 0.64, 0.2, '#684A3F'],
    [-0.46, -0.46, 0.3, 0.26, '#87563F'],
    [0.2, 0.58, 0.3, 0.2, '#F6BE8E'],
    [0, -0.88, 0.4, 0.11, '#FFFFFF'],
  ]),
  jupiter: createSurface(
    '#8E8373 #A0927C #B3A084 #CDBB9C #AE8F6C #E6D7BA #C79F74 #F3E9D3 #B9794F #A96A47 #F0E2C6 #E7CFA5 #F3E8D0 #B67C55 #C08C64 #F1E5CC #E9DABD #B99C78 #D9C8A8 #B09E82 #9C8F7A #8A8070',
    [
      [0.32, 0.39, 0.34, 0.19, '#F6ECD8'],
      [0.32, 0.39, 0.26, 0.16, '#C9603A'],
      [0.32, 0.39, 0.2, 0.12, '#C0502E'],
      [-0.35, 0.27, 0.3, 0.05, '#F3E8D0'],
      [-0.2, -0.12, 0.22, 0.05, '#7E5A48'],
    ],
  ),
  saturn: createSurface(
    '#9A9478 #B9A97F #D3BC88 #C7AB76 #E6CF9A #D6B880 #F3E2B2 #EBD5A0 #D2B57E #DEC792 #BFAB7E #A09678',
  ),
  uranus: createSurface('#D3F0F0 #B4E4E9 #A5DEE5 #98D2DE'),
  neptune: createSurface('#7C9CE8 #8CB0F7 #7499F0 #86AAF5 #6A8CE0', [
    [-0.25, 0.25, 0.3, 0.16, '#4A68C0'],
  ]),
};
