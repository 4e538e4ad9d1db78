import type { LatLon } from '../geodesy/LatLon';
import { toRadians } from '../math/angles';
import { computeDotProduct } from '../math/vector3';
import { getMessierObjects, getNamedStars } from './catalogs';
import type { NaturalObject } from './ephemeris';
import { computeEquatorialDirection, computeEquatorialEnuAxes } from './frames';
import { isAboveHorizon } from './riseAndSet';
import { type BodyId, type FixedObject, getBody, SOLAR_SYSTEM_BODIES } from './SkyObject';

/** Ordered by typical brightness. The order is fixed, so that list rows do not swap over time. */
export const NAKED_EYE_BODY_IDS: readonly BodyId[] = [
  'sun',
  'moon',
  'venus',
  'jupiter',
  'saturn',
  'mars',
  'mercury',
];
const TELESCOPIC_BODY_IDS: readonly BodyId[] = ['uranus', 'neptune'];
/** Design decision: haze and buildings hide most objects below an altitude of 15°. */
const MINIMUM_SUGGESTED_ALTITUDE_DEG = 15;
const SUGGESTION_COUNT = 4;

export interface TonightObjects {
  readonly nakedEyeBodies: readonly NaturalObject[];
  readonly brightStars: readonly NaturalObject[];
  readonly binocularObjects: readonly NaturalObject[];
  readonly bodiesBelowHorizon: readonly NaturalObject[];
}

/** Groups every solar-system body, and suggests the brightest well-placed stars and Messier objects. */
export function selectTonightObjects(location: LatLon, unixTimeMs: number): TonightObjects {
  const bodiesBelowHorizon = SOLAR_SYSTEM_BODIES.filter(
    (body) => !isAboveHorizon(body, location, unixTimeMs),
  );
  const selectRisenBodies = (ids: readonly BodyId[]): NaturalObject[] =>
    ids.map(getBody).filter((body) => !bodiesBelowHorizon.includes(body));

  const { up } = computeEquatorialEnuAxes(location, unixTimeMs);
  const minimumSine = Math.sin(toRadians(MINIMUM_SUGGESTED_ALTITUDE_DEG));
  const selectSuggestions = (objects: readonly FixedObject[]): NaturalObject[] =>
    objects
      .filter((object) => computeDotProduct(computeEquatorialDirection(object), up) > minimumSine)
      .slice(0, SUGGESTION_COUNT);
  const namedMessierObjects = getMessierObjects()
    .filter(({ names }) => names !== null)
    .sort((first, second) => first.magnitude - second.magnitude);

  return {
    nakedEyeBodies: selectRisenBodies(NAKED_EYE_BODY_IDS),
    brightStars: selectSuggestions(getNamedStars()),
    binocularObjects: [
      ...selectSuggestions(namedMessierObjects),
      ...selectRisenBodies(TELESCOPIC_BODY_IDS),
    ],
    bodiesBelowHorizon,
  };
}
