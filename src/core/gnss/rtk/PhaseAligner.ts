import { computeDotProduct } from '../../math/vector3';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';

/** A weighted sum of unit vectors, which averages fractions of a cycle across the wrap-around. */
interface Phasor {
  readonly cosine: number;
  readonly sine: number;
}

interface GroupOffset {
  readonly anchorGroupKey: string;
  /** The mean phase of the group minus that of the anchor group. */
  readonly mean: Phasor;
  readonly sampleCount: number;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** A mean starts with 3 samples of length 0, so that it needs 8 equal ones to become usable. */
const INITIAL_SAMPLE_COUNT = 3;
const MAXIMUM_SAMPLE_COUNT = 100;
/** The length of a mean is 1 for a constant offset, and near 0 for a random one. */
const MINIMUM_MEAN_LENGTH = 0.7;
const ZERO_PHASOR: Phasor = { cosine: 0, sine: 0 };

function addAngle({ cosine, sine }: Phasor, angleRad: number, weight: number): Phasor {
  return { cosine: cosine + weight * Math.cos(angleRad), sine: sine + weight * Math.sin(angleRad) };
}

function scalePhasor({ cosine, sine }: Phasor, factor: number): Phasor {
  return { cosine: factor * cosine, sine: factor * sine };
}

function computeAngleRad({ cosine, sine }: Phasor): number {
  return Math.atan2(sine, cosine);
}

function computeRadiansPerMetre({ rover }: PhaseDifference): number {
  return (2 * Math.PI * rover.frequencyHz) / SPEED_OF_LIGHT_MPS;
}

/**
 * Signal groups of one frequency, such as GPS L1 and Galileo E1, differ by a constant fraction of a
 * cycle (Odijk and Teunissen, 2013). Without it they share one reference satellite, and each merged
 * group adds a double difference. That decides the fix where buildings leave few satellites.
 */
export class PhaseAligner {
  /** By frequency in Hz, the group to which the others are aligned. */
  private readonly anchorGroupKeys = new Map<number, string>();
  private readonly offsetsByGroup = new Map<string, GroupOffset>();

  /** Moves the phases of each group whose offset is known into its anchor group. */
  alignPhases(phases: readonly PhaseDifference[]): PhaseDifference[] {
    return phases.map((phase) => {
      const offset = this.offsetsByGroup.get(phase.groupKey);
      if (
        offset === undefined ||
        Math.hypot(offset.mean.cosine, offset.mean.sine) <= MINIMUM_MEAN_LENGTH
      ) {
        return phase;
      }
      const offsetM = computeAngleRad(offset.mean) / computeRadiansPerMetre(phase);
      return {
        ...phase,
        groupKey: offset.anchorGroupKey,
        carrierPhaseM: phase.carrierPhaseM - offsetM,
      };
    });
  }

  /** `phases` are not aligned, and are sorted with the least noisy first. */
  measureOffsets(phases: readonly PhaseDifference[], fix: PositionEstimate): void {
    const groups = new Map<string, { anchorGroupKey: string; sum: Phasor }>();
    for (const phase of phases) {
      const { groupKey, rover, carrierPhaseM, gradientEnu, noise } = phase;
      const anchorGroupKey = this.anchorGroupKeys.get(rover.frequencyHz) ?? groupKey;
      this.anchorGroupKeys.set(rover.frequencyHz, anchorGroupKey);
      const residualM = carrierPhaseM - computeDotProduct(gradientEnu, fix.offsetEnuM);
      const sum = addAngle(
        groups.get(groupKey)?.sum ?? ZERO_PHASOR,
        residualM * computeRadiansPerMetre(phase),
        1 / noise.carrierPhaseM ** 2,
      );
      groups.set(groupKey, { anchorGroupKey, sum });
    }
    groups.forEach(({ anchorGroupKey, sum }, groupKey) => {
      const anchor = groups.get(anchorGroupKey);
      if (anchor !== undefined && groupKey !== anchorGroupKey) {
        this.addSample(
          groupKey,
          anchorGroupKey,
          computeAngleRad(sum) - computeAngleRad(anchor.sum),
        );
      }
    });
  }

  private addSample(groupKey: string, anchorGroupKey: string, offsetRad: number): void {
    const previous = this.offsetsByGroup.get(groupKey) ?? {
      mean: ZERO_PHASOR,
      sampleCount: INITIAL_SAMPLE_COUNT,
    };
    const sampleCount = Math.min(previous.sampleCount + 1, MAXIMUM_SAMPLE_COUNT);
    const mean = addAngle(
      scalePhasor(previous.mean, 1 - 1 / sampleCount),
      offsetRad,
      1 / sampleCount,
    );
    this.offsetsByGroup.set(groupKey, { anchorGroupKey, mean, sampleCount });
  }
}
