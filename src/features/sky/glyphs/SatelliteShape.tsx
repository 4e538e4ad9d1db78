import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { FEATURED_SATELLITES, type Satellite } from '../../../core/astronomy/satellites/Satellite';
import { useSceneColor } from './glyphColors';

const COLORS = { hull: '#E4E9ED', solarCells: '#7FA6E0' };
/** `panels` are centre lines, which a dashed stroke turns into rows of cells. */
const SHAPES = {
  station: {
    rotationDeg: -14,
    panels: 'M-13 -10V10.4M-8 -10V10.4M8 -10V10.4M13 -10V10.4',
    panelWidth: 4,
    hull: 'M-15 -0.7h30v1.4h-30ZM-1.6 -7h3.2v16h-3.2ZM-4 -6h8v2.6h-8ZM-3.6 5h7.2v1.2h-7.2Z',
  },
  satellite: {
    rotationDeg: -40,
    panels: 'M-5.5 0H-17M5.5 0H17',
    panelWidth: 8,
    hull: 'M-6 -0.6h12v1.2h-12ZM-3.6 -6h7.2v11h-7.2ZM-4 9a4 3.6 0 0 1 8 0Z',
  },
};

export function SatelliteShape({ satellite }: { readonly satellite: Satellite }): ReactElement {
  const mapColor = useSceneColor();
  const key = FEATURED_SATELLITES[satellite.id];
  const { rotationDeg, panels, panelWidth, hull } =
    SHAPES[key === 'iss' || key === 'tiangong' ? 'station' : 'satellite'];
  return (
    <G transform={`rotate(${rotationDeg})`}>
      <Path
        d={panels}
        stroke={mapColor(COLORS.solarCells)}
        strokeWidth={panelWidth}
        strokeDasharray="2.4 0.5"
      />
      <Path d={hull} fill={mapColor(COLORS.hull)} />
    </G>
  );
}
