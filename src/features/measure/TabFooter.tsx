import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../ui/components/Button';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

/** The two buttons at the bottom of the ruler and the level. */
export function TabFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8 },
});
