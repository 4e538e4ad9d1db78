import {
  EclipseKind,
  type LunarEclipseInfo,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';

import type { LatLon } from '../../geodesy/LatLon';
import { toRadians } from '../../math/angles';
import type { SlicedWork } from '../../state/SlicedWork';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../units/time';
import { computeHorizontalPosition } from '../horizontalPosition';
import { getBody } from '../SkyObject';
import {
  computeIntervalFraction,
  containsTime,
  createIntervalAround,
  type TimeInterval,
} from '../timeSearch';
import { computeLocalSolarEclipse } from './computeLocalSolarEclipse';
import type { ContactName, LunarEclipse, SolarEclipse } from './SkyEvent';
import { findVisiblePeakTimeMs } from './visibility';

// Mean lunations, counted from the new moon of 2000-01-06 (Meeus, Astronomical Algorithms, ch. 49).
const FIRST_NEW_MOON_TIME_MS = Date.UTC(2000, 0, 6, 14, 20);
const LUNATION_MS = 29.530588861 * MS_PER_DAY;
const FIRST_LATITUDE_ARGUMENT_DEG = 160.7108;
const LATITUDE_ARGUMENT_PER_LUNATION_DEG = 390.67050284;
/** sin 22°. No eclipse occurs with the Moon more than 21° from a node of its orbit. */
const MAXIMUM_NODE_SINE = 0.375;
/** A search starts 2 days before a mean new or full moon; the true one differs by under a day. */
const SYZYGY_MARGIN_MS = 2 * MS_PER_DAY;

/**
 * Calls `searchNext` only at syzygies near a node, which skips five lunations in six.
 * `lunationFraction` is 0 for new moons and 0.5 for full moons.
 */
function* scanSyzygies<Eclipse extends { readonly timeMs: number }>(
  interval: TimeInterval,
  lunationFraction: number,
  searchNext: (start: Date) => Eclipse,
): SlicedWork<Eclipse[]> {
  const [firstIndex, lastIndex] = [interval.startTimeMs, interval.endTimeMs].map((timeMs) =>
    Math.floor((timeMs - FIRST_NEW_MOON_TIME_MS) / LUNATION_MS),
  );
  const eclipses: Eclipse[] = [];
  let searchedTimeMs = -Infinity;
  for (let index = firstIndex; index <= lastIndex + 1; index++) {
    const lunation = index + lunationFraction;
    const argumentDeg = FIRST_LATITUDE_ARGUMENT_DEG + lunation * LATITUDE_ARGUMENT_PER_LUNATION_DEG;
    const startTimeMs = FIRST_NEW_MOON_TIME_MS + lunation * LUNATION_MS - SYZYGY_MARGIN_MS;
    if (
      startTimeMs > searchedTimeMs &&
      Math.abs(Math.sin(toRadians(argumentDeg))) < MAXIMUM_NODE_SINE
    ) {
      const eclipse = searchNext(new Date(startTimeMs));
      eclipses.push(eclipse);
      searchedTimeMs = eclipse.timeMs;
      yield computeIntervalFraction(interval, searchedTimeMs);
    }
  }
  return eclipses.filter(({ timeMs }) => containsTime(interval, timeMs));
}

/** A hybrid eclipse has the type of its greatest phase, and a non-central one is partial. */
export function findSolarEclipses(
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<SolarEclipse[]> {
  return scanSyzygies(interval, 0, (start): SolarEclipse => {
    const { kind, peak } = SearchGlobalSolarEclipse(start);
    const timeMs = peak.date.getTime();
    return {
      kind: 'solarEclipse',
      timeMs,
      type: kind === EclipseKind.Penumbral ? 'partial' : kind,
      viewing: computeLocalSolarEclipse(location, timeMs),
    };
  });
}

function createLunarEclipse(eclipse: LunarEclipseInfo, location: LatLon): LunarEclipse {
  const moon = getBody('moon');
  const peakTimeMs = eclipse.peak.date.getTime();
  const contactOffsetsMin: [ContactName, number][] = [
    ['penumbralStart', -eclipse.sd_penum],
    ['partialStart', -eclipse.sd_partial],
    ['centralStart', -eclipse.sd_total],
    ['maximum', 0],
    ['centralEnd', eclipse.sd_total],
    ['partialEnd', eclipse.sd_partial],
    ['penumbralEnd', eclipse.sd_penum],
  ];
  const contacts = contactOffsetsMin
    .filter(([name, offsetMin]) => name === 'maximum' || offsetMin !== 0)
    .map(([name, offsetMin]) => {
      const timeMs = peakTimeMs + offsetMin * MS_PER_MINUTE;
      return { name, timeMs, position: computeHorizontalPosition(moon, location, timeMs) };
    });
  // The penumbral phases of an umbral eclipse are too faint to count as seeing it.
  const mainPhase = createIntervalAround(
    peakTimeMs,
    (eclipse.sd_partial || eclipse.sd_penum) * MS_PER_MINUTE,
  );
  const visibleTimeMs = findVisiblePeakTimeMs(moon, location, mainPhase, peakTimeMs);
  return {
    kind: 'lunarEclipse',
    timeMs: peakTimeMs,
    type: eclipse.kind === EclipseKind.Annular ? 'partial' : eclipse.kind,
    obscuration: eclipse.obscuration,
    contacts,
    viewing: visibleTimeMs === null ? null : { timeMs: visibleTimeMs },
  };
}

export function findLunarEclipses(
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<LunarEclipse[]> {
  return scanSyzygies(interval, 0.5, (start) =>
    createLunarEclipse(SearchLunarEclipse(start), location),
  );
}
