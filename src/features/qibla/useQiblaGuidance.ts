import { useMemo } from 'react';

import type { LatLon } from '../../core/geodesy/LatLon';
import { classifyAngle } from '../../core/guidance/certainty';
import {
  canConfirmQibla,
  computeQibla,
  computeStoredQibla,
  type Qibla,
  QIBLA_TOLERANCE,
  STORED_PLACE_ERROR_M,
} from '../../core/guidance/qiblaGuidance';
import {
  type CompassObservable,
  type HeadingProblem,
  observeCompassAtPlace,
} from '../../runtime/orientation/observeCompassState';
import type { NorthReference } from '../../store/settings';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { useDeclinationDeg } from '../../ui/orientation/useDeclinationDeg';
import type { Observer } from '../observer/model/Observer';
import { useObserverName } from '../observer/useObserver';
import { useStoredPlace } from '../observer/useStoredPlace';
import { type Turn, useTurn } from './useTurn';

export interface QiblaGuidance {
  readonly qibla: Qibla;
  /** The position for which `qibla` holds. */
  readonly origin: LatLon;
  readonly compass: CompassObservable;
  readonly declinationDeg: number;
  readonly northRef: NorthReference;
  /** The bearing that is shown and spoken, from `northRef`. */
  readonly bearingDeg: number;
  /** Null without a usable heading, and where `qibla` has no bearing. */
  readonly turn: Turn | null;
  /** `unconfirmed`: within the tolerance, but the heading or the position is too uncertain. */
  readonly alignment: 'none' | 'unconfirmed' | 'confirmed';
  /** Whether the heading and the position are exact. */
  readonly isReliable: boolean;
  /** The stored place that replaces a current fix. */
  readonly place: { readonly name: string; readonly ageMs: number } | null;
  readonly headingProblem: HeadingProblem | null;
  /** The heading is the direction of travel, not where the phone points. */
  readonly isUsingCourse: boolean;
}

export function hasUnusableCompass({ turn, headingProblem }: QiblaGuidance): boolean {
  return turn === null && headingProblem !== null;
}

export function useQiblaGuidance(observer: Observer): QiblaGuidance {
  const runtime = useRuntime();
  const { northRef } = useSettings();
  const { status, position } = usePositionState();
  const declinationDeg = useDeclinationDeg(observer);
  const compass = useMemo(
    () => observeCompassAtPlace(runtime, declinationDeg),
    [runtime, declinationDeg],
  );

  const name = useObserverName(observer);
  const storedPlace = useStoredPlace(observer);

  // `observer` can be 1 km from the estimate, which matters in Mecca.
  const isEstimateUsable =
    observer.source !== 'chosen' &&
    position !== null &&
    (status === 'active' || position.accuracyM < STORED_PLACE_ERROR_M);
  const qibla = isEstimateUsable
    ? computeQibla(position, position.accuracyM)
    : computeStoredQibla(observer, storedPlace?.isConfirmed === false ? storedPlace.ageMs : 0);

  const { isHeadingUsable, ...compassReading } = useLiveReading(compass, (state) => ({
    headingProblem: state?.problem ?? null,
    isUsingCourse: state?.source === 'course',
    isHeadingUsable: state !== null && classifyAngle(state.errorDeg) !== 'unknown',
    isReliable:
      state?.source === 'compass' &&
      state.problem === null &&
      canConfirmQibla(qibla, state.errorDeg),
  }));
  const turn = useTurn(
    qibla.singularity === null && isHeadingUsable ? qibla.trueBearingDeg : null,
    QIBLA_TOLERANCE,
    compass,
  );
  const alignedState = compassReading.isReliable ? 'confirmed' : 'unconfirmed';
  const alignment = turn?.isOnCourse ? alignedState : 'none';
  const place = storedPlace && { name, ageMs: storedPlace.ageMs };
  const origin = isEstimateUsable ? position : observer;
  const bearingDeg = qibla.trueBearingDeg - (northRef === 'magnetic' ? declinationDeg : 0);
  return {
    qibla,
    origin,
    compass,
    declinationDeg,
    northRef,
    bearingDeg,
    turn,
    alignment,
    place,
    ...compassReading,
  };
}
