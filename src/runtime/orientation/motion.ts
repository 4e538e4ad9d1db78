import type { MagneticField } from '../../core/geodesy/magneticField';
import type { MagnetometerCalibration } from '../../core/orientation/MagnetometerCalibration';
import { MotionDetector } from '../../core/orientation/MotionDetector';
import type { MotionSample } from '../../core/orientation/MotionSample';
import {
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

/** Runs the orientation filter while there are listeners, with one value per sensor batch. */
export function observeOrientation({
  motionSensors,
  motionSamples,
  magneticField,
  calibration,
}: Dependencies): Observable<OrientationEstimate | null> {
  const estimate = createObservable<OrientationEstimate | null>(null, startFilter);

  function startFilter(): () => void {
    const filter = new OrientationFilter({ hasGyroscope: motionSensors.hasSensor('gyroscope') });
    filter.setExpectedField(magneticField.getValue());
    filter.setCalibration(calibration.getValue());
    return combineSubscriptions(
      magneticField.subscribe((field) => filter.setExpectedField(field)),
      calibration.subscribe((newCalibration) => filter.setCalibration(newCalibration)),
      motionSamples.subscribe((samples) => {
        samples.forEach((sample) => filter.addSample(sample));
        estimate.setValue(filter.getEstimate());
      }),
      () => estimate.setValue(null),
    );
  }

  return estimate;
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
