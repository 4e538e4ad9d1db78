import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { SurveyFix } from '../../../core/survey/SurveyFix';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { GnssState } from './GnssState';
import { selectRover } from './rovers';

/** An older fix does not say where the antenna is now. */
const MAXIMUM_FIX_AGE_MS = 3500;

/**
 * The current position of the antenna, or null. With an external receiver selected it is never the
 * phone's, because the phone is not on the pole.
 */
export function observeSurveyFix(
  { position, services, store }: Pick<Runtime, 'position' | 'services' | 'store'>,
  gnssState: Observable<GnssState>,
): Observable<SurveyFix | null> {
  const surveyFix = createObservable<SurveyFix | null>(null, startSources);

  function startSources(): Unsubscribe {
    const unsubscribe = combineSubscriptions(
      gnssState.retainSource(),
      position.state.retainSource(),
      position.requireAdaptiveRefresh(MS_PER_SECOND),
      gnssState.subscribe(updateFix),
      position.currentFix.subscribe(updateFix),
      services.ticker.subscribeToTicks(updateFix),
    );
    updateFix();
    return unsubscribe;
  }

  function updateFix(): void {
    const rover = selectRover(
      store.bluetoothReceiver.getValue(),
      store.externalReceiver.getValue(),
    );
    const fix = rover === 'phone' ? position.currentFix.getValue() : gnssState.getValue().fix;
    const isCurrent =
      fix !== null && services.clock.getMonotonicTimeMs() - fix.timestampMs <= MAXIMUM_FIX_AGE_MS;
    surveyFix.setValue(isCurrent ? fix : null);
  }

  return surveyFix;
}
