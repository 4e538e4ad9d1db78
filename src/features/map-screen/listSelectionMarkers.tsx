import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '../../services/media/MapRenderer';
import { Icon } from '../../ui/components/Icon';
import { TARGET_ICON_NAMES } from '../../ui/components/targetIconNames';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import type { MapSelection } from './MapSelection';

const HALO_SIZE = 60;
const SELECTED_PIN_SIZE = 40;
const RESULT_PIN_SIZE = 28;
const SELECTION_Z_INDEX = 3;

function PlacePin({
  place,
  isSelected,
}: {
  readonly place: MapSelection;
  readonly isSelected: boolean;
}): ReactElement {
  const { colors, isNight } = useAppTheme();
  const size = isSelected ? SELECTED_PIN_SIZE : RESULT_PIN_SIZE;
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

/** The pins of the search results, and of a selection that is no destination and so has no badge. */
export function listSelectionMarkers(
  selection: MapSelection | null,
  searchResults: readonly MapSelection[],
  onSelect: (result: MapSelection) => void,
): MapMarker[] {
  const markers = searchResults.map((result, index): MapMarker => ({
    id: `result-${index}`,
    position: result,
    label: result.name,
    onPress: () => onSelect(result),
    content: <PlacePin place={result} isSelected={false} />,
  }));
  if (selection !== null && selection.id === undefined) {
    markers.push({
      id: 'selection',
      position: selection,
      label: selection.name,
      zIndex: SELECTION_Z_INDEX,
      content: <PlacePin place={selection} isSelected />,
    });
  }
  return markers;
}

const styles = StyleSheet.create({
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
