import {
  FUSION_INTERVAL_MS,
  type MotionSample,
  splitSamples,
} from '../../core/orientation/MotionSample';
import { REST_TOLERANCE_MPS2, RestDetector } from '../../core/orientation/RestDetector';
import {
  combineSubscriptions,
  createEventEmitter,
  type EventEmitter,
  type EventStream,
} from '../../core/state/EventStream';
import type { Observable } from '../../core/state/Observable';
import {
  DEFAULT_MOTION_REQUEST,
  type MotionRequest,
  type MotionSensors,
} from '../../services/sensors/sensors';
import type { Unsubscribe } from '../../services/Unsubscribe';

/** A recording saves after every third batch, which is every 4.08 s. */
export const BACKGROUND_BATCH_INTERVAL_MS = 1360;

const BATCHED_REQUEST: MotionRequest = {
  ...DEFAULT_MOTION_REQUEST,
  batchIntervalMs: BACKGROUND_BATCH_INTERVAL_MS,
};
const ACCELEROMETER_REQUEST: MotionRequest = {
  ...DEFAULT_MOTION_REQUEST,
  sensors: ['accelerometer'],
};
const BATCHED_ACCELEROMETER_REQUEST: MotionRequest = {
  ...BATCHED_REQUEST,
  sensors: ['accelerometer'],
};
/** The first movement ends the batch, so the other sensors restart before the first step. */
const REST_REQUEST: MotionRequest = {
  ...BATCHED_ACCELEROMETER_REQUEST,
  flushThresholdMps2: 2 * REST_TOLERANCE_MPS2,
};

/** Timer jitter lengthens a batch of `FUSION_INTERVAL_MS`, which then needs no splitting. */
const MAXIMUM_UNSPLIT_DURATION_MS = 2 * FUSION_INTERVAL_MS;

/** Each event has the samples of about `FUSION_INTERVAL_MS`, whatever the batch interval is. */
export type MotionSampleStream = EventStream<readonly MotionSample[]>;

/** Holds the app's one motion subscription, and requests only what its listeners need. */
export class MotionSampler {
  private readonly samples = createEventEmitter<readonly MotionSample[]>(() => this.startSensors());
  /** Runs the accelerometer. Its events also have the samples of any other running sensor. */
  readonly accelerometerSamples: MotionSampleStream = this.samples;

  private readonly mutableAllSamples: EventEmitter<readonly MotionSample[]> = createEventEmitter(
    () => this.startAllSensors(),
  );
  /** Runs every sensor. While `isBatching` and the phone is at rest, only the accelerometer runs. */
  readonly allSamples: MotionSampleStream = this.mutableAllSamples;

  private readonly mutableBatchEnds = createEventEmitter<void>();
  /** Emits after the last samples of each batch. Subscribing starts no sensor. */
  readonly batchEnds: EventStream<void> = this.mutableBatchEnds;

  private readonly lowLatencyRequests = new Set<object>();
  private needsAllSensors = false;
  private restDetector = new RestDetector();
  private request = DEFAULT_MOTION_REQUEST;

  constructor(
    private readonly motionSensors: MotionSensors,
    private readonly isForeground: Observable<boolean>,
  ) {}

  /** Prevents batching until the returned function is called. */
  requireLowLatency(): Unsubscribe {
    const token = {};
    this.lowLatencyRequests.add(token);
    this.updateRequest();
    return () => {
      this.lowLatencyRequests.delete(token);
      this.updateRequest();
    };
  }

  /** Whether samples arrive up to `BACKGROUND_BATCH_INTERVAL_MS` late. */
  isBatching(): boolean {
    return !this.isForeground.getValue() && this.lowLatencyRequests.size === 0;
  }

  private startSensors(): Unsubscribe {
    this.restDetector = new RestDetector();
    this.updateRequest();
    return combineSubscriptions(
      this.isForeground.subscribe(() => this.updateRequest()),
      this.motionSensors.subscribeToSamples((batch) => this.handleBatch(batch)),
    );
  }

  private startAllSensors(): Unsubscribe {
    this.needsAllSensors = true;
    this.updateRequest();
    const unsubscribe = this.samples.subscribe(this.mutableAllSamples.emitEvent);
    return () => {
      unsubscribe();
      this.needsAllSensors = false;
      this.updateRequest();
    };
  }

  private handleBatch(batch: readonly MotionSample[]): void {
    batch.forEach((sample) => this.restDetector.addSample(sample));
    this.updateRequest();
    const durationMs = batch[batch.length - 1].timestampMs - batch[0].timestampMs;
    const groups = durationMs > MAXIMUM_UNSPLIT_DURATION_MS ? splitSamples(batch) : [batch];
    groups.forEach((group) => this.samples.emitEvent(group));
    this.mutableBatchEnds.emitEvent();
  }

  private selectRequest(): MotionRequest {
    if (!this.isBatching()) {
      return this.needsAllSensors ? DEFAULT_MOTION_REQUEST : ACCELEROMETER_REQUEST;
    }
    if (!this.needsAllSensors) {
      return BATCHED_ACCELEROMETER_REQUEST;
    }
    return this.restDetector.isAtRest() ? REST_REQUEST : BATCHED_REQUEST;
  }

  private updateRequest(): void {
    const request = this.selectRequest();
    if (request !== this.request) {
      this.request = request;
      this.motionSensors.setRequest(request);
    }
  }
}
