import type { NoiseGenerator } from '../../../../../dev/simulator/NoiseGenerator';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../../../src/core/units/time';
import type { Scenario } from '../../Family';
import { generateNoiseSeed, generatePhoneState } from '../../generatePhone';
import { describeAttention, generateUserTraits, type UserTraits } from '../../user/UserTraits';

const MINIMUM_REST_MS = 10 * MS_PER_MINUTE;
const MAXIMUM_REST_MS = 12 * MS_PER_HOUR;

export interface GaragePlan {
  /** From the car to the connector. Each leg starts with a turn of 0° or ±90°. */
  readonly legs: readonly { readonly turnDeg: number; readonly lengthM: number }[];
  /** In floors from the street, like `lastFloorIndex`. */
  readonly carFloorIndex: number;
  readonly lastFloorIndex: number;
  /** Negative underground. */
  readonly floorHeightM: number;
  readonly connector: 'elevator' | 'stairs' | 'escalator' | 'ramp';
  readonly elevatorWaitMs: number;
  /** Parked cars leave only the four directions of the aisles. Otherwise the floor is empty. */
  readonly hasAisles: boolean;
  /** The gradient of the street to the north. */
  readonly streetSlope: number;
}

/** From the car to the place where the user stays. */
export interface Departure {
  /** False starts an ordinary recording on the Track tab. */
  readonly isMarkedAsCar: boolean;
  /** The fan's overpressure until the door opens. */
  readonly cabinPressureHpa: number;
  readonly isLocked: boolean;
  /** A stop at the end of the first leg, as at a pay machine. */
  readonly stopDurationMs: number;
  readonly streetLegs: readonly { readonly turnDeg: number; readonly durationMs: number }[];
  /** What happens to the recording after the first street leg. */
  readonly recording: 'finishes_itself' | 'kept' | 'paused' | 'stopped' | 'killed';
}

export interface Absence {
  readonly restDurationMs: number;
  readonly isIndoors: boolean;
  /** Of each of the two rides without a signal, there and back. */
  readonly rideDurationMs: number;
  /** The user first walks to the street above the car, whatever the app says. */
  readonly returnsOverCar: boolean;
}

interface ParkingConditions extends Omit<Scenario, 'tags'> {
  readonly user: UserTraits;
  readonly garage: GaragePlan;
  readonly departure: Departure;
  readonly absence: Absence;
}

export type ParkingScenario = Scenario & ParkingConditions;

function generateGaragePlan(random: NoiseGenerator): GaragePlan {
  const carFloorIndex = random.chooseElement([0, 1, 2, 3, 4, 5]);
  return {
    legs: Array.from({ length: random.chooseElement([2, 3, 3]) }, (_, index) => ({
      turnDeg: index === 0 ? 0 : random.chooseElement([-90, 90]),
      lengthM: random.generateInRange([10, 40]),
    })),
    carFloorIndex,
    lastFloorIndex: carFloorIndex === 0 ? 0 : carFloorIndex + random.chooseElement([0, 1, 2]),
    floorHeightM: random.generateInRange([2.5, 5]) * (random.generateBoolean(0.8) ? -1 : 1),
    connector: random.chooseElement(['elevator', 'elevator', 'stairs', 'escalator', 'ramp']),
    elevatorWaitMs: random.generateInRange([5000, 30_000]),
    hasAisles: random.generateBoolean(0.7),
    streetSlope: carFloorIndex === 0 ? 0 : random.generateInRange([-0.04, 0.04]),
  };
}

function generateDeparture(random: NoiseGenerator): Departure {
  const recording = random.chooseElement([
    'finishes_itself',
    'kept',
    'paused',
    'stopped',
    'killed',
  ]);
  return {
    isMarkedAsCar: random.generateBoolean(0.65) || recording === 'finishes_itself',
    cabinPressureHpa: random.generateBoolean(0.25) ? 0.5 : 0,
    isLocked: random.generateBoolean(0.6),
    stopDurationMs: random.generateBoolean(0.3) ? random.generateInRange([10_000, 40_000]) : 0,
    streetLegs: [
      {
        turnDeg: random.generateInRange([-60, 60]),
        durationMs: random.generateInRange([60_000, 100_000]),
      },
      {
        turnDeg: random.generateInRange([-100, 100]),
        durationMs: random.generateInRange([30_000, 90_000]),
      },
    ],
    recording,
  };
}

function generateAbsence(random: NoiseGenerator): Absence {
  const exponent = random.generateInRange([0, 1]);
  return {
    restDurationMs: MINIMUM_REST_MS * (MAXIMUM_REST_MS / MINIMUM_REST_MS) ** exponent,
    isIndoors: random.generateBoolean(0.5),
    rideDurationMs: random.generateBoolean(0.2) ? random.generateInRange([60_000, 200_000]) : 0,
    returnsOverCar: random.generateBoolean(0.35),
  };
}

function listTags({
  simulatorState,
  user,
  garage,
  departure,
  absence,
}: ParkingConditions): string[] {
  return [
    describeAttention(user),
    garage.carFloorIndex === 0 ? 'street_level' : garage.connector,
    departure.recording,
    !garage.hasAisles && 'empty_floor',
    !departure.isMarkedAsCar && 'ordinary_track',
    departure.isLocked && user.carryMode !== 'in_view' && `recorded_${user.carryMode}`,
    absence.rideDurationMs > 0 && 'ride',
    absence.returnsOverCar && 'other_street',
    simulatorState.hasMultipath && 'multipath',
    simulatorState.hasVentilationSteps && 'ventilation',
    !simulatorState.hasBarometer && 'no_barometer',
  ].filter((tag) => typeof tag === 'string');
}

export function generateScenario(random: NoiseGenerator): ParkingScenario {
  const start = {
    noiseSeed: generateNoiseSeed(random),
    simulatorState: {
      ...generatePhoneState(random),
      hasSatelliteSignal: false,
      hasBarometer: random.generateBoolean(0.85),
      hasVentilationSteps: random.generateBoolean(0.5),
      pressureDriftHpaPerHour: random.generateInRange([-1, 1]),
      pressureNoiseHpa: random.chooseElement([0.012, 0.028]),
    },
    settings: {},
    user: generateUserTraits(random),
    garage: generateGaragePlan(random),
    departure: generateDeparture(random),
  };
  const absence = generateAbsence(random);
  const conditions: ParkingConditions = { ...start, absence, isArrivalExpected: true };
  return { ...conditions, tags: listTags(conditions) };
}
