import type { AugmentedReality } from '../../../../src/services/media/AugmentedReality';
import type { FileStorage } from '../../../../src/services/storage/FileStorage';
import type { Simulator } from '../../../simulator/Simulator';
import { createFakeArView } from './createFakeArView';

export function createFakeAugmentedReality(
  simulator: Simulator,
  fileStorage: FileStorage,
): AugmentedReality {
  return {
    ArView: createFakeArView(simulator, fileStorage),
    requiresPrivacyNotice: simulator.getState().usesArCore,
    checkAvailability: async () => simulator.getState().arAvailability,

    requestInstall: async () => {
      const { isOnline } = simulator.getNetworkState();
      simulator.setState({ isForeground: false });
      simulator.setState({
        isForeground: true,
        arAvailability: isOnline ? 'available' : 'needs_install',
      });
    },

    openPrivacyPolicy: async () => simulator.recordEvent('privacyPolicyOpened', 'Google'),
  };
}
