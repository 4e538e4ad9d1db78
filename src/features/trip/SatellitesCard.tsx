import type { ReactElement } from 'react';

import { summarizeElements } from '../../core/astronomy/satellites/elementAge';
import { MS_PER_MINUTE } from '../../core/units/time';
import { Banner } from '../../ui/components/Banner';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { describeElementAge } from '../sky/satellites/describeElementAge';
import { describeElementWarning } from '../sky/satellites/ElementBanners';
import { useElementActions } from '../sky/satellites/useElementActions';
import { useSatellites } from '../sky/useSatelliteCatalog';
import { DownloadCard, type DownloadStatus } from './DownloadCard';

/** The orbital elements of the Sky tab. */
export function SatellitesCard(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const satellites = useSatellites();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const { banner, isBusy, downloadUpdate } = useElementActions();

  function getStatus(): DownloadStatus {
    if (isBusy || satellites === null) {
      return { state: 'pending', text: t(isBusy ? 'map.download.running' : 'common.loading') };
    }
    const summary = summarizeElements(satellites, nowMs);
    const warning = describeElementWarning(summary, nowMs, localization);
    return warning === null
      ? { state: 'ready', text: describeElementAge(summary.epochTimeMs, nowMs, localization) }
      : { state: 'warning', text: warning.title };
  }

  return (
    <DownloadCard
      content="satellites"
      status={getStatus()}
      action={isBusy ? null : { label: t('skySatellites.update'), onPress: downloadUpdate }}
    >
      {banner && !isBusy && <Banner {...banner} />}
    </DownloadCard>
  );
}
