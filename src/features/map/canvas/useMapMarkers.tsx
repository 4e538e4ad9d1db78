import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { selectNearest } from '../../../core/geodesy/selectNearest';
import type { MapMarker } from '../../../services/media/MapRenderer';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { DroppedPin } from './DroppedPin';
import type { MapContent } from './MapContent';
import { PositionMarker } from './PositionMarker';

/** Each marker is a native view that moves on every frame. */
const MAXIMUM_TARGET_COUNT = 40;
const TARGET_Z_INDEX = 1;
const PIN_Z_INDEX = 2;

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
            <TargetBadge target={target} size={32} />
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
