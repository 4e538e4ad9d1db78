import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { PairingState } from './model/WatchChannel';
import { useWatchSync } from './useWatchSync';

interface Pairing {
  readonly state: PairingState;
  readonly label: string;
  readonly title: string;
  readonly message: string;
}

/** The watch's pairing state, with its texts for this phone's platform. */
export function usePairing(): Pairing {
  const { services } = useRuntime();
  const watch = useWatchSync();
  const { t } = useLocalization();
  const state = useObservable(watch.pairing);
  const isAppleWatch = services.watchTransport.platform === 'watchOs';
  const key =
    isAppleWatch && (state === 'notInstalled' || state === 'outOfRange')
      ? (`watch.applePairing.${state}` as const)
      : (`watch.pairing.${state}` as const);
  return {
    state,
    label: t(`${key}.label`),
    title: t(`${key}.title`),
    message: t(`${key}.message`),
  };
}
