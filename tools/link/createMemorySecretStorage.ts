import type { SecretName, SecretStorage } from '../../src/services/storage/SecretStorage';

export function createMemorySecretStorage(): SecretStorage {
  const secrets = new Map<SecretName, string>();
  return {
    readSecret: async (name) => secrets.get(name) ?? null,
    writeSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async (name) => void secrets.delete(name),
  };
}
