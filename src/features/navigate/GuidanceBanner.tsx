import type { ReactElement } from 'react';

import { selectLargestErrorM } from '../../core/guidance/arrival';
import type { Action } from '../../ui/components/Action';
import { useBackgroundNotice } from '../../ui/components/BackgroundBanner';
import { Banner, type BannerProps } from '../../ui/components/Banner';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import type { Guidance, GuidanceNotice } from './model/Guidance';

const NOTICE_APPEARANCES: Record<GuidanceNotice, Pick<BannerProps, 'icon' | 'tone'>> = {
  course: { icon: 'navigation-variant-outline' },
  noCompass: { icon: 'compass-off-outline' },
  carried: { icon: 'walk' },
  poorCompass: { icon: 'alert-outline', tone: 'warning' },
  poorDestination: { icon: 'map-marker-outline', tone: 'warning' },
  poorFix: { icon: 'crosshairs-question', tone: 'warning' },
};

interface GuidanceBannerProps extends Pick<BannerProps, 'style'> {
  readonly guidance: Guidance;
  /** Shown while there is nothing to report. */
  readonly fallback?: ReactElement | null;
}

/** Reports the one condition that limits `guidance` most. */
export function GuidanceBanner({
  guidance: { positionState, leg, notice, phase },
  fallback,
  style,
}: GuidanceBannerProps): ReactElement | null {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const backgroundNotice = useBackgroundNotice();
  // At the default text size a full banner fits the space of the card that it replaces.
  const layoutProps = { isCollapsible: useIsLargeText(), style };
  if (leg === null || positionState.status !== 'active') {
    return <LocationBanner {...layoutProps} state={positionState} />;
  }
  if (leg.destination.isCurrent === false) {
    return (
      <Banner
        {...layoutProps}
        icon="clock-alert-outline"
        tone="warning"
        title={leg.destination.warnings?.[0] ?? leg.destination.name}
        message={t('link.follow.outdated')}
      />
    );
  }
  if (notice === null) {
    return backgroundNotice ? (
      <Banner {...backgroundNotice} {...layoutProps} />
    ) : (
      (fallback ?? null)
    );
  }
  const distance = formatter.formatDistance(selectLargestErrorM(leg)).text;
  const isArrowWithheld = notice === 'poorCompass' && phase === 'bearing';
  const calibrateAction: Action = {
    label: t('guidance.poorCompass.action'),
    onPress: () => navigation.navigate('Calibration'),
  };
  return (
    <Banner
      {...layoutProps}
      {...NOTICE_APPEARANCES[notice]}
      title={t(isArrowWithheld ? 'compass.banners.poor.title' : `guidance.${notice}.title`)}
      message={t(`guidance.${notice}.message`, { distance })}
      action={notice === 'poorCompass' ? calibrateAction : undefined}
    />
  );
}
