import { computeFloorChange } from '../../../core/dead-reckoning/Altimeter';
import type { CameraPose } from '../../../core/dead-reckoning/CameraOdometer';
import { combineSubscriptions } from '../../../core/state/EventStream';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../../core/state/Observable';
import { completeWork } from '../../../core/state/SlicedWork';
import type { TrailSimplifier } from '../../../core/track/drawing/TrailSimplifier';
import { createGuideState } from '../../../core/track/guidance/GuideState';
import { TrailGuide } from '../../../core/track/guidance/TrailGuide';
import { locateEntrance, type Parking } from '../../../core/track/parking';
import { START_POINT, TrackEstimator, type TrackStatus } from '../../../core/track/TrackEstimator';
import type { Trail } from '../../../core/track/Trail';
import { encodeTrailChunks } from '../../../core/track/trailCodec';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import {
  type Checkpoint,
  MAXIMUM_CHECKPOINT_COUNT,
  putTrack,
  type RecordingState,
  selectCheckpoints,
  summarizeTrail,
  type TrackMetadata,
} from '../../../store/tracks';
import { type LoadedTrack, selectReturnKind } from './loadTrack';
import { observeTrailHeading } from './observeTrailHeading';
import { subscribeToSensors } from './subscribeToSensors';

/** In the foreground, new points are saved sooner, at the next tick. */
const SAVE_INTERVAL_MS = 4000;
/**
 * While the sensors batch, a save directly follows a batch, so that it includes the latest steps.
 * The third batch is the first after 3 s. A tick saves only if the batches have stopped.
 */
const BATCHING_SAVE_INTERVALS_MS = { batch: 3000, tick: 4500 };

/** One uninterrupted period of sensor input. */
interface Recording {
  readonly estimator: TrackEstimator;
  readonly unsubscribe: Unsubscribe;
}

/** The unfinished track in memory. `trackMachine` starts and stops its parts. */
export class ActiveTrack {
  readonly trail: Trail;
  readonly simplifier: TrailSimplifier;
  /** Changes with each batch of sensor samples. */
  readonly status: Observable<TrackStatus>;
  readonly headingDeg: Observable<number | null>;

  private readonly mutableStatus: MutableObservable<TrackStatus>;
  private metadata: TrackMetadata;
  private saveTimestampMs = 0;
  private guide: TrailGuide | null;
  private recording: Recording | null = null;

  constructor(
    private readonly runtime: Runtime,
    { metadata, trail, simplifier }: LoadedTrack,
  ) {
    this.metadata = metadata;
    this.trail = trail;
    this.simplifier = simplifier;
    this.guide = metadata.guideState && new TrailGuide(trail, metadata.guideState);
    this.mutableStatus = createObservable(this.computeStatus());
    this.status = this.mutableStatus;
    this.headingDeg = observeTrailHeading(runtime, this.status);
  }

  /** As of the last save. */
  getMetadata(): TrackMetadata {
    return this.metadata;
  }

  getDurationMs(): number {
    const unsavedMs = this.runtime.services.clock.getMonotonicTimeMs() - this.saveTimestampMs;
    return Math.round(this.metadata.durationMs + (this.recording === null ? 0 : unsavedMs));
  }

  getCheckpoints(): Checkpoint[] {
    return selectCheckpoints(this.runtime.store.checkpoints.getValue(), this.metadata.id);
  }

  getGuide(): TrailGuide | null {
    return this.guide;
  }

  /** For a paused track, call this before `startRecording`. */
  createGuide(): void {
    const checkpointIndices = this.getCheckpoints().map(({ pointRef }) => pointRef);
    this.guide = new TrailGuide(this.trail, {
      ...createGuideState(this.trail, checkpointIndices),
      routeKind: selectReturnKind(this.metadata),
    });
  }

  removeGuide(): void {
    this.guide = null;
  }

  startRecording(): void {
    const { motionSampler, services, store } = this.runtime;
    this.saveTimestampMs = services.clock.getMonotonicTimeMs();
    const estimator = new TrackEstimator(this.trail, this.metadata.estimatorState, {
      timestampMs: this.saveTimestampMs,
      unixTimeMs: services.clock.getUnixTimeMs(),
    });
    const applyStepSettings = (): void => {
      const { stepLengthM, learnsStepLength } = store.settings.getValue();
      estimator.updateSettings({ stepLengthM, learnsStepLength });
    };
    applyStepSettings();
    const unsubscribe = combineSubscriptions(
      subscribeToSensors(this.runtime, estimator, () => this.publishStatus()),
      motionSampler.batchEnds.subscribe(() => {
        if (motionSampler.isBatching()) {
          this.saveIfDue(BATCHING_SAVE_INTERVALS_MS.batch);
        }
      }),
      services.ticker.subscribeToTicks(() =>
        this.saveIfDue(
          motionSampler.isBatching() ? BATCHING_SAVE_INTERVALS_MS.tick : SAVE_INTERVAL_MS,
        ),
      ),
      store.settings.subscribe(applyStepSettings),
    );
    this.recording = { estimator, unsubscribe };
    this.publishStatus();
  }

