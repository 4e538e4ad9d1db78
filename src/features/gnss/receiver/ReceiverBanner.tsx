import type { ReactElement } from 'react';

import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConnectionFailureBanner } from '../connection/ConnectionFailureBanner';
import type { StreamState } from '../model/streams/StreamState';
import { useGnssReceiver } from '../useGnssReceiver';

/** Renders nothing while the external receiver is off or sends measurements. */
export function ReceiverBanner({ stream }: { readonly stream: StreamState }): ReactElement | null {
  const { store } = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const receiver = useObservable(store.externalReceiver);
  if (stream.status === 'connecting') {
    return <Banner icon="pending" title={t('gnss.stream.connecting')} />;
  }
  if (stream.status !== 'failed' || receiver === null) {
    return null;
  }
  const cause = stream.failure === 'unusable_data' ? 'unusable' : 'unreachable';
  return (
    <ConnectionFailureBanner
      host={receiver.host}
      title={t(`gnss.receiver.${cause}.title`)}
      message={t(`gnss.receiver.${cause}.message`)}
      action={{ label: t('gnss.retry'), onPress: () => gnss.restartSession() }}
    />
  );
}
