import {
  type AveragedPoint,
  PointAverager,
  type SampleOutcome,
} from '../../../core/gnss/averaging/PointAverager';
import { mapObservable, type Observable } from '../../../core/state/Observable';
import type { SurveyFix } from '../../../core/survey/SurveyFix';

export interface Average {
  /** `waiting`: there is no current fix. */
  readonly status: SampleOutcome | 'waiting';
  readonly point: AveragedPoint | null;
  readonly fix: SurveyFix | null;
}

/** The mean of the fixes that arrive while the result has listeners. */
export function observeAverage(surveyFix: Observable<SurveyFix | null>): Observable<Average> {
  const averager = new PointAverager();
  let average: Average = { status: 'waiting', point: null, fix: null };
  return mapObservable(surveyFix, (fix) => {
    if (fix === null) {
      average = { ...average, fix, status: average.status === 'departed' ? 'departed' : 'waiting' };
    } else if (fix !== average.fix) {
      const status = averager.addSample(fix);
      average = { status, point: averager.getPoint(), fix };
    }
    return average;
  });
}
