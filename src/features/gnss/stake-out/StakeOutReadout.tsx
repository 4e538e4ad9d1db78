import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedText, AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Reading } from '../../../ui/components/Reading';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import {
  formatSearchRadius,
  formatStakeOutDistance,
  listMoves,
  type Move,
  type MoveDirection,
} from '../model/describeStakeOut';
import type { StakeOut } from '../model/observeStakeOut';

/** Clockwise from the top of the screen. A rotated icon does not mirror in a right-to-left layout. */
const DIRECTION_ANGLES_DEG: Readonly<Record<MoveDirection, number>> = {
  forward: 0,
  north: 0,
  right: 90,
  east: 90,
  back: 180,
  south: 180,
  left: 270,
  west: 270,
};

/** Speaks `text` whenever the rate limit of guidance allows. */
function useGuidanceAnnouncement(text: string): void {
  const { feedback } = useRuntime();
  useEffect(() => {
    feedback.announceGuidance(text);
  });
}

function MoveReadings({ moves }: { readonly moves: readonly Move[] }): ReactElement {
  const { t, formatter } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const size = isNarrow || moves.some(({ lengthM }) => lengthM >= 1) ? 'large' : 'hero';
  const readings = moves.map(({ direction, lengthM }) => ({
    quantity: formatter.formatShortLength(lengthM),
    label: t(`survey.stakeOut.directions.${direction}`),
    angleDeg: DIRECTION_ANGLES_DEG[direction],
  }));
  useGuidanceAnnouncement(
    readings.map(({ label, quantity }) => `${label} ${quantity.spokenText}`).join(', '),
  );
  return (
    <View style={styles.moves}>
      {readings.map(({ quantity, label, angleDeg }, axisIndex) => (
        <View key={axisIndex} style={styles.move}>
          <Reading size={size} align="center" quantity={quantity} />
          <View style={styles.direction}>
            <View style={{ transform: [{ rotate: `${angleDeg}deg` }] }}>
              <Icon name="arrow-up" size={26} color="onSurface" />
            </View>
            <AppText variant={isNarrow ? 'titleLarge' : 'headlineMedium'}>{label}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

function DistanceReading({ stakeOut }: { readonly stakeOut: StakeOut }): ReactElement {
  const { formatter } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const quantity = formatStakeOutDistance(stakeOut, formatter);
  useGuidanceAnnouncement(quantity.spokenText);
  return <Reading size={isNarrow ? 'large' : 'hero'} align="center" quantity={quantity} />;
}

/** Vibrates when it appears. */
function OnPointMessage(): ReactElement {
  const { feedback } = useRuntime();
  const { t } = useLocalization();
  useEffect(() => feedback.playHaptic('doublePulse'), [feedback]);
  return (
    <AnnouncedText variant="displayMedium" color="primary" align="center">
      {t('survey.stakeOut.onPoint')}
    </AnnouncedText>
  );
}

interface StakeOutReadoutProps {
  readonly stakeOut: StakeOut;
  readonly trueHeadingDeg: number | null;
}

export function StakeOutReadout({ stakeOut, trueHeadingDeg }: StakeOutReadoutProps): ReactElement {
  const { t, formatter } = useLocalization();
  if (stakeOut.isOnPoint) {
    return <OnPointMessage />;
  }
  if (stakeOut.isWithinError) {
    return (
      <AppText variant="headlineMedium" color="onSurfaceVariant" align="center">
        {t('survey.stakeOut.within', { distance: formatSearchRadius(stakeOut, formatter).text })}
      </AppText>
    );
  }
  return stakeOut.rangeM === null ? (
    <DistanceReading stakeOut={stakeOut} />
  ) : (
    <MoveReadings moves={listMoves(stakeOut, trueHeadingDeg)} />
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  move: { minWidth: '50%', alignItems: 'center' },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
