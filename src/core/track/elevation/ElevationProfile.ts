import { clampToRange, interpolateNumbers } from '../../math/numbers';
import type { SlicedWork } from '../../state/SlicedWork';
import type { HeightSample } from './sampleHeights';

/** `terrain_model` also covers a planned route, whose heights a planner took from one. */
export type HeightSource = 'barometer' | 'satellites' | 'terrain_model';

interface NoiseFilter {
  /** Heights are averaged over this distance in each direction. */
  readonly smoothingRadiusM: number;
  /** A smaller rise or fall is noise. */
  readonly minimumClimbM: number;
}

/** Design values; docs/accuracy/elevation.md has their measured errors. */
const NOISE_FILTERS: Readonly<Record<HeightSource, NoiseFilter>> = {
  barometer: { smoothingRadiusM: 10, minimumClimbM: 3 },
  terrain_model: { smoothingRadiusM: 30, minimumClimbM: 5 },
  satellites: { smoothingRadiusM: 100, minimumClimbM: 15 },
};

const PREFERRED_SPACING_M = 10;
/** Bounds time and memory. A route of more than 200 km gets a wider spacing. */
const MAXIMUM_INTERVAL_COUNT = 20_000;
/** With fewer known heights, most of a profile would be interpolated. */
const MINIMUM_KNOWN_FRACTION = 0.5;
/** A height that exceeds a 45° slope to its neighbours by this much is a faulty value. */
const MINIMUM_SPIKE_HEIGHT_M = 30;

/** Both arrays have one value at each end of the route, and equally spaced ones between. */
export interface ElevationProfile {
  readonly lengthM: number;
  readonly heightsM: readonly number[];
  /** The ascent from the start. */
  readonly ascentsM: readonly number[];
  readonly ascentM: number;
  readonly descentM: number;
  readonly minimumHeightM: number;
  readonly maximumHeightM: number;
}

interface KnownSample extends HeightSample {
  readonly heightM: number;
}

/** Returns 1 if `sample` is implausibly far above `neighbour`, -1 if below, and otherwise 0. */
function classifyJump(sample: KnownSample, neighbour: KnownSample): number {
  const riseM = sample.heightM - neighbour.heightM;
  const runM = Math.abs(sample.distanceM - neighbour.distanceM);
  return Math.abs(riseM) > runM + MINIMUM_SPIKE_HEIGHT_M ? Math.sign(riseM) : 0;
}

/** An end of `samples` is compared with its one neighbour. */
function isSpike(samples: readonly KnownSample[], index: number): boolean {
  const previous = samples[index - 1] ?? samples[index + 1];
  const next = samples[index + 1] ?? previous;
  return classifyJump(samples[index], previous) * classifyJump(samples[index], next) > 0;
}

/** The gap before a rejected sample moves to the next accepted one. */
function filterSamples(
  samples: readonly HeightSample[],
  isAccepted: (index: number) => boolean,
): KnownSample[] {
  const acceptedSamples: KnownSample[] = [];
  let isAfterGap = false;
  samples.forEach((sample, index) => {
    isAfterGap ||= sample.isAfterGap;
    if (sample.heightM !== null && isAccepted(index)) {
      acceptedSamples.push({ distanceM: sample.distanceM, heightM: sample.heightM, isAfterGap });
      isAfterGap = false;
    }
  });
  return acceptedSamples;
}

/** For each sample, the sum of the height changes across the gaps before it. */
function accumulateGapRisesM(samples: readonly KnownSample[]): number[] {
  let riseM = 0;
  return samples.map(({ heightM, isAfterGap }, index) => {
    riseM += isAfterGap && index > 0 ? heightM - samples[index - 1].heightM : 0;
    return riseM;
  });
}

/** Interpolates `values`, of which there is one per sample, at the ascending `distancesM`. */
function resampleValues(
  samples: readonly KnownSample[],
  values: readonly number[],
  distancesM: readonly number[],
): number[] {
  let index = 1;
  return distancesM.map((distanceM) => {
    while (index < samples.length - 1 && samples[index].distanceM <= distanceM && distanceM > 0) {
      index++;
    }
    const startM = samples[index - 1].distanceM;
    const runM = samples[index].distanceM - startM;
    const fraction = runM > 0 ? (distanceM - startM) / runM : Math.sign(distanceM);
    return interpolateNumbers(values[index - 1], values[index], clampToRange(fraction, 0, 1));
  });
}

