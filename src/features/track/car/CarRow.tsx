import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Destination, isLocated } from '../../../runtime/destinations/Destination';
import { Card } from '../../../ui/components/Card';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { ListRow } from '../../../ui/components/ListRow';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow, type Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { TrackMenu } from '../TrackMenu';
import { useTrackRecorder } from '../useTrackRecorder';
import { useReturnToCar } from './carHooks';

interface CarRowProps extends Viewpoint {
  readonly car: Destination;
}

/** The parked car in the list of targets. One tap starts the guidance. */
export function CarRow({ car, positionState, trueHeadingDeg }: CarRowProps): ReactElement {
  const recorder = useTrackRecorder();
  const { t } = useLocalization();
  const returnToCar = useReturnToCar();
  const isNarrow = useIsNarrowLayout();
  const hasDistance = isLocated(car) && positionState.status === 'active';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          leading={<DestinationBadge destination={car} />}
          title={car.name}
          subtitle={car.caption}
          maximumLineCount={2}
          trailing={
            hasDistance && (
              <DistanceAndArrow
                destination={car}
                positionState={positionState}
                trueHeadingDeg={isNarrow ? null : trueHeadingDeg}
              />
            )
          }
          stacksTrailing
          accessibilityHint={t('track.car.return')}
          onPress={returnToCar}
        />
      </View>
      <TrackMenu
        subject="car"
        name={car.name}
        onRename={(name) => recorder.renameCar(name)}
        onDelete={() => recorder.deleteCar()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8, flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, marginEnd: -12 },
});
