import { type ReactElement, useState } from 'react';

import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useGnssReceiver } from '../useGnssReceiver';

export function DeleteCasterRow(): ReactElement {
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCaster(): void {
    gnss.deleteCorrectionSource().then(() => navigation.popTo('PrecisePosition'), showFailure);
  }

  return (
    <Card>
      <ListRow
        icon="trash-can-outline"
        title={t('gnss.deleteCaster.action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('gnss.deleteCaster.title')}
          message={t('gnss.deleteCaster.message')}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={deleteCaster}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
