import type { LatLon } from '../geodesy/LatLon';
import type { NaturalObject } from './ephemeris';
import { listViewingTimesMs, selectBestTimeMs } from './events/visibility';
import { computeAirlessAltitudeDeg } from './frames';
import type { Night } from './night';
import { NAKED_EYE_BODY_IDS } from './selectTonightObjects';
import { getBody } from './SkyObject';
import { containsTime } from './timeSearch';
import { createTopocentricTrajectory } from './trajectory';

/** `dark` means after astronomical dusk; `darkest` is the deepest twilight of a night without it. */
export type Darkness =
  | { readonly state: 'midnightSun' | 'bright' | 'constant' | 'dawn' }
  | { readonly state: `${'dark' | 'darkest'}${'From' | 'Until'}`; readonly timeMs: number };

export interface NightHighlight {
  readonly object: NaturalObject;
  /** When it is highest in the rest of the night. Null once it can no longer be seen. */
  readonly bestTimeMs: number | null;
}

function computeMiddleTimeMs({ startTimeMs, endTimeMs }: Night): number {
  return (startTimeMs + endTimeMs) / 2;
}

export function classifyDarkness(night: Night, nowMs: number): Darkness {
  const deepestTwilight = night.twilights.filter(({ isLimitReached }) => isLimitReached).pop();
  if (deepestTwilight === undefined) {
    return { state: night.kind === 'polarDay' ? 'midnightSun' : 'bright' };
  }
  const { kind, duskTimeMs, dawnTimeMs } = deepestTwilight;
  const level = kind === 'astronomical' ? 'dark' : 'darkest';
  if (duskTimeMs !== null && nowMs < duskTimeMs) {
    return { state: `${level}From`, timeMs: duskTimeMs };
  }
  if (dawnTimeMs === null) {
    return { state: 'constant' };
  }
  return nowMs < dawnTimeMs ? { state: `${level}Until`, timeMs: dawnTimeMs } : { state: 'dawn' };
}

/** When the constellations appear: nautical dusk, or the middle of a night that has none. */
export function findNightfallTimeMs(night: Night): number {
  const twilight = night.twilights.find(({ kind }) => kind === 'nautical');
  return twilight?.isLimitReached
    ? (twilight.duskTimeMs ?? night.startTimeMs)
    : computeMiddleTimeMs(night);
}

/** The Moon and the bright planets that are at least 5° high at some time after civil dusk. */
export function listNightHighlights(
  location: LatLon,
  night: Night,
  nowMs: number,
): NightHighlight[] {
  const middleTimeMs = computeMiddleTimeMs(night);
  return NAKED_EYE_BODY_IDS.filter((id) => id !== 'sun')
    .map(getBody)
    .flatMap((object) => {
      const computeVectorKm = createTopocentricTrajectory(object, location, middleTimeMs);
      const timesMs = listViewingTimesMs([computeVectorKm], location, middleTimeMs).filter(
        (timeMs) => containsTime(night, timeMs),
      );
      const bestTimeMs = selectBestTimeMs(
        timesMs.filter((timeMs) => timeMs >= nowMs),
        (timeMs) => -computeAirlessAltitudeDeg(computeVectorKm(timeMs)),
      );
      return timesMs.length > 0 ? [{ object, bestTimeMs }] : [];
    });
}
