import type { NoiseGenerator } from '../../../../../dev/simulator/NoiseGenerator';
import {
  createPlaneVector,
  type PlaneVector,
  rotatePlaneVector,
} from '../../../../../src/core/math/planeVector';
import {
  ROUTE_DIRECTIONS,
  type RouteDirection,
} from '../../../../../src/core/track/guidance/planRoute';
import type { Scenario } from '../../Family';
import { generateNoiseSeed, generatePhoneState } from '../../generatePhone';
import { describeAttention, generateUserTraits, type UserTraits } from '../../user/UserTraits';
import { generateShape, SHAPE_NAMES, type ShapeName } from './generateShape';

/** Where the user presses Follow. */
export interface Join {
  /** `last_leg` is on a loop, 15–40 m before its end. The whole loop is still to be walked. */
  readonly kind: 'start' | 'midway' | 'last_leg';
  /** From 0 to 1 within the range that `kind` allows. */
  readonly fraction: number;
  /** From the route to the user. */
  readonly offset: PlaneVector;
}

/** A part of the way on which the user ignores the app. */
export interface Deviation {
  /** After `turning_back` on an out-and-back, the user goes home. Elsewhere they resume the route. */
  readonly kind: 'shortcut' | 'detour' | 'turning_back';
  /** From 0 to 1 within the part of the route on which it can start. */
  readonly fraction: number;
  readonly lengthM: number;
  readonly detourBearingDeg: number;
}

interface RouteConditions extends Omit<Scenario, 'tags'> {
  readonly user: UserTraits;
  readonly shapeName: ShapeName;
  /** In the order of walking. The file has the opposite order for the direction `to_start`. */
  readonly corners: readonly PlaneVector[];
  readonly direction: RouteDirection;
  readonly join: Join;
  readonly deviation: Deviation | null;
}

export type RouteScenario = Scenario & RouteConditions;

function generateJoin(random: NoiseGenerator, shapeName: ShapeName): Join {
  const isLoop = shapeName === 'loop' || shapeName === 'figure_eight';
  const kind = random.chooseElement<Join['kind']>([
    'start',
    'midway',
    isLoop ? 'last_leg' : 'start',
  ]);
  const offsetM = kind === 'last_leg' ? 0 : random.generateInRange([0, 20]);
  return {
    kind,
    fraction: random.generateInRange([0, 1]),
    offset: createPlaneVector(random.generateInRange([0, 360]), offsetM),
  };
}

function generateDeviation(random: NoiseGenerator): Deviation {
  return {
    kind: random.chooseElement(['shortcut', 'detour', 'turning_back']),
    fraction: random.generateInRange([0, 1]),
    lengthM: random.generateInRange([50, 100]),
    detourBearingDeg: random.generateInRange([0, 360]),
  };
}

function listTags({
  simulatorState,
  user,
  shapeName,
  direction,
  join,
  deviation,
}: RouteConditions): string[] {
  return [
    describeAttention(user),
    shapeName,
    direction === 'to_start' && 'reversed',
    `joined_${join.kind}`,
    deviation?.kind,
    simulatorState.hasMultipath && 'multipath',
  ].filter((tag) => typeof tag === 'string');
}

export function generateScenario(random: NoiseGenerator): RouteScenario {
  const shapeName = random.chooseElement(SHAPE_NAMES);
  const rotationDeg = random.generateInRange([0, 360]);
  const conditions: RouteConditions = {
    noiseSeed: generateNoiseSeed(random),
    simulatorState: generatePhoneState(random),
    settings: {},
    user: generateUserTraits(random),
    shapeName,
    corners: generateShape(random, shapeName).map((corner) =>
      rotatePlaneVector(corner, rotationDeg),
    ),
    direction: random.chooseElement(ROUTE_DIRECTIONS),
    join: generateJoin(random, shapeName),
    deviation: random.generateBoolean(0.6) ? generateDeviation(random) : null,
    isArrivalExpected: true,
  };
  return { ...conditions, tags: listTags(conditions) };
}
