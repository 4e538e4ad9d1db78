import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRadiusExact } from '../../core/guidance/certainty';
import type { HeadingProblem } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { AnnouncedBanner, Banner, type BannerProps } from '../../ui/components/Banner';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { HeadingProblemBanner } from '../../ui/orientation/HeadingProblemBanner';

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

/** At most one banner each about the heading, the position and background use. */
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
    <View style={styles.stack}>
      {headingProblem && <HeadingProblemBanner problem={headingProblem} />}
      <LocationBanner isCollapsible state={positionState} lostSignalAction={detailsAction} />
      {status === 'active' && position && !isRadiusExact(position.accuracyM) && (
        <Banner
          isCollapsible
          icon="crosshairs-question"
          title={t('guidance.poorFix.title')}
          message={t('guidance.poorFix.message', {
            distance: formatter.formatDistance(position.accuracyM).text,
          })}
          action={detailsAction}
        />
      )}
      {backgroundNotice && <AnnouncedBanner {...backgroundNotice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 4 },
});
