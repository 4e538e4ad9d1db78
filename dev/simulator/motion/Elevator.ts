import { TICK_INTERVAL_S } from '../SimulatedClock';
import { NO_TRANSLATION, type Translation } from './Translation';

const MEAN_SPEED_MPS = 1;
const MINIMUM_DURATION_S = 5;

/** Vertical travel with a raised-cosine velocity profile. */
export class Elevator {
  private heightChangeM = 0;
  private tickCount = 0;
  private tickIndex = 0;

  /** A negative `heightChangeM` descends. Replaces a ride in progress. */
  startRide(heightChangeM: number): void {
    const durationS = Math.max(MINIMUM_DURATION_S, Math.abs(heightChangeM) / MEAN_SPEED_MPS);
    this.heightChangeM = heightChangeM;
    this.tickCount = Math.round(durationS / TICK_INTERVAL_S);
    this.tickIndex = 0;
  }

  isMoving(): boolean {
    return this.tickIndex < this.tickCount;
  }

  advanceTick(): Translation {
    if (!this.isMoving()) {
      return NO_TRANSLATION;
    }
    const phaseRad = (2 * Math.PI * (this.tickIndex + 0.5)) / this.tickCount;
    this.tickIndex += 1;
    const durationS = this.tickCount * TICK_INTERVAL_S;
    const meanVelocityMps = this.heightChangeM / durationS;
    const peakAccelerationMps2 = (2 * Math.PI * meanVelocityMps) / durationS;
    return {
      velocityMps: { x: 0, y: 0, z: meanVelocityMps * (1 - Math.cos(phaseRad)) },
      accelerationMps2: { x: 0, y: 0, z: peakAccelerationMps2 * Math.sin(phaseRad) },
    };
  }
}
