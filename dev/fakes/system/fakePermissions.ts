import type { Permissions } from '../../../src/services/system/Permissions';
import type { Simulator } from '../../simulator/Simulator';

export function createFakePermissions(simulator: Simulator): Permissions {
  return {
    requiresNeutralRationale: simulator.getState().requiresNeutralRationale,

    checkPermission: async (name) => simulator.getPermission(name),

    async requestPermission(name) {
      const status = simulator.getPermission(name);
      // With approximate location, Android prompts for the upgrade to precise location.
      if (status !== 'denied' && status !== 'approximate') {
        return status;
      }
      simulator.recordEvent('permissionPrompt', name);
      const presetAnswer = simulator.getState().promptAnswers[name];
      simulator.setPromptAnswer(name, undefined);
      const answer = presetAnswer ?? (await simulator.host.promptForPermission(name));
      simulator.setState({ permissions: { ...simulator.getState().permissions, [name]: answer } });
      return answer;
    },

    openSettings: async () => simulator.recordEvent('settingsOpened', 'app'),
  };
}
