import { useMemo } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { LIBRARY_CATEGORIES } from '../../../core/library/LibraryPlace';
import { listMajorLibraryPlaces } from '../../../core/library/nearbyPlaces';
import {
  createClearanceOverlay,
  createLandmarkOverlay,
  createRingOverlay,
  type MarkerLabel,
} from '../../../core/map/annotationOverlays';
import type { Graticule } from '../../../core/map/computeGraticule';
import {
  createGraticuleOverlay,
  createLandOverlay,
  createPolylineOverlay,
  createShadeOverlay,
  type MapOverlay,
  sampleGreatCircle,
} from '../../../core/map/overlays';
import { computeScaleBar } from '../../../core/map/scaleBar';
import { computeMetresPerDp, type MapCamera } from '../../../core/map/viewport';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { MapContent } from './MapContent';
import { MAP_PALETTES } from './mapPalettes';

const GUIDE_LINE_WIDTH_DP = 3;
const MAXIMUM_RING_SPACING_DP = 110;
const RING_COUNT = 8;
/** The labels of further rings would reach the scale bar. */
const LABELLED_RING_COUNT = 4;
const LANDMARK_RADIUS_DP = 600;
const MAXIMUM_LANDMARK_COUNT = 40;

/** What is drawn where there are no tiles. */
export interface Backdrop {
  readonly camera: MapCamera;
  /** Null where online tiles fill the view. */
  readonly graticule: Graticule | null;
  readonly ringCenter: LatLon | null;
  readonly hasLand: boolean;
  readonly hasLandmarks: boolean;
}

function useRingOverlay({ camera, ringCenter }: Backdrop): MapOverlay | null {
  const { formatter, units } = useLocalization();
  const palette = MAP_PALETTES[useAppTheme().name];
  const metresPerDp = computeMetresPerDp(camera);
  return useMemo(() => {
    if (ringCenter === null) {
      return null;
    }
    const { value, unitName, widthDp } = computeScaleBar(
      metresPerDp,
      MAXIMUM_RING_SPACING_DP,
      units,
    );
    const rings = {
      center: ringCenter,
      spacingM: widthDp * metresPerDp,
      ringCount: RING_COUNT,
      distanceLabels: Array.from(
        { length: LABELLED_RING_COUNT },
        (_, index) => formatter.formatQuantity(value * (index + 1), unitName).text,
      ),
      cardinalLabels: [0, 90, 180, 270].map(
        (bearingDeg) => formatter.formatBearing(bearingDeg).unit,
      ),
    };
    return createRingOverlay(rings, palette);
  }, [formatter, metresPerDp, palette, ringCenter, units]);
}

export function useBackdropOverlays(backdrop: Backdrop): (MapOverlay | null)[] {
  const { camera, graticule, hasLand, hasLandmarks } = backdrop;
  const { language } = useLocalization();
  const palette = MAP_PALETTES[useAppTheme().name];
  const land = useMemo(
    () => (hasLand ? createLandOverlay(palette.land) : null),
    [hasLand, palette],
  );
  const grid = useMemo(
    () => graticule && createGraticuleOverlay(graticule, palette.grid),
    [graticule, palette],
  );
  const landmarks = useMemo(() => {
    if (!hasLandmarks) {
      return null;
    }
    const radiusM = LANDMARK_RADIUS_DP * computeMetresPerDp(camera);
    const places = listMajorLibraryPlaces({
      center: camera.center,
      radiusM,
      categories: LIBRARY_CATEGORIES,
      language,
      limit: MAXIMUM_LANDMARK_COUNT,
    });
    return createLandmarkOverlay(places, palette);
  }, [camera, hasLandmarks, language, palette]);
  return [land, grid, useRingOverlay(backdrop), landmarks];
}

/** The shade and the lines of `content`, and the clearance of the map's labels around `markerLabels`. */
export function useContentOverlays(
  { polylines, shadedAreas, pin, guideLineEnd = pin, userPosition }: MapContent,
  markerLabels: readonly MarkerLabel[] | null,
): (MapOverlay | null)[] {
  const { colors, name } = useAppTheme();
  const { routeCasing } = MAP_PALETTES[name];
  const shade = useMemo(
    () => (shadedAreas ? createShadeOverlay(shadedAreas, colors.background) : null),
    [colors, shadedAreas],
  );
  const lines = useMemo(
    () => (polylines ? createPolylineOverlay('polylines', polylines, routeCasing) : null),
    [polylines, routeCasing],
  );
  const guideLine = useMemo(() => {
    if (!userPosition || !guideLineEnd) {
      return null;
    }
    const points = sampleGreatCircle(userPosition, guideLineEnd);
    return createPolylineOverlay(
      'guide',
      [{ points, pattern: 'dotted', color: colors.onSurface, widthDp: GUIDE_LINE_WIDTH_DP }],
      routeCasing,
    );
  }, [colors, guideLineEnd, routeCasing, userPosition]);
  // Compared by value, because each render creates the markers anew.
  const labelsJson = JSON.stringify(markerLabels);
  const clearance = useMemo(() => {
    const labels: MarkerLabel[] | null = JSON.parse(labelsJson);
    return labels && createClearanceOverlay(labels);
  }, [labelsJson]);
  return [shade, lines, guideLine, clearance];
}
