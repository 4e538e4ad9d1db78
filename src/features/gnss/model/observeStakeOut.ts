import { mapObservable, type Observable } from '../../../core/state/Observable';
import { computeStakeOut, type StakeOutReading } from '../../../core/survey/stakeOut';
import type { SurveyFix } from '../../../core/survey/SurveyFix';
import type { Target } from '../../../store/targets';

export interface StakeOut extends StakeOutReading {
  readonly fix: SurveyFix;
}

/** Null while there is no current fix. */
export function observeStakeOut(
  surveyFix: Observable<SurveyFix | null>,
  point: Pick<Target, 'lat' | 'lon' | 'alt'>,
  poleHeightM: number,
): Observable<StakeOut | null> {
  let previousRangeM: number | null = null;
  return mapObservable(surveyFix, (fix) => {
    const stakeOut = fix && {
      ...computeStakeOut({ point, fix, poleHeightM, previousRangeM }),
      fix,
    };
    previousRangeM = stakeOut?.rangeM ?? null;
    return stakeOut;
  });
}
