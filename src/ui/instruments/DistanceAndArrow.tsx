import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { isWithinPositionError } from '../../core/compass/selectCompassItems';
import { computeInitialBearingDeg } from '../../core/geodesy/bearing';
import { computeDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { PositionState } from '../../runtime/position/PositionState';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useLocalization } from '../hooks/useLocalization';
import { BearingRotation } from './BearingRotation';

interface DistanceAndArrowProps {
  readonly destination: LatLon;
  readonly positionState: PositionState;
  /** Null leaves the arrow out. */
  readonly trueHeadingDeg: SharedValue<number> | null;
  readonly isDestinationStale?: boolean;
}

/** The end of a list row that shows a place. Renders nothing while the position is unknown. */
export function DistanceAndArrow({
  destination,
  positionState: { status, position },
  trueHeadingDeg,
  isDestinationStale = false,
}: DistanceAndArrowProps): ReactElement | null {
  const { formatter } = useLocalization();
  if (position === null) {
    return null;
  }
  const isStale = isDestinationStale || status !== 'active';
  const color = isStale ? 'onSurfaceVariant' : 'onSurface';
  const distance = formatter.formatDistance(computeDistanceM(position, destination), {
    positivePrefix: isStale ? '~' : undefined,
  });
  const isHere = isWithinPositionError(position, destination);
  return (
    <View style={styles.row}>
      <AppText variant="titleMedium" color={color}>
        {distance.text}
      </AppText>
      {isHere && <Icon name="circle-slice-8" size={20} color={color} />}
      {!isHere && trueHeadingDeg && (
        <BearingRotation
          trueBearingDeg={computeInitialBearingDeg(position, destination)}
          trueHeadingDeg={trueHeadingDeg}
        >
          <Icon name="navigation" size={20} color={color} />
        </BearingRotation>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
