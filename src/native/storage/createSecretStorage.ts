import type * as Keychain from 'react-native-keychain';

import type { SecretName, SecretStorage } from '../../services/storage/SecretStorage';

function getServiceName(name: SecretName): string {
  return `org.offlinenavigation.${name}`;
}

export function createSecretStorage(
  keychain: Pick<
    typeof Keychain,
    | 'ACCESSIBLE'
    | 'STORAGE_TYPE'
    | 'getGenericPassword'
    | 'resetGenericPassword'
    | 'setGenericPassword'
  >,
): SecretStorage {
  return {
    readSecret: async (name) => {
      const entry = await keychain.getGenericPassword({ service: getServiceName(name) });
      return entry === false ? null : entry.password;
    },
    writeSecret: async (name, value) => {
      const result = await keychain.setGenericPassword(name, value, {
        service: getServiceName(name),
        // A link session is saved while the phone is locked.
        accessible:
          name === 'linkSession'
            ? keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
            : keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store ${name}`);
      }
    },
    deleteSecret: async (name) => {
      await keychain.resetGenericPassword({ service: getServiceName(name) });
    },
  };
}
