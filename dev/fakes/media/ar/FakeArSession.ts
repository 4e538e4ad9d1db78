import { toRadians } from '../../../../src/core/math/angles';
import { multiplyQuaternions, rotateVector } from '../../../../src/core/math/quaternion';
import {
  addVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../../../src/core/math/vector3';
import type { ArAnchor, ArCamera, ArFrame } from '../../../../src/core/measure/ArFrame';
import type { Unsubscribe } from '../../../../src/services/Unsubscribe';
import { TICK_INTERVAL_S } from '../../../simulator/SimulatedClock';
import type { Simulator } from '../../../simulator/Simulator';
import { castRay, ENU_TO_ROOM, INITIAL_CAMERA_POSITION_M } from './room';

const HORIZONTAL_FIELD_OF_VIEW_DEG = 52;
const VIEWING_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** `aspectRatio` is width over height. The depth row is that of an infinite far plane. */
function createProjectionMatrix(aspectRatio: number): number[] {
  const scaleX = 1 / Math.tan(toRadians(HORIZONTAL_FIELD_OF_VIEW_DEG / 2));
  const columns = [
    [scaleX, 0, 0, 0],
    [0, scaleX * aspectRatio, 0, 0],
    [0, 0, -1, -1],
    [0, 0, -0.02, 0],
  ];
  return columns.flat();
}

/** Tracks the simulated phone through the room, without noise. */
export class FakeArSession {
  private positionM = INITIAL_CAMERA_POSITION_M;
  private aspectRatio = 1;
  private roomAnchors: readonly ArAnchor[] = [];

  constructor(private readonly simulator: Simulator) {}

  setAspectRatio(aspectRatio: number): void {
    this.aspectRatio = aspectRatio;
  }

  setAnchors(anchors: readonly ArAnchor[]): void {
    const { arWorldOffsetM } = this.simulator.getState();
    this.roomAnchors = anchors.map(
      ({ id, positionM }) =>
        this.roomAnchors.find((anchor) => anchor.id === id) ?? {
          id,
          positionM: subtractVectors(positionM, arWorldOffsetM),
        },
    );
  }

  /** The true camera, in room coordinates. */
  getRoomCamera(): ArCamera {
    const { deviceToEnu } = this.simulator.motion.getKinematics();
    return {
      positionM: this.positionM,
      cameraToWorld: multiplyQuaternions(ENU_TO_ROOM, deviceToEnu),
      projectionMatrix: createProjectionMatrix(this.aspectRatio),
    };
  }

  /** Calls `listener` on each tick of the simulator. */
  subscribeToFrames(listener: (frame: ArFrame) => void): Unsubscribe {
    const { motion, resources } = this.simulator;
    resources.assertInactive('arSession');
    const unsubscribe = this.simulator.subscribeToTicks(() => {
      const velocityMps = rotateVector(ENU_TO_ROOM, motion.getKinematics().velocityMps);
      this.positionM = addVectors(this.positionM, scaleVector(velocityMps, TICK_INTERVAL_S));
      listener(this.createFrame());
    });
    return resources.trackResource('arSession', unsubscribe);
  }

  createFrame(): ArFrame {
    const trackingState = this.simulator.getState().arTrackingState;
    const camera = trackingState === 'tracking' ? this.getRoomCamera() : null;
    const hit =
      camera && castRay(camera.positionM, rotateVector(camera.cameraToWorld, VIEWING_AXIS));
    return {
      timestampMs: this.simulator.getMonotonicTimeMs(),
      trackingState,
      camera: camera && this.convertToWorld(camera),
      hit: hit && this.convertToWorld(hit),
      anchors: this.roomAnchors.map((anchor) => this.convertToWorld(anchor)),
    };
  }

  private convertToWorld<Item extends { readonly positionM: Vector3 }>(item: Item): Item {
    const { arWorldOffsetM } = this.simulator.getState();
    return { ...item, positionM: addVectors(item.positionM, arWorldOffsetM) };
  }
}
