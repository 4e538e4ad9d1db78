import { createLayoutDirection } from './createLayoutDirection';

test.each([true, false])('sets allowRTL and forceRTL to %s before it restarts', (isRightToLeft) => {
  const calls = [];
  const i18nManager = {
    allowRTL: (value) => calls.push(['allowRTL', value]),
    forceRTL: (value) => calls.push(['forceRTL', value]),
  };
  const layoutDirection = createLayoutDirection(i18nManager, () => calls.push(['restart']));
  layoutDirection.restartWithDirection(isRightToLeft);
  expect(calls).toEqual([['allowRTL', isRightToLeft], ['forceRTL', isRightToLeft], ['restart']]);
});
