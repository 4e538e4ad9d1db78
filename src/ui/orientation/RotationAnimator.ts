import type { Quaternion } from '../../core/math/quaternion';
import {
  computeRotationDifferenceDeg,
  interpolateRotations,
} from '../../core/projection/viewRotation';
import { createObservable, type Observable } from '../../core/state/Observable';

/** Smaller changes are sensor noise. Ignoring them lets a still view stop drawing frames. */
const SENSOR_DEADBAND_DEG = 0.1;
/** Bridges the 40 ms between sensor batches. */
const SENSOR_TIME_CONSTANT_MS = 60;
const SETTLED_DIFFERENCE_DEG = 0.02;
const NOMINAL_FRAME_INTERVAL_MS = 16;

/** Approaches a destination exponentially, with one value per display frame until it has arrived. */
export class RotationAnimator {
  private readonly mutableRotation = createObservable<Quaternion | null>(
    null,
    () => () => this.stopAnimation(),
  );
  /** Null before the first destination, which is applied without animation. */
  readonly rotation: Observable<Quaternion | null> = this.mutableRotation;

  private destination: Quaternion | null = null;
  private timeConstantMs = 0;
  private frameRequestId: number | null = null;

  followSensor(rotation: Quaternion): void {
    if (
      this.destination === null ||
      computeRotationDifferenceDeg(this.destination, rotation) >= SENSOR_DEADBAND_DEG
    ) {
      this.setDestination(rotation, SENSOR_TIME_CONSTANT_MS);
    }
  }

  /** With a `timeConstantMs` of 0, the next frame shows `destination`. */
  setDestination(destination: Quaternion, timeConstantMs: number): void {
    this.destination = destination;
    this.timeConstantMs = timeConstantMs;
    if (this.rotation.getValue() === null) {
      this.mutableRotation.setValue(destination);
    } else if (this.frameRequestId === null) {
      this.frameRequestId = requestAnimationFrame((timeMs) =>
        this.advanceFrame(timeMs, NOMINAL_FRAME_INTERVAL_MS),
      );
    }
  }

  private advanceFrame(timeMs: number, elapsedMs: number): void {
    const { destination, timeConstantMs } = this;
    const current = this.rotation.getValue();
    this.frameRequestId = null;
    if (current === null || destination === null) {
      return;
    }
    const fraction = timeConstantMs === 0 ? 1 : 1 - Math.exp(-elapsedMs / timeConstantMs);
    const next = interpolateRotations(current, destination, fraction);
    if (computeRotationDifferenceDeg(next, destination) > SETTLED_DIFFERENCE_DEG) {
      this.frameRequestId = requestAnimationFrame((nextTimeMs) =>
        this.advanceFrame(nextTimeMs, nextTimeMs - timeMs),
      );
    }
    this.mutableRotation.setValue(next);
  }

  private stopAnimation(): void {
    if (this.frameRequestId !== null) {
      cancelAnimationFrame(this.frameRequestId);
    }
    this.frameRequestId = null;
    this.destination = null;
  }
}
