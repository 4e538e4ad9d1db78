import { interpolate } from 'react-native-reanimated';

/** Between these distances of its centre from an end of the scale, a label fades in. */
const FADE_DISTANCES = [16, 40];

/** Hides a label of a sliding scale before the scale's end clips it. `offset` is from the index. */
export function computeScaleLabelOpacity(offset: number, scaleWidth: number): number {
  'worklet';
  return interpolate(scaleWidth / 2 - Math.abs(offset), FADE_DISTANCES, [0, 1], 'clamp');
}
