import { computeNorm } from '../../math/vector3';
import { selectMedian } from '../estimation/selectMedian';
import type { SelectedSatellite } from './selectSatellites';

/** The Earth's radius, plus the largest satellite clock errors. */
const MAXIMUM_OFFSET_DIFFERENCE_M = 7e6;

/**
 * The range to a visible satellite is its orbit radius minus at most one Earth radius, wherever the
 * receiver is. Removes the satellites whose pseudoranges contradict that, apart from a common clock
 * bias. An error of that size would prevent the least-squares iteration from converging.
 */
export function rejectImpossibleRanges(
  satellites: readonly SelectedSatellite[],
): SelectedSatellite[] {
  const offsetsM = satellites.map(
    ({ signals, transmitState }) => signals[0].pseudorangeM - computeNorm(transmitState.positionM),
  );
  const medianOffsetM = selectMedian(offsetsM);
  return satellites.filter(
    (_satellite, index) => Math.abs(offsetsM[index] - medianOffsetM) <= MAXIMUM_OFFSET_DIFFERENCE_M,
  );
}
