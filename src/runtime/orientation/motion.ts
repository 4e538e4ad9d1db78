import type { MagneticField } from '../../core/geodesy/magneticField';
import type { MagnetometerCalibration } from '../../core/orientation/MagnetometerCalibration';
import { MotionDetector } from '../../core/orientation/MotionDetector';
import {
  type MotionBatch,
  type OrientationEstimate,
  OrientationFilter,
} from '../../core/orientation/OrientationFilter';
import {
  combineSubscriptions,
  createEventEmitter,
  type EventStream,
} from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { MotionSensors } from '../../services/sensors/sensors';
import type { MotionSampler, MotionSampleStream } from './MotionSampler';

interface Dependencies {
  readonly motionSensors: MotionSensors;
  readonly motionSampler: Pick<MotionSampler, 'allSamples' | 'requireLowLatency'>;
  readonly magneticField: Observable<MagneticField | null>;
  readonly calibration: Observable<MagnetometerCalibration | null>;
}

export interface SensorFusion {
  /** A listener receives it without delay, also in the background, as guidance requires. */
  readonly orientation: Observable<OrientationEstimate | null>;
  /**
   * Emits each batch after the listeners of `orientation` have received its estimate. While there
   * are none and the app is in the background, batches arrive late and in bursts.
   */
  readonly motionBatches: EventStream<MotionBatch>;
}

/** Runs one orientation filter while either member of the result is in use. */
export function createSensorFusion({
  motionSensors,
  motionSampler,
  magneticField,
  calibration,
}: Dependencies): SensorFusion {
  const motionBatches = createEventEmitter<MotionBatch>(startFilter);
  const orientation = createObservable<OrientationEstimate | null>(null, () =>
    combineSubscriptions(motionSampler.requireLowLatency(), motionBatches.retainSource()),
  );

  function startFilter(): () => void {
    const filter = new OrientationFilter({ hasGyroscope: motionSensors.hasSensor('gyroscope') });
    filter.setExpectedField(magneticField.getValue());
    filter.setCalibration(calibration.getValue());
    return combineSubscriptions(
      magneticField.subscribe((field) => filter.setExpectedField(field)),
      calibration.subscribe((newCalibration) => filter.setCalibration(newCalibration)),
      motionSampler.allSamples.subscribe((samples) => {
        const batch = filter.fuseSamples(samples);
        if (batch !== null) {
          orientation.setValue(batch.orientation);
          motionBatches.emitEvent(batch);
        }
      }),
      () => orientation.setValue(null),
    );
  }

  return { orientation, motionBatches };
}

/** Whether the accelerometer shows that the user is moving. */
export function observeMotion(motionSamples: MotionSampleStream): Observable<boolean> {
  const isMoving = createObservable(false, () => {
    const detector = new MotionDetector();
    return motionSamples.subscribe((samples) => {
      samples.forEach((sample) => detector.addSample(sample));
      isMoving.setValue(detector.isMoving());
    });
  });
  return isMoving;
}
