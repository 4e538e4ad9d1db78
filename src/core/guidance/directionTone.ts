import { clampToRange } from '../math/numbers';
import type { Steering } from './onCourse';

export const CHANNEL_COUNT = 2;

export interface StereoSamples {
  readonly sampleRateHz: number;
  /** Alternates between the left and the right channel, starting with the left. */
  readonly values: Int16Array;
}

const SAMPLE_RATE_HZ = 16_000;
const AMPLITUDE = 0.5 * 2 ** 15;
/** Bluetooth headphones can drop the start of a sound. */
const LEADING_SILENCE_FRAME_COUNT = 0.06 * SAMPLE_RATE_HZ;
const NOTE_FRAME_COUNT = 0.12 * SAMPLE_RATE_HZ;
/** An abrupt start would click. */
const ATTACK_FRAME_COUNT = 0.005 * SAMPLE_RATE_HZ;

// Design values. A phone's loudspeaker reproduces little below 400 Hz.
const AHEAD_FREQUENCY_HZ = 880;
const ON_COURSE_FREQUENCIES_HZ = [AHEAD_FREQUENCY_HZ, 1.5 * AHEAD_FREQUENCY_HZ];
/** From this turn, the tone is in one ear only. */
const FULL_PAN_TURN_DEG = 60;

/** `pan` runs from -1 (left) to 1 (right), at constant power. */
function synthesizeNotes(frequenciesHz: readonly number[], pan: number): StereoSamples {
  const panAngleRad = ((pan + 1) * Math.PI) / 4;
  const leftGain = Math.cos(panAngleRad);
  const rightGain = Math.sin(panAngleRad);
  const frameCount = LEADING_SILENCE_FRAME_COUNT + frequenciesHz.length * NOTE_FRAME_COUNT;
  const values = new Int16Array(CHANNEL_COUNT * frameCount);
  let valueIndex = CHANNEL_COUNT * LEADING_SILENCE_FRAME_COUNT;
  for (const frequencyHz of frequenciesHz) {
    for (let frameIndex = 0; frameIndex < NOTE_FRAME_COUNT; frameIndex += 1) {
      const envelope = Math.min(frameIndex / ATTACK_FRAME_COUNT, 1 - frameIndex / NOTE_FRAME_COUNT);
      const phaseRad = (2 * Math.PI * frequencyHz * frameIndex) / SAMPLE_RATE_HZ;
      const value = AMPLITUDE * envelope * Math.sin(phaseRad);
      values[valueIndex] = leftGain * value;
      values[valueIndex + 1] = rightGain * value;
      valueIndex += CHANNEL_COUNT;
    }
  }
  return { sampleRateHz: SAMPLE_RATE_HZ, values };
}

/**
 * A sound on the side of the turn: two rising notes on course, and otherwise one note whose pitch
 * falls by an octave from ahead to behind.
 */
export function synthesizeDirectionTone({ turnDeg, alignment }: Steering): StereoSamples {
  const frequenciesHz =
    alignment === 'onCourse'
      ? ON_COURSE_FREQUENCIES_HZ
      : [AHEAD_FREQUENCY_HZ * 2 ** (-Math.abs(turnDeg) / 180)];
  return synthesizeNotes(frequenciesHz, clampToRange(turnDeg / FULL_PAN_TURN_DEG, -1, 1));
}
