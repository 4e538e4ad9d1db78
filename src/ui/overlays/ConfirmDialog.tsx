import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button, ButtonRow } from '../components/Button';
import type { IconName } from '../components/Icon';
import { TechnicalDetails } from '../components/TechnicalDetails';
import { useLocalization } from '../hooks/useLocalization';
import { Dialog } from './Dialog';
import { dismissAndRun } from './overlayState';

const BUTTON_VARIANTS = { primary: 'filled', warning: 'caution', error: 'destructive' } as const;

interface ConfirmDialogProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** A technical cause, such as an exception's message. It is shown behind "Details". */
  readonly details?: string;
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
  details,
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
      {details !== undefined && <TechnicalDetails text={details} />}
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
