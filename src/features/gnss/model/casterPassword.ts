import type { SecretStorage } from '../../../services/storage/SecretStorage';
import type { CorrectionSource } from '../../../store/correctionSource';

// The secret names the account that its password belongs to. A source that changes without the
// form, as in a restored backup, therefore cannot send the password elsewhere or without TLS.

type Account = Pick<CorrectionSource, 'host' | 'port' | 'user' | 'usesTls'>;

function getAccountPrefix({ host, port, user, usesTls }: Account): string {
  return JSON.stringify([host, port, user, usesTls]);
}

/** Resolves to an empty string when no password is stored for `account`. */
export async function readCasterPassword(
  storage: SecretStorage,
  account: Account,
): Promise<string> {
  const secret = await storage.readSecret('casterCredentials');
  const prefix = getAccountPrefix(account);
  return secret?.startsWith(prefix) ? secret.slice(prefix.length) : '';
}

export function writeCasterPassword(
  storage: SecretStorage,
  account: Account,
  password: string,
): Promise<void> {
  return password === ''
    ? storage.deleteSecret('casterCredentials')
    : storage.writeSecret('casterCredentials', getAccountPrefix(account) + password);
}
