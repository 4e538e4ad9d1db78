import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { StateEmblem } from '../../ui/components/StateView';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';

const MINIMUM_WINDOW_HEIGHT = 740;

/** Whether a form's fields stay on screen below an emblem. */
export function useHasRoomForEmblem(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height >= MINIMUM_WINDOW_HEIGHT && !isLargeText;
}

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
  emblem: { marginBottom: 8 },
  message: { maxWidth: 320 },
});
