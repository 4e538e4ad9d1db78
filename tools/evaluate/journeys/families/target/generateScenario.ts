import type { NoiseGenerator } from '../../../../../dev/simulator/NoiseGenerator';
import type { TravelMode } from '../../../../../dev/simulator/state/motionState';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../../../src/core/units/time';
import type { Scenario } from '../../Family';
import { generateNoiseSeed, generatePhoneState } from '../../generatePhone';
import { describeAttention, generateUserTraits, type UserTraits } from '../../user/UserTraits';

/** From opening the app to Mark here. */
export interface Marking {
  /** The time on the Compass screen before the approach. It can be too short for a first fix. */
  readonly startupDurationMs: number;
  /** A walking user taps without stopping. */
  readonly approachMode: TravelMode;
  readonly approachDurationMs: number;
  readonly isLocked: boolean;
  readonly tapDelayMs: number;
  /**
   * The signal is lost at the start of the approach, and returns this long after the first tap.
   * Infinity: only when the user has left, so the user chooses Save anyway. Null: it is not lost.
   */
  readonly outageDurationMs: number | null;
}

/** From the mark to opening Navigate. */
export interface Absence {
  readonly legs: readonly { readonly turnDeg: number; readonly durationMs: number }[];
  readonly isLocked: boolean;
  readonly restDurationMs: number;
  readonly isAppTerminated: boolean;
}

/** A loss of the signal on the way back. */
export interface Outage {
  /** It starts within this true distance of the target. Infinity: before Navigate opens. */
  readonly startDistanceM: number;
  readonly durationMs: number;
}

interface TargetConditions extends Omit<Scenario, 'tags'> {
  readonly user: UserTraits;
  readonly marking: Marking;
  readonly absence: Absence;
  readonly outage: Outage | null;
}

export type TargetScenario = Scenario & TargetConditions;

function generateOutageDurationMs(random: NoiseGenerator): number {
  return random.generateBoolean(0.15) ? Infinity : random.generateInRange([10_000, 90_000]);
}

function generateMarking(random: NoiseGenerator): Marking {
  return {
    startupDurationMs: random.generateInRange([5000, 45_000]),
    approachMode: random.chooseElement(['still', 'walking', 'driving']),
    approachDurationMs: random.generateInRange([10_000, 45_000]),
    isLocked: random.generateBoolean(0.5),
    tapDelayMs: random.generateInRange([500, 6000]),
    outageDurationMs: random.generateBoolean(0.25) ? generateOutageDurationMs(random) : null,
  };
}

function generateAbsence(random: NoiseGenerator): Absence {
  return {
    legs: [
      {
        turnDeg: random.generateInRange([-180, 180]),
        durationMs: random.generateInRange([25_000, 90_000]),
      },
      {
        turnDeg: random.generateInRange([-90, 90]),
        durationMs: random.generateInRange([10_000, 60_000]),
      },
    ],
    isLocked: random.generateBoolean(0.75),
    restDurationMs: random.chooseElement([
      2000,
      MS_PER_MINUTE,
      10 * MS_PER_MINUTE,
      2 * MS_PER_HOUR,
      12 * MS_PER_HOUR,
    ]),
    isAppTerminated: random.generateBoolean(0.3),
  };
}

function generateOutage(random: NoiseGenerator): Outage {
  return {
    startDistanceM: random.chooseElement([Infinity, random.generateInRange([25, 80]), 15]),
    durationMs: generateOutageDurationMs(random),
  };
}

function listTags({ simulatorState, settings, user, marking, outage }: TargetConditions): string[] {
  return [
    describeAttention(user),
    `marked_${marking.approachMode}`,
    marking.outageDurationMs !== null && 'marking_outage',
    outage !== null && 'return_outage',
    simulatorState.hasMultipath && 'multipath',
    !simulatorState.hasMagnetometer && 'no_magnetometer',
    !simulatorState.hasInternet && 'offline',
    settings.refreshMode === 'fixed' && 'fixed_interval',
  ].filter((tag) => typeof tag === 'string');
}

export function generateScenario(random: NoiseGenerator): TargetScenario {
  const marking = generateMarking(random);
  const outage = random.generateBoolean(0.5) ? generateOutage(random) : null;
  const conditions: TargetConditions = {
    noiseSeed: generateNoiseSeed(random),
    simulatorState: {
      ...generatePhoneState(random),
      hasMagnetometer: random.generateBoolean(0.85),
      drivingSpeedMps: random.generateInRange([3, 14]),
    },
    settings: {
      refreshMode: random.generateBoolean(0.35) ? 'fixed' : 'auto',
      fixedIntervalS: random.chooseElement([1, 5, 15, 60, 300]),
    },
    user: generateUserTraits(random),
    marking,
    absence: generateAbsence(random),
    outage,
    isArrivalExpected: marking.outageDurationMs !== Infinity && outage?.durationMs !== Infinity,
  };
  return { ...conditions, tags: listTags(conditions) };
}
