import { createRandomText, type RandomByteGenerator } from './randomValues';

/** Android gives the owner of a Wi-Fi Direct group this address. */
export const GROUP_OWNER_ADDRESS = '192.168.49.1';

export const MAXIMUM_NETWORK_NAME_LENGTH = 32;
export const MAXIMUM_PASSPHRASE_LENGTH = 63;

/** Omits the characters that are mistaken for each other: 0, o, 1, i and l. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSPHRASE_LENGTH = 12;

export interface WifiCredentials {
  readonly networkName: string;
  readonly passphrase: string;
}

/** Wi-Fi Direct requires the name to start with "DIRECT-" and two alphanumeric characters. */
export function createWifiCredentials(getRandomBytes: RandomByteGenerator): WifiCredentials {
  return {
    networkName: `DIRECT-${createRandomText(ALPHABET, 4, getRandomBytes)}-Link`,
    passphrase: createRandomText(ALPHABET, PASSPHRASE_LENGTH, getRandomBytes),
  };
}

/** Accepts only the name of a Wi-Fi Direct group, so no invitation replaces a saved network. */
export function areCredentialsValid({ networkName, passphrase }: WifiCredentials): boolean {
  return /^DIRECT-[a-zA-Z\d]{2}[\w-]{0,23}$/.test(networkName) && /^\w{8,63}$/.test(passphrase);
}
