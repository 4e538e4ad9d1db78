import {
  addPlaneVectors,
  computeLengthM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../../math/planeVector';
import type { TrackStatus } from '../TrackEstimator';
import type { TrackState } from '../TrackState';
import { hasFix, type TrailPoint } from '../Trail';
import {
  advanceOnLevel,
  anchorHeight,
  computeHeightErrorM,
  computeMisfit,
  computeTotalErrorM,
  createHypothesis,
  getUserPosition,
  type Hypothesis,
  isAnchored,
  isFollowing,
  isOnWrongFloor,
  type Observation,
} from './Hypothesis';
import { addLoopSkipCosts, findEarliestEntry } from './jumpCosts';
import type { RouteLayout, RoutePoint } from './RouteLayout';
import {
  findElevatorRider,
  listClimbs,
  listEntries,
  listJumps,
  moveToEstimate,
} from './successors';

/** The likeliest hypothesis, and what follows from it. */
export interface Match extends Hypothesis {
  readonly position: PlaneVector;
  /** How far the user is above the level. */
  readonly heightErrorM: number;
  /** Whether fixes locate both the user and this part of the route. */
  readonly isAnchored: boolean;
  readonly isOnWrongFloor: boolean;
  /** Another hypothesis is almost as likely. */
  readonly isAmbiguous: boolean;
  /** The user may be anywhere. The hypothesis is where they were last known to be. */
  readonly isLost: boolean;
}

// Parameters without a stated source are design choices.
const MAXIMUM_HYPOTHESIS_COUNT = 4;
/** A costlier hypothesis is dropped. A jump can create it again. */
const MAXIMUM_COST_DIFFERENCE = 120;
/** Two hypotheses that differ by less are both plausible. */
const AMBIGUOUS_COST_DIFFERENCE = 2;
/** Hypotheses of one level within 5 m of progress are the same. */
const MERGE_DISTANCE_M = 5;
/** A jump becomes a hypothesis only if it explains each metre better by this cost. */
const MINIMUM_MISFIT_GAIN = 0.3;
/** A user who is 100 m from the route through a building is not in that building. */
const MAXIMUM_BUILDING_DISTANCE_M = 100;

const MINIMUM_TRAVEL_M = 0.2;
/** 0.3 m exceeds the height noise of a phone's barometer. */
const MINIMUM_HEIGHT_CHANGE_M = 0.3;
/** A metre of height is as much evidence as 3 m of travel. */
const HEIGHT_EVIDENCE_FACTOR = 3;
/** With fixes, the course averages about five travels, because some of them are corrections. */
const COURSE_DECAY_WITH_FIX = 0.8;
/** A walker covers 0.75 m in an estimate's mean age of 0.6 s: detection delay plus half a step. */
const LATENCY_DISTANCE_M = 0.75;

/** The ± value of a step with the phone in view, relative to its length. */
const DEFAULT_STEP_ERROR_FRACTION = 0.18;
/** Matching removes a part of both walks' errors, and another part is common to them. */
const REMAINING_ERROR_FRACTION = 0.5;
/** Walks with a larger error do not match each other. */
const MAXIMUM_ERROR_FRACTION = 0.2;

function computeErrorFraction({
  stepErrorFraction = DEFAULT_STEP_ERROR_FRACTION,
  unanchoredStart,
}: TrackState): number {
  const outboundFraction = unanchoredStart?.errorFraction ?? stepErrorFraction;
  return Math.min(
    MAXIMUM_ERROR_FRACTION,
    REMAINING_ERROR_FRACTION * Math.hypot(outboundFraction, stepErrorFraction),
  );
}

/** Returns the likeliest distinct `candidates`, in ascending order of a cost that starts at 0. */
function pruneHypotheses(candidates: readonly Hypothesis[]): Hypothesis[] {
  const sorted = [...candidates].sort((a, b) => a.cost - b.cost);
  const keptHypotheses: Hypothesis[] = [];
  for (const candidate of sorted) {
    const cost = candidate.cost - sorted[0].cost;
    const isDuplicate = keptHypotheses.some(
      ({ level, progressM }) =>
        level === candidate.level && Math.abs(progressM - candidate.progressM) < MERGE_DISTANCE_M,
    );
    if (
      !isDuplicate &&
      cost <= MAXIMUM_COST_DIFFERENCE &&
      keptHypotheses.length < MAXIMUM_HYPOTHESIS_COUNT
    ) {
      keptHypotheses.push({ ...candidate, cost });
    }
  }
  return keptHypotheses;
}

/**
 * Locates the user on a route with a hidden Markov model, which it decodes by beam search. Each
 * observation advances every hypothesis and adds its misfit to its cost. See `Hypothesis`.
 */
export class RouteMatcher {
  /** The likeliest first. */
  private hypotheses: Hypothesis[];
  private observation: Observation;
  /** The height at the last change of at least `MINIMUM_HEIGHT_CHANGE_M`. */
  private changedHeightM: number;
  private isLost = false;
  /** Set from `losePosition` until the user is on the route again. Each fix then selects an entry. */
  private entrySearch: { parent: Hypothesis; minimumProgressM: number } | null = null;

  /** No jump is considered after which the whole walk would be shorter than `minimumWalkM`. */
  constructor(
    private readonly layout: RouteLayout,
    start: Hypothesis,
    status: TrackStatus,
    private readonly minimumWalkM: number,
  ) {
    const estimate = status.position;
    this.changedHeightM = this.getHeightM(estimate);
    this.observation = {
      estimate,
      travel: ZERO_PLANE_VECTOR,
      course: ZERO_PLANE_VECTOR,
      heightM: this.changedHeightM,
      hasFreshFix: status.hasFreshFix,
      errorFraction: computeErrorFraction(status.state),
    };
    this.hypotheses = [start];
    // If `start` is from before the end of a climb, the first status completes that climb.
    this.changedHeightM -= computeHeightErrorM(layout, start, this.observation);
  }

  addStatus({ position: estimate, hasFreshFix, state }: TrackStatus): void {
    const heightM = this.getHeightM(estimate);
    const travel = subtractPlaneVectors(estimate, this.observation.estimate);
    const hasTravelled = computeLengthM(travel) >= MINIMUM_TRAVEL_M;
    const heightChangeM = Math.abs(heightM - this.changedHeightM);
    const climbM = heightChangeM >= MINIMUM_HEIGHT_CHANGE_M ? heightChangeM : 0;
    const hasNewSource = hasFix(estimate) !== hasFix(this.observation.estimate);
    if (!hasTravelled && climbM === 0 && !hasNewSource) {
      this.observation = { ...this.observation, heightM };
      return;
    }
    const decay = hasFix(estimate) ? COURSE_DECAY_WITH_FIX : 0;
    const course = addPlaneVectors(travel, this.observation.course, decay);
    this.observation = {
      estimate,
      travel,
      course,
      heightM,
      hasFreshFix,
      errorFraction: computeErrorFraction(state),
    };
    this.changedHeightM = climbM > 0 ? heightM : this.changedHeightM;

    if (this.hasLeftBuilding()) {
      this.entrySearch = { parent: this.hypotheses[0], minimumProgressM: 0 };
    }
    if (hasFix(estimate) && this.enterRoute()) {
      return;
    }
    if (!this.isLost) {
      this.advanceHypotheses(climbM);
    } else if (climbM > 0 && !hasTravelled) {
      const rider = findElevatorRider(this.layout, this.hypotheses[0], this.observation, climbM);
      if (rider !== null) {
        this.replaceHypotheses(rider);
      }
    }
  }

  getMatch(): Match {
    const { layout, observation, isLost } = this;
    const [best, ...rivals] = this.hypotheses;
    const usesFix = isAnchored(layout, best, observation);
    const leadM = isFollowing(best) ? LATENCY_DISTANCE_M : 0;
    return {
      ...best,
      progressM: Math.min(best.progressM + leadM, Math.max(best.progressM, best.level.endM)),
      errorM: computeTotalErrorM(best),
      position: getUserPosition(layout, best),
      heightErrorM: computeHeightErrorM(layout, best, observation),
      isAnchored: usesFix,
      isOnWrongFloor: !isLost && !usesFix && isOnWrongFloor(layout, best, observation),
      isAmbiguous: rivals.some(({ cost }) => cost < AMBIGUOUS_COST_DIFFERENCE),
      isLost,
    };
  }

  /** The user may be anywhere. After a gap in the route, they have to get to `gapEnd` or beyond. */
  losePosition(gapEnd?: RoutePoint): void {
    const parent = { ...this.hypotheses[0], ...gapEnd, offset: ZERO_PLANE_VECTOR, courseCosine: 0 };
    this.hypotheses = [parent];
    this.isLost = true;
    this.entrySearch = { parent, minimumProgressM: gapEnd?.progressM ?? 0 };
  }

  /** After `losePosition`, locates the user by the estimate. Returns false if that is impossible. */
  enterRoute(search = this.entrySearch): boolean {
    if (search === null) {
      return false;
    }
    const { parent, minimumProgressM } = search;
    const [best] = this.hypotheses;
    const candidates = listEntries(this.layout, parent, this.observation, minimumProgressM).filter(
      (candidate) => this.isJumpAllowed(parent, candidate),
    );
    const hasEntry = !this.isLost && best.progressM >= minimumProgressM;
    const earliestEntry = hasEntry ? best : findEarliestEntry(parent, candidates);
    const entry = pruneHypotheses(addLoopSkipCosts(this.layout, earliestEntry, candidates)).at(0);
    if (entry === undefined) {
      return false;
    }
    this.hypotheses = [entry];
    this.isLost = false;
    this.entrySearch = entry.status === 'on_trail' ? null : search;
    this.observation = { ...this.observation, course: ZERO_PLANE_VECTOR };
    return true;
  }

  /** Leads a user who has a fix to the nearest part of the route from `minimumProgressM` on. */
  skipToProgress(minimumProgressM: number): void {
    this.enterRoute({ parent: this.hypotheses[0], minimumProgressM });
  }

  /** Declares that the user is at the estimate, and is to walk straight to `point`. */
  approachPoint(point: RoutePoint): void {
    const hypothesis: Hypothesis = { ...this.hypotheses[0], ...point, status: 'approaching' };
    this.replaceHypotheses(moveToEstimate(this.layout, hypothesis, this.observation));
  }

  /** Declares that the user is at `point`, and at its height. */
  moveToPoint(point: RoutePoint & Partial<Hypothesis>): void {
    this.replaceHypotheses(anchorHeight(this.layout, createHypothesis(point), this.observation));
  }

  /** Declares that the user is at the height of the matched level. */
  confirmLevel(): void {
    this.hypotheses = [anchorHeight(this.layout, this.hypotheses[0], this.observation)];
  }

  private getHeightM(estimate: TrailPoint): number {
    return this.layout.hasHeights ? (estimate.heightM ?? 0) : 0;
  }

  private replaceHypotheses(hypothesis: Hypothesis): void {
    this.hypotheses = [{ ...hypothesis, cost: 0 }];
    this.isLost = false;
    this.entrySearch = null;
  }

  /** A fix at another height than that of an indoor level, or far from it, contradicts it. */
  private hasLeftBuilding(): boolean {
    const [best] = this.hypotheses;
    const { level, progressM } = best;
    const isIndoors = level.outdoorSection === null && progressM > level.startM && !this.isLost;
    return (
      isIndoors &&
      this.observation.hasFreshFix &&
      (isOnWrongFloor(this.layout, best, this.observation) ||
        computeLengthM(best.offset) > MAXIMUM_BUILDING_DISTANCE_M)
    );
  }

  private isJumpAllowed(parent: Hypothesis, jump: Hypothesis): boolean {
    return parent.progressM + this.layout.route.getLengthM() - jump.progressM >= this.minimumWalkM;
  }

  private advanceHypotheses(climbM: number): void {
    const { layout, observation } = this;
    const evidenceM = Math.hypot(
      computeLengthM(observation.travel),
      HEIGHT_EVIDENCE_FACTOR * climbM,
    );
    const successors = this.hypotheses
      .flatMap((hypothesis) => {
        const walker = advanceOnLevel(layout, hypothesis, observation);
        const climbs = climbM > 0 ? listClimbs(layout, walker, observation) : [];
        return climbs.length > 0 ? climbs : [walker];
      })
      .map((successor) => ({
        ...successor,
        cost: successor.cost + evidenceM * computeMisfit(layout, successor, observation),
      }));
    const keptHypotheses = pruneHypotheses(successors);
    const jumps = this.listBetterJumps(keptHypotheses[0]);
    this.hypotheses =
      jumps.length > 0 ? pruneHypotheses([...keptHypotheses, ...jumps]) : keptHypotheses;
    if (this.hypotheses[0].status === 'on_trail') {
      this.entrySearch = null;
    }
  }

  private listBetterJumps(parent: Hypothesis): Hypothesis[] {
    const { layout, observation } = this;
    const maximumMisfit = computeMisfit(layout, parent, observation) - MINIMUM_MISFIT_GAIN;
    if (maximumMisfit <= 0) {
      return [];
    }
    return listJumps(layout, parent, observation).filter(
      (jump) =>
        this.isJumpAllowed(parent, jump) &&
        computeMisfit(layout, jump, observation) < maximumMisfit,
    );
  }
}
