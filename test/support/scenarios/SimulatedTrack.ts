import { createFakeLocationProvider } from '../../../dev/fakes/location/fakeLocationProvider';
import { createFakeMotionSensors } from '../../../dev/fakes/sensors/fakeMotionSensors';
import { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import { Simulator } from '../../../dev/simulator/Simulator';
import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { computePlaneDistanceM } from '../../../src/core/math/planeVector';
import { OrientationFilter } from '../../../src/core/orientation/OrientationFilter';
import { completeWork } from '../../../src/core/state/SlicedWork';
import { TrackEstimator } from '../../../src/core/track/TrackEstimator';
import { createTrackState, trackStateSchema } from '../../../src/core/track/TrackState';
import { Trail } from '../../../src/core/track/Trail';
import { decodeTrail, encodeTrailChunks } from '../../../src/core/track/trailCodec';
import { convertToTrailFrame } from '../../../src/core/track/trailFrame';
import { convertToPressureHpa } from '../data/trailFixtures';

const PRESSURE_NOISE_M = 0.1;

/** A `TrackEstimator` that receives the simulator's raw samples. The walker faces north. */
export class SimulatedTrack {
  readonly simulator: Simulator;
  readonly startPosition;
  trail = new Trail();
  estimator: TrackEstimator;
  private isPaused = false;

  constructor(simulatorState = {}, trackValues = {}) {
    const simulator = new Simulator({
      state: {
        trueHeadingDeg: 0,
        hasSatelliteSignal: false,
        permissions: { location: 'granted' },
        ...simulatorState,
      },
    });
    this.simulator = simulator;
    this.startPosition = simulator.getState().position;
    const field = computeMagneticField(this.startPosition, 0, simulator.getUnixTimeMs());
    this.startEstimator(
      createTrackState({ magneticNorthDeg: field.declinationDeg, ...trackValues }),
    );

    const filter = new OrientationFilter({ hasGyroscope: true });
    filter.setExpectedField(field);
    createFakeMotionSensors(simulator).subscribeToSamples((samples) => {
      const { orientation } = filter.fuseSamples(samples);
      this.getActiveEstimator()?.addMotionSamples(samples, orientation);
    });
    createFakeLocationProvider(simulator).subscribeToFixes(1000, (fix) =>
      this.getActiveEstimator()?.addFix(fix),
    );
    const noise = new NoiseGenerator(1);
    simulator.subscribeToTicks(() => {
      const timestampMs = simulator.getMonotonicTimeMs();
      if (timestampMs % 1000 === 0) {
        const altitudeM = simulator.getState().altitudeM + noise.generateScalar(PRESSURE_NOISE_M);
        this.getActiveEstimator()?.addPressureSample({
          timestampMs,
          pressureHpa: convertToPressureHpa(altitudeM),
        });
      }
    });
    simulator.advanceTime(1000);
  }

  getStatus() {
    return this.estimator.getStatus();
  }

  walkSteps(stepCount, trueHeadingDeg = this.simulator.getState().trueHeadingDeg) {
    if (trueHeadingDeg !== this.simulator.getState().trueHeadingDeg) {
      this.simulator.rotatePhone({ trueHeadingDeg });
    }
    this.simulator.walkSteps(stepCount);
  }

  /** Includes the time for the doors to open. */
  rideElevator(heightChangeM) {
    this.simulator.rideElevator(heightChangeM);
    this.simulator.advanceTime(3000);
  }

  /** Runs `action` while nothing is recorded, then resumes from the serialised trail and state. */
  interruptRecording(action) {
    const chunks = [...encodeTrailChunks(this.trail)];
    const stateJson = JSON.stringify(this.getStatus().state);
    this.isPaused = true;
    action();
    this.isPaused = false;
    this.trail = completeWork(decodeTrail(chunks));
    this.startEstimator(trackStateSchema.validateSync(JSON.parse(stateJson), { strict: true }));
    this.simulator.advanceTime(3000);
  }

  /** Returns the distance between the estimate and the simulator's true position. */
  computeErrorM() {
    const { position, state } = this.getStatus();
    const truth = convertToTrailFrame(
      state.origin ?? this.startPosition,
      this.simulator.getState().position,
    );
    return computePlaneDistanceM(position, truth);
  }

  private getActiveEstimator() {
    return this.isPaused ? null : this.estimator;
  }

  private startEstimator(state) {
    this.estimator = new TrackEstimator(this.trail, state, {
      timestampMs: this.simulator.getMonotonicTimeMs(),
      unixTimeMs: this.simulator.getUnixTimeMs(),
    });
  }
}
