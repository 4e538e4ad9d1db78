export const SIGNAL_KINDS = ['come_to_me', 'on_my_way', 'wait_for_me'] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];

export interface SignalRecipient {
  readonly peerId: string;
  readonly hasReceived: boolean;
}

/** A fixed message and its receipts. Every member stores and forwards it. */
export interface Signal {
  readonly senderId: string;
  /** From the same counter as the records of the sender. */
  readonly sequenceNumber: number;
  readonly kind: SignalKind;
  /** Null for a signal to all. */
  readonly addresseeId: string | null;
  readonly ageMs: number;
  /** Fixed, with their order, when the signal is sent. */
  readonly recipients: readonly SignalRecipient[];
}

/** A signal replaces an earlier one that has the same key, which it repeats. */
export function formatSignalKey({
  senderId,
  kind,
  addresseeId,
}: Pick<Signal, 'senderId' | 'kind' | 'addresseeId'>): string {
  return `${senderId}/${kind}/${addresseeId ?? 'all'}`;
}
