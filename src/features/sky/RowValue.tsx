import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';

interface RowValueProps {
  readonly value: string;
  readonly detail: string;
}

/** The two lines at the end of a `ListRow` that has `stacksTrailing`. */
export function RowValue({ value, detail }: RowValueProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stacked : styles.trailing}>
      <AppText variant="titleMedium">{value}</AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 1 },
  stacked: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
