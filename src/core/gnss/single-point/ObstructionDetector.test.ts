import { ObstructionDetector } from './ObstructionDetector';

const OPEN_SKY_CN0_DB_HZ = [46, 45, 44, 43, 40, 36];
const OBSTRUCTED_CN0_DB_HZ = OPEN_SKY_CN0_DB_HZ.map((cn0DbHz) => cn0DbHz - 20);

/** Each element of `epochs` lists the C/N0 values of one second. Returns the last result. */
function detectFinalObstruction(epochs) {
  const detector = new ObstructionDetector();
  return epochs
    .map((values) => values.map((cn0DbHz) => ({ observation: { cn0DbHz } })))
    .map((signals) => detector.detectObstruction(signals, 1))
    .at(-1);
}

test('detects a sudden loss of 20 dB in every signal', () => {
  expect(detectFinalObstruction([OPEN_SKY_CN0_DB_HZ, OBSTRUCTED_CN0_DB_HZ])).toBe(true);
});

test('ignores newly acquired weak signals', () => {
  expect(
    detectFinalObstruction([OPEN_SKY_CN0_DB_HZ, [...OPEN_SKY_CN0_DB_HZ, ...OBSTRUCTED_CN0_DB_HZ]]),
  ).toBe(false);
});

test('accepts a lasting loss as the normal level within a minute', () => {
  expect(
    detectFinalObstruction([OPEN_SKY_CN0_DB_HZ, ...Array(60).fill(OBSTRUCTED_CN0_DB_HZ)]),
  ).toBe(false);
});

test('detects nothing in an epoch without C/N0', () => {
  expect(detectFinalObstruction([OPEN_SKY_CN0_DB_HZ, [null, null, null, null]])).toBe(false);
});
