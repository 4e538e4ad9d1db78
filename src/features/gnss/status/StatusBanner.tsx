import type { ReactElement } from 'react';

import type { PositionState } from '../../../runtime/position/PositionState';
import { Banner } from '../../../ui/components/Banner';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { GnssState } from '../model/GnssState';
import { ReceiverBanner } from '../receiver/ReceiverBanner';

interface StatusBannerProps {
  readonly state: GnssState;
  readonly positionState: PositionState;
}

/** Shows why the engine has no solution or rejects the corrections. Otherwise renders nothing. */
export function StatusBanner({ state, positionState }: StatusBannerProps): ReactElement | null {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const { solution, noSolutionReason, receiverStream, capabilities } = state;
  const hasLocationAccess =
    positionState.status === 'searching' || positionState.status === 'active';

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
  if (solution !== null) {
    return null;
  }
  if (receiverStream.status === 'off' && !hasLocationAccess) {
    return <LocationBanner state={positionState} message={t('gnss.needsLocation')} />;
  }
  if (receiverStream.status === 'connecting' || receiverStream.status === 'failed') {
    return <ReceiverBanner stream={receiverStream} />;
  }
  if (noSolutionReason === 'no_ephemeris' && capabilities.navigationMessages !== true) {
    return (
      <Banner
        icon="orbit"
        title={t('gnss.noOrbits.title')}
        message={t(
          state.correctionStream.status === 'receiving'
            ? 'gnss.noOrbits.withCorrections'
            : 'gnss.noOrbits.message',
        )}
        action={{
          label: t('gnss.noOrbits.action'),
          onPress: () => navigation.navigate('Corrections'),
        }}
      />
    );
  }
  return (
    <Banner
      icon="pending"
      title={t(`gnss.noSolution.${noSolutionReason}.title`)}
      message={t(`gnss.noSolution.${noSolutionReason}.message`)}
    />
  );
}
