import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MagneticField } from '../../core/geodesy/magneticField';
import type { Leg } from '../../runtime/destinations/Leg';
import type { CompassObservable } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { Card } from '../../ui/components/Card';
import { IconTile } from '../../ui/components/IconTile';
import { ListRow } from '../../ui/components/ListRow';
import { useLiveReading, useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { CompassBanners, hasPositionProblem } from './CompassBanners';
import { PositionReadings } from './position/PositionReadings';
import { PositionSheet } from './position/PositionSheet';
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
}

/**
 * Everything between the dial and the buttons. One banner or a toast replaces the card, and a
 * second banner replaces the readings, so the dial never moves.
 */
export function CompassDetails({
  compass,
  positionState,
  magneticField,
  legs,
}: CompassDetailsProps): ReactElement {
  const [isPositionSheetOpen, setIsPositionSheetOpen] = useState(false);
  const hasToast = useLiveValue(useRuntime().feedback.toast) !== null;
  const headingProblem = useLiveReading(compass, (state) => state?.problem ?? null);
  const bannerCount = Number(headingProblem !== null) + Number(hasPositionProblem(positionState));
  const { status, position } = positionState;
  const hasReadings = bannerCount < 2 && (position !== null || magneticField !== null);
  const hasCard = bannerCount === 0 && position !== null && !hasToast;
  const showPosition = (): void => setIsPositionSheetOpen(true);
  return (
    <>
      {hasReadings && (
        <PositionReadings
          positionState={positionState}
          magneticField={magneticField}
          onShowPosition={showPosition}
        />
      )}
      <View style={[styles.bottom, !hasReadings && styles.inDialMargin]}>
        {bannerCount > 0 && (
          <CompassBanners
            headingProblem={headingProblem}
            positionState={positionState}
            onShowPosition={showPosition}
          />
        )}
        {hasCard &&
          (legs.length > 0 ? <TargetCard compass={compass} legs={legs} /> : <NoTargetCard />)}
      </View>
      {isPositionSheetOpen && position && (
        <PositionSheet
          position={position}
          isCurrent={status === 'active'}
          onDismiss={() => setIsPositionSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bottom: { flexGrow: 1, justifyContent: 'flex-end' },
  inDialMargin: { marginTop: -20 },
});
