import type { ReactElement } from 'react';

import type { Action } from '../../ui/components/Action';
import { IconButton } from '../../ui/components/IconButton';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { usePairing } from './usePairing';
import { useWatchSync } from './useWatchSync';

/** Null without a paired watch. While the watch cannot be used, the action opens the pairing screen. */
export function useOpenOnWatch(destinationId: string): Required<Action> | null {
  const { feedback, services } = useRuntime();
  const watch = useWatchSync();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { state } = usePairing();

  function showLaunchHint(): void {
    feedback.showToast({ message: t('watch.applePairing.outOfRange.title') });
  }

  function showConfirmation(): void {
    feedback.showToast({ message: t('watch.toasts.continue') });
  }

  function openDestination(): void {
    // An iPhone can neither start a watch app nor tell a closed one from a distant watch.
    const mayBeClosed = state === 'outOfRange' && services.watchTransport.platform === 'watchOs';
    if (state === 'connected' || mayBeClosed) {
      watch
        .openDestination(destinationId)
        .then(mayBeClosed ? showLaunchHint : showConfirmation, showLaunchHint);
    } else {
      navigation.navigate('Watch');
    }
  }

  return state === 'checking' || state === 'noWatch'
    ? null
    : { icon: 'watch', label: t('watch.actions.open'), onPress: openDestination };
}

interface OpenOnWatchButtonProps {
  readonly destinationId: string;
}

/** Absent without a paired watch. */
export function OpenOnWatchButton({ destinationId }: OpenOnWatchButtonProps): ReactElement | null {
  const action = useOpenOnWatch(destinationId);
  return action && <IconButton {...action} variant="tonal" />;
}
