import type { ReactElement } from 'react';

import { AnnouncedBanner, Banner } from '../../../ui/components/Banner';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { GnssState } from '../model/GnssState';
import { useGnssReceiver } from '../useGnssReceiver';
import { AssumedAccuracyBanner, NoFixBanner } from './fixDisplay';

function EphemerisBanner(): ReactElement {
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const status = useObservable(gnss.ephemerisDownload);
  const startDownload = (): void => void gnss.downloadEphemerides().catch(showFailure);
  if (status === 'downloading') {
    return <AnnouncedBanner icon="pending" title={t('gnss.noOrbits.downloading')} />;
  }
  return status === 'idle' ? (
    <Banner
      icon="orbit"
      title={t('gnss.noOrbits.title')}
      message={t('gnss.noOrbits.message')}
      action={{ label: t('gnss.noOrbits.action'), onPress: startDownload }}
    />
  ) : (
    <AnnouncedBanner
      tone="warning"
      icon="alert-outline"
      title={t('gnss.noOrbits.failed')}
      message={t(`gnss.noOrbits.failures.${status}`)}
      action={{ label: t('gnss.retry'), onPress: startDownload }}
    />
  );
}

/** Shows why there is no fix, or what limits it. Otherwise renders nothing. */
export function StatusBanner({ state }: { readonly state: GnssState }): ReactElement | null {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const { fix, solution, noSolutionReason, receiverStream, capabilities } = state;

  if (solution?.basePositionErrorM !== undefined) {
    return (
      <Banner
        icon="radio-tower"
        tone="warning"
        title={t('gnss.wrongBase.title', {
          distance: formatter.formatDistance(solution.basePositionErrorM).text,
        })}
        message={t('gnss.wrongBase.message')}
        action={{
          label: t('gnss.wrongBase.action'),
          onPress: () => navigation.navigate('Corrections'),
        }}
      />
    );
  }
  if (fix !== null) {
    return fix.isAccuracyAssumed ? <AssumedAccuracyBanner /> : null;
  }
  if (noSolutionReason === 'too_few_satellites' || receiverStream.status === 'failed') {
    return <NoFixBanner />;
  }
  if (noSolutionReason === 'no_ephemeris' && capabilities.navigationMessages !== true) {
    return <EphemerisBanner />;
  }
  return (
    <Banner
      icon="pending"
      title={t(`gnss.noSolution.${noSolutionReason}.title`)}
      message={t(`gnss.noSolution.${noSolutionReason}.message`)}
    />
  );
}
