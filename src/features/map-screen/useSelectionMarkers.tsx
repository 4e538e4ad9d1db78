import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeDestination } from '../../core/geodesy/bearing';
import { computeMetresPerDp, type MapCamera } from '../../core/map/viewport';
import { computeLeg, formatLegDistance } from '../../runtime/destinations/Leg';
import type { MapMarker } from '../../services/media/MapRenderer';
import { AppText } from '../../ui/components/AppText';
import { Icon } from '../../ui/components/Icon';
import { TARGET_ICON_NAMES } from '../../ui/components/targetIconNames';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import type { NamableMarker } from '../map/canvas/MapContent';
import { Z_INDICES } from '../map/canvas/useMapMarkers';
import type { MapSelection } from './MapSelection';

const HALO_SIZE = 60;
const SELECTED_PIN_SIZE = 40;
const PIN_SIZE = 28;
const MINIMUM_LABELLED_LENGTH_DP = 130;

function PlacePin({
  place,
  isSelected,
}: {
  readonly place: MapSelection;
  readonly isSelected: boolean;
}): ReactElement {
  const { colors, isNight } = useAppTheme();
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const [backgroundColor, borderColor] = isNight
    ? [colors.background, colors.primary]
    : [colors.primary, colors.onPrimary];
  return (
    <View style={styles.touchTarget}>
      {isSelected && <View style={[styles.halo, { backgroundColor: colors.primary }]} />}
      <View style={[styles.pin, { width: size, height: size, backgroundColor, borderColor }]}>
        <Icon
          name={TARGET_ICON_NAMES[place.icon ?? 'flag']}
          size={size * 0.55}
          tint={borderColor}
        />
      </View>
    </View>
  );
}

/** The distance to `selection`, halfway along its guide line. Null when that line is too short. */
function useDistanceMarker(
  selection: MapSelection | null,
  camera: MapCamera | undefined,
): MapMarker | null {
  const localization = useLocalization();
  const { colors, isNight } = useAppTheme();
  const positionState = usePositionState();
  const { position } = positionState;
  const leg = selection && computeLeg(positionState, selection);
  if (
    !leg ||
    !position ||
    !camera ||
    leg.distanceM < MINIMUM_LABELLED_LENGTH_DP * computeMetresPerDp(camera)
  ) {
    return null;
  }
  const distance = formatLegDistance(leg, localization);
  const [backgroundColor, color] = isNight
    ? [colors.background, colors.onSurface]
    : [colors.onSurface, colors.background];
  return {
    id: 'distance',
    position: computeDestination(position, leg.trueBearingDeg, leg.distanceM / 2),
    label: distance.spokenText,
    zIndex: Z_INDICES.user,
    content: (
      <View style={styles.distanceFrame}>
        <AppText
          variant="labelLarge"
          allowFontScaling={false}
          style={[styles.distance, { backgroundColor, color }]}
        >
          {distance.text}
        </AppText>
      </View>
    ),
  };
}

/** `pinnedPlaces`, the selection's distance and, unless it is a destination with a badge, its pin. */
export function useSelectionMarkers(
  selection: MapSelection | null,
  pinnedPlaces: readonly MapSelection[],
  camera: MapCamera | undefined,
  onSelect: (place: MapSelection) => void,
): NamableMarker[] {
  const distanceMarker = useDistanceMarker(selection, camera);
  const markers = pinnedPlaces.map((place, index): NamableMarker => ({
    id: `place-${index}`,
    position: place,
    label: place.name,
    showsLabel: true,
    zIndex: Z_INDICES.target,
    onPress: () => onSelect(place),
    content: <PlacePin place={place} isSelected={false} />,
  }));
  if (selection !== null && selection.id === undefined) {
    markers.push({
      id: 'selection',
      position: selection,
      label: selection.name,
      zIndex: Z_INDICES.selection,
      content: <PlacePin place={selection} isSelected />,
    });
  }
  return distanceMarker ? [...markers, distanceMarker] : markers;
}

const styles = StyleSheet.create({
  distanceFrame: { width: 120, alignItems: 'center' },
  distance: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  touchTarget: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADII.full,
    opacity: 0.28,
  },
  pin: { borderRadius: RADII.full, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
