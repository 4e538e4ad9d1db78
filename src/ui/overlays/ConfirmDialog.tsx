import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button, ButtonRow } from '../components/Button';
import type { IconName } from '../components/Icon';
import { useLocalization } from '../hooks/useLocalization';
import { Dialog } from './Dialog';
import { dismissAndRun } from './overlayState';

const BUTTON_VARIANTS = { primary: 'filled', warning: 'caution', error: 'destructive' } as const;

interface ConfirmDialogProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  /** For a risk to the user's safety or privacy. */
  readonly isCaution?: boolean;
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
  isCaution = false,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocalization();
  const nonDestructiveTone = isCaution ? 'warning' : 'primary';
  const tone = isDestructive ? 'error' : nonDestructiveTone;
  return (
    <Dialog title={title} icon={icon} iconColor={tone} onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        <Button
          variant={BUTTON_VARIANTS[tone]}
          label={confirmLabel}
          onPress={() => dismissAndRun(onDismiss, onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
}
