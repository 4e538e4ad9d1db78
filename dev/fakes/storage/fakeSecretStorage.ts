import { utf8ToBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';

import type { SecretName, SecretStorage } from '../../../src/services/storage/SecretStorage';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeSecretStorage(simulator: Simulator): SecretStorage {
  const { disk } = simulator.host;

  function resolveKey(name: SecretName): string {
    if (simulator.getState().isKeychainUnavailable) {
      throw new Error('The keychain is unavailable');
    }
    return `keychain/${name}`;
  }

  return {
    async readSecret(name) {
      const bytes = await disk.readEntry(resolveKey(name));
      return bytes && strFromU8(bytes);
    },
    writeSecret: async (name, value) => disk.writeEntry(resolveKey(name), utf8ToBytes(value)),
    deleteSecret: async (name) => disk.deleteEntry(resolveKey(name)),
  };
}
