import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { observeCompassState } from '../../runtime/orientation/observeCompassState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AccuracyChip } from '../../ui/orientation/AccuracyChip';

/** The compass accuracy, for the end of the header above a `QiblaView`. */
export function QiblaAccuracyChip(): ReactElement {
  const runtime = useRuntime();
  const compass = useMemo(() => observeCompassState(runtime), [runtime]);
  return (
    <View style={styles.container}>
      <AccuracyChip compass={compass} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, marginEnd: 12 },
});
