import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { computeEquatorialDirection } from '../../../core/astronomy/frames';
import type { Constellation } from '../../../core/astronomy/SkyObject';
import { computeEnuAxes, convertEcefToEnu } from '../../../core/geodesy/ecef';
import { computeCentroid, type Vector3 } from '../../../core/math/vector3';
import { STARLIGHT_COLOR, useSceneColor } from './glyphColors';

const LINE_COLOR = '#7F9CCB';
const FIGURE_RADIUS = 17;

/** The figure with north up, in an orthographic projection, within 20 units of (0, 0). */
export function ConstellationShape({
  constellation,
}: {
  readonly constellation: Constellation;
}): ReactElement {
  const mapColor = useSceneColor();
  const axes = computeEnuAxes({
    lat: constellation.declinationDeg,
    lon: constellation.rightAscensionDeg,
  });
  const lines = constellation.lines.map((line) =>
    line.map((position) => convertEcefToEnu(computeEquatorialDirection(position), axes)),
  );
  const points = lines.flat();
  const center = computeCentroid(points);
  const scale =
    FIGURE_RADIUS / Math.max(...points.map(({ x, y }) => Math.hypot(x - center.x, y - center.y)));
  // East is to the left on the sky.
  const formatPoint = ({ x, y }: Vector3): string =>
    `${((center.x - x) * scale).toFixed(1)} ${((center.y - y) * scale).toFixed(1)}`;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('')}
        stroke={mapColor(LINE_COLOR)}
        strokeWidth={0.6}
      />
      <Path
        d={points.map((point) => `M${formatPoint(point)}h0.01`).join('')}
        stroke={mapColor(STARLIGHT_COLOR)}
        strokeWidth={1.6}
      />
    </G>
  );
}
