import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Observable } from '../../core/state/Observable';
import { Button } from '../../ui/components/Button';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Spinner } from '../../ui/components/Spinner';
import { StateView } from '../../ui/components/StateView';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useScreenWakeLock } from '../../ui/hooks/useScreenWakeLock';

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
    >
      <View style={styles.indicator}>
        {fraction === null ? <Spinner /> : <ProgressBar label={title} fraction={fraction} />}
      </View>
      {onCancel && <Button variant="text" label={t('common.actions.cancel')} onPress={onCancel} />}
    </StateView>
  );
}

const styles = StyleSheet.create({
  indicator: { height: 24, marginTop: 12, justifyContent: 'center' },
});
