import { MS_PER_SECOND } from '../../units/time';

/** The receiver has tracked the carrier without interruption for [minimumMs, maximumMs). */
export interface LockTime {
  readonly minimumMs: number;
  readonly maximumMs: number;
}

type LockTimeDecoder = (indicator: number) => LockTime;

function createDecoder(
  lastIndicator: number,
  computeMinimumMs: (indicator: number) => number,
): LockTimeDecoder {
  return (indicator) => ({
    minimumMs: computeMinimumMs(Math.min(indicator, lastIndicator)),
    maximumMs: indicator < lastIndicator ? computeMinimumMs(indicator + 1) : Infinity,
  });
}

/** DF013: the step starts at 1 s and doubles after each 24 values. */
export const decodeLegacyLockTime = createDecoder(127, (indicator) => {
  const stepS = 2 ** Math.floor(indicator / 24);
  return (stepS * (24 + (indicator % 24)) - 24) * MS_PER_SECOND;
});

/** DF402: 0, then powers of two from 32 ms. */
export const decodeMsmLockTime = createDecoder(15, (indicator) =>
  indicator === 0 ? 0 : 2 ** (indicator + 4),
);

/** DF407: the step is 1 ms below 64 and doubles after each further 32 values. */
export const decodeExtendedLockTime = createDecoder(704, (indicator) =>
  indicator < 64 ? indicator : 2 ** (Math.floor(indicator / 32) - 1) * (32 + (indicator % 32)),
);