/** A moving average whose window narrows towards both ends, so that a constant slope is unchanged. */
function smoothValues(values: readonly number[], maximumRadius: number): number[] {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return values.map((_, index) => {
    const radius = Math.min(maximumRadius, index, values.length - 1 - index);
    return (sums[index + radius + 1] - sums[index - radius]) / (2 * radius + 1);
  });
}

/** Hysteresis: a rise counts in full once it reaches `minimumClimbM`, until the height falls by as much. */
function accumulateAscentsM(heightsM: readonly number[], minimumClimbM: number): number[] {
  let ascentM = 0;
  let isClimbing = false;
  /** The highest height of the current climb, or else the lowest one since the last climb. */
  let extremeM = heightsM[0];
  return heightsM.map((heightM) => {
    const riseM = heightM - extremeM;
    if (riseM >= (isClimbing ? 0 : minimumClimbM)) {
      ascentM += riseM;
      isClimbing = true;
      extremeM = heightM;
    } else if (riseM <= (isClimbing ? -minimumClimbM : 0)) {
      isClimbing = false;
      extremeM = heightM;
    }
    return ascentM;
  });
}

/**
 * Adds `baseHeightM` to every height. Returns null if `samples` have no length or too few heights.
 */
export function* createElevationProfile(
  samples: readonly HeightSample[],
  source: HeightSource,
  baseHeightM = 0,
): SlicedWork<ElevationProfile | null> {
  const lengthM = samples.at(-1)?.distanceM ?? 0;
  const knownSamples = filterSamples(samples, () => true);
  if (lengthM === 0 || knownSamples.length < Math.max(2, MINIMUM_KNOWN_FRACTION * samples.length)) {
    return null;
  }
  const validSamples = filterSamples(knownSamples, (index) => !isSpike(knownSamples, index));
  if (validSamples.length < 2) {
    return null;
  }
  yield 1 / 3;

  const { smoothingRadiusM, minimumClimbM } = NOISE_FILTERS[source];
  const intervalCount = Math.min(MAXIMUM_INTERVAL_COUNT, Math.ceil(lengthM / PREFERRED_SPACING_M));
  const distancesM = Array.from(
    { length: intervalCount + 1 },
    (_, index) => lengthM * (index / intervalCount),
  );
  const gapRisesM = accumulateGapRisesM(validSamples);
  const continuousHeightsM = validSamples.map(({ heightM }, index) => heightM - gapRisesM[index]);
  const smoothHeightsM = smoothValues(
    resampleValues(validSamples, continuousHeightsM, distancesM),
    Math.round((smoothingRadiusM * intervalCount) / lengthM),
  );
  yield 2 / 3;

  const heightsM = resampleValues(validSamples, gapRisesM, distancesM).map(
    (gapRiseM, index) => baseHeightM + smoothHeightsM[index] + gapRiseM,
  );
  const ascentsM = accumulateAscentsM(smoothHeightsM, minimumClimbM);
  const invertedHeightsM = smoothHeightsM.map((heightM) => -heightM);
  return {
    lengthM,
    heightsM,
    ascentsM,
    ascentM: ascentsM[intervalCount],
    descentM: accumulateAscentsM(invertedHeightsM, minimumClimbM)[intervalCount],
    minimumHeightM: heightsM.reduce((first, second) => Math.min(first, second)),
    maximumHeightM: heightsM.reduce((first, second) => Math.max(first, second)),
  };
}

function interpolateSeries(values: readonly number[], fraction: number): number {
  const position = clampToRange(fraction, 0, 1) * (values.length - 1);
  return interpolateNumbers(
    values[Math.floor(position)],
    values[Math.ceil(position)],
    position % 1,
  );
}

export function getProfileHeightM(profile: ElevationProfile, distanceM: number): number {
  return interpolateSeries(profile.heightsM, distanceM / profile.lengthM);
}

export function getRemainingAscentM(profile: ElevationProfile, distanceM: number): number {
  return profile.ascentM - interpolateSeries(profile.ascentsM, distanceM / profile.lengthM);
}
