import { createScreenWakeLock } from './createScreenWakeLock';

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
