import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';

import type { HorizontalPosition } from '../../../core/astronomy/frames';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { type Aim, computeAim } from '../../../core/projection/aim';
import type { SkySelection } from '../../../core/projection/sky/SkyFrame';
import { computeViewAngles } from '../../../core/projection/viewRotation';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import type { SkyView } from './SkyView';
import { useMapTimeMs } from './time/mapTimeHooks';

/** The sky turns by 0.04° in this time, a third of a dp at the default zoom. */
export const SCENE_INTERVAL_MS = 10 * MS_PER_SECOND;

const NO_AIM: Observable<Aim | null> = createObservable(null);

export interface ObjectChoice {
  readonly object: SkyObject;
  /** Absent for an object that the user only tapped to learn its name. */
  readonly aim?: MutableObservable<Aim | null>;
  /** The user has confirmed the Sun warning for this guidance. */
  readonly isSunWarningConfirmed?: boolean;
}

export interface TrackedObject extends Pick<SkySelection, 'object' | 'state'> {
  /** Null for a satellite whose elements have expired. */
  readonly position: HorizontalPosition | null;
  /** Null without guidance. It changes with every frame. */
  readonly aim: Observable<Aim | null>;
}

/** Keeps the position and the aim of `choice` current. A moving phone renders only on arrival. */
export function useTrackedObject(
  choice: ObjectChoice | null,
  observer: LatLon,
  view: SkyView,
  chosenTimeMs: number | null,
  isCompassUnreliable: boolean,
): TrackedObject | null {
  const unixTimeMs = useMapTimeMs(
    chosenTimeMs,
    choice?.object.kind === 'satellite' ? MS_PER_SECOND : SCENE_INTERVAL_MS,
  );
  const position = useMemo(
    () => choice && computeHorizontalPosition(choice.object, observer, unixTimeMs),
    [choice, observer, unixTimeMs],
  );
  const aim = choice?.aim ?? NO_AIM;
  const isFound = useSyncExternalStore(
    aim.subscribe,
    () => aim.getValue()?.instruction === 'found',
  );

  function updateAim(): void {
    const rotation = view.phoneRotation.getValue();
    choice?.aim?.setValue(
      position && rotation && computeAim(computeViewAngles(rotation), position, isFound),
    );
  }

  useLiveListener(view.phoneRotation, updateAim);
  const handlePositionChange = useEffectEvent(updateAim);
  useEffect(() => handlePositionChange(), [position]);

  return useMemo(() => {
    const alignedState = isCompassUnreliable ? 'near' : 'found';
    const guidedState = isFound ? alignedState : 'guiding';
    return (
      choice && {
        object: choice.object,
        position,
        aim,
        state: choice.aim ? guidedState : 'identified',
      }
    );
  }, [aim, choice, isCompassUnreliable, isFound, position]);
}
