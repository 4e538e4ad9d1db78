import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MagneticField } from '../../core/geodesy/magneticField';
import type { CompassObservable } from '../../runtime/orientation/observeCompassState';
import type { PositionState } from '../../runtime/position/PositionState';
import { useLiveReading, useLiveValue } from '../../ui/hooks/useLiveValue';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { CompassBanners, hasPositionProblem } from './CompassBanners';
import { PositionReadings } from './position/PositionReadings';
import { PositionSheet } from './position/PositionSheet';
import { NoTargetCard } from './targets/NoTargetCard';
import { TargetCard } from './targets/TargetCard';
import type { CompassTarget } from './targets/useCompassTargets';

interface CompassDetailsProps {
  readonly compass: CompassObservable;
  readonly positionState: PositionState;
  readonly magneticField: MagneticField | null;
  readonly targets: readonly CompassTarget[];
}

/**
 * Everything between the dial and the buttons. One banner or a toast replaces the card, and a
 * second banner replaces the readings, so the dial never moves.
 */
export function CompassDetails({
  compass,
  positionState,
  magneticField,
  targets,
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
          (targets.length > 0 ? (
            <TargetCard compass={compass} targets={targets} />
          ) : (
            <NoTargetCard />
          ))}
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
