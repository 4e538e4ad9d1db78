import { useMemo } from 'react';

import type { Graticule } from '../../../core/map/computeGraticule';
import {
  createGraticuleOverlay,
  createLandOverlay,
  createPolylineOverlay,
  type MapOverlay,
  sampleGreatCircle,
} from '../../../core/map/overlays';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { MapContent } from './MapContent';
import { MAP_PALETTES } from './mapPalettes';

const GUIDE_LINE_WIDTH_DP = 2.5;

export function useMapOverlays(
  { polylines, pin, guideLineEnd = pin, userPosition }: MapContent,
  graticule: Graticule | null,
  needsLandUnderlay: boolean,
): MapOverlay[] {
  const { colors, name } = useAppTheme();
  const underlay = useMemo(() => {
    if (graticule) {
      return createGraticuleOverlay(graticule, MAP_PALETTES[name].grid);
    }
    return needsLandUnderlay ? createLandOverlay(MAP_PALETTES[name].land) : null;
  }, [graticule, name, needsLandUnderlay]);
  const polylineOverlay = useMemo(
    () => (polylines ? createPolylineOverlay('polylines', polylines) : null),
    [polylines],
  );
  const guideOverlay = useMemo(() => {
    if (!userPosition || !guideLineEnd) {
      return null;
    }
    const points = sampleGreatCircle(userPosition, guideLineEnd);
    return createPolylineOverlay('guide', [
      { points, pattern: 'dotted', color: colors.onSurface, widthDp: GUIDE_LINE_WIDTH_DP },
    ]);
  }, [colors, guideLineEnd, userPosition]);
  return [underlay, polylineOverlay, guideOverlay].filter((overlay) => overlay !== null);
}
