import {
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type { PinPlacement } from '../../../core/compass/layoutPins';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import type { PlacementsById } from './usePinPlacements';

const PIN_TIMING = { duration: 250, easing: Easing.bezier(0.2, 0, 0, 1) };

/** `x` and `y` are in dp from the centre of the dial, with true north up and y down. */
export type PinPose = Record<'x' | 'y' | 'labelOffsetY' | 'labelOpacity', number>;

/** Animates a pin between its placements. `initialPlacement` applies until `placements` has one. */
export function usePinPose(
  pinId: string,
  placements: SharedValue<PlacementsById>,
  initialPlacement: PinPlacement,
): DerivedValue<PinPose> {
  return useDerivedValue(() => {
    const { bearingDeg, radius, labelOffsetY } = placements.get()[pinId] ?? initialPlacement;
    const { x, y } = computePolarPoint(bearingDeg, radius);
    const labelOpacity = labelOffsetY === null ? 0 : 1;
    return withTiming<PinPose>({ x, y, labelOffsetY: labelOffsetY ?? 0, labelOpacity }, PIN_TIMING);
  });
}
