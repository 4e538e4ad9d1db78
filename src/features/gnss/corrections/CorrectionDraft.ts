import { string } from 'yup';

import { DEFAULT_CASTER_PORTS } from '../../../core/gnss/ntrip/address';
import { foldSmartPunctuation } from '../../../core/text/smartPunctuation';
import {
  type CorrectionSource,
  correctionSourceSchema,
  passwordSchema,
} from '../../../store/correctionSource';

export interface CorrectionDraft extends Omit<CorrectionSource, 'port' | 'sendsPosition'> {
  readonly port: string;
  readonly password: string;
  /** The host to which the user agreed to send the position. The consent covers no other. */
  readonly positionRecipient: string | null;
}

export const correctionDraftSchema = correctionSourceSchema
  .omit(['sendsPosition'])
  .shape({ password: passwordSchema, positionRecipient: string().nullable().defined() })
  .transform((draft: CorrectionDraft) => ({
    ...draft,
    user: foldSmartPunctuation(draft.user),
    password: foldSmartPunctuation(draft.password),
  }));

export function createCorrectionDraft(
  source: CorrectionSource | null,
  password: string,
): CorrectionDraft {
  return {
    enabled: source?.enabled ?? true,
    host: source?.host ?? '',
    port: String(source?.port ?? DEFAULT_CASTER_PORTS.tls),
    mountpoint: source?.mountpoint ?? '',
    user: source?.user ?? '',
    password,
    usesTls: source?.usesTls ?? true,
    positionRecipient: source?.sendsPosition ? source.host : null,
    ephemerisMountpoint: source?.ephemerisMountpoint ?? '',
  };
}
