import { useState } from 'react';

import { detectArrival } from '../../core/guidance/arrival';
import { classifyHeadingAccuracy } from '../../core/orientation/heading';
import type { LocatedDestination } from '../../runtime/destinations/Destination';
import { computeLeg, type Leg } from '../../runtime/destinations/Leg';
import type { Heading } from '../../runtime/orientation/observeHeading';
import type { Guidance, GuidanceNotice } from '../../ui/guidance/Guidance';
import { useTurn } from '../../ui/guidance/useTurn';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';

function selectHeadingNotice(
  heading: Heading | null,
  hasMagnetometer: boolean,
): GuidanceNotice | null {
  if (heading === null) {
    return hasMagnetometer ? null : 'noCompass';
  }
  if (heading.source === 'course') {
    return 'course';
  }
  return classifyHeadingAccuracy(heading.errorDeg) === 'poor' ? 'poorCompass' : null;
}

function useArrival(leg: Leg | null): boolean {
  const [hadArrived, setHadArrived] = useState(false);
  const hasArrived = leg !== null && detectArrival(leg, hadArrived);
  if (hasArrived !== hadArrived) {
    setHadArrived(hasArrived);
  }
  return hasArrived;
}

/** Live guidance to `destination`, which may move. `useGuidanceFeedback` adds haptics and speech. */
export function useGuidance(destination: LocatedDestination): Guidance {
  const { heading, services } = useRuntime();
  const positionState = usePositionState();
  const leg = computeLeg(positionState, destination);
  const hasArrived = useArrival(leg);
  const turn = useTurn(leg === null || hasArrived ? null : leg.trueBearingDeg);
  const hasMagnetometer = services.motionSensors.hasSensor('magnetometer');
  const headingNotice = useLiveReading(heading, (value) =>
    selectHeadingNotice(value, hasMagnetometer),
  );

  const guidance = { destination, positionState, leg, hasArrived };
  if (leg === null || leg.quality === 'stale') {
    // A bearing from an old position is shown as a hint, but never confirmed as the course.
    return { ...guidance, turn: turn && { ...turn, isOnCourse: false }, notice: null };
  }
  const fixNotice = leg.quality === 'inaccurate' ? 'poorFix' : null;
  return { ...guidance, turn, notice: headingNotice ?? fixNotice };
}
