import type { Linking } from 'react-native';

import type { ArAvailability, AugmentedReality } from '../../../services/media/AugmentedReality';
import type { PhonePlatform } from '../../PhonePlatform';
import type { Spec } from '../../specs/NativeAugmentedReality';

const GOOGLE_PRIVACY_POLICY_URL = 'https://policies.google.com/privacy';

const AVAILABILITIES: Partial<Record<string, ArAvailability>> = {
  SUPPORTED_INSTALLED: 'available',
  SUPPORTED_NOT_INSTALLED: 'needs_install',
  SUPPORTED_APK_TOO_OLD: 'needs_install',
  UNSUPPORTED_DEVICE_NOT_CAPABLE: 'unsupported',
};

interface Dependencies {
  readonly nativeModule: Spec;
  readonly ArView: AugmentedReality['ArView'];
  readonly linking: Pick<typeof Linking, 'openURL'>;
  readonly platform: PhonePlatform;
}

export function createAugmentedReality({
  nativeModule,
  ArView,
  linking,
  platform,
}: Dependencies): AugmentedReality {
  return {
    ArView,
    requiresPrivacyNotice: platform === 'android',
    checkAvailability: async () =>
      AVAILABILITIES[await nativeModule.checkAvailability()] ?? 'unknown',
    requestInstall: () => nativeModule.requestInstall(),
    openPrivacyPolicy: () => linking.openURL(GOOGLE_PRIVACY_POLICY_URL),
  };
}
