import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { StateEmblem } from '../../ui/components/StateView';

interface EmblemHeadingProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
}

/** `children` is the drawing in the emblem. Without it, there is no emblem. */
export function EmblemHeading({ title, message, children }: EmblemHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {children && (
        <View style={styles.emblem}>
          <StateEmblem tone="primary">{children}</StateEmblem>
        </View>
      )}
      <AppText role="heading" variant="titleLarge" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4 },
  emblem: { marginTop: 16, marginBottom: 20 },
  message: { maxWidth: 320 },
});
