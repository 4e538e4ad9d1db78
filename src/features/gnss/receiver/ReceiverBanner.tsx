import type { ReactElement } from 'react';

import { AnnouncedBanner, Banner, type BannerProps } from '../../../ui/components/Banner';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useIsRationaleNeutral } from '../../../ui/hooks/useIsRationaleNeutral';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConnectionFailureBanner } from '../connection/ConnectionFailureBanner';
import type { StreamState } from '../model/streams/StreamState';
import { useGnssReceiver, useSelectedRover } from '../useGnssReceiver';

export function BluetoothPermissionBanner(): ReactElement {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const status = useLiveValue(permissions.observeStatus('bluetooth'));
  const requestKey = useIsRationaleNeutral(status)
    ? 'common.actions.continue'
    : 'common.actions.allow';
  return (
    <Banner
      icon="bluetooth"
      title={t('gnss.bluetooth.permission.title')}
      message={t('gnss.bluetooth.permission.message')}
      action={{
        label: t(status === 'blocked' ? 'common.location.blocked.action' : requestKey),
        onPress: () => void permissions.requestOrOpenSettings('bluetooth').catch(showFailure),
      }}
    />
  );
}

function BluetoothFailureBanner(
  failure: Pick<BannerProps, 'title' | 'message' | 'action'>,
): ReactElement {
  const status = useLiveValue(useRuntime().permissions.observeStatus('bluetooth'));
  return status === 'denied' || status === 'blocked' ? (
    <BluetoothPermissionBanner />
  ) : (
    <AnnouncedBanner tone="warning" icon="alert-outline" {...failure} />
  );
}

/** Renders nothing while the phone is the rover or the receiver sends data. */
export function ReceiverBanner({ stream }: { readonly stream: StreamState }): ReactElement | null {
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const rover = useSelectedRover();
  if (stream.status === 'connecting') {
    return <Banner icon="pending" title={t('gnss.stream.connecting')} />;
  }
  if (stream.status !== 'failed' || rover === 'phone') {
    return null;
  }
  const cause = stream.failure === 'unusable_data' ? 'unusable' : 'unreachable';
  const failure = {
    title: t(`gnss.receiver.${cause}.title`),
    message: t(`gnss.receiver.${cause}.message`),
    action: { label: t('gnss.retry'), onPress: () => gnss.restartSession() },
  };
  if ('host' in rover) {
    return <ConnectionFailureBanner host={rover.host} {...failure} />;
  }
  const message = cause === 'unreachable' ? t('gnss.bluetooth.unreachable') : failure.message;
  return <BluetoothFailureBanner {...failure} message={message} />;
}
