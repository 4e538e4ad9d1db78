import { type ReactElement, useState } from 'react';

import {
  type CompassObservable,
  selectHeadingDeg,
} from '../../runtime/orientation/observeCompassState';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../ui/hooks/useLiveValue';
import { useSettings } from '../../ui/hooks/useSettings';
import { Dial } from '../../ui/instruments/dial/Dial';
import { DialIndex } from '../../ui/instruments/dial/DialIndex';
import { DialScale } from '../../ui/instruments/dial/DialScale';
import { InactiveDial } from '../../ui/instruments/dial/InactiveDial';
import { NorthMarkers } from '../../ui/instruments/dial/NorthMarkers';
import { DialPins } from './dial/DialPins';
import { DialRose } from './dial/DialRose';
import { HereMarker } from './dial/HereMarker';
import { DialDescription } from './heading/DialDescription';
import { TargetGroupSheet } from './targets/TargetGroupSheet';
import type { CompassTarget } from './targets/useCompassTargets';
import { useDialItems } from './targets/useDialItems';
import { useOpenPlace } from './targets/useOpenPlace';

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
  readonly targets: readonly CompassTarget[];
}

export function CompassDial({
  compass,
  radius,
  declinationDeg,
  targets,
}: CompassDialProps): ReactElement {
  const openPlace = useOpenPlace();
  const { northRef } = useSettings();
  const { hereItems, pinnedItems } = useDialItems(targets);
  const [listedTargetIds, setListedTargetIds] = useState<readonly string[]>([]);
  const hasHeading = useLiveReading(compass, (state) => state !== null);
  const [trueHeadingDeg, setTrueHeading] = useAnimatedAngle();
  useLiveListener(compass, (state) => {
    if (state !== null) {
      setTrueHeading(selectHeadingDeg(state, 'true'));
    }
  });

  function selectTargets(targetIds: readonly string[]): CompassTarget[] {
    return targets.filter(({ place }) => targetIds.includes(place.id));
  }

  function openTargets(targetIds: readonly string[]): void {
    const pressedTargets = selectTargets(targetIds);
    if (pressedTargets.length === 1) {
      openPlace(pressedTargets[0].place);
    } else {
      setListedTargetIds(targetIds);
    }
  }

  const partProps = { radius, trueHeadingDeg };
  const northBearingDeg = northRef === 'magnetic' ? (declinationDeg ?? 0) : 0;
  const listedTargets = selectTargets(listedTargetIds);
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
          <NorthMarkers {...partProps} declinationDeg={declinationDeg} />
          {hereItems.length > 0 ? (
            <HereMarker radius={radius} items={hereItems} onPress={openTargets} />
          ) : (
            <DialRose {...partProps} northBearingDeg={northBearingDeg} />
          )}
          <DialPins {...partProps} items={pinnedItems} onPress={openTargets} />
        </Dial>
      ) : (
        <InactiveDial radius={radius} />
      )}
      {listedTargets.length > 0 && (
        <TargetGroupSheet targets={listedTargets} onDismiss={() => setListedTargetIds([])} />
      )}
    </>
  );
}
