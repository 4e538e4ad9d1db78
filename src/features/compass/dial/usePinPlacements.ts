import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import {
  type DialFace,
  type LabelledPin,
  layoutPins,
  type PinPlacement,
} from '../../../core/compass/layoutPins';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';

/** Pins are placed again after a turn of this size, so sensor noise never moves a label. */
const LAYOUT_STEP_DEG = 3;

export type PlacementsById = Readonly<Partial<Record<string, PinPlacement>>>;

interface IdentifiedPin extends LabelledPin {
  readonly id: string;
}

function layoutPinsById(
  pins: readonly IdentifiedPin[],
  trueHeadingDeg: number,
  face: DialFace,
): PlacementsById {
  const placements = layoutPins(pins, { ...face, trueHeadingDeg });
  return Object.fromEntries(pins.map(({ id }, index) => [id, placements[index]]));
}

/** Keeps the placements of `pins` up to date with the heading, and causes no render. */
export function usePinPlacements(
  pins: readonly IdentifiedPin[],
  face: DialFace,
): SharedValue<PlacementsById> {
  const placements = useSharedValue<PlacementsById>({});
  const layoutHeadingDegRef = useRef(0);

  useLiveListener(useRuntime().heading, (heading) => {
    const trueHeadingDeg = heading?.trueHeadingDeg ?? layoutHeadingDegRef.current;
    const turnDeg = normalizeSignedDegrees(trueHeadingDeg - layoutHeadingDegRef.current);
    if (Math.abs(turnDeg) >= LAYOUT_STEP_DEG) {
      layoutHeadingDegRef.current = trueHeadingDeg;
      placements.set(layoutPinsById(pins, trueHeadingDeg, face));
    }
  });

  useEffect(() => {
    placements.set(layoutPinsById(pins, layoutHeadingDegRef.current, face));
  }, [face, pins, placements]);

  return placements;
}
