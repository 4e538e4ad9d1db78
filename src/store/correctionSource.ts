import { boolean, number, object, type ObjectSchema, string } from 'yup';

import { isValidHost } from '../core/gnss/ntrip/address';
import { normalizeDigits } from '../core/text/unicode';

const MAXIMUM_MOUNTPOINT_LENGTH = 100;
const MAXIMUM_CREDENTIAL_LENGTH = 256;

/** A receiver that serves its own observations as RTCM 3 over TCP. */
export interface ExternalReceiver {
  readonly enabled: boolean;
  readonly host: string;
  readonly port: number;
}

/** An NTRIP caster. Its password is in `SecretStorage`. */
export interface CorrectionSource {
  readonly enabled: boolean;
  readonly host: string;
  readonly port: number;
  readonly mountpoint: string;
  readonly user: string;
  /** False only after the user has agreed to an unencrypted connection to `host`. */
  readonly usesTls: boolean;
  /** True only after the user has agreed to send the position to `host`. */
  readonly sendsPosition: boolean;
  /** A second stream of the same caster that carries ephemerides; empty for none. */
  readonly ephemerisMountpoint: string;
}

const addressFields = {
  enabled: boolean().required(),
  host: string()
    .required()
    .test('host', (host) => host === '' || isValidHost(host)),
  port: number()
    .transform((value: number, input: unknown) => {
      if (typeof input !== 'string') {
        return value;
      }
      const digits = normalizeDigits(input).trim();
      return /^\d+$/.test(digits) ? Number(digits) : NaN;
    })
    .required()
    .integer()
    .min(1)
    .max(65_535),
};

/** Printable ASCII without spaces. Providers often publish the name with a leading slash. */
const mountpointSchema = string()
  .transform((text: string) => text.trim().replace(/^\//, ''))
  .defined()
  .max(MAXIMUM_MOUNTPOINT_LENGTH)
  .matches(/^[!-~]*$/);

export const passwordSchema = string().defined().max(MAXIMUM_CREDENTIAL_LENGTH);

export const externalReceiverSchema: ObjectSchema<ExternalReceiver> = object(addressFields);

export const correctionSourceSchema: ObjectSchema<CorrectionSource> = object({
  ...addressFields,
  mountpoint: mountpointSchema.required(),
  // Basic authentication ends the user name at the first colon (RFC 7617).
  user: string()
    .trim()
    .defined()
    .max(MAXIMUM_CREDENTIAL_LENGTH)
    .matches(/^[^:]*$/),
  usesTls: boolean().required(),
  sendsPosition: boolean().required(),
  ephemerisMountpoint: mountpointSchema,
});
