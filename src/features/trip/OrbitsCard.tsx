import { type ReactElement, useCallback } from 'react';

import { computeValidityEndMs } from '../../core/gnss/ephemeris/ephemerisValidity';
import { MS_PER_MINUTE } from '../../core/units/time';
import { AnnouncedBanner } from '../../ui/components/Banner';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useTask } from '../../ui/hooks/useTask';
import { useGnssReceiver, useSelectedRover } from '../gnss/useGnssReceiver';
import { DownloadCard, type DownloadStatus } from './DownloadCard';

/** The ephemerides of Precise position. The status comes from the cache file, not from a download. */
export function OrbitsCard(): ReactElement {
  const { rawGnss } = useRuntime().services;
  const gnss = useGnssReceiver();
  const { t, formatter } = useLocalization();
  const showFailure = useFailureToast();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const isSupported = useSelectedRover() !== 'phone' || rawGnss.hasMeasurements() !== false;
  const download = useObservable(gnss.ephemerisDownload);
  const isDownloading = download === 'downloading';
  const readCache = useCallback(() => gnss.readCachedEphemerides(), [gnss]);
  const { result: ephemerides } = useTask(useIsScreenActive() && !isDownloading ? readCache : null);

  function getStatus(): DownloadStatus {
    if (!isSupported) {
      return { state: 'unsupported', text: t('trip.orbits.unsupported') };
    }
    if (isDownloading || ephemerides === null) {
      return {
        state: 'pending',
        text: t(isDownloading ? 'map.download.running' : 'common.loading'),
      };
    }
    if (ephemerides.length === 0) {
      return { state: 'missing', text: t('trip.missing') };
    }
    const endTimeMs = computeValidityEndMs(ephemerides, nowMs);
    return endTimeMs === null
      ? { state: 'warning', text: t('trip.orbits.outdated') }
      : { state: 'ready', text: t('trip.orbits.valid', { time: formatter.formatTime(endTimeMs) }) };
  }

  const downloadAction = {
    label: t(ephemerides?.length ? 'skySatellites.update' : 'gnss.noOrbits.action'),
    onPress: () => void gnss.downloadEphemerides().catch(showFailure),
  };
  return (
    <DownloadCard
      content="orbits"
      status={getStatus()}
      action={isSupported && !isDownloading ? downloadAction : null}
    >
      {download !== 'idle' && !isDownloading && (
        <AnnouncedBanner
          icon="alert-circle-outline"
          tone="error"
          title={t('gnss.noOrbits.failed')}
          message={t(`gnss.noOrbits.failures.${download}`)}
        />
      )}
    </DownloadCard>
  );
}
