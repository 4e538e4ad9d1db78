import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/components/Button';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { quarantineDatabase } from './model/quarantineDatabase';

/** For the screen that reports an unreadable database. */
export function QuarantineButton(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const showFailure = useFailureToast();

  function startQuarantine(): void {
    quarantineDatabase(runtime).catch(showFailure);
  }

  return (
    <>
      <Button
        variant="text"
        label={t('settings.quarantine.action')}
        onPress={() => setIsConfirming(true)}
      />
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
