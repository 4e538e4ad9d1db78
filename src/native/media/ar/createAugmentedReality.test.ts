import { createAugmentedReality } from './createAugmentedReality';

test.each([
  ['SUPPORTED_INSTALLED', 'available'],
  ['SUPPORTED_NOT_INSTALLED', 'needs_install'],
  ['SUPPORTED_APK_TOO_OLD', 'needs_install'],
  ['UNSUPPORTED_DEVICE_NOT_CAPABLE', 'unsupported'],
  ['UNKNOWN_TIMED_OUT', 'unknown'],
  ['UNKNOWN_ERROR', 'unknown'],
])('converts the availability %s to %s', async (name, expected) => {
  const nativeModule = { checkAvailability: async () => name };

  const service = createAugmentedReality({ nativeModule, platform: 'android' });

  expect(await service.checkAvailability()).toBe(expected);
});
