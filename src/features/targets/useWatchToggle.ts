import { type Target, updateTarget } from '../../store/targets';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useWatchSync } from '../watch/useWatchSync';

/** Returns the function that sends a target to the watch, or removes it from there. */
export function useWatchToggle(): (target: Target) => void {
  const { feedback, store } = useRuntime();
  const watch = useWatchSync();
  const { t } = useLocalization();
  const navigation = useAppNavigation();

  function reportSending(): void {
    if (watch.pairing.getValue() === 'connected') {
      feedback.showToast({ message: t('watch.toasts.sending') });
    } else {
      feedback.showToast({
        tone: 'warning',
        message: t('watch.toasts.queued'),
        actions: [
          { label: t('watch.actions.details'), onPress: () => navigation.navigate('Watch') },
        ],
      });
    }
  }

  return ({ id, showOnWatch }) => {
    updateTarget(store, id, { showOnWatch: !showOnWatch });
    if (!showOnWatch) {
      reportSending();
    }
  };
}
