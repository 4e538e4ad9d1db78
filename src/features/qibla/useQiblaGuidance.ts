import { useMemo } from 'react';

import {
  canConfirmQibla,
  computeQibla,
  type Qibla,
  QIBLA_TOLERANCE,
} from '../../core/guidance/qiblaGuidance';
import {
  type CompassObservable,
  type HeadingProblem,
  observeCompassAtPlace,
} from '../../runtime/orientation/observeCompassState';
import type { NorthReference } from '../../store/settings';
import type { Turn } from '../../ui/guidance/Guidance';
import { useTurn } from '../../ui/guidance/useTurn';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useDeclinationDeg } from '../../ui/orientation/useDeclinationDeg';
import type { Observer } from '../observer/model/Observer';

/** Applies to a chosen city, a stored position and an approximate location. */
const COARSE_POSITION_ERROR_M = 3000;
/** The user may have walked this far since the satellite signal was lost. */
const LOST_FIX_ERROR_M = 100;

export interface QiblaGuidance {
  readonly qibla: Qibla;
  readonly compass: CompassObservable;
  readonly declinationDeg: number;
  /** Null without a heading, and where `qibla` has no bearing. */
  readonly turn: Turn | null;
  /** `unconfirmed`: within the tolerance, but the heading or the position is too uncertain. */
  readonly alignment: 'none' | 'unconfirmed' | 'confirmed';
  readonly headingProblem: HeadingProblem | null;
  /** The heading is the direction of travel, not where the phone points. */
  readonly isUsingCourse: boolean;
}

export function selectQiblaBearingDeg(
  { qibla, declinationDeg }: QiblaGuidance,
  northRef: NorthReference,
): number {
  return qibla.trueBearingDeg - (northRef === 'magnetic' ? declinationDeg : 0);
}

export function useQiblaGuidance(observer: Observer): QiblaGuidance {
  const runtime = useRuntime();
  const { status, position } = usePositionState();
  const declinationDeg = useDeclinationDeg(observer);
  const compass = useMemo(
    () => observeCompassAtPlace(runtime, declinationDeg),
    [runtime, declinationDeg],
  );

  // `observer` can be 1 km from the fix, which matters in Mecca.
  const fix = observer.source === 'chosen' ? null : position;
  const qibla = useMemo(
    () =>
      fix === null
        ? computeQibla(observer, COARSE_POSITION_ERROR_M)
        : computeQibla(fix, fix.accuracyM + (status === 'active' ? 0 : LOST_FIX_ERROR_M)),
    [fix, observer, status],
  );

  const turn = useTurn(
    qibla.singularity === null ? qibla.trueBearingDeg : null,
    QIBLA_TOLERANCE,
    compass,
  );
  const { isReliable, ...compassReading } = useLiveReading(compass, (state) => ({
    headingProblem: state?.problem ?? null,
    isUsingCourse: state?.source === 'course',
    isReliable:
      state?.source === 'compass' &&
      state.problem === null &&
      canConfirmQibla(qibla, state.errorDeg),
  }));
  const alignedState = isReliable ? 'confirmed' : 'unconfirmed';
  const alignment = turn?.isOnCourse ? alignedState : 'none';
  return { qibla, compass, declinationDeg, turn, alignment, ...compassReading };
}
