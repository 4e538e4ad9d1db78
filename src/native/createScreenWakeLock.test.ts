import { createScreenWakeLock } from './createScreenWakeLock';

function acquireTwoLocks() {
  const screen = { isKeptOn: false };
  const wakeLock = createScreenWakeLock({
    activateKeepAwake: () => (screen.isKeptOn = true),
    deactivateKeepAwake: () => (screen.isKeptOn = false),
  });
  return { screen, releaseFirst: wakeLock.acquireLock(), releaseSecond: wakeLock.acquireLock() };
}

test('keeps the screen on when one of two locks is released twice', () => {
  const { screen, releaseFirst } = acquireTwoLocks();
  releaseFirst();
  releaseFirst();
  expect(screen.isKeptOn).toBe(true);
});

test('lets the screen turn off after the last release', () => {
  const { screen, releaseFirst, releaseSecond } = acquireTwoLocks();
  releaseFirst();
  releaseSecond();
  expect(screen.isKeptOn).toBe(false);
});
