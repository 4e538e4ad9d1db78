import type { TFunction } from 'i18next';

import { isLocalHost } from '../../../core/gnss/ntrip/address';
import { MS_PER_SECOND } from '../../../core/units/time';
import { useAgeMs } from '../../../ui/hooks/clockHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { Rover } from '../model/rovers';
import type { MountpointFailure } from '../model/streams/requestMountpoints';
import type { StreamState } from '../model/streams/StreamState';

type FailureDescriber = (
  failure: MountpointFailure,
  host: string,
) => { title: string; message: string };

export function getRoverName(rover: Rover, t: TFunction): string {
  if (rover === 'phone') {
    return t('gnss.receiver.phone');
  }
  return 'host' in rover ? rover.host : rover.name;
}

/** "Receiving · 1 s ago", or the reason why not. */
export function useStreamLabel(stream: StreamState): string {
  const { t, formatter } = useLocalization();
  const ageMs = useAgeMs(stream.status === 'receiving' ? stream.timestampMs : 0);
  // The lower limit keeps a healthy stream from alternating between 0 s and 1 s.
  const duration = formatter.formatDuration(Math.max(ageMs, MS_PER_SECOND)).text;
  switch (stream.status) {
    case 'receiving':
      return t('gnss.stream.receiving', { age: t('units.ago', { duration }) });
    case 'failed':
      return t(stream.willRetry ? 'gnss.stream.reconnecting' : 'gnss.stream.failed');
    default:
      return t(`gnss.stream.${stream.status}`);
  }
}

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
