import { type ReactElement, useState } from 'react';

import type { Leg } from '../../runtime/destinations/Leg';
import {
  type CompassObservable,
  selectHeadingDeg,
} from '../../runtime/orientation/observeCompassState';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../ui/hooks/useLiveValue';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { Dial } from '../../ui/instruments/dial/Dial';
import { DialIndex } from '../../ui/instruments/dial/DialIndex';
import { DialScale } from '../../ui/instruments/dial/DialScale';
import { InactiveDial } from '../../ui/instruments/dial/InactiveDial';
import { MagneticNorthMarker, TrueNorthMarker } from '../../ui/instruments/dial/NorthMarkers';
import { CourseLine } from './bearing/CourseLine';
import { DeviationArc } from './bearing/DeviationArc';
import { DialPins } from './dial/DialPins';
import { DialRose } from './dial/DialRose';
import { HereMarker } from './dial/HereMarker';
import { DialDescription } from './heading/DialDescription';
import { TargetGroupSheet } from './targets/TargetGroupSheet';
import { useOpenDestination } from './targets/useOpenDestination';

interface LiveIndexProps {
  readonly compass: CompassObservable;
  readonly radius: number;
}

/** A separate component, so that a change of the heading error renders nothing else. */
function LiveIndex({ compass, radius }: LiveIndexProps): ReactElement {
  const errorDeg = useLiveReading(compass, (state) => Math.round(state?.errorDeg ?? 0));
  return <DialIndex radius={radius} errorDeg={errorDeg} />;
}

interface CompassDialProps extends LiveIndexProps {
  readonly declinationDeg: number | null;
  readonly legs: readonly Leg[];
}

export function CompassDial({
  compass,
  radius,
  declinationDeg,
  legs,
}: CompassDialProps): ReactElement {
  const openDestination = useOpenDestination();
  const { northRef } = useSettings();
  const lock = useObservable(useRuntime().store.lockedBearing);
  const [listedIds, setListedIds] = useState<readonly string[]>([]);
  const hasHeading = useLiveReading(compass, (state) => state !== null);
  const [trueHeadingDeg, setTrueHeading] = useAnimatedAngle();
  useLiveListener(compass, (state) => {
    if (state !== null) {
      setTrueHeading(selectHeadingDeg(state, 'true'));
    }
  });

  function openLegs(pressedLegs: readonly Leg[]): void {
    if (pressedLegs.length === 1) {
      openDestination(pressedLegs[0].destination);
    } else {
      setListedIds(pressedLegs.map(({ destination }) => destination.id));
    }
  }

  const partProps = { radius, trueHeadingDeg };
  const northBearingDeg = northRef === 'magnetic' ? (declinationDeg ?? 0) : 0;
  const lockedBearingDeg = lock && lock.magneticBearingDeg + (declinationDeg ?? 0);
  const hereLegs = legs.filter(({ isHere }) => isHere);
  const listedLegs = legs.filter(({ destination }) => listedIds.includes(destination.id));
  return (
    <>
      {hasHeading ? (
        <Dial radius={radius}>
          <DialDescription
            compass={compass}
            northRef={declinationDeg === null ? 'magnetic' : northRef}
          />
          <DialScale {...partProps} northBearingDeg={northBearingDeg} />
          <LiveIndex compass={compass} radius={radius} />
          {lockedBearingDeg === null ? (
            <>
              {hereLegs.length > 0 ? (
                <HereMarker radius={radius} legs={hereLegs} onPress={openLegs} />
              ) : (
                <DialRose {...partProps} northBearingDeg={northBearingDeg} />
              )}
              <DialPins
                {...partProps}
                declinationDeg={declinationDeg ?? 0}
                legs={legs}
                onPress={openLegs}
              />
            </>
          ) : (
            <>
              <CourseLine {...partProps} trueBearingDeg={lockedBearingDeg} />
              <DeviationArc {...partProps} trueBearingDeg={lockedBearingDeg} />
            </>
          )}
          <TrueNorthMarker {...partProps} declinationDeg={declinationDeg} />
          <MagneticNorthMarker {...partProps} declinationDeg={declinationDeg} />
        </Dial>
      ) : (
        <InactiveDial radius={radius} />
      )}
      {listedLegs.length > 0 && (
        <TargetGroupSheet legs={listedLegs} onDismiss={() => setListedIds([])} />
      )}
    </>
  );
}
