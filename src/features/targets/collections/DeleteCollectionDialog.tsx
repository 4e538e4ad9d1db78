import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Collection, deleteCollection } from '../../../store/collections';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { Dialog } from '../../../ui/overlays/Dialog';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { formatTargetCount } from '../formatTargetCount';

interface DeleteCollectionDialogProps {
  readonly collection: Collection;
  readonly targetCount: number;
  readonly onDismiss: () => void;
}

export function DeleteCollectionDialog({
  collection,
  targetCount,
  onDismiss,
}: DeleteCollectionDialogProps): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const dialogProps = {
    icon: 'trash-can-outline',
    title: t('targets.collections.remove.title', { name: collection.name }),
    onDismiss,
  } as const;

  if (targetCount === 0) {
    return (
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        message={t('targets.collections.remove.emptyMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteCollection(store, collection.id, 'keep')}
      />
    );
  }
  return (
    <Dialog {...dialogProps} iconColor="error">
      <AppText color="onSurfaceVariant" align="center">
        {t('targets.collections.remove.message', {
          targets: formatTargetCount(targetCount, localization),
        })}
      </AppText>
      <View style={styles.buttons}>
        {(['keep', 'delete'] as const).map((targetPolicy) => (
          <Button
            key={targetPolicy}
            variant={targetPolicy === 'keep' ? 'tonal' : 'destructive'}
            label={t(`targets.collections.remove.${targetPolicy}`)}
            onPress={() =>
              dismissAndRun(onDismiss, () => deleteCollection(store, collection.id, targetPolicy))
            }
          />
        ))}
        <Button variant="text" label={t('common.actions.cancel')} onPress={onDismiss} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});
