import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { selectNearest } from '../../../core/geodesy/selectNearest';
import type { NamedPoint } from '../../../core/map/annotationOverlays';
import { MARKER_NAME_LAYOUT, selectNamedMarkers } from '../../../core/map/selectNamedMarkers';
import type { MapMarker } from '../../../services/media/MapRenderer';
import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';
import type { MapContent, MapTarget } from './MapContent';
import { MapPositionMarker } from './PositionMarker';
import type { MapCameraControl } from './useMapCamera';

const MARKER_SIZE = 92;
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-5 -7 -15 -18 -15 -28A15 15 0 0 1 15 -28C15 -18 5 -7 0 0Z';

/** Each marker is a native view that moves on every frame. */
const MAXIMUM_TARGET_COUNT = 40;
const TARGET_Z_INDEX = 1;
const PIN_Z_INDEX = 2;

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

function MarkerName({ name }: { readonly name: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.nameFrame}>
      <AppText
        variant="labelLarge"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.name,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {name}
      </AppText>
    </View>
  );
}

function TargetPin({
  target,
  hasName,
}: {
  readonly target: MapTarget;
  readonly hasName: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.halo, { backgroundColor: colors.background }]}>
        <DestinationBadge destination={target} size={32} />
      </View>
      {hasName && <MarkerName name={target.name} />}
    </View>
  );
}

/** The markers of `content`, and for each its position and the name that it shows, if any. */
export function useMapMarkers(
  {
    targets,
    onPressTarget,
    markers = [],
    pin,
    pinColour = 'pink',
    userPosition,
    isStatic,
  }: MapContent,
  { idleCamera, liveCamera }: MapCameraControl,
): { readonly markers: MapMarker[]; readonly labels: NamedPoint[] } {
  const { t } = useLocalization();
  const { center } = idleCamera;
  const nearestTargets = useMemo(
    () => selectNearest(center, targets ?? [], MAXIMUM_TARGET_COUNT).map(({ item }) => item),
    [center, targets],
  );
  const candidates = [
    ...nearestTargets.map((target) => ({ name: target.name, position: target })),
    ...markers
      .filter(({ showsLabel }) => showsLabel)
      .map(({ label, position }) => ({ name: label, position })),
  ].map(({ name, position }) => ({ name, position, lat: position.lat, lon: position.lon }));
  const namedCandidates = isStatic
    ? []
    : selectNamedMarkers(candidates, userPosition ? [userPosition] : [], idleCamera);
  const namedPositions = new Set<LatLon>(namedCandidates.map(({ position }) => position));

  function addName(marker: MapMarker): MapMarker {
    const content = (
      <View style={styles.touchTarget}>
        {marker.content}
        {namedPositions.has(marker.position) && <MarkerName name={marker.label} />}
      </View>
    );
    return { ...marker, content };
  }

  const allMarkers = nearestTargets
    .map((target): MapMarker => ({
      id: `target-${target.id}`,
      position: target,
      label: target.name,
      zIndex: TARGET_Z_INDEX,
      onPress: onPressTarget && (() => onPressTarget(target.id)),
      content: <TargetPin target={target} hasName={namedPositions.has(target)} />,
    }))
    // A stable order keeps React from moving the native views after each pan.
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .concat(markers.map((marker) => (marker.showsLabel ? addName(marker) : marker)));
  if (userPosition) {
    allMarkers.push({
      id: 'user',
      position: userPosition,
      label: t('map.yourPosition'),
      content: <MapPositionMarker liveCamera={liveCamera} />,
    });
  }
  if (pin) {
    allMarkers.push({
      id: 'pin',
      position: pin,
      label: t('map.droppedPin'),
      zIndex: PIN_Z_INDEX,
      content: <DroppedPin colour={pinColour} />,
    });
  }
  const labels = allMarkers.map(({ position, label }) => ({
    lat: position.lat,
    lon: position.lon,
    name: namedPositions.has(position) ? label : '',
  }));
  return { markers: allMarkers, labels };
}

const styles = StyleSheet.create({
  touchTarget: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { padding: 2, borderRadius: RADII.full },
  nameFrame: {
    position: 'absolute',
    top: (MINIMUM_TOUCH_SIZE - MARKER_NAME_LAYOUT.height) / 2 - MARKER_NAME_LAYOUT.offset,
    width: MARKER_NAME_LAYOUT.maximumWidth,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  name: {
    fontSize: 13,
    lineHeight: MARKER_NAME_LAYOUT.height - 2,
    paddingHorizontal: 8,
    borderRadius: MARKER_NAME_LAYOUT.height / 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
