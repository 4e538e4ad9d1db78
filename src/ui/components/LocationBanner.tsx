import type { ReactElement } from 'react';

import type { Position, PositionState } from '../../runtime/position/PositionState';
import { useAgeMs } from '../hooks/clockHooks';
import { useEnableLocation } from '../hooks/useEnableLocation';
import { useIsRationaleNeutral } from '../hooks/useIsRationaleNeutral';
import { useLocalization } from '../hooks/useLocalization';
import { Banner, type BannerProps } from './Banner';

interface LocationBannerProps extends Pick<BannerProps, 'isCollapsible' | 'style'> {
  readonly state: PositionState;
  /** Offered while the signal is lost and a last position exists. */
  readonly lostSignalAction?: BannerProps['action'];
  /** Replaces the sentence about what needs the location. */
  readonly message?: string;
}

/** Shows why there is no current position, with a recovery action. Otherwise renders nothing. */
export function LocationBanner({
  state,
  lostSignalAction,
  message,
  ...layoutProps
}: LocationBannerProps): ReactElement | null {
  const { t } = useLocalization();
  const { status, position } = state;
  const enableLocation = useEnableLocation(status);
  const isNeutral = useIsRationaleNeutral(status);

  if (status === 'active' || status === 'checking') {
    return null;
  }
  if (position !== null) {
    return <LostSignalBanner position={position} action={lostSignalAction} {...layoutProps} />;
  }
  return (
    <Banner
      icon={status === 'searching' ? 'pending' : 'map-marker-off-outline'}
      title={t(`common.location.${status}.title`)}
      message={message ?? t(`common.location.${status}.message`)}
      action={
        status === 'searching'
          ? undefined
          : {
              label: t(isNeutral ? 'common.actions.continue' : `common.location.${status}.action`),
              onPress: enableLocation,
            }
      }
      {...layoutProps}
    />
  );
}

interface LostSignalBannerProps extends Pick<BannerProps, 'action' | 'isCollapsible' | 'style'> {
  readonly position: Position;
}

function LostSignalBanner({ position, ...bannerProps }: LostSignalBannerProps): ReactElement {
  const { t, formatter } = useLocalization();
  const ageMs = useAgeMs(position.timestampMs);
  if (position.isFollowingSteps) {
    const distance = formatter.formatDistance(position.accuracyM).text;
    return (
      <Banner
        icon="shoe-print"
        title={t('guidance.steps.title')}
        message={t('guidance.steps.message', { distance })}
        {...bannerProps}
      />
    );
  }
  return (
    <Banner
      icon="crosshairs-question"
      title={t('common.location.lost.title')}
      message={t('common.location.lost.message', { age: formatter.formatAge(ageMs) })}
      {...bannerProps}
    />
  );
}
