import { createEventEmitter, type EventStream } from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { decodeWatchStatus, encodeMessage } from '../../../core/watch-protocol/messageCodec';
import type { PhoneMessage, WatchStatus } from '../../../core/watch-protocol/messages';
import type { WatchConnection, WatchTransport } from '../../../services/watch/WatchTransport';

/** `other_version`: the watch is connected, but its app uses another protocol version. */
export type PairingState = WatchConnection | 'checking' | 'other_version';

/** Protocol messages and the pairing state, on top of a `WatchTransport`. */
export class WatchChannel {
  private readonly mutablePairing = createObservable<PairingState>('checking');
  private readonly statusEmitter = createEventEmitter<WatchStatus>();
  readonly pairing: Observable<PairingState> = this.mutablePairing;
  readonly statuses: EventStream<WatchStatus> = this.statusEmitter;

  private hasOtherVersion = false;

  constructor(private readonly transport: WatchTransport) {}

  startListening(): void {
    this.transport.subscribeToMessages((text) => this.handleText(text));
    this.transport.subscribeToConnectionChanges(() => this.refreshPairing());
    this.refreshPairing();
  }

  refreshPairing(): void {
    this.transport.getConnection().then((connection) => {
      const isIncompatible = connection === 'connected' && this.hasOtherVersion;
      this.mutablePairing.setValue(isIncompatible ? 'other_version' : connection);
    }, console.error);
  }

  sendMessage(message: PhoneMessage): void {
    this.sendText(encodeMessage(message));
  }

  /** A failure shows in `pairing`. Every message is either repeated or superseded by its sender. */
  sendText(text: string): void {
    this.transport.sendMessage(text).catch(() => this.refreshPairing());
  }

  private handleText(text: string): void {
    const status = decodeWatchStatus(text);
    if (status === 'malformed') {
      return;
    }
    if (status === 'other_version' && !this.hasOtherVersion) {
      // Shows the mismatch to the watch. Only once, because the watch answers with a status.
      this.sendMessage({ type: 'probe' });
    }
    this.hasOtherVersion = status === 'other_version';
    if (this.hasOtherVersion || this.pairing.getValue() !== 'connected') {
      this.refreshPairing();
    }
    if (status !== 'other_version') {
      this.statusEmitter.emitEvent(status);
    }
  }
}
