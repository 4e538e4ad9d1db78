import {
  createNoiseStream,
  type NoiseGenerator,
  type Range,
} from '../../../../dev/simulator/NoiseGenerator';
import type { SimulatorState } from '../../../../dev/simulator/SimulatorState';
import { MS_PER_SECOND } from '../../../../src/core/units/time';
import type { Journey } from '../Journey';
import type { Cue } from './Cue';
import type { UserTraits } from './UserTraits';

// The standard deviation of a turn's error has a constant and a proportional part.
const TURN_ERROR_DEG = 4;
const TURN_ERROR_FRACTION = 0.15;
const TURN_DURATION_MS = 1000;

/** After a change of floors, the user waits this long for the app to notice it. */
const LANDING_DURATION_MS = 4000;
const PHONE_HANDLING_DURATION_MS = 1500;
/** A glancing user keeps the screen in view once it shows less than this distance. */
const WATCHING_DISTANCE_M = 25;
/** The part of the shown distance that a glancing user walks before the next look. */
const UNGUIDED_FRACTION_RANGE: Range = [0.4, 1.2];
const MAXIMUM_UNGUIDED_DURATION_MS = 45_000;
const ASSUMED_SPEED_MPS = 1.3;

// The user gives up after three times the walk at 1.25 m/s, plus four minutes.
const TIMEOUT_MS_PER_METRE = 2400;
const BASE_TIMEOUT_MS = 240_000;

export function computeTimeoutMs(neededDistanceM: number): number {
  return BASE_TIMEOUT_MS + TIMEOUT_MS_PER_METRE * neededDistanceM;
}

/** A building around the user, which limits and extends what they can do. */
export interface Surroundings {
  /** Returns the possible turn that is nearest to `turnDeg`. */
  constrainTurn(turnDeg: number): number;
  /** Takes stairs or an elevator that is in sight. `floorCount` is positive upward. */
  changeFloors(floorCount: number): Promise<void>;
  /** Goes to the floor that the user remembers, and tells the app so. */
  findOwnFloor(): Promise<void>;
}

/** All that the user can do and know apart from cues. It reveals no position and no heading. */
interface UserControls extends Pick<Journey, 'getTimeMs' | 'waitUntil' | 'traceEvent'> {
  setState(
    changes: Partial<Pick<SimulatorState, 'travelMode' | 'carryMode' | 'isForeground'>>,
  ): void;
  turnBody(turnDeg: number): void;
}

/** A pedestrian who obeys cues, with a reaction delay and an error in each turn. */
export class SimulatedUser {
  private readonly controls: UserControls;
  private readonly traits: UserTraits;
  private readonly random: NoiseGenerator;
  private readonly surroundings: Surroundings | undefined;
  /** The newest cue that the user has not acted on. An arrival is never replaced. */
  private pendingCue: Cue | null = null;

  constructor(
    controls: UserControls,
    traits: UserTraits,
    noiseSeed: number,
    surroundings?: Surroundings,
  ) {
    this.surroundings = surroundings;
    this.controls = controls;
    this.traits = traits;
    this.random = createNoiseStream(noiseSeed, 'user');
  }

  perceiveCue(cue: Cue): void {
    if (!this.hasArrived()) {
      this.pendingCue = cue;
    }
  }

  lockPhone(): void {
    this.controls.setState({ isForeground: false, carryMode: this.traits.carryMode });
  }

  async unlockPhone(): Promise<void> {
    this.controls.setState({ carryMode: 'in_view' });
    await this.advanceTime(PHONE_HANDLING_DURATION_MS);
    this.controls.setState({ isForeground: true });
  }

  /** Resolves when the user is told of the arrival, gives up after `timeoutMs` or `isDistracted`. */
  async followCues(timeoutMs: number, isDistracted = (): boolean => false): Promise<void> {
    const { controls, traits } = this;
    const deadlineMs = controls.getTimeMs() + timeoutMs;
    if (traits.attention === 'listening') {
      controls.setState({ carryMode: traits.carryMode });
    } else if (traits.attention === 'pocket') {
      this.lockPhone();
    }
    while (!this.hasArrived() && !isDistracted() && controls.getTimeMs() < deadlineMs) {
      const cue = this.pendingCue;
      this.pendingCue = null;
      if (cue === null) {
        await controls.waitUntil(
          () => this.pendingCue !== null || isDistracted(),
          deadlineMs - controls.getTimeMs(),
        );
      } else {
        await this.advanceTime(traits.reactionDelayMs);
        await this.obeyCue(cue);
      }
    }
    controls.setState({ travelMode: 'still' });
  }

  private hasArrived(): boolean {
    return this.pendingCue?.kind === 'arrived';
  }

  /** An arrival interrupts it. */
  private async advanceTime(durationMs: number): Promise<void> {
    await this.controls.waitUntil(() => this.hasArrived(), durationMs);
  }

  private async obeyCue(cue: Cue): Promise<void> {
    switch (cue.kind) {
      case 'turn':
        await this.makeTurn(cue.turnDeg);
        return this.walkUntilNextGlance(cue.distanceM ?? 0);
      case 'walk':
        return this.controls.setState({ travelMode: 'walking' });
      case 'change_floor':
        await this.surroundings?.changeFloors(cue.floorCount);
        return this.advanceTime(LANDING_DURATION_MS);
      case 'find_floor':
        await this.surroundings?.findOwnFloor();
        return this.advanceTime(LANDING_DURATION_MS);
      case 'wait':
      case 'arrived':
        return this.stopUnlessGuided();
    }
  }

  private async makeTurn(turnDeg: number): Promise<void> {
    const errorDeg = this.random.generateScalar(
      Math.hypot(TURN_ERROR_DEG, TURN_ERROR_FRACTION * turnDeg),
    );
    const actualDeg = this.surroundings?.constrainTurn(turnDeg + errorDeg) ?? turnDeg + errorDeg;
    this.controls.traceEvent(`user: turns ${Math.round(actualDeg)}° for ${turnDeg}°`);
    this.controls.turnBody(actualDeg);
    this.controls.setState({ travelMode: 'walking' });
    await this.advanceTime(TURN_DURATION_MS);
    // A turn that was given before this one ended refers to a direction that the user has left.
    if (this.pendingCue?.kind === 'turn') {
      this.pendingCue = null;
    }
    await this.advanceTime(this.traits.turnIntervalMs - TURN_DURATION_MS);
  }

  private async walkUntilNextGlance(shownDistanceM: number): Promise<void> {
    if (this.traits.attention !== 'glancing' || shownDistanceM < WATCHING_DISTANCE_M) {
      return;
    }
    const distanceM = shownDistanceM * this.random.generateInRange(UNGUIDED_FRACTION_RANGE);
    this.lockPhone();
    await this.advanceTime(
      Math.min(MAXIMUM_UNGUIDED_DURATION_MS, (distanceM / ASSUMED_SPEED_MPS) * MS_PER_SECOND),
    );
    await this.unlockPhone();
    await this.advanceTime(this.traits.turnIntervalMs);
  }

  private async stopUnlessGuided(): Promise<void> {
    const isGuided = (): boolean => this.pendingCue !== null && this.pendingCue.kind !== 'wait';
    if (!(await this.controls.waitUntil(isGuided, this.traits.overrunDurationMs))) {
      this.controls.setState({ travelMode: 'still' });
    }
  }
}
