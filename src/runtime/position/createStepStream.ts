import { Pedometer } from '../../core/dead-reckoning/Pedometer';
import { computeStepErrorFraction } from '../../core/dead-reckoning/stepError';
import type { MagneticField } from '../../core/geodesy/magneticField';
import { classifyAngle } from '../../core/guidance/certainty';
import type { MotionBatch } from '../../core/orientation/OrientationFilter';
import type { StepDisplacement } from '../../core/position/PositionEstimator';
import { createEventEmitter, type EventStream } from '../../core/state/EventStream';
import type { Observable } from '../../core/state/Observable';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Settings } from '../../store/settings';

/** The error of a short walk with an uncalibrated step length; see docs/accuracy/track.md. */
const MINIMUM_ERROR_FRACTION = 0.3;

export interface UserStep extends StepDisplacement {
  /** The ± value of `trueCourseDeg`. Infinity when that is unknown. */
  readonly courseErrorDeg: number;
}

interface Dependencies {
  readonly motionBatches: EventStream<MotionBatch>;
  /** `motionBatches` keeps it current. */
  readonly magneticField: Observable<MagneticField | null>;
  readonly settings: Observable<Settings>;
}

/** The user's steps, in metres and from true north. */
export function createStepStream({
  motionBatches,
  magneticField,
  settings,
}: Dependencies): EventStream<UserStep> {
  const stream = createEventEmitter<UserStep>(startPedometer);

  function startPedometer(): Unsubscribe {
    const pedometer = new Pedometer();
    return motionBatches.subscribe(({ samples, orientation }) => {
      for (const step of pedometer.addSamples(samples, orientation)) {
        const field = magneticField.getValue();
        const isNorthKnown =
          field !== null && classifyAngle(orientation.headingErrorDeg ?? Infinity) !== 'unknown';
        const { stepLengthM } = settings.getValue();
        const lengthM = step.lengthFactor * stepLengthM;
        stream.emitEvent({
          timestampMs: step.timestampMs,
          lengthM,
          trueCourseDeg:
            isNorthKnown && step.courseErrorDeg !== null
              ? step.magneticCourseDeg + field.declinationDeg
              : null,
          courseErrorDeg: step.courseErrorDeg ?? Infinity,
          errorM:
            lengthM * Math.max(MINIMUM_ERROR_FRACTION, computeStepErrorFraction(step, stepLengthM)),
        });
      }
    });
  }

  return stream;
}
