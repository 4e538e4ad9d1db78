import type { MagneticField } from '../../core/geodesy/magneticField';
import type { MagnetometerCalibration } from '../../core/orientation/MagnetometerCalibration';
import type { OrientationEstimate } from '../../core/orientation/OrientationEstimate';
import { OrientationFilter } from '../../core/orientation/OrientationFilter';
import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { MotionSensors } from '../../services/sensors/MotionSensors';
import type { MotionSampleStream } from './motionSamples';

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
