import { type ReactElement, useState } from 'react';

import { isRadiusExact } from '../../core/guidance/certainty';
import type { CompassObservable } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { Banner } from '../../ui/components/Banner';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { HeadingProblemBanner } from '../../ui/orientation/HeadingProblemBanner';

interface OverlayBannerProps {
  readonly positionState: PositionState;
  readonly compass: CompassObservable;
  readonly isFieldOfViewAssumed: boolean;
}

/** Reports the one condition that affects the labels most. */
export function OverlayBanner({
  positionState,
  compass,
  isFieldOfViewAssumed,
}: OverlayBannerProps): ReactElement | null {
  const { t, formatter } = useLocalization();
  const headingProblem = useLiveReading(compass, (state) => state?.problem ?? null);
  const [isOpticsNoticeClosed, setIsOpticsNoticeClosed] = useState(false);
  const { status, position } = positionState;
  if (status !== 'active' || position === null) {
    return <LocationBanner state={positionState} message={t('cameraOverlay.locationNeeded')} />;
  }
  if (headingProblem !== null) {
    return <HeadingProblemBanner problem={headingProblem} />;
  }
  if (!isRadiusExact(position.accuracyM)) {
    const distance = formatter.formatDistance(position.accuracyM).text;
    return (
      <Banner
        isCollapsible
        icon="crosshairs-question"
        title={t('guidance.poorFix.title')}
        message={t('guidance.poorFix.message', { distance })}
      />
    );
  }
  return isFieldOfViewAssumed && !isOpticsNoticeClosed ? (
    <Banner
      isCollapsible
      icon="camera-outline"
      title={t('cameraOverlay.unknownOptics.title')}
      message={t('cameraOverlay.unknownOptics.message')}
      action={{ label: t('common.actions.close'), onPress: () => setIsOpticsNoticeClosed(true) }}
    />
  ) : null;
}
