import { clampToRange } from '../math/numbers';

/** Both ends are Unix times, as is every `…TimeMs` in this directory. */
export interface TimeInterval {
  readonly startTimeMs: number;
  readonly endTimeMs: number;
}

type TimeFunction = (unixTimeMs: number) => number;

interface Sample {
  readonly timeMs: number;
  readonly value: number;
}

interface ScanOptions {
  /** The sampling interval. The function must have at most one extremum in 2 × `stepMs`. */
  readonly stepMs: number;
  /** Upper bound on the difference between an extremum near zero and its nearest sample. */
  readonly grazingMargin: number;
}

const BISECTION_COUNT = 8;
const INVERSE_GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

export function createIntervalAround(centerTimeMs: number, radiusMs: number): TimeInterval {
  return { startTimeMs: centerTimeMs - radiusMs, endTimeMs: centerTimeMs + radiusMs };
}

export function containsTime(
  { startTimeMs, endTimeMs }: TimeInterval,
  unixTimeMs: number,
): boolean {
  return unixTimeMs >= startTimeMs && unixTimeMs < endTimeMs;
}

/** 0 up to the start of the interval, and 1 from its end. */
export function computeIntervalFraction(
  { startTimeMs, endTimeMs }: TimeInterval,
  unixTimeMs: number,
): number {
  return clampToRange((unixTimeMs - startTimeMs) / (endTimeMs - startTimeMs), 0, 1);
}

/** Golden-section search. `computeValue` must be unimodal in `interval`. */
export function findMinimumTimeMs(
  computeValue: TimeFunction,
  interval: TimeInterval,
  toleranceMs: number,
): number {
  let { startTimeMs, endTimeMs } = interval;
  const sampleBetween = (fromMs: number, toMs: number): Sample =>
    createSample(computeValue, fromMs + INVERSE_GOLDEN_RATIO * (toMs - fromMs));
  let left = sampleBetween(endTimeMs, startTimeMs);
  let right = sampleBetween(startTimeMs, endTimeMs);
  while (endTimeMs - startTimeMs > toleranceMs) {
    if (left.value < right.value) {
      endTimeMs = right.timeMs;
      right = left;
      left = sampleBetween(endTimeMs, startTimeMs);
    } else {
      startTimeMs = left.timeMs;
      left = right;
      right = sampleBetween(startTimeMs, endTimeMs);
    }
  }
  return (startTimeMs + endTimeMs) / 2;
}

function createSample(computeValue: TimeFunction, timeMs: number): Sample {
  return { timeMs, value: computeValue(timeMs) };
}

/** Extends one step past each end, so that an extremum near an end has two neighbours. */
function sampleInterval(
  computeValue: TimeFunction,
  interval: TimeInterval,
  stepMs: number,
): Sample[] {
  const samples: Sample[] = [];
  const lastIndex = Math.ceil(interval.endTimeMs / stepMs) + 1;
  // The grid is independent of `interval`, so overlapping searches return identical times.
  for (let index = Math.floor(interval.startTimeMs / stepMs) - 1; index <= lastIndex; index++) {
    samples.push(createSample(computeValue, index * stepMs));
  }
  return samples;
}

/** Bisects between two samples of opposite signs, then interpolates linearly. */
function findRootTimeMs(computeValue: TimeFunction, first: Sample, second: Sample): number {
  let left = first;
  let right = second;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = createSample(computeValue, (left.timeMs + right.timeMs) / 2);
    if (isPositive(middle) === isPositive(left)) {
      left = middle;
    } else {
      right = middle;
    }
  }
  return left.timeMs + ((right.timeMs - left.timeMs) * left.value) / (left.value - right.value);
}

function isPositive(sample: Sample): boolean {
  return sample.value > 0;
}

/** The extrema at which the function may cross zero twice between samples of one sign. */
function findGrazingExtrema(
  computeValue: TimeFunction,
  samples: readonly Sample[],
  { stepMs, grazingMargin }: ScanOptions,
): Sample[] {
  const extrema: Sample[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const { timeMs, value } = samples[index];
    const sign = value > 0 ? 1 : -1;
    const limit = Math.min(
      grazingMargin,
      sign * samples[index - 1].value,
      sign * samples[index + 1].value,
    );
    if (sign * value <= limit) {
      const extremumTimeMs = findMinimumTimeMs(
        (unixTimeMs) => sign * computeValue(unixTimeMs),
        createIntervalAround(timeMs, stepMs),
        stepMs / 2 ** BISECTION_COUNT,
      );
      extrema.push(createSample(computeValue, extremumTimeMs));
    }
  }
  return extrema;
}

function intersectIntervals(first: TimeInterval, second: TimeInterval): TimeInterval | null {
  const startTimeMs = Math.max(first.startTimeMs, second.startTimeMs);
  const endTimeMs = Math.min(first.endTimeMs, second.endTimeMs);
  return startTimeMs < endTimeMs ? { startTimeMs, endTimeMs } : null;
}

/** The parts of `interval` in which the continuous `computeValue` is positive, in time order. */
export function findPositiveIntervals(
  computeValue: TimeFunction,
  interval: TimeInterval,
  options: ScanOptions,
): TimeInterval[] {
  const gridSamples = sampleInterval(computeValue, interval, options.stepMs);
  const extrema = findGrazingExtrema(computeValue, gridSamples, options);
  const samples = gridSamples.concat(extrema);
  if (extrema.length > 0) {
    samples.sort((first, second) => first.timeMs - second.timeMs);
  }

  const intervals = isPositive(samples[0]) ? [{ startTimeMs: -Infinity, endTimeMs: Infinity }] : [];
  for (let index = 1; index < samples.length; index++) {
    if (isPositive(samples[index]) !== isPositive(samples[index - 1])) {
      const rootTimeMs = findRootTimeMs(computeValue, samples[index - 1], samples[index]);
      if (isPositive(samples[index])) {
        intervals.push({ startTimeMs: rootTimeMs, endTimeMs: Infinity });
      } else {
        intervals[intervals.length - 1].endTimeMs = rootTimeMs;
      }
    }
  }
  return intervals.flatMap((candidate) => intersectIntervals(candidate, interval) ?? []);
}
