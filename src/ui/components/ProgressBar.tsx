import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { RADII } from '../theme/metrics';

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** In [0, 1]. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <PaperProgressBar aria-label={label} animatedValue={fraction} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 248, height: 6, borderRadius: RADII.full },
});
