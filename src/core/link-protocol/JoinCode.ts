import { utf8ToBytes } from '@noble/hashes/utils.js';

import { normalizeDigits } from '../text/unicode';
import { createRandomText, type RandomByteGenerator } from './randomValues';

export const CODE_DIGIT_COUNT = 6;
/** 10 guesses at 6 digits succeed with a probability of 1 in 100,000. */
const MAXIMUM_FAILURE_COUNT = 10;

/** The digits of typed or pasted text as 0-9, without spaces, dashes or direction marks. */
export function extractCodeDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
}

export function encodeCodePassword(digits: string): Uint8Array {
  return utf8ToBytes(digits);
}

/** One member's six-digit code and its attempt limit. */
export class JoinCode {
  readonly digits: string;
  isOnScreen = false;
  private failureCount = 0;

  constructor(getRandomBytes: RandomByteGenerator) {
    this.digits = createRandomText('0123456789', CODE_DIGIT_COUNT, getRandomBytes);
  }

  isLocked(): boolean {
    return this.failureCount >= MAXIMUM_FAILURE_COUNT;
  }

  isAccepted(): boolean {
    return this.isOnScreen && !this.isLocked();
  }

  recordFailure(): void {
    this.failureCount += 1;
  }
}
