import { createLayoutDirection } from './locale';

jest.useFakeTimers();

test.each([true, false])('sets allowRTL and forceRTL to %s before it restarts', (isRightToLeft) => {
  const calls = [];
  const i18nManager = {
    allowRTL: (value) => calls.push(['allowRTL', value]),
    forceRTL: (value) => calls.push(['forceRTL', value]),
  };
  const layoutDirection = createLayoutDirection(i18nManager, () => calls.push(['restart']));
  layoutDirection.restartWithDirection(isRightToLeft);
  jest.runAllTimers();
  expect(calls).toEqual([['allowRTL', isRightToLeft], ['forceRTL', isRightToLeft], ['restart']]);
});

test('delays the restart, so that Android can write the direction', () => {
  const restartApp = jest.fn();
  const i18nManager = { allowRTL: jest.fn(), forceRTL: jest.fn() };
  createLayoutDirection(i18nManager, restartApp).restartWithDirection(true);
  jest.advanceTimersByTime(200);
  expect(restartApp).not.toHaveBeenCalled();
});
