import { StrideSmoother } from './StrideSmoother';

const STRIDE_DURATION_MS = 1200;

/** Returns the sway at each 40 ms of the last stride of 6 s. The steps end at `walkDurationMs`. */
function measureSwaysDeg(getHeadingDeg, walkDurationMs = Infinity) {
  const smoother = new StrideSmoother();
  const swaysDeg = [];
  for (let timestampMs = 0; timestampMs < 6000; timestampMs += 40) {
    if (timestampMs % (STRIDE_DURATION_MS / 2) === 0 && timestampMs < walkDurationMs) {
      smoother.addStep(timestampMs);
    }
    swaysDeg.push(smoother.measureSwayDeg(getHeadingDeg(timestampMs), timestampMs));
  }
  return swaysDeg.slice(-STRIDE_DURATION_MS / 40);
}

function computeYawDeg(timestampMs) {
  return 9 * Math.sin((2 * Math.PI * timestampMs) / STRIDE_DURATION_MS);
}

test('measures the whole yaw of a walk across north', () => {
  const swaysDeg = measureSwaysDeg((timestampMs) => (360 + computeYawDeg(timestampMs)) % 360);

  expect(swaysDeg).toEqual(swaysDeg.map((_, index) => expect.closeTo(computeYawDeg(40 * index))));
});

test('takes at most 12° of a turn for sway', () => {
  expect(Math.max(...measureSwaysDeg((timestampMs) => timestampMs / 20))).toBe(12);
});

test('measures no sway once the user stands', () => {
  expect(new Set(measureSwaysDeg(computeYawDeg, 3000))).toEqual(new Set([0]));
});
