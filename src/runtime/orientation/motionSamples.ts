import { MotionDetector } from '../../core/orientation/MotionDetector';
import type { MotionSample } from '../../core/orientation/MotionSample';
import {
  createEventEmitter,
  type EventEmitter,
  type EventStream,
} from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { MotionSensors } from '../../services/sensors/MotionSensors';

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
