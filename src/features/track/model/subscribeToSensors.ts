import { combineSubscriptions } from '../../../core/state/EventStream';
import type { TrackEstimator } from '../../../core/track/TrackEstimator';
import type { Runtime } from '../../../runtime/Runtime';
import { subscribeWhile } from '../../../runtime/subscribeWhile';
import type { Unsubscribe } from '../../../services/Unsubscribe';

function subscribeToPressure(
  { permissions, services: { barometer } }: Runtime,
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
  runtime: Runtime,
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
