import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MagneticField } from '../../core/geodesy/magneticField';
import type { Destination } from '../../runtime/destinations/Destination';
import type { Leg } from '../../runtime/destinations/Leg';
import type { CompassObservable } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { Card } from '../../ui/components/Card';
import { IconTile } from '../../ui/components/IconTile';
import { ListRow } from '../../ui/components/ListRow';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useGuidanceSession } from '../navigate/useGuidanceSession';
import { CarCard } from '../track/car/CarCard';
import { BearingCard } from './bearing/BearingDetails';
import { PositionReadings } from './position/PositionReadings';
import { RunningGuidance } from './RunningGuidance';
import { TargetCard } from './targets/TargetCard';

/** Explains how to get a first pin: by saving a target, or by showing a hidden one. */
function NoTargetCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const hasHiddenTargets = useLiveValue(useRuntime().store.targets).length > 0;
  return (
    <Card>
      {hasHiddenTargets ? (
        <ListRow
          leading={<IconTile icon="eye-off-outline" />}
          title={t('compass.card.hidden.title')}
          subtitle={t('compass.card.hidden.message')}
          hasChevron
          onPress={() => navigation.navigate('Tabs', { screen: 'Targets' })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="map-marker-plus-outline" tone="primary" />}
          title={t('compass.card.empty.title')}
          subtitle={t('compass.card.empty.message')}
        />
      )}
    </Card>
  );
}

interface CompassDetailsProps {
  readonly compass: CompassObservable;
  readonly positionState: PositionState;
  readonly magneticField: MagneticField | null;
  readonly legs: readonly Leg[];
  /** Its card replaces that of the targets. */
  readonly car: Destination | undefined;
  readonly showsGuidance: boolean;
  readonly bannerCount: number;
  /** They replace the card while `bannerCount` is positive. Null while they are above the dial. */
  readonly banners: ReactElement | null;
  readonly onShowPosition: () => void;
}

/**
 * Everything between the dial and the buttons. One banner or a toast replaces the card, and a
 * second one replaces the readings, so the dial never moves. The cards of a parked car and of a
 * running guidance need no position, so they stay beside a banner.
 */
export function CompassDetails({
  compass,
  positionState,
  magneticField,
  legs,
  car,
  showsGuidance,
  bannerCount,
  banners,
  onShowPosition,
}: CompassDetailsProps): ReactElement {
  const { feedback, store } = useRuntime();
  const toast = useLiveValue(feedback.toast);
  const isBearingLocked = useLiveValue(store.lockedBearing) !== null;
  const isNavigating = useLiveValue(useGuidanceSession().activeGuide) !== null;
  const { position } = positionState;
  const hasCarCard = car !== undefined && toast === null;
  const hasPermanentCard = showsGuidance || isBearingLocked || hasCarCard;
  const rowCount = bannerCount + Number(hasPermanentCard) + Number(toast !== null);
  // The actions of such a toast wrap to a second row, which would cover half of the readings.
  const hasTallToast = (toast?.actions?.length ?? 0) > 2;
  const hasSpaceForReadings = !isBearingLocked && !hasTallToast && rowCount < 2;
  const hasReadings = hasSpaceForReadings && (position !== null || magneticField !== null);
  const hasCard = bannerCount === 0 && position !== null && toast === null && !hasPermanentCard;
  return (
    <>
      {hasReadings && (
        <PositionReadings
          positionState={positionState}
          magneticField={magneticField}
          onShowPosition={onShowPosition}
        />
      )}
      <View style={styles.bottom}>
        {showsGuidance && <RunningGuidance />}
        {bannerCount > 0 && banners}
        {hasCarCard && <CarCard car={car} isCompact={bannerCount > 0} />}
        {isBearingLocked && !isNavigating && <BearingCard />}
        {hasCard &&
          (legs.length > 0 ? <TargetCard compass={compass} legs={legs} /> : <NoTargetCard />)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bottom: { flexGrow: 1, justifyContent: 'flex-end', gap: 4 },
});
