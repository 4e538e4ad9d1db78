import { createSecretStorage } from './createSecretStorage';

function createKeychain(writeResult = {}) {
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    setGenericPassword: jest.fn(async () => writeResult),
  };
}

test('restricts a secret to this device', async () => {
  const keychain = createKeychain();
  await createSecretStorage(keychain).writeSecret('casterCredentials', 'secret');
  expect(keychain.setGenericPassword.mock.calls[0][2].accessible).toMatch(/ThisDeviceOnly$/);
});

test('keeps the link session writable on a locked phone, and on this device only', async () => {
  const keychain = createKeychain();
  await createSecretStorage(keychain).writeSecret('linkSession', 'secret');
  expect(keychain.setGenericPassword.mock.calls[0][2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the keychain declines a write', async () => {
  const storage = createSecretStorage(createKeychain(false));
  await expect(storage.writeSecret('casterCredentials', 'secret')).rejects.toThrow(
    'casterCredentials',
  );
});
