import type { ReactElement } from 'react';

import { isLocalHost } from '../../../core/gnss/ntrip/address';
import { AnnouncedBanner, type BannerProps } from '../../../ui/components/Banner';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

interface ConnectionFailureBannerProps extends Pick<BannerProps, 'title' | 'message' | 'action'> {
  readonly host: string;
}

/** Shows the given failure, unless the missing local network permission explains it. */
export function ConnectionFailureBanner({
  host,
  ...failure
}: ConnectionFailureBannerProps): ReactElement {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const status = useLiveValue(permissions.observeStatus('localNetwork'));
  const lacksPermission = isLocalHost(host) && (status === 'denied' || status === 'blocked');
  const content = lacksPermission
    ? {
        title: t('gnss.localNetwork.title'),
        message: t('gnss.localNetwork.message'),
        action: {
          label: t('common.actions.allow'),
          onPress: () => void permissions.requestOrOpenSettings('localNetwork').catch(showFailure),
        },
      }
    : failure;
  return <AnnouncedBanner tone="warning" icon="alert-outline" {...content} />;
}
