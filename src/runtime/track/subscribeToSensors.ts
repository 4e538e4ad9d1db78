import { combineSubscriptions } from '../../core/state/EventStream';
import type { TrackEstimator } from '../../core/track/TrackEstimator';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { BaseRuntime } from '../BaseRuntime';
import { subscribeWhile } from '../subscribeWhile';

function subscribeToPressure(
  { permissions, services: { barometer } }: BaseRuntime,
  estimator: TrackEstimator,
): Unsubscribe {
  return subscribeWhile(
    permissions.observeStatus('activity'),
    (status) =>
      barometer.isAvailable() && (status === 'granted' || !barometer.requiresActivityPermission),
    () => barometer.subscribeToSamples((sample) => estimator.addPressureSample(sample)),
  );
}

/** Feeds `estimator`, and calls `onMotionBatch` about 25 times a second. */
export function subscribeToSensors(
  runtime: BaseRuntime,
  estimator: TrackEstimator,
  onMotionBatch: () => void,
): Unsubscribe {
  const { motionSamples, orientation, position } = runtime;

  function addCurrentFix(): void {
    const { status, position: fix } = position.state.getValue();
    if (status === 'active' && fix !== null) {
      estimator.addFix(fix);
    }
  }

  const unsubscribe = combineSubscriptions(
    // First, so that the filter has processed each batch before the next listener receives it.
    orientation.subscribe(() => undefined),
    motionSamples.subscribe((samples) => {
      const estimate = orientation.getValue();
      if (estimate !== null) {
        estimator.addMotionSamples(samples, estimate);
      }
      onMotionBatch();
    }),
    position.state.subscribe(addCurrentFix),
    position.requireAdaptiveRefresh(),
    subscribeToPressure(runtime, estimator),
  );
  addCurrentFix();
  return unsubscribe;
}
