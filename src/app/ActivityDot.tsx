import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../ui/theme/AppTheme';

/** Work that continues while another tab is selected. */
export interface TabActivity {
  readonly label: string;
  readonly color: 'primary' | 'warning';
}

const DOT_SIZE = 12;

/** Overlaps the corner of a tab's icon. The tab's label is its spoken equivalent. */
export function ActivityDot({ color }: Pick<TabActivity, 'color'>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.dot, { backgroundColor: colors[color], borderColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    end: 9,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
