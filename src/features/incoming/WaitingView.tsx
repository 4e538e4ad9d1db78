import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../ui/components/progressIndicators';
import { StateView, type StateViewProps } from '../../ui/components/StateView';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';

/** A step of unknown duration, which a locked screen would interrupt. */
export function WaitingView(props: Omit<StateViewProps, 'tone' | 'children'>): ReactElement {
  useScreenWakeLock();
  return (
    <StateView {...props} tone="neutral">
      <View style={styles.spinner}>
        <Spinner />
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: 20 },
});
