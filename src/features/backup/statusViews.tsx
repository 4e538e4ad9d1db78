import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Observable } from '../../core/state/Observable';
import { AppText } from '../../ui/components/AppText';
import { ProgressBar, Spinner } from '../../ui/components/progressIndicators';
import { AnnouncedStateView, StateView, type StateViewProps } from '../../ui/components/StateView';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';

/** The frame of a step that has no form. */
export function StatusScreen({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactElement {
  return (
    <Screen>
      <AppBar title={title} />
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}

interface OutcomeViewProps extends Omit<StateViewProps, 'children'> {
  readonly footnote?: string;
}

/** The result of an export or a restore. */
export function OutcomeView({ footnote, ...stateProps }: OutcomeViewProps): ReactElement {
  return (
    <AnnouncedStateView {...stateProps}>
      {footnote !== undefined && (
        <AppText
          variant="labelMedium"
          color="onSurfaceVariant"
          align="center"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </AnnouncedStateView>
  );
}

interface BackupProgressProps {
  readonly title: string;
  /** Null shows a spinner. */
  readonly progress: Observable<number | null>;
  readonly onCancel?: () => void;
}

export function BackupProgress({ title, progress, onCancel }: BackupProgressProps): ReactElement {
  const { t } = useLocalization();
  const fraction = useLiveReading(progress, (value) => value);
  useScreenWakeLock();
  return (
    <StateView
      icon="shield-lock-outline"
      tone="neutral"
      title={title}
      message={t('backup.keepOpen')}
      secondaryAction={onCancel && { label: t('common.actions.cancel'), onPress: onCancel }}
    >
      <View style={styles.indicator}>
        {fraction === null ? <Spinner /> : <ProgressBar label={title} fraction={fraction} />}
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 12 },
  indicator: { height: 24, marginTop: 12, justifyContent: 'center' },
});
