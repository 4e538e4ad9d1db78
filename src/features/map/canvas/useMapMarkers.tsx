import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { selectNearest } from '../../../core/geodesy/selectNearest';
import type { MarkerLabel } from '../../../core/map/annotationOverlays';
import { type NameFrame, type NameSide, selectNameSides } from '../../../core/map/selectNameSides';
import { type MapCamera, projectPosition, unwrapLongitudeDeg } from '../../../core/map/viewport';
import { rotatePoint, type ScreenPoint } from '../../../core/projection/screenGeometry';
import type { MapMarker } from '../../../services/media/MapRenderer';
import type { TargetColour } from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';
import type { MapContent, MapTarget, NamableMarker } from './MapContent';
import { MarkerName } from './MarkerName';
import { MapPositionMarker } from './PositionMarker';
import type { MapCameraControl } from './useMapCamera';

const MARKER_SIZE = 92;
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-5 -7 -15 -18 -15 -28A15 15 0 0 1 15 -28C15 -18 5 -7 0 0Z';

/** Each marker is a native view that moves on every frame. */
const MAXIMUM_TARGET_COUNT = 40;
/** The user is above a trail's markers, and below those that can be pressed. */
export const Z_INDICES = { user: 1, target: 2, pin: 3, selection: 4 };

function DroppedPin({ colour }: { readonly colour: TargetColour }): ReactElement {
  const theme = useAppTheme();
  const { fill, outline, glyph } = getPinColors(colour, theme);
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={createCenteredViewBox(MARKER_SIZE)}>
      <Circle r={26} fill={theme.targetColors[colour]} fillOpacity={0.16} />
      <Path d={PIN_PATH} fill={fill} stroke={outline} strokeWidth={NIGHT_OUTLINE_WIDTH} />
      <Circle cy={-28} r={5.5} fill={glyph} />
    </Svg>
  );
}

function TargetPin({ target }: { readonly target: MapTarget }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.halo, { backgroundColor: colors.background }]}>
      <DestinationBadge destination={target} size={32} />
    </View>
  );
}

/** In dp from the centre of the view, which may be rotated. */
function projectToView({ lat, lon }: LatLon, camera: MapCamera): ScreenPoint {
  const position = { lat, lon: unwrapLongitudeDeg(lon, camera.center.lon) };
  const northUpPoint = projectPosition(position, camera, { width: 0, height: 0 });
  return rotatePoint(northUpPoint, -(camera.bearingDeg ?? 0));
}

function addName(marker: MapMarker, side: NameSide | null): MapMarker {
  const content = (
    <View style={styles.touchTarget}>
      {marker.content}
      {side !== null && <MarkerName name={marker.label} side={side} />}
    </View>
  );
  return { ...marker, content };
}

/** The markers of `content`, and where each shows its name. */
export function useMapMarkers(
  content: MapContent,
  { idleCamera, upBearingDeg }: MapCameraControl,
  nameFrame: NameFrame,
): { readonly markers: MapMarker[]; readonly labels: MarkerLabel[] } {
  const { targets, onPressTarget, polylines, pin, pinColour = 'pink', userPosition } = content;
  const { t } = useLocalization();
  const { center } = idleCamera;
  const nearestTargets = useMemo(
    () => selectNearest(center, targets ?? [], MAXIMUM_TARGET_COUNT).map(({ item }) => item),
    [center, targets],
  );
  const lines = useMemo(
    () =>
      (polylines ?? []).map(({ points }) =>
        points.map((point) => projectToView(point, idleCamera)),
      ),
    [idleCamera, polylines],
  );

  const markers = nearestTargets
    .map((target): NamableMarker => ({
      id: `target-${target.id}`,
      position: target,
      label: target.name,
      // The screen around a static map already names its target.
      showsLabel: !content.isStatic,
      zIndex: Z_INDICES.target,
      onPress: onPressTarget && (() => onPressTarget(target.id)),
      content: <TargetPin target={target} />,
    }))
    // A stable order keeps React from moving the native views after each pan.
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .concat(content.markers ?? []);
  if (userPosition) {
    markers.push({
      id: 'user',
      position: userPosition,
      label: t('map.yourPosition'),
      zIndex: Z_INDICES.user,
      content: <MapPositionMarker upBearingDeg={upBearingDeg} />,
    });
  }
  if (pin) {
    markers.push({
      id: 'pin',
      position: pin,
      label: t('map.droppedPin'),
      zIndex: Z_INDICES.pin,
      content: <DroppedPin colour={pinColour} />,
    });
  }

  const sides = selectNameSides(
    markers.map(({ position, label, showsLabel }) => ({
      ...projectToView(position, idleCamera),
      name: showsLabel ? label : null,
    })),
    lines,
    nameFrame,
  );
  return {
    markers: markers.map((marker, index) =>
      marker.showsLabel ? addName(marker, sides[index]) : marker,
    ),
    labels: markers.map(({ position: { lat, lon }, label }, index) => ({
      lat,
      lon,
      name: label,
      side: sides[index],
    })),
  };
}

const styles = StyleSheet.create({
  touchTarget: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { padding: 2, borderRadius: RADII.full },
});
