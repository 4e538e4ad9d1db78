import { isLocalHost } from '../../../core/gnss/ntrip/address';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { MountpointFailure } from '../model/streams/requestMountpoints';

type FailureDescriber = (
  failure: MountpointFailure,
  host: string,
) => { title: string; message: string };

/** Returns a function that gives the cause of a caster's failure and its remedy. */
export function useFailureText(): FailureDescriber {
  const { t } = useLocalization();
  const isOffline = useLiveValue(useRuntime().network)?.isOnline === false;
  return (failure, host) => {
    const cause = isOffline && !isLocalHost(host) ? 'offline' : failure;
    return {
      title: t(`gnss.failures.${cause}.title`),
      message: t(`gnss.failures.${cause}.message`),
    };
  };
}
