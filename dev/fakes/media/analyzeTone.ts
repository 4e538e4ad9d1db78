import { CHANNEL_COUNT, type StereoSamples } from '../../../src/core/guidance/directionTone';

export interface ToneAnalysis {
  /** From -1 (left ear only) to 1 (right ear only). */
  readonly pan: number;
  /** The mean over all notes. */
  readonly frequencyHz: number;
}

/** Measures what a listener hears, from the samples alone. */
export function analyzeTone({ sampleRateHz, values }: StereoSamples): ToneAnalysis {
  let leftEnergy = 0;
  let rightEnergy = 0;
  let previousSum = 0;
  const cycleStartTimesS: number[] = [];
  for (let index = 0; index < values.length; index += CHANNEL_COUNT) {
    const sum = values[index] + values[index + 1];
    leftEnergy += values[index] ** 2;
    rightEnergy += values[index + 1] ** 2;
    if (previousSum <= 0 && sum > 0) {
      cycleStartTimesS.push(index / CHANNEL_COUNT / sampleRateHz);
    }
    previousSum = sum;
  }
  const cycleCount = cycleStartTimesS.length - 1;
  return {
    pan: (4 * Math.atan2(Math.sqrt(rightEnergy), Math.sqrt(leftEnergy))) / Math.PI - 1,
    frequencyHz: cycleCount / (cycleStartTimesS[cycleCount] - cycleStartTimesS[0]),
  };
}
