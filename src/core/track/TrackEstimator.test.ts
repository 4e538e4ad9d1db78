import { expectWithin } from '../../../test/support/data/trailFixtures';
import { SimulatedTrack } from '../../../test/support/scenarios/SimulatedTrack';
import { createAxisRotation, multiplyQuaternions, rotateVector } from '../math/quaternion';
import { projectOntoSegment } from './projectOntoSegment';
import { TrackEstimator } from './TrackEstimator';
import { createTrackState } from './TrackState';
import { Trail } from './Trail';
import { convertToTrailFrame } from './trailFrame';

describe('dead reckoning', () => {
  test('measures 20 steps as about 15 m', () => {
    const track = new SimulatedTrack();
    track.walkSteps(20);
    expect(track.getStatus().state.stepCount).toBe(20);
    expectWithin(track.getStatus().state.distanceM, 15, 0.5);
  });

  test('follows a walk with a turn', () => {
    const track = new SimulatedTrack();
    track.walkSteps(20);
    track.walkSteps(20, 90);
    expect(track.computeErrorM()).toBeLessThan(1);
  });

  test('keeps a straight walk straight when the field turns on the way', () => {
    const track = new SimulatedTrack();
    track.walkSteps(10);
    track.simulator.setState({ systemCalibrationErrorUt: { x: 4, y: 0, z: 0 } });
    track.walkSteps(36);
    const points = track.trail.getPoints();
    const deviationsM = points.map(
      (point) => projectOntoSegment(point, points[0], points.at(-1)).distanceM,
    );
    expect(Math.max(...deviationsM)).toBeLessThan(0.5);
  });

  test('uses the step length that the user sets', () => {
    const track = new SimulatedTrack();
    track.estimator.updateSettings({ stepLengthM: 0.5 });
    track.walkSteps(20);
    expectWithin(track.getStatus().state.distanceM, 10, 0.5);
  });

  test('increases the error with every step', () => {
    const track = new SimulatedTrack();
    track.walkSteps(10);
    const accuraciesM = track.trail.getPoints().map((point) => point.accuracyM);
    expect(accuraciesM).toEqual([...new Set(accuraciesM)].sort((a, b) => a - b));
  });
});

describe('floors', () => {
  test('counts the floors of an elevator ride', () => {
    const track = new SimulatedTrack();
    track.rideElevator(-9);
    expect(track.getStatus().floorChange).toBe(-3);
  });

  test('applies a new floor height to the height so far', () => {
    const track = new SimulatedTrack();
    track.rideElevator(9);
    track.estimator.updateSettings({ floorHeightM: 4.5 });
    expect(track.getStatus().floorChange).toBe(2);
  });

  test('reports no floor without a barometer', () => {
    const estimator = new TrackEstimator(new Trail(), createTrackState(), {
      timestampMs: 0,
      unixTimeMs: 0,
    });
    expect(estimator.getStatus().floorChange).toBeNull();
  });

  test('removes the drift between two rides in one elevator', () => {
    const track = new SimulatedTrack();
    track.walkSteps(6);
    track.rideElevator(6);
    track.walkSteps(40, 90);
    track.estimator.updateSettings({ stepLengthM: 0.65 });
    track.walkSteps(40, 270);
    track.rideElevator(-6);
    expect(track.computeErrorM()).toBeLessThan(1);
  });

  test('keeps a distant elevator apart from an earlier one', () => {
    const track = new SimulatedTrack();
    track.rideElevator(6);
    track.walkSteps(30);
    track.rideElevator(-6);
    expect(track.computeErrorM()).toBeLessThan(1);
  });
});

describe('resuming', () => {
  test('continues the totals of the saved state', () => {
    const track = new SimulatedTrack();
    track.walkSteps(10);
    track.interruptRecording(() => track.walkSteps(10));
    track.walkSteps(10);
    expect(track.getStatus().state.stepCount).toBe(20);
    expectWithin(track.getStatus().state.distanceM, 15, 1);
  });

  test('marks one gap', () => {
    const track = new SimulatedTrack();
    track.interruptRecording(() => track.simulator.skipTime(60_000));
    track.walkSteps(5);
    expect(track.trail.getPoints().filter((point) => point.isAfterGap)).toHaveLength(1);
  });

  test('counts the floors of an elevator ride during the gap', () => {
    const track = new SimulatedTrack();
    track.walkSteps(6);
    track.interruptRecording(() => track.rideElevator(6));
    expect(track.getStatus().floorChange).toBe(2);
  });
});

describe('a suspension of the app', () => {
  test('is a gap', () => {
    const track = new SimulatedTrack();
    track.simulator.skipTime(60_000);
    track.simulator.advanceTime(100);
    expect(track.trail.getLastPoint().isAfterGap).toBe(true);
  });

  test('of three hours turns no weather into floors', () => {
    const track = new SimulatedTrack({ altitudeM: 0 });
    track.simulator.advanceTime(3000);
    track.simulator.skipTime(3 * 3_600_000);
    track.simulator.setState({ altitudeM: 8.3 });
    track.simulator.advanceTime(5000);
    expect(track.getStatus().floorChange).toBe(0);
  });
});

describe('camera poses', () => {
  /** Emits the true pose at 50 Hz in a world frame that the returned object defines. */
  function startCamera(track) {
    const camera = { yawRad: 1, offsetM: 0, isTracking: true };
    const { simulator } = track;
    simulator.subscribeToTicks(() => {
      const enuToWorld = multiplyQuaternions(
        createAxisRotation({ x: 0, y: 1, z: 0 }, camera.yawRad),
        createAxisRotation({ x: 1, y: 0, z: 0 }, -Math.PI / 2),
      );
      const { eastM, northM } = convertToTrailFrame(
        track.startPosition,
        simulator.getState().position,
      );
      if (camera.isTracking) {
        track.estimator.addCameraPose({
          timestampMs: simulator.getMonotonicTimeMs(),
          positionM: rotateVector(enuToWorld, { x: eastM + camera.offsetM, y: northM, z: 0 }),
          cameraToWorld: multiplyQuaternions(
            enuToWorld,
            simulator.motion.getKinematics().deviceToEnu,
          ),
        });
      }
    });
    return camera;
  }

  test('replace a wrong step length', () => {
    const track = new SimulatedTrack({ pitchDeg: 60 }, { stepLengthM: 0.4 });
    startCamera(track);
    track.walkSteps(20, 70);
    expect(track.computeErrorM()).toBeLessThan(1.2);
  });

  test('do not move the trail on a relocalisation', () => {
    const track = new SimulatedTrack();
    const camera = startCamera(track);
    track.walkSteps(10);
    Object.assign(camera, { yawRad: 2, offsetM: 5 });
    track.walkSteps(10);
    expect(track.computeErrorM()).toBeLessThan(1.2);
  });

  test('give way to steps while tracking is lost', () => {
    const track = new SimulatedTrack();
    const camera = startCamera(track);
    track.walkSteps(10);
    camera.isTracking = false;
    track.walkSteps(10);
    expect(track.computeErrorM()).toBeLessThan(1);
  });
});
