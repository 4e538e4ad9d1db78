import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIN_SIZE } from '../../../core/compass/pinMetrics';
import type { Leg } from '../../../runtime/destinations/Leg';
import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** The badge of one destination, or the count of several that share a pin. */
export function PinBadge({ legs }: { readonly legs: readonly Leg[] }): ReactElement {
  const { colors } = useAppTheme();
  if (legs.length === 1) {
    return <DestinationBadge destination={legs[0].destination} size={PIN_SIZE} />;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.onSurface },
      ]}
    >
      <AppText variant="labelLarge" script="latin" weight={600} allowFontScaling={false}>
        {legs.length}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    paddingHorizontal: 4,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
