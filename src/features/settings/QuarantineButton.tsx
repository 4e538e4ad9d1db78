import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import { AnnouncedText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { quarantineDatabase } from './model/quarantineDatabase';

/** For the screen that reports an unreadable database, which has no toast host. */
export function QuarantineButton(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const [failureCause, setFailureCause] = useState<string | null>(null);

  function startQuarantine(): void {
    quarantineDatabase(runtime).catch((error) => setFailureCause(getErrorMessage(error)));
  }

  return (
    <>
      <Button
        variant="text"
        label={t('settings.quarantine.action')}
        onPress={() => setIsConfirming(true)}
      />
      {failureCause !== null && (
        <AnnouncedText variant="bodyMedium" color="error" align="center">
          {t('common.actionFailed', { cause: failureCause })}
        </AnnouncedText>
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="database-arrow-right-outline"
          title={t('settings.quarantine.title')}
          message={t('settings.quarantine.message')}
          confirmLabel={t('settings.quarantine.confirm')}
          onConfirm={startQuarantine}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
