import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeaderProps {
  readonly title: string;
  /** A count or a remark at the end of the line. */
  readonly detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="labelLarge" color="onSurfaceVariant" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flexShrink: 1 },
});
