import type { MagneticField } from '../../core/geodesy/magneticField';
import type { MagnetometerCalibration } from '../../core/orientation/MagnetometerCalibration';
import { MotionDetector } from '../../core/orientation/MotionDetector';
import type { MotionSample } from '../../core/orientation/MotionSample';
import {
  type MotionBatch,
  type OrientationEstimate,
  OrientationFilter,
} from '../../core/orientation/OrientationFilter';
import {
  combineSubscriptions,
  createEventEmitter,
  type EventEmitter,
  type EventStream,
} from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { MotionSensors } from '../../services/sensors/sensors';

interface Dependencies {
  readonly motionSensors: MotionSensors;
  readonly motionSamples: MotionSampleStream;
  readonly magneticField: Observable<MagneticField | null>;
  readonly calibration: Observable<MagnetometerCalibration | null>;
}

export interface SensorFusion {
  readonly orientation: Observable<OrientationEstimate | null>;
  /** Emits each batch after the listeners of `orientation` have received its estimate. */
  readonly motionBatches: EventStream<MotionBatch>;
}

/** Runs one orientation filter while either member of the result is in use. */
export function createSensorFusion({
  motionSensors,
  motionSamples,
  magneticField,
  calibration,
}: Dependencies): SensorFusion {
  const orientation = createObservable<OrientationEstimate | null>(null, startFilter);
  const motionBatches = createEventEmitter<MotionBatch>(orientation.retainSource);

  function startFilter(): () => void {
    const filter = new OrientationFilter({ hasGyroscope: motionSensors.hasSensor('gyroscope') });
    filter.setExpectedField(magneticField.getValue());
    filter.setCalibration(calibration.getValue());
    return combineSubscriptions(
      magneticField.subscribe((field) => filter.setExpectedField(field)),
      calibration.subscribe((newCalibration) => filter.setCalibration(newCalibration)),
      motionSamples.subscribe((samples) => {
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

export type MotionSampleStream = EventStream<readonly MotionSample[]>;

/** Shares the one sensor subscription among any number of listeners. */
export function createMotionSampleStream(motionSensors: MotionSensors): MotionSampleStream {
  const stream: EventEmitter<readonly MotionSample[]> = createEventEmitter(() =>
    motionSensors.subscribeToSamples(stream.emitEvent),
  );
  return stream;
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
