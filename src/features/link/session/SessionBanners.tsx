import type { ReactElement } from 'react';

import type { PositionState } from '../../../runtime/position/PositionState';
import { BackgroundBanner } from '../../../ui/components/BackgroundBanner';
import { Banner, type BannerProps } from '../../../ui/components/Banner';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { ConnectionProblem } from '../model/group/GroupState';
import { useWifiSettingsAction } from '../useWifiSettingsAction';

const PROBLEM_APPEARANCES: Record<ConnectionProblem, Pick<BannerProps, 'icon' | 'tone'>> = {
  network_ended: { icon: 'access-point-off', tone: 'warning' },
  wifi_off: { icon: 'wifi-off', tone: 'warning' },
  no_wifi: { icon: 'wifi-alert', tone: 'warning' },
  reconnecting: { icon: 'pending', tone: 'warning' },
};

interface SessionBannersProps {
  readonly problem: ConnectionProblem | null;
  readonly positionState: PositionState;
}

export function SessionBanners({ problem, positionState }: SessionBannersProps): ReactElement {
  const { t } = useLocalization();
  const { background, permissions } = useRuntime();
  const showFailure = useFailureToast();
  const backgroundStatus = useObservable(background.status);
  const notificationStatus = useLiveValue(permissions.observeStatus('notifications'));
  const wifiAction = useWifiSettingsAction(
    t(problem === 'wifi_off' ? 'link.problems.turnOn' : 'link.problems.chooseWifi'),
  );
  useAnnouncement(problem && t(`link.problems.${problem}.title`));
  return (
    <>
      {problem !== null && (
        <Banner
          isCollapsible
          {...PROBLEM_APPEARANCES[problem]}
          title={t(`link.problems.${problem}.title`)}
          message={t(`link.problems.${problem}.message`)}
          action={problem === 'reconnecting' ? undefined : wifiAction}
        />
      )}
      <LocationBanner isCollapsible state={positionState} message={t('link.locationNeeded')} />
      <BackgroundBanner />
      {backgroundStatus === 'refused' && (
        <Banner
          isCollapsible
          icon="cellphone-off"
          tone="warning"
          title={t('link.problems.background.title')}
          message={t('link.problems.background.message')}
        />
      )}
      {(notificationStatus === 'denied' || notificationStatus === 'blocked') && (
        <Banner
          isCollapsible
          icon="bell-off-outline"
          title={t('link.problems.notifications.title')}
          message={t('link.problems.notifications.message')}
          action={{
            label: t('link.problems.turnOn'),
            onPress: () =>
              void permissions.requestOrOpenSettings('notifications').catch(showFailure),
          }}
        />
      )}
    </>
  );
}
