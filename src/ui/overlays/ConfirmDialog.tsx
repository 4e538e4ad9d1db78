import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button, ButtonRow } from '../components/Button';
import type { IconName } from '../components/Icon';
import { useLocalization } from '../hooks/useLocalization';
import { Dialog } from './Dialog';
import { dismissAndRun } from './overlayState';

interface ConfirmDialogProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  /** Called whenever the dialog closes, also just before `onConfirm`. */
  readonly onDismiss: () => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Dialog
      title={title}
      icon={icon}
      iconColor={isDestructive ? 'error' : 'primary'}
      onDismiss={onDismiss}
    >
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          onPress={() => dismissAndRun(onDismiss, onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
}
