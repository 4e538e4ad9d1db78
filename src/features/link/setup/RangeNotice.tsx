import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRES_PER_FOOT, type UnitSystem } from '../../../core/units/length';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useSettings } from '../../../ui/hooks/useSettings';

/** A round figure for 2.4 GHz Wi-Fi with a line of sight. It has not been measured with this app. */
const TYPICAL_RANGE_M: Record<UnitSystem, number> = {
  metric: 100,
  imperial: 300 * METRES_PER_FOOT,
};

export function RangeNotice(): ReactElement {
  const { t, formatter } = useLocalization();
  const distance = formatter.formatDistance(TYPICAL_RANGE_M[useSettings().units]).text;
  return (
    <View accessible style={styles.notice}>
      <AppText variant="labelLarge" color="onSurfaceVariant" align="center">
        {t('link.range.title', { distance })}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
        {t('link.range.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 16 },
});
