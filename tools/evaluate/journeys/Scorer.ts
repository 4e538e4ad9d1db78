import { TICK_INTERVAL_S } from '../../../dev/simulator/SimulatedClock';
import type { Simulator } from '../../../dev/simulator/Simulator';
import { computeInitialBearingDeg } from '../../../src/core/geodesy/bearing';
import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { normalizeSignedDegrees } from '../../../src/core/math/angles';

const FALSE_RADIUS_FACTOR = 2;
const SEVERE_RADIUS_FACTOR = 5;

export interface TrueDestination {
  readonly position: LatLon;
  readonly altitudeM: number;
  /** Absent outdoors, where no floor can be wrong. */
  readonly floorHeightM?: number;
}

/** An arrival, or a position that the app saved without a question. */
export interface Confirmation {
  readonly kind: 'arrival' | 'save';
  readonly statedRadiusM: number;
  /** The horizontal distance from the truth. */
  readonly errorM: number;
  readonly isOnWrongFloor: boolean;
}

export interface Score {
  readonly confirmations: readonly Confirmation[];
  /** The distance travelled under guidance over the needed one; null if guidance never started. */
  readonly distanceRatio: number | null;
  /** How often the app asked instead of confirming. It shows an app that is never wrong by doubting. */
  readonly questionCount: number;
  /** For a journey along a line: the true distance from it at the end. Infinity if it did not end. */
  readonly lineOffsetM?: number;
}

export function isFalseConfirmation({
  errorM,
  statedRadiusM,
  isOnWrongFloor,
}: Confirmation): boolean {
  return isOnWrongFloor || errorM > FALSE_RADIUS_FACTOR * statedRadiusM;
}

export function isSeverelyFalse({ errorM, statedRadiusM, isOnWrongFloor }: Confirmation): boolean {
  return isOnWrongFloor || errorM > SEVERE_RADIUS_FACTOR * statedRadiusM;
}

export function hasTrueArrival({ confirmations }: Score): boolean {
  return confirmations.some(
    (confirmation) => confirmation.kind === 'arrival' && !isFalseConfirmation(confirmation),
  );
}

/** Compares what the app confirms with the truth. The simulated user has no access to it. */
export class Scorer {
  private readonly simulator: Simulator;
  private readonly confirmations: Confirmation[] = [];
  private destination: TrueDestination;
  private neededDistanceM: number | null = null;
  private travelledDistanceM = 0;
  private questionCount = 0;
  private lineOffsetM: number | undefined;

  /** Until `setDestination` is called, the destination is the start. */
  constructor(simulator: Simulator) {
    this.simulator = simulator;
    this.destination = simulator.getState();
    simulator.subscribeToTicks(() => {
      this.travelledDistanceM += simulator.motion.getKinematics().speedMps * TICK_INTERVAL_S;
    });
  }

  setDestination(destination: TrueDestination): void {
    this.destination = destination;
  }

  /** The phone's true horizontal distance from the destination. */
  getDistanceM(): number {
    return computeSphericalDistanceM(this.simulator.getState().position, this.destination.position);
  }

  startGuidance(neededDistanceM: number): void {
    this.neededDistanceM = neededDistanceM;
    this.travelledDistanceM = 0;
  }

  recordQuestion(): void {
    this.questionCount += 1;
  }

  recordSave(savedPosition: LatLon, statedRadiusM: number): void {
    const errorM = computeSphericalDistanceM(savedPosition, this.destination.position);
    this.confirmations.push({ kind: 'save', statedRadiusM, errorM, isOnWrongFloor: false });
  }

  /** Call it at the tick at which the app confirms the arrival. Only the first one counts. */
  recordArrival(statedRadiusM: number): void {
    if (this.confirmations.some(({ kind }) => kind === 'arrival')) {
      return;
    }
    const { altitudeM, floorHeightM = Infinity } = this.destination;
    const isOnWrongFloor =
      Math.abs(this.simulator.getState().altitudeM - altitudeM) > floorHeightM / 2;
    this.confirmations.push({
      kind: 'arrival',
      statedRadiusM,
      errorM: this.getDistanceM(),
      isOnWrongFloor,
    });
  }

  recordLineOffset(offsetM: number): void {
    this.lineOffsetM = offsetM;
  }

  getScore(): Score {
    const { confirmations, questionCount, neededDistanceM, travelledDistanceM } = this;
    return {
      confirmations,
      questionCount,
      lineOffsetM: this.lineOffsetM,
      distanceRatio: neededDistanceM === null ? null : travelledDistanceM / neededDistanceM,
    };
  }

  /** The true distance, turn and climb to the destination. */
  describeTruth(): string {
    const { position, altitudeM, trueHeadingDeg } = this.simulator.getState();
    const bearingDeg = computeInitialBearingDeg(position, this.destination.position);
    const turnDeg = Math.round(normalizeSignedDegrees(bearingDeg - trueHeadingDeg));
    const climbM = Math.round(this.destination.altitudeM - altitudeM);
    return `[${this.getDistanceM().toFixed(1)} m, ${turnDeg}°, ${climbM} m up]`;
  }
}
