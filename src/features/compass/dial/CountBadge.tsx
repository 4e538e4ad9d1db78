import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIN_SIZE } from '../../../core/compass/pinMetrics';
import { AppText } from '../../../ui/components/AppText';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** Stands for several items that share one pin. */
export function CountBadge({ count }: { readonly count: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.onSurface },
      ]}
    >
      <AppText variant="labelLarge" script="latin" weight={600} allowFontScaling={false}>
        {count}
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
