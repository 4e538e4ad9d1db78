import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { DenseButtonContext } from './Button';

/** Two French labels with their icons need a window of this width. */
const MINIMUM_REGULAR_WINDOW_WIDTH = 385;

/**
 * Two buttons side by side. In a narrow window or at a large text size they omit their icons, and
 * they stack when their labels still do not fit on one line.
 */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  const isDense = useIsLargeText() || width < MINIMUM_REGULAR_WINDOW_WIDTH;
  const cellStyle = [styles.cell, isDense && styles.denseCell];
  return (
    <DenseButtonContext value={isDense}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
      </View>
    </DenseButtonContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
  denseCell: { minWidth: '34%' },
});