  stopRecording(): void {
    this.captureMetadata();
    this.recording?.unsubscribe();
    this.recording = null;
    this.publishStatus();
  }

  /** Writes the metadata and the changed points in one transaction. */
  saveTrack(state: RecordingState = this.metadata.state): void {
    this.captureMetadata();
    this.metadata = { ...this.metadata, state };
    const changedIndex = this.trail.takeFirstChangedIndex();
    const chunks = changedIndex === null ? [] : [...encodeTrailChunks(this.trail, changedIndex)];
    putTrack(this.runtime.store, { metadata: this.metadata, checkpoints: [], chunks });
  }

  /** Marks the current position. Returns null if the track has `MAXIMUM_CHECKPOINT_COUNT`. */
  addCheckpoint(): Checkpoint | null {
    const { store } = this.runtime;
    const index = this.getCheckpoints().length;
    if (index >= MAXIMUM_CHECKPOINT_COUNT) {
      return null;
    }
    const checkpoint: Checkpoint = {
      id: store.createId(),
      sessionId: this.metadata.id,
      index,
      pointRef: this.trail.getPointCount() - 1,
      label: '',
    };
    store.runTransaction(() => {
      this.saveTrack();
      store.checkpoints.putEntity(checkpoint);
    });
    return checkpoint;
  }

  addCameraPose(pose: CameraPose): void {
    this.recording?.estimator.addCameraPose(pose);
  }

  setFloorHeight(floorHeightM: number): void {
    const estimatorState = { ...this.metadata.estimatorState, floorHeightM };
    this.metadata = { ...this.metadata, estimatorState };
    this.recording?.estimator.updateSettings({ floorHeightM });
    this.saveTrack();
    this.publishStatus();
  }

  /** Has no effect on a track without a parked car. */
  updateParking(changes: Partial<Parking>): void {
    const { parking } = this.metadata;
    if (parking) {
      this.metadata = { ...this.metadata, parking: { ...parking, ...changes } };
      this.saveTrack();
    }
  }

  /** In a copy of a parking track, the car has the name of the original. */
  renameCar(name: string): void {
    const { copiedPart } = this.metadata;
    const changes = copiedPart === null ? { name } : { copiedPart: { ...copiedPart, name } };
    this.metadata = { ...this.metadata, ...changes };
    this.saveTrack();
  }

  /** Stores the entrance of a parked car, unless it is known. The trail is short until then. */
  storeEntrance(): void {
    if (this.metadata.parking?.entrance === null) {
      this.updateParking(completeWork(locateEntrance(this.trail, this.computeStatus().state)));
    }
  }

  private saveIfDue(intervalMs: number): void {
    const { services, store } = this.runtime;
    const elapsedMs = services.clock.getMonotonicTimeMs() - this.saveTimestampMs;
    const hasNewPoints = this.trail.getPointCount() > this.metadata.pointCount;
    if (store.writeError.getValue() !== null) {
      // Further saves would grow the queue of failed writes without limit. The trail keeps them.
      return;
    }
    if ((hasNewPoints && this.runtime.isForeground.getValue()) || elapsedMs >= intervalMs) {
      store.runTransaction(() => {
        this.saveTrack();
        const { stepLengthM } = this.metadata;
        if (stepLengthM !== store.settings.getValue().stepLengthM) {
          store.updateSettings({ stepLengthM });
        }
      });
    }
  }

  private captureMetadata(): void {
    this.metadata = {
      ...this.metadata,
      ...summarizeTrail(this.trail, this.computeStatus().state),
      durationMs: this.getDurationMs(),
      guideState: this.guide?.getState() ?? null,
    };
    this.saveTimestampMs = this.runtime.services.clock.getMonotonicTimeMs();
  }

  private publishStatus(): void {
    this.mutableStatus.setValue(this.computeStatus());
  }

  private computeStatus(): TrackStatus {
    if (this.recording !== null) {
      return this.recording.estimator.getStatus();
    }
    const state = this.metadata.estimatorState;
    return {
      position: this.trail.getPointCount() > 0 ? this.trail.getLastPoint() : START_POINT,
      floorChange:
        state.altimeter && computeFloorChange(state.altimeter.heightM, state.floorHeightM),
      hasFreshFix: false,
      lastStep: null,
      state,
    };
  }
}
