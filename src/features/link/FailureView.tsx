import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MAXIMUM_PEER_COUNT } from '../../core/link-protocol/protocolConstants';
import type { Action } from '../../ui/components/Action';
import type { IconName } from '../../ui/components/Icon';
import { AnnouncedStateView } from '../../ui/components/StateView';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import type { Tone } from '../../ui/theme/colors';
import type { LinkFailure } from './model/LinkFailure';
import type { LinkRequest } from './model/LinkRequest';
import { useInvitationReader } from './setup/useInvitationReader';
import { useLinkSession } from './useLinkSession';
import { useNfc } from './useNfc';
import { useWifiSettingsAction } from './useWifiSettingsAction';

/** A wrong code is reported beside its field instead. */
type FullScreenFailure = Exclude<LinkFailure, 'wrong_code'>;

interface FailureAppearance {
  readonly icon: IconName;
  readonly tone: Tone;
  /** The main action. Without one, it is a retry. */
  readonly recovery?: 'appSettings' | 'wifiSettings' | 'invitation' | 'back';
}

const FAILURE_APPEARANCES: Record<FullScreenFailure, FailureAppearance> = {
  local_network_denied: { icon: 'lan-disconnect', tone: 'warning', recovery: 'appSettings' },
  nearby_devices_denied: { icon: 'access-point-off', tone: 'warning', recovery: 'appSettings' },
  wifi_off: { icon: 'wifi-off', tone: 'warning', recovery: 'wifiSettings' },
  no_wifi_to_host: { icon: 'wifi-off', tone: 'neutral', recovery: 'wifiSettings' },
  no_wifi_to_join: { icon: 'wifi-plus', tone: 'neutral', recovery: 'invitation' },
  create_network_failed: { icon: 'access-point-remove', tone: 'error' },
  join_network_failed: { icon: 'wifi-alert', tone: 'error' },
  other_network: { icon: 'wifi-sync', tone: 'neutral', recovery: 'wifiSettings' },
  not_found: { icon: 'account-search-outline', tone: 'neutral', recovery: 'invitation' },
  not_inviting: { icon: 'eye-off-outline', tone: 'neutral' },
  expired_invitation: { icon: 'link-variant-off', tone: 'neutral', recovery: 'back' },
  unreachable: { icon: 'wifi-cancel', tone: 'error' },
  other_version: { icon: 'update', tone: 'neutral', recovery: 'back' },
  full: { icon: 'account-group-outline', tone: 'neutral' },
  unexpected: { icon: 'alert-circle-outline', tone: 'error' },
};

interface FailureViewProps {
  readonly failure: FullScreenFailure;
  readonly errorMessage: string | undefined;
  readonly request: LinkRequest;
}

/** Going back returns to the form. */
export function FailureView({ failure, errorMessage, request }: FailureViewProps): ReactElement {
  const { services } = useRuntime();
  const link = useLinkSession();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const { icon, tone, recovery } = FAILURE_APPEARANCES[failure];
  usePreventRemove(true, () => link.dismissFailure());
  const navigation = useAppNavigation();
  const isNfcEnabled = useNfc().status === 'enabled';
  const readTagAction = useInvitationReader(
    isNfcEnabled && recovery === 'invitation',
    (invitation) =>
      link.startSession({ name: request.name, method: { type: 'invitation', invitation } }),
  );

  const retry: Action = {
    label: t('common.actions.retry'),
    onPress: () => link.startSession(request),
  };
  const back: Action = { label: t('common.actions.back'), onPress: () => link.dismissFailure() };
  const recoveryActions = {
    back,
    invitation: {
      label: t('link.join.scan'),
      onPress: () => navigation.navigate('ScanInvitation', { name: request.name }),
    },
    wifiSettings: useWifiSettingsAction(
      t(failure === 'wifi_off' ? 'link.turnOnWifi' : 'link.chooseWifi'),
    ),
    appSettings: {
      label: t('common.actions.openSettings'),
      onPress: () => void services.permissions.openSettings().catch(showFailure),
    },
  };
  const recoveryAction = recovery && recoveryActions[recovery];
  // A phone that connects to Wi-Fi retries by itself.
  const alternative =
    (failure === 'no_wifi_to_join' && (recoveryActions.wifiSettings ?? readTagAction)) || retry;
  const [primaryAction, secondaryAction] = recoveryAction
    ? [recoveryAction, alternative]
    : [retry, back];

  return (
    <Screen>
      <AppBar title={t('tools.link.title')} />
      <ScreenContent>
        <AnnouncedStateView
          icon={icon}
          tone={tone}
          title={t(`link.failures.${failure}.title`)}
          message={t(`link.failures.${failure}.message`, {
            maximum: MAXIMUM_PEER_COUNT,
          })}
          details={errorMessage}
          primaryAction={primaryAction}
          secondaryAction={recovery === 'back' ? undefined : secondaryAction}
        />
      </ScreenContent>
    </Screen>
  );
}
