import type { Peer } from '../../../core/link-protocol/Peer';
import type { SignalKind } from '../../../core/link-protocol/Signal';
import type { SignalEntry } from '../../../core/link-protocol/SignalTable';
import type { GroupState } from './group/GroupState';

export interface SignalReceipt {
  readonly peer: Peer;
  /** A `SignalKind` is the latest signal that `peer` has since addressed to the sender. */
  readonly status: 'pending' | 'received' | SignalKind;
}

/** The first of `signals` that `replierId` has addressed to the sender of `signal` after it. */
export function findReply(
  signal: SignalEntry,
  replierId: string,
  signals: readonly SignalEntry[],
): SignalEntry | undefined {
  return signals.find(
    ({ senderId, addresseeId, timestampMs }) =>
      senderId === replierId && addresseeId === signal.senderId && timestampMs > signal.timestampMs,
  );
}

/** One receipt for each recipient of `signal` that is still in the session. */
export function listSignalReceipts(
  signal: SignalEntry,
  { peers, signals }: Pick<GroupState, 'peers' | 'signals'>,
): SignalReceipt[] {
  return peers.flatMap((peer): SignalReceipt[] => {
    const recipient = signal.recipients.find(({ peerId }) => peerId === peer.id);
    if (recipient === undefined) {
      return [];
    }
    const reply = findReply(signal, peer.id, signals);
    return [{ peer, status: recipient.hasReceived ? (reply?.kind ?? 'received') : 'pending' }];
  });
}
