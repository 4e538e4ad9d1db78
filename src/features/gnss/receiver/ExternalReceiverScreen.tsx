import type { ReactElement } from 'react';

import { externalReceiverSchema } from '../../../store/correctionSource';
import { AppText } from '../../../ui/components/AppText';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AddressFields, ConnectionScreen } from '../connection/ConnectionScreen';
import { useConnectionForm } from '../connection/useConnectionForm';
import { useGnssReceiver } from '../useGnssReceiver';
import { ReceiverBanner } from './ReceiverBanner';

export function ExternalReceiverScreen(): ReactElement {
  const { store } = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const { receiverStream } = useLiveValue(gnss.state);
  const receiver = store.externalReceiver.getValue();
  const form = useConnectionForm({
    initialDraft: { enabled: true, host: '', ...receiver, port: String(receiver?.port ?? '') },
    schema: externalReceiverSchema,
    stream: receiverStream,
    saveValue: async (value) => gnss.saveExternalReceiver(value),
  });
  return (
    <ConnectionScreen
      form={form}
      title={t('gnss.receiver.wifiTitle')}
      switchTitle={t('gnss.receiver.enable')}
      switchDescription={t('gnss.receiver.description')}
      banner={<ReceiverBanner stream={receiverStream} />}
      onSubmit={() => form.submitDraft()}
    >
      <AddressFields form={form} hostLabel={t('gnss.receiver.host')} hostExample="192.168.4.1" />
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {t('gnss.receiver.instructions')}
      </AppText>
    </ConnectionScreen>
  );
}
