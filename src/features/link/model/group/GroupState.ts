import type { HostedNetwork } from '../../../../core/link-protocol/HostedNetwork';
import type { MeetingPoint } from '../../../../core/link-protocol/MeetingPoint';
import type { Peer } from '../../../../core/link-protocol/Peer';

/**
 * - `network_ended`: the owner of the hosted network has left, and no peer was reached since.
 * - `reconnecting`: the session has peers, and none of them has sent a recent update.
 */
export type ConnectionProblem = 'network_ended' | 'wifi_off' | 'no_wifi' | 'reconnecting';

export interface GroupState {
  readonly peers: readonly Peer[];
  readonly meetingPoint: MeetingPoint | null;
  readonly hostedNetwork: HostedNetwork | null;
  readonly ownsNetwork: boolean;
  /** Null on a network that another member owns, where only that member can be reached. */
  readonly code: { readonly digits: string; readonly isLocked: boolean } | null;
  /** For the QR code and the NFC tag. Null while there is no address to connect to. */
  readonly invitationText: string | null;
  readonly problem: ConnectionProblem | null;
}

/** A change that the user is told about. `name` is that of the peer that caused it. */
export interface GroupEvent {
  readonly type: 'joined' | 'left' | 'network_ended' | 'meeting-point';
  readonly name: string;
}
