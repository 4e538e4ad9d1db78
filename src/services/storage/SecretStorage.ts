export type SecretName = 'casterCredentials' | 'linkDeviceKey' | 'linkSession';

/**
 * The system keychain. Its entries stay on this device and are in no backup. On iOS they outlive
 * the app's removal. Every failure rejects with an error that names the cause.
 */
export interface SecretStorage {
  /** Resolves to null when `name` has no entry. */
  readSecret(name: SecretName): Promise<string | null>;
  /** `value` must not be empty. */
  writeSecret(name: SecretName, value: string): Promise<void>;
  /** A missing entry is not an error. */
  deleteSecret(name: SecretName): Promise<void>;
}
