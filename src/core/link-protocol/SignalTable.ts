import { SESSION_TIMEOUT_MS } from './protocolConstants';
import { formatSignalKey, type Signal, type SignalRecipient } from './Signal';

export interface SignalEntry extends Omit<Signal, 'ageMs'> {
  /** When the signal was sent, on the local monotonic clock. */
  readonly timestampMs: number;
}

function countReceipts(recipients: readonly SignalRecipient[]): number {
  return recipients.filter(({ hasReceived }) => hasReceived).length;
}

function createSignal({ timestampMs, ...fields }: SignalEntry, nowMs: number): Signal {
  return { ...fields, ageMs: nowMs - timestampMs };
}

/**
 * The signals of all members. Copies merge in any order to the same result: the higher sequence
 * number wins, and equal ones combine their receipts. `nowMs` is the local monotonic time.
 */
export class SignalTable {
  private readonly entries = new Map<string, SignalEntry>();
  private readonly changedKeys = new Set<string>();
  private cachedLocalEntries: readonly SignalEntry[] | null = null;

  constructor(private readonly localPeerId: string) {}

  /** Returns true if the local member has thereby received `signal`, which happens at most once. */
  mergeSignal({ ageMs, ...signal }: Signal, nowMs: number): boolean {
    const key = formatSignalKey(signal);
    const previous = this.entries.get(key);
    if (ageMs >= SESSION_TIMEOUT_MS || signal.sequenceNumber < (previous?.sequenceNumber ?? 0)) {
      return false;
    }
    const copy = previous?.sequenceNumber === signal.sequenceNumber ? previous : null;
    let isFirstReceipt = false;
    const recipients = signal.recipients.map(({ peerId, hasReceived }, index) => {
      const hadReceived = hasReceived || copy?.recipients[index]?.hasReceived === true;
      const isLocal = peerId === this.localPeerId;
      isFirstReceipt ||= isLocal && !hadReceived;
      return { peerId, hasReceived: hadReceived || isLocal };
    });
    if (copy === null || countReceipts(recipients) > countReceipts(copy.recipients)) {
      const timestampMs = copy?.timestampMs ?? nowMs - ageMs;
      this.entries.set(key, { ...signal, recipients, timestampMs });
      this.changedKeys.add(key);
      this.cachedLocalEntries = null;
    }
    return isFirstReceipt;
  }

  removeSignalsOf(senderId: string): void {
    this.removeEntries((entry) => entry.senderId === senderId);
  }

  removeExpiredSignals(nowMs: number): void {
    this.removeEntries(({ timestampMs }) => nowMs - timestampMs >= SESSION_TIMEOUT_MS);
  }

  listSignals(nowMs: number): Signal[] {
    return Array.from(this.entries.values(), (entry) => createSignal(entry, nowMs));
  }

  /** The signals that are new or have gained a receipt since the previous call. */
  takeChangedSignals(nowMs: number): Signal[] {
    const entries = Array.from(this.changedKeys).flatMap((key) => this.entries.get(key) ?? []);
    this.changedKeys.clear();
    return entries.map((entry) => createSignal(entry, nowMs));
  }

  /** The signals from or to the local member, newest first. */
  listLocalEntries(): readonly SignalEntry[] {
    this.cachedLocalEntries ??= Array.from(this.entries.values())
      .filter(
        ({ senderId, recipients }) =>
          senderId === this.localPeerId ||
          recipients.some(({ peerId }) => peerId === this.localPeerId),
      )
      .sort(
        (first, second) =>
          second.timestampMs - first.timestampMs || second.sequenceNumber - first.sequenceNumber,
      );
    return this.cachedLocalEntries;
  }

  private removeEntries(shouldRemove: (entry: SignalEntry) => boolean): void {
    this.entries.forEach((entry, key) => {
      if (shouldRemove(entry)) {
        this.entries.delete(key);
        this.cachedLocalEntries = null;
      }
    });
  }
}
