import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isRadiusExact } from '../../core/guidance/certainty';
import type { HeadingProblem } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { AnnouncedBanner, Banner, type BannerProps } from '../../ui/components/Banner';
import { Card } from '../../ui/components/Card';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { HeadingProblemBanner } from '../../ui/orientation/HeadingProblemBanner';
import { RADII } from '../../ui/theme/metrics';

export function hasPositionProblem({ status, position }: PositionState): boolean {
  return status === 'active'
    ? position !== null && !isRadiusExact(position.accuracyM)
    : status !== 'checking';
}

interface CompassBannersProps {
  readonly headingProblem: HeadingProblem | null;
  readonly positionState: PositionState;
  readonly backgroundNotice: BannerProps | null;
  readonly onShowPosition: () => void;
}

/** At most one banner each about the heading, the position and background use, in one shape. */
export function CompassBanners({
  headingProblem,
  positionState,
  backgroundNotice,
  onShowPosition,
}: CompassBannersProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { status, position } = positionState;
  const detailsAction = { label: t('compass.banners.details'), onPress: onShowPosition };
  return (
    <Card style={styles.stack}>
      {headingProblem && <HeadingProblemBanner problem={headingProblem} style={styles.banner} />}
      <LocationBanner
        isCollapsible
        state={positionState}
        lostSignalAction={detailsAction}
        style={styles.banner}
      />
      {status === 'active' && position && !isRadiusExact(position.accuracyM) && (
        <Banner
          isCollapsible
          icon="crosshairs-question"
          title={t('guidance.poorFix.title')}
          message={t('guidance.poorFix.message', {
            distance: formatter.formatDistance(position.accuracyM).text,
          })}
          action={detailsAction}
          style={styles.banner}
        />
      )}
      {backgroundNotice && <AnnouncedBanner {...backgroundNotice} style={styles.banner} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { borderRadius: RADII.banner },
  banner: { borderRadius: 0, borderWidth: 0 },
});
