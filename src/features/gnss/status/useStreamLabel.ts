import { MS_PER_SECOND } from '../../../core/units/time';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAgeMs } from '../../../ui/hooks/useTicks';
import type { StreamState } from '../model/streams/StreamState';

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
