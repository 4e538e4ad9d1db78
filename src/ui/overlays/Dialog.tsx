import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon, type IconName } from '../components/Icon';
import { useIsNarrowLayout } from '../hooks/layoutHooks';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  readonly title: string;
  readonly icon?: IconName;
  readonly iconColor?: ColorToken;
  readonly onDismiss: () => void;
}

/** Visible while mounted. */
export function Dialog({
  title,
  icon,
  iconColor = 'primary',
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, isNarrow && styles.narrowOverlay]}
    >
      <Card style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {icon && <Icon name={icon} size={28} color={iconColor} />}
            <AppText role="heading" variant="titleLarge" align="center">
              {title}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: 24 },
  narrowOverlay: { paddingHorizontal: 12 },
  dialog: { flexShrink: 1, borderRadius: RADII.sheet },
  content: { padding: 24, gap: 16 },
  header: { alignItems: 'center', gap: 12 },
});
