import type { Invitation } from '../../../core/link-protocol/Invitation';
import type { Membership } from '../../../core/link-protocol/Membership';

export type JoinMethod =
  | { readonly type: 'code'; readonly digits: string }
  | { readonly type: 'invitation'; readonly invitation: Invitation };

/** A host that has no Wi-Fi network creates one, whatever `createsNetwork` is. */
export type StartMethod =
  | { readonly type: 'host'; readonly createsNetwork: boolean }
  | { readonly type: 'resume'; readonly membership: Membership }
  | JoinMethod;

export interface LinkRequest {
  /** Trimmed, with 1 to `MAXIMUM_PEER_NAME_LENGTH` characters. */
  readonly name: string;
  readonly method: StartMethod;
}
