import { type AveragedPoint, PointAverager } from '../../../core/gnss/averaging/PointAverager';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../../core/state/Observable';
import type { GnssState } from './GnssState';

/** The mean of the solutions that arrive while the result has listeners. */
export function observeAveragedPoint(
  state: Observable<GnssState>,
): Observable<AveragedPoint | null> {
  const averager = new PointAverager();
  let previousSolution = state.getValue().solution;
  const point: MutableObservable<AveragedPoint | null> = createObservable<AveragedPoint | null>(
    null,
    () =>
      state.subscribe(({ solution }) => {
        if (solution !== null && solution !== previousSolution) {
          previousSolution = solution;
          averager.addSample(solution);
          point.setValue(averager.computePoint());
        }
      }),
  );
  return point;
}
