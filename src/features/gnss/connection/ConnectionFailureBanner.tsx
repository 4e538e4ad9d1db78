import type { ReactElement } from 'react';

import { isLocalHost } from '../../../core/gnss/ntrip/address';
import { AnnouncedBanner, type BannerProps } from '../../../ui/components/Banner';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

type Failure = Pick<BannerProps, 'title' | 'message' | 'action'>;

function FailureBanner(failure: Failure): ReactElement {
  return <AnnouncedBanner tone="warning" icon="alert-outline" {...failure} />;
}

function LocalFailureBanner(failure: Failure): ReactElement {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const status = useLiveValue(permissions.observeStatus('localNetwork'));
  if (status !== 'denied' && status !== 'blocked') {
    return <FailureBanner {...failure} />;
  }
  return (
    <FailureBanner
      title={t('gnss.localNetwork.title')}
      message={t('gnss.localNetwork.message')}
      action={{
        label: t(status === 'blocked' ? 'common.location.blocked.action' : 'common.actions.allow'),
        onPress: () => void permissions.requestOrOpenSettings('localNetwork').catch(showFailure),
      }}
    />
  );
}

/** Shows the given failure, unless the missing local network permission explains it. */
export function ConnectionFailureBanner({
  host,
  ...failure
}: Failure & { readonly host: string }): ReactElement {
  // Only a local host checks the permission, because that check can prompt on iOS.
  return isLocalHost(host) ? <LocalFailureBanner {...failure} /> : <FailureBanner {...failure} />;
}
