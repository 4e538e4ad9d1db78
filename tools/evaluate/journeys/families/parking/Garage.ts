import { normalizeDegrees } from '../../../../../src/core/math/angles';
import { clampToRange } from '../../../../../src/core/math/numbers';
import {
  addPlaneVectors,
  createPlaneVector,
  type PlaneVector,
  rotatePlaneVector,
  ZERO_PLANE_VECTOR,
} from '../../../../../src/core/math/planeVector';
import type { Journey } from '../../Journey';
import type { Site } from '../../Site';
import type { Surroundings } from '../../user/SimulatedUser';
import type { GaragePlan } from './generateScenario';

/** The app's own limit for a place that is in sight. */
const SIGHT_DISTANCE_M = 30;
/** The roof over the connector, and that of a garage at street level, overhang by this much. */
const ROOF_MARGIN_M = 5;
const DOOR_DURATION_MS = 3000;
const TURN_DURATION_MS = 800;
const LANDING_STEP_COUNT = 3;
const RAMP_SLOPE = 0.12;
const ESCALATOR_RUN_PER_RISE = Math.sqrt(3);
const SLOPE_BASELINE_M = 20;
const WORLD_UPDATE_INTERVAL_MS = 500;
const MOTION_TIMEOUT_MS = 120_000;

/**
 * The car park and the street around it. The car is at (0, 0) of the site. Stairs, escalators and
 * ramps reverse their direction at each floor, and stairs also halfway.
 */
export class Garage implements Surroundings {
  /** The end of each leg. The last one is the connector on the car's floor. */
  readonly corners: PlaneVector[] = [];
  /** False while the user is indoors elsewhere, or on a ride. */
  hasStreetSignal = true;
  private readonly streetAltitudeM: number;
  private readonly journey: Journey;
  private readonly site: Site;
  private readonly plan: GaragePlan;
  /** The direction of the last leg. */
  private readonly axisDeg: number;
  private floorIndex: number;
  private isOnConnector = false;

  constructor(journey: Journey, site: Site, plan: GaragePlan) {
    this.journey = journey;
    this.site = site;
    this.plan = plan;
    this.floorIndex = plan.carFloorIndex;
    this.streetAltitudeM =
      journey.simulator.getState().altitudeM - plan.carFloorIndex * plan.floorHeightM;
    this.axisDeg = journey.simulator.getState().trueHeadingDeg;
    for (const { turnDeg, lengthM } of plan.legs) {
      this.axisDeg += turnDeg;
      const leg = createPlaneVector(this.axisDeg, lengthM);
      this.corners.push(addPlaneVectors(this.corners.at(-1) ?? ZERO_PLANE_VECTOR, leg));
    }
  }

  /** Sets the signal and the slope from the user's position from now on. */
  startWorld(): void {
    const { journey } = this;
    let updateTimeMs = -Infinity;
    journey.simulator.subscribeToTicks(() => {
      if (journey.getTimeMs() - updateTimeMs >= WORLD_UPDATE_INTERVAL_MS && !this.isOnConnector) {
        updateTimeMs = journey.getTimeMs();
        journey.setState({
          hasSatelliteSignal: this.hasStreetSignal && !this.isUnderRoof(),
          groundSlope: this.floorIndex === 0 ? this.computeStreetSlope() : 0,
        });
      }
    });
  }

  constrainTurn(turnDeg: number): number {
    if (!this.plan.hasAisles || !this.isOnParkingFloor()) {
      return turnDeg;
    }
    const angleDeg = this.journey.simulator.getState().trueHeadingDeg - this.axisDeg;
    return 90 * Math.round((angleDeg + turnDeg) / 90) - angleDeg;
  }

  async changeFloors(floorCount: number): Promise<void> {
    const { connector, floorHeightM, lastFloorIndex } = this.plan;
    // Only in an elevator does the user not consult the app at each floor.
    const count = connector === 'elevator' ? floorCount : Math.sign(floorCount);
    await this.goToFloor(
      clampToRange(this.floorIndex + count * Math.sign(floorHeightM), 0, lastFloorIndex),
    );
  }

  async findOwnFloor(): Promise<void> {
    this.journey.scorer.recordQuestion();
    await this.goToFloor(this.plan.carFloorIndex);
    if (this.floorIndex === this.plan.carFloorIndex) {
      this.journey.traceEvent('user: confirms the floor');
      this.journey.runtime.track.confirmFloor();
    }
  }

