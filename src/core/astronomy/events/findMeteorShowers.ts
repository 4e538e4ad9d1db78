import { SearchSunLongitude } from 'astronomy-engine';

import type { LatLon } from '../../geodesy/LatLon';
import { toRadians } from '../../math/angles';
import type { SlicedWork } from '../../state/SlicedWork';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../units/time';
import { getConstellations } from '../catalogs';
import { computeAirlessAltitudeDeg } from '../frames';
import { computeMoonPhase } from '../moonPhase';
import { findNight, TWILIGHT_ALTITUDES_DEG } from '../night';
import { type Constellation, getBody } from '../SkyObject';
import { computeIntervalFraction, containsTime, type TimeInterval } from '../timeSearch';
import { createTopocentricTrajectory } from '../trajectory';
import type { MeteorShower, MeteorShowerId, MeteorViewing } from './SkyEvent';

type ShowerRecord = readonly [
  showerId: MeteorShowerId,
  peakMonth: number,
  peakSolarLongitudeDeg: number,
  constellationDesignation: string,
  rightAscensionDeg: number,
  declinationDeg: number,
  zenithalHourlyRate: number,
];

/** From Table 5 of the International Meteor Organization's 2026 calendar. Angles are J2000. */
const SHOWERS: readonly ShowerRecord[] = [
  ['quadrantids', 1, 283.15, 'Boo', 230, 49, 80],
  ['lyrids', 4, 32.32, 'Lyr', 271, 34, 18],
  ['etaAquariids', 5, 45.5, 'Aqr', 338, -1, 50],
  ['deltaAquariids', 7, 128, 'Aqr', 340, -16, 25],
  ['perseids', 8, 140, 'Per', 48, 58, 100],
  ['orionids', 10, 208, 'Ori', 95, 16, 20],
  ['leonids', 11, 235.27, 'Leo', 152, 22, 15],
  ['geminids', 12, 262.2, 'Gem', 112, 33, 150],
  ['ursids', 12, 270.7, 'UMi', 217, 76, 10],
];

const PRECESSION_DEG_PER_YEAR = 0.01397;
const PEAK_SEARCH_DAY_COUNT = 40;
/** A peak up to this long after sunrise belongs to the night before it. */
const MORNING_PEAK_DELAY_MS = 6 * MS_PER_HOUR;
const SAMPLE_STEP_MS = 30 * MS_PER_MINUTE;
// Design values.
const MINIMUM_RADIANT_ALTITUDE_DEG = 10;
const FULL_MOON_LOSS_FRACTION = 0.7;
const BEST_HOURS_SCORE_FRACTION = 0.8;

interface ViewingSample {
  readonly timeMs: number;
  /** The fraction of the zenithal rate: the sine of the radiant's altitude. */
  readonly rateFraction: number;
  readonly moonlightFraction: number;
  /** `rateFraction` after the loss to moonlight; 0 in twilight or with a low radiant. */
  readonly score: number;
}

function findPeakTimeMs(year: number, month: number, solarLongitudeDeg: number): number {
  // The search takes a longitude from the equinox of date.
  const precessionDeg = PRECESSION_DEG_PER_YEAR * (year - 2000 + (month - 0.5) / 12);
  const startDate = new Date(Date.UTC(year, month - 1, 1));
  const time = SearchSunLongitude(
    solarLongitudeDeg + precessionDeg,
    startDate,
    PEAK_SEARCH_DAY_COUNT,
  );
  if (time === null) {
    throw new Error(
      `solarLongitudeDeg ${solarLongitudeDeg} is not reached in month ${month} of year ${year}`,
    );
  }
  return time.date.getTime();
}

function getConstellation(designation: string): Constellation {
  const constellation = getConstellations().find(
    (candidate) => candidate.designation === designation,
  );
  if (constellation === undefined) {
    throw new Error(`designation must be an IAU abbreviation, received "${designation}"`);
  }
  return constellation;
}

function sampleNight(
  radiant: Constellation,
  location: LatLon,
  night: TimeInterval,
): ViewingSample[] {
  const trajectories = [radiant, getBody('sun'), getBody('moon')].map((object) =>
    createTopocentricTrajectory(object, location, night.startTimeMs),
  );
  const { illuminatedFraction } = computeMoonPhase((night.startTimeMs + night.endTimeMs) / 2);
  const samples: ViewingSample[] = [];
  const firstTimeMs = Math.ceil(night.startTimeMs / SAMPLE_STEP_MS) * SAMPLE_STEP_MS;
  for (let timeMs = firstTimeMs; timeMs < night.endTimeMs; timeMs += SAMPLE_STEP_MS) {
    const [radiantAltitudeDeg, sunAltitudeDeg, moonAltitudeDeg] = trajectories.map(
      (computeVectorKm) => computeAirlessAltitudeDeg(computeVectorKm(timeMs)),
    );
    const isObservable =
      sunAltitudeDeg < TWILIGHT_ALTITUDES_DEG.nautical &&
      radiantAltitudeDeg >= MINIMUM_RADIANT_ALTITUDE_DEG;
    const rateFraction = Math.sin(toRadians(radiantAltitudeDeg));
    const moonlightFraction = moonAltitudeDeg > 0 ? illuminatedFraction : 0;
    const score = isObservable
      ? rateFraction * (1 - FULL_MOON_LOSS_FRACTION * moonlightFraction)
      : 0;
    samples.push({ timeMs, rateFraction, moonlightFraction, score });
  }
  return samples;
}

function selectViewing(
  samples: readonly ViewingSample[],
  zenithalHourlyRate: number,
): MeteorViewing | null {
  const scores = samples.map(({ score }) => score);
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) {
    return null;
  }
  const bestIndex = scores.indexOf(bestScore);
  const minimumScore = BEST_HOURS_SCORE_FRACTION * bestScore;
  let firstIndex = bestIndex;
  while (firstIndex > 0 && scores[firstIndex - 1] >= minimumScore) {
    firstIndex--;
  }
  let lastIndex = bestIndex;
  while (lastIndex < scores.length - 1 && scores[lastIndex + 1] >= minimumScore) {
    lastIndex++;
  }
  return {
    timeMs: samples[bestIndex].timeMs,
    bestHours: {
      startTimeMs: samples[firstIndex].timeMs - SAMPLE_STEP_MS / 2,
      endTimeMs: samples[lastIndex].timeMs + SAMPLE_STEP_MS / 2,
    },
    hourlyRate: zenithalHourlyRate * samples[bestIndex].rateFraction,
    moonlightFraction: Math.max(
      ...samples.slice(firstIndex, lastIndex + 1).map((sample) => sample.moonlightFraction),
    ),
  };
}

export function* findMeteorShowers(
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<MeteorShower[]> {
  const [firstYear, lastYear] = [interval.startTimeMs, interval.endTimeMs].map((timeMs) =>
    new Date(timeMs).getUTCFullYear(),
  );
  const showers: MeteorShower[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    for (const record of SHOWERS) {
      const [showerId, month, longitudeDeg, designation, rightAscensionDeg, declinationDeg, rate] =
        record;
      const timeMs = findPeakTimeMs(year, month, longitudeDeg);
      if (containsTime(interval, timeMs)) {
        const radiant = { ...getConstellation(designation), rightAscensionDeg, declinationDeg };
        const night = findNight(location, timeMs - MORNING_PEAK_DELAY_MS);
        const viewing = selectViewing(sampleNight(radiant, location, night), rate);
        showers.push({ kind: 'meteorShower', timeMs, showerId, radiant, viewing });
        yield computeIntervalFraction(interval, timeMs);
      }
    }
  }
  return showers;
}
