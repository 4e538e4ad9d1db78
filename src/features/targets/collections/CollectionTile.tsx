import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Target } from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

const TILE_SIZE = 60;
const MAXIMUM_PIN_COUNT = 4;
const PIN_SIZES = { single: 36, multiple: 24 };

/** The pins of a collection's first targets, or a folder while it is empty. */
export function CollectionTile({ targets }: { readonly targets: readonly Target[] }): ReactElement {
  const { colors } = useAppTheme();
  const pinSize = targets.length === 1 ? PIN_SIZES.single : PIN_SIZES.multiple;
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      {targets.length === 0 && <Icon name="folder-outline" />}
      {targets.slice(0, MAXIMUM_PIN_COUNT).map((target) => (
        <DestinationBadge key={target.id} destination={target} size={pinSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginVertical: 12,
    borderRadius: RADII.banner,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
