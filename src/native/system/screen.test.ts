import { createDisplay, createScreenWakeLock } from './screen';

const createDimensions = (scale: number) => ({ get: () => ({ width: 400, height: 800, scale }) });

test('reports pixels and the density that Android measures', () => {
  const display = createDisplay(createDimensions(2.5), { getVerticalPxPerInch: () => 411 });

  expect(display.getMetrics()).toEqual({
    widthPx: 1000,
    heightPx: 2000,
    pxPerDp: 2.5,
    reportedPxPerInch: 411,
  });
});

test.each([
  [2, 326],
  [3, 460],
])('estimates the density of an iPhone at scale %d as %d px per inch', (scale, expected) => {
  expect(createDisplay(createDimensions(scale), null).getMetrics().reportedPxPerInch).toBe(
    expected,
  );
});

function acquireTwoLocks() {
  const screen = { isWakeLockHeld: false };
  const wakeLock = createScreenWakeLock({
    activateKeepAwake: () => (screen.isWakeLockHeld = true),
    deactivateKeepAwake: () => (screen.isWakeLockHeld = false),
  });
  return { screen, releaseFirst: wakeLock.acquireLock(), releaseSecond: wakeLock.acquireLock() };
}

test('keeps the screen on when one of two locks is released twice', () => {
  const { screen, releaseFirst } = acquireTwoLocks();
  releaseFirst();
  releaseFirst();
  expect(screen.isWakeLockHeld).toBe(true);
});

test('lets the screen turn off after the last release', () => {
  const { screen, releaseFirst, releaseSecond } = acquireTwoLocks();
  releaseFirst();
  releaseSecond();
  expect(screen.isWakeLockHeld).toBe(false);
});
