import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Place } from '../../runtime/destinations/Destination';
import { computeLeg, formatLegDistance } from '../../runtime/destinations/Leg';
import type { PositionState } from '../../runtime/position/PositionState';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { getLegColor } from '../guidance/Guidance';
import { useLocalization } from '../hooks/useLocalization';
import { BearingRotation } from './BearingRotation';

/** Where the user is and faces. All rows of a list share one subscription to it. */
export interface Viewpoint {
  readonly positionState: PositionState;
  /** Null omits the arrow. */
  readonly trueHeadingDeg: SharedValue<number> | null;
}

interface DistanceAndArrowProps extends Viewpoint {
  readonly destination: Place;
}

/** The end of a list row that shows a place. Renders nothing while the position is unknown. */
export function DistanceAndArrow({
  destination,
  positionState,
  trueHeadingDeg,
}: DistanceAndArrowProps): ReactElement | null {
  const localization = useLocalization();
  const leg = computeLeg(positionState, destination);
  if (leg === null) {
    return null;
  }
  const hasBearing = leg.bearingCertainty !== 'unknown';
  const placeholderIcon =
    leg.distanceCertainty === 'exact' ? 'circle-slice-8' : 'crosshairs-question';
  const color = getLegColor(leg);
  return (
    <View style={styles.row}>
      <AppText variant="titleMedium" color={color}>
        {formatLegDistance(leg, localization).text}
      </AppText>
      {!hasBearing && <Icon name={placeholderIcon} size={20} color={color} />}
      {hasBearing && trueHeadingDeg && (
        <BearingRotation trueBearingDeg={leg.trueBearingDeg} trueHeadingDeg={trueHeadingDeg}>
          <Icon name="navigation" size={20} color={color} />
        </BearingRotation>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
