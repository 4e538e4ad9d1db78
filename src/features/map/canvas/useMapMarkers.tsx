import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { selectNearest } from '../../../core/geodesy/selectNearest';
import type { MapMarker } from '../../../services/media/MapRenderer';
import type { TargetColour } from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';
import type { MapContent } from './MapContent';
import { PositionMarker } from './PositionMarker';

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

export function useMapMarkers(
  { targets, onPressTarget, markers = [], pin, pinColour = 'pink', userPosition }: MapContent,
  center: LatLon,
): MapMarker[] {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const nearestTargets = useMemo(
    () => selectNearest(center, targets ?? [], MAXIMUM_TARGET_COUNT),
    [center, targets],
  );

  const allMarkers = nearestTargets
    .map(({ item: target }): MapMarker => ({
      id: `target-${target.id}`,
      position: target,
      label: target.name,
      zIndex: TARGET_Z_INDEX,
      onPress: onPressTarget && (() => onPressTarget(target.id)),
      content: (
        <View style={styles.touchTarget}>
          <View style={[styles.halo, { backgroundColor: colors.background }]}>
            <DestinationBadge destination={target} size={32} />
          </View>
        </View>
      ),
    }))
    // A stable order keeps React from moving the native views after each pan.
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .concat(markers);
  if (userPosition) {
    allMarkers.push({
      id: 'user',
      position: userPosition,
      label: t('map.yourPosition'),
      content: <PositionMarker />,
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
  return allMarkers;
}

const styles = StyleSheet.create({
  touchTarget: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { padding: 2.5, borderRadius: RADII.full },
});
