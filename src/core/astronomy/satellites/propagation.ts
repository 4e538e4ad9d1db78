import { gstime, json2satrec, type SatRec, sgp4, twoline2satrec } from 'satellite.js';

import type { Vector3 } from '../../math/vector3';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../units/time';
import { convertEquatorialToEcef } from '../frames';
import { classifyEpoch, MAXIMUM_ELEMENT_AGE_MS } from './elementAge';
import { type OmmRecord, type Satellite, TLE_LINE_LENGTH } from './Satellite';

const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;
/** After a decay at age T, SGP4 fails until at least 2 T, so a ratio below 2 always detects it. */
const LIFETIME_STEP_RATIO = 1.5;

const cachedModels = new WeakMap<Satellite, SatRec>();
const cachedLifetimesMs = new WeakMap<Satellite, number>();

function createModel(elements: OmmRecord): SatRec {
  // json2satrec truncates the epoch to 1 ms, which moves a deep-space orbit by a few centimetres.
  const { SOURCE_TLE: lines } = elements;
  if (lines !== undefined) {
    return twoline2satrec(lines.slice(0, TLE_LINE_LENGTH), lines.slice(TLE_LINE_LENGTH));
  }
  // The parameter type requires these four fields, which have no effect on the propagation.
  const unusedFields = {
    OBJECT_ID: '',
    ELEMENT_SET_NO: 0,
    MEAN_MOTION_DOT: 0,
    MEAN_MOTION_DDOT: 0,
  };
  return json2satrec({ ...elements, ...unusedFields });
}

function getModel(satellite: Satellite): SatRec {
  let model = cachedModels.get(satellite);
  if (model === undefined) {
    model = createModel(satellite.elements);
    cachedModels.set(satellite, model);
  }
  return model;
}

/** The SGP4 position in the TEME frame. Null when the model fails, as it does after decay. */
export function computeSatelliteTemeKm(
  satellite: Satellite,
  minutesSinceEpoch: number,
): Vector3 | null {
  const positionKm = sgp4(getModel(satellite), minutesSinceEpoch)?.position;
  return positionKm && Number.isFinite(positionKm.x) ? positionKm : null;
}

/** The first sampled age at which SGP4 fails. At greater ages it can return invalid positions. */
function getLifetimeMs(satellite: Satellite): number {
  let ageMs = cachedLifetimesMs.get(satellite);
  if (ageMs === undefined) {
    ageMs = MS_PER_HOUR;
    while (
      ageMs <= MAXIMUM_ELEMENT_AGE_MS &&
      computeSatelliteTemeKm(satellite, ageMs / MS_PER_MINUTE) !== null
    ) {
      ageMs *= LIFETIME_STEP_RATIO;
    }
    cachedLifetimesMs.set(satellite, ageMs);
  }
  return ageMs;
}

/** Null when the elements have expired at `unixTimeMs` or the satellite has decayed. */
export function computeSatelliteEcefKm(satellite: Satellite, unixTimeMs: number): Vector3 | null {
  const ageMs = unixTimeMs - satellite.epochTimeMs;
  if (
    classifyEpoch(satellite.epochTimeMs, unixTimeMs) === 'expired' ||
    ageMs >= getLifetimeMs(satellite)
  ) {
    return null;
  }
  const positionKm = computeSatelliteTemeKm(satellite, ageMs / MS_PER_MINUTE);
  const meanSiderealAngleRad = gstime(UNIX_EPOCH_JULIAN_DATE + unixTimeMs / MS_PER_DAY);
  return positionKm && convertEquatorialToEcef(positionKm, meanSiderealAngleRad);
}
