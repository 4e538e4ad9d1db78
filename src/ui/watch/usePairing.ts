import type { PairingState } from '../../runtime/watch/WatchChannel';
import { useLocalization } from '../hooks/useLocalization';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';

interface Pairing {
  readonly state: PairingState;
  readonly label: string;
  readonly title: string;
  readonly message: string;
}

/** The watch's pairing state, with its texts for this phone's platform. */
export function usePairing(): Pairing {
  const { services, watch } = useRuntime();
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
