import type { WifiCredentials } from '../../../../core/link-protocol/HostedNetwork';
import type { MeetingPoint } from '../../../../core/link-protocol/MeetingPoint';
import type { Peer } from '../../../../core/link-protocol/Peer';
import type { Signal } from '../../../../core/link-protocol/Signal';
import type { SignalEntry } from '../../../../core/link-protocol/SignalTable';

/**
 * - `network_ended`: every member that can own the hosted network has left.
 * - `reconnecting`: the session has peers, and none of them has sent a recent update.
 */
export type ConnectionProblem = 'network_ended' | 'wifi_off' | 'no_wifi' | 'reconnecting';

export interface GroupState {
  readonly peers: readonly Peer[];
  readonly meetingPoint: MeetingPoint | null;
  /** This phone has chosen `meetingPoint`, and no other member has confirmed it. */
  readonly isMeetingPointPending: boolean;
  /** Those that this phone has sent or received, newest first. */
  readonly signals: readonly SignalEntry[];
  /** The newest received signal that the user has not dismissed. */
  readonly unreadSignal: SignalEntry | null;
  readonly hostedNetwork: WifiCredentials | null;
  readonly ownsNetwork: boolean;
  /** Whether another member could recreate the hosted network. */
  readonly hasSuccessor: boolean;
  /** Null on a network that another member owns, where only that member can be reached. */
  readonly code: { readonly digits: string; readonly isLocked: boolean } | null;
  /** For the QR code and the NFC tag. Null while there is no address to connect to. */
  readonly invitationText: string | null;
  readonly problem: ConnectionProblem | null;
}

/** A change that the user is told about. `name` is that of the peer that caused it. */
export type GroupEvent =
  | { readonly type: 'joined' | 'left' | 'meeting-point'; readonly name: string }
  | { readonly type: 'signal'; readonly signal: Signal; readonly sender: Peer }
  | { readonly type: 'contact_lost'; readonly peers: readonly Peer[] }
  | { readonly type: 'resumed' | 'expired' | 'save_failed' | 'delete_failed' };
