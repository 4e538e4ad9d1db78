import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../ui/components/Button';
import { ToastAnchor } from '../../ui/overlays/ToastHost';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

/** The two buttons at the bottom of the ruler and the level. */
export function TabFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <ToastAnchor style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </ToastAnchor>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8 },
});