  /** A user who cannot see the connector stands still. */
  async goToFloor(floorIndex: number): Promise<void> {
    const { journey, site, plan } = this;
    const access = this.getAccess();
    if (floorIndex !== this.floorIndex && site.getDistanceM(access) <= SIGHT_DISTANCE_M) {
      await site.walkTo(access);
      this.isOnConnector = true;
      journey.setState({ travelMode: 'still', groundSlope: 0, hasSatelliteSignal: false });
      await (plan.connector === 'elevator'
        ? this.rideElevator(floorIndex)
        : this.climbTo(floorIndex));
      this.isOnConnector = false;
      journey.traceEvent(`user: reaches floor ${floorIndex} of the car's ${plan.carFloorIndex}`);
    }
    journey.setState({ travelMode: 'still' });
  }

  /** The slope that brings the user onto the street's plane after `SLOPE_BASELINE_M`. */
  private computeStreetSlope(): number {
    const { altitudeM, trueHeadingDeg } = this.journey.simulator.getState();
    const ahead = addPlaneVectors(
      this.site.getUserPosition(),
      createPlaneVector(trueHeadingDeg, SLOPE_BASELINE_M),
    );
    const riseM = this.plan.streetSlope * (ahead.northM - this.getAccess().northM);
    return (this.streetAltitudeM + riseM - altitudeM) / SLOPE_BASELINE_M;
  }

  private isOnParkingFloor(): boolean {
    if (this.plan.carFloorIndex > 0) {
      return this.floorIndex > 0;
    }
    const [user, ...corners] = [
      this.site.getUserPosition(),
      ZERO_PLANE_VECTOR,
      ...this.corners,
    ].map((position) => rotatePlaneVector(position, -this.axisDeg));
    return (['eastM', 'northM'] as const).every((axis) => {
      const offsetsM = corners.map((corner) => corner[axis] - user[axis]);
      return Math.min(...offsetsM) <= ROOF_MARGIN_M && Math.max(...offsetsM) >= -ROOF_MARGIN_M;
    });
  }

  private isUnderRoof(): boolean {
    return this.isOnParkingFloor() || this.site.getDistanceM(this.getAccess()) <= ROOF_MARGIN_M;
  }

  private isOnOddFloor(): boolean {
    return (this.floorIndex - this.plan.carFloorIndex) % 2 !== 0;
  }

  /** Where the connector meets the user's floor. */
  private getAccess(): PlaneVector {
    const { connector, floorHeightM } = this.plan;
    const runPerRise = {
      elevator: 0,
      stairs: 0,
      escalator: ESCALATOR_RUN_PER_RISE,
      ramp: 1 / RAMP_SLOPE,
    }[connector];
    const runM = this.isOnOddFloor() ? runPerRise * Math.abs(floorHeightM) : 0;
    return addPlaneVectors(
      this.corners[this.corners.length - 1],
      createPlaneVector(this.axisDeg, runM),
    );
  }

  private async finishMotion(): Promise<void> {
    const { journey } = this;
    await journey.waitUntil(() => !journey.simulator.motion.isManeuvering(), MOTION_TIMEOUT_MS);
  }

  private async rideElevator(floorIndex: number): Promise<void> {
    const { journey, plan } = this;
    await journey.advanceTime(plan.elevatorWaitMs);
    journey.simulator.motion.elevator.startRide((floorIndex - this.floorIndex) * plan.floorHeightM);
    await this.finishMotion();
    await journey.advanceTime(DOOR_DURATION_MS);
    this.floorIndex = floorIndex;
  }

  private async climbTo(floorIndex: number): Promise<void> {
    const increment = Math.sign(floorIndex - this.floorIndex);
    while (this.floorIndex !== floorIndex) {
      const isReversed = this.isOnOddFloor() && this.plan.connector !== 'stairs';
      this.journey.setState({
        trueHeadingDeg: normalizeDegrees(this.axisDeg + (isReversed ? 180 : 0)),
      });
      await this.journey.advanceTime(TURN_DURATION_MS);
      this.floorIndex += increment;
      await this.climbOneFloor(increment * this.plan.floorHeightM);
    }
  }

  private async climbOneFloor(riseM: number): Promise<void> {
    const { journey } = this;
    const { simulator } = journey;
    if (this.plan.connector === 'escalator') {
      simulator.motion.escalator.startRide(riseM);
      await this.finishMotion();
    } else if (this.plan.connector === 'ramp') {
      const endAltitudeM = simulator.getState().altitudeM + riseM;
      const isAtEnd = (): boolean =>
        (endAltitudeM - simulator.getState().altitudeM) / riseM <= 0.02;
      journey.setState({ travelMode: 'walking', groundSlope: Math.sign(riseM) * RAMP_SLOPE });
      await journey.waitUntil(isAtEnd, MOTION_TIMEOUT_MS);
      journey.setState({ travelMode: 'still', groundSlope: 0 });
    } else {
      for (const turnDeg of [0, 180]) {
        journey.turnBody(turnDeg);
        simulator.motion.gait.queueStairs(riseM / 2);
        simulator.motion.gait.queueSteps(LANDING_STEP_COUNT);
        await this.finishMotion();
      }
    }
  }
}
