import type { Observable } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import { GuidancePublisher } from './GuidancePublisher';
import { ListSynchronizer } from './ListSynchronizer';
import { type PairingState, WatchChannel } from './WatchChannel';

/** Mirrors the targets that have `showOnWatch` to the watch, and guides the watch on request. */
export class WatchSync {
  readonly pairing: Observable<PairingState>;

  private readonly channel: WatchChannel;
  private readonly publisher: GuidancePublisher;

  constructor(private readonly runtime: Runtime) {
    this.channel = new WatchChannel(runtime.services.watchTransport);
    this.publisher = new GuidancePublisher(runtime, this.channel);
    this.pairing = this.channel.pairing;
    runtime.store.status.subscribe(({ state }) => state === 'ready' && this.startSync());
    runtime.dataDeletion.registerHandler(() => this.deleteData());
  }

  /** The system reports no event for some changes, such as a new watch that lacks the app. */
  refreshPairing(): void {
    this.channel.refreshPairing();
  }

  /**
   * Makes the watch follow `destinationId` if its app runs within a minute.
   * Rejects if Wear OS cannot start that app.
   */
  async openDestination(destinationId: string): Promise<void> {
    this.publisher.showDestination(destinationId);
    await this.runtime.services.watchTransport.openOnWatch?.('app');
  }

  /**
   * Ends guidance and empties the watch's list, at once or at the next connection, also after a
   * restart. The targets stay on the phone. It can run in a store transaction.
   */
  deleteData(): void {
    const { store } = this.runtime;
    this.publisher.endGuidance();
    store.runTransaction(() => {
      for (const { id } of store.targets.getValue().filter(({ showOnWatch }) => showOnWatch)) {
        store.targets.updateEntity(id, { showOnWatch: false, syncedToWatch: false });
      }
    });
  }

  private startSync(): void {
    new ListSynchronizer(this.runtime, this.channel).startSynchronizing();
    this.runtime.isForeground.subscribe((isVisible) => isVisible && this.refreshPairing());
    this.channel.startListening();
  }
}
