import { toDegrees, toRadians } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import type { Quaternion } from '../../../core/math/quaternion';
import {
  DEFAULT_FIELD_OF_VIEW_DEG,
  MAXIMUM_FIELD_OF_VIEW_DEG,
  MINIMUM_FIELD_OF_VIEW_DEG,
} from '../../../core/projection/sky/projectSky';
import {
  computeViewAngles,
  createViewRotation,
  type ViewAngles,
} from '../../../core/projection/viewRotation';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import { RotationAnimator } from '../../../ui/orientation/RotationAnimator';

/** Starts at the speed of the finger, so a fling travels its velocity times this. */
const FLING_TIME_CONSTANT_S = 0.22;
const DRAG_TIME_CONSTANT_MS = 20;
const SLEW_TIME_CONSTANT_MS = 120;
/** Limits how much faster a drag turns the azimuth near the zenith. */
const MINIMUM_ALTITUDE_COSINE = 0.4;
/** Below 180°, beyond which the animation would take the shorter way, against the fling. */
const MAXIMUM_TURN_DEG = 120;

/** A movement of the finger, in radians at the centre of the view. */
export interface DragAngles {
  readonly rightRad: number;
  readonly downRad: number;
}

/** The direction and zoom of the sky map. It follows the phone until the user drags it. */
export class SkyView {
  private readonly animator = new RotationAnimator();
  readonly rotation: Observable<Quaternion | null> = this.animator.rotation;
  /** Where the phone points, also while the view is elsewhere. Null without a heading. */
  readonly phoneRotation = createObservable<Quaternion | null>(null);
  readonly fieldOfViewDeg = createObservable(DEFAULT_FIELD_OF_VIEW_DEG);
  readonly isFollowingPhone = createObservable(true);
  private manualAngles: ViewAngles = { azimuthDeg: 0, altitudeDeg: 0 };

  constructor(private readonly isMotionReduced: boolean) {}

  setPhoneRotation(deviceToTrueEnu: Quaternion | null): void {
    this.phoneRotation.setValue(deviceToTrueEnu);
    if (deviceToTrueEnu !== null && this.isFollowingPhone.getValue()) {
      this.animator.followSensor(deviceToTrueEnu);
    }
  }

  /** Also zooms out to the default, because a narrow view magnifies hand tremor. */
  followPhone(): void {
    this.fieldOfViewDeg.setValue(
      Math.max(this.fieldOfViewDeg.getValue(), DEFAULT_FIELD_OF_VIEW_DEG),
    );
    this.isFollowingPhone.setValue(true);
  }

  centerOn(angles: ViewAngles): void {
    this.moveTo(angles, SLEW_TIME_CONSTANT_MS);
  }

  startDrag(): void {
    const rotation = this.rotation.getValue();
    this.moveTo(rotation ? computeViewAngles(rotation) : this.manualAngles, DRAG_TIME_CONSTANT_MS);
  }

  dragBy(movement: DragAngles): void {
    this.moveTo(this.computeDraggedAngles(movement), DRAG_TIME_CONSTANT_MS);
  }

  /** `velocity` is the movement per second. */
  endDrag(velocity: DragAngles): void {
    if (!this.isMotionReduced) {
      const movement = {
        rightRad: velocity.rightRad * FLING_TIME_CONSTANT_S,
        downRad: velocity.downRad * FLING_TIME_CONSTANT_S,
      };
      this.moveTo(this.computeDraggedAngles(movement), FLING_TIME_CONSTANT_S * MS_PER_SECOND);
    }
  }

  /** A `factor` above 1 magnifies. */
  zoomBy(factor: number): void {
    this.fieldOfViewDeg.setValue(
      clampToRange(
        this.fieldOfViewDeg.getValue() / factor,
        MINIMUM_FIELD_OF_VIEW_DEG,
        MAXIMUM_FIELD_OF_VIEW_DEG,
      ),
    );
  }

  private computeDraggedAngles({ rightRad, downRad }: DragAngles): ViewAngles {
    const { azimuthDeg, altitudeDeg } = this.manualAngles;
    const altitudeCosine = Math.max(Math.cos(toRadians(altitudeDeg)), MINIMUM_ALTITUDE_COSINE);
    const turnDeg = clampToRange(
      toDegrees(rightRad) / altitudeCosine,
      -MAXIMUM_TURN_DEG,
      MAXIMUM_TURN_DEG,
    );
    return {
      azimuthDeg: azimuthDeg - turnDeg,
      altitudeDeg: clampToRange(altitudeDeg + toDegrees(downRad), -90, 90),
    };
  }

  private moveTo(angles: ViewAngles, timeConstantMs: number): void {
    this.manualAngles = angles;
    this.isFollowingPhone.setValue(false);
    this.animator.setDestination(
      createViewRotation(angles),
      this.isMotionReduced ? 0 : timeConstantMs,
    );
  }
}
